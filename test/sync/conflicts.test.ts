import { delayNextResponse, failRequests, listRequests, reconnect } from './faults';
import {
  expectSynced,
  listKeys,
  listStages,
  restartApp,
  startSyncedApp,
  startWithEntry,
  type SyncApp,
  waitUntil,
} from './sync-app';

const HOUR_MS = 3_600_000;

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

/** Starts two phones of one account with the same entry, both offline. */
async function startTwoPhones() {
  const { app: first, creator, brand, otherBrands } = await startWithEntry();
  const second = await startSyncedApp(creator, brand);
  for (const app of [first, second]) app.phone.network.setHasNetwork(false);
  return { first, second, creator, brand, otherBrands };
}

/** Each phone's clock offset is inexact by the latency of its last response. */
function waitUntilLater(app: SyncApp, earlierApp: SyncApp) {
  const { timeMs } = earlierApp.getEdits().at(-1);
  return waitUntil(() => app.stores.serverClock.getTimeMs() > timeMs);
}

async function syncInOrder(...apps: SyncApp[]) {
  for (const app of apps) {
    app.phone.network.setHasNetwork(true);
    await app.waitUntilSynced();
  }
}

function skewClock(offsetMs: number) {
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
}

test('two phones that save the same brand create one entry with one stage change', async () => {
  const { first, second, creator, otherBrands } = await startTwoPhones();
  await first.updateEntry(otherBrands[0], {});
  await second.updateEntry(otherBrands[0], {});

  await syncInOrder(first, second);

  await expectSynced(first, creator);
  expect((await expectSynced(second, creator)).map(listStages)).toEqual([['saved'], ['saved']]);
});

test('saving a brand does not reset the stage that another phone gave it', async () => {
  const { first, second, otherBrands } = await startTwoPhones();
  await first.updateEntry(otherBrands[0], { stage: 'won' });
  await waitUntilLater(second, first);
  await second.updateEntry(otherBrands[0], {});

  await syncInOrder(first, second);

  expect(listStages(second.getEntry(otherBrands[0]))).toEqual(['won']);
});

test('edits to different fields from two phones both survive', async () => {
  const { first, second, creator, brand } = await startTwoPhones();
  await first.updateEntry(brand, { note: 'Written offline' });
  await waitUntilLater(second, first);
  await second.updateEntry(brand, { stage: 'pitched' });

  await syncInOrder(second, first);

  const [entry] = await expectSynced(first, creator);
  expect(entry).toMatchObject({ note: 'Written offline', stage: 'pitched' });
});

test('the later edit to a field wins although it arrives first', async () => {
  const { first, second, creator, brand } = await startTwoPhones();
  await first.updateEntry(brand, { stage: 'pitched' });
  await waitUntilLater(second, first);
  await second.updateEntry(brand, { stage: 'won' });

  await syncInOrder(second, first);

  expect((await expectSynced(first, creator)).map(listStages)).toEqual([['saved', 'won']]);
});

test("an edit older than another phone's deletion is refused and keeps its text", async () => {
  const { first, second, creator, brand } = await startTwoPhones();
  await first.updateEntry(brand, { note: 'Worth copying' });
  await waitUntilLater(second, first);
  await second.deleteEntry(brand);

  await syncInOrder(second, first);

  expect(await expectSynced(first, creator)).toEqual([]);
  expect(first.getRefusedEdits()).toMatchObject([
    { refusalCode: 'entry_deleted', changes: { note: 'Worth copying' } },
  ]);
});

test("a deletion older than another phone's edit is refused", async () => {
  const { first, second, creator, brand } = await startTwoPhones();
  await first.deleteEntry(brand);
  await waitUntilLater(second, first);
  await second.updateEntry(brand, { note: 'Still in use' });

  await syncInOrder(second, first);

  expect(await expectSynced(first, creator)).toMatchObject([{ note: 'Still in use' }]);
  expect(first.getRefusedEdits()).toMatchObject([{ refusalCode: 'entry_changed' }]);
});

test('with a clock an hour slow, an offline edit wins against an earlier one', async () => {
  skewClock(-HOUR_MS);
  const { app, creator, brand } = await startWithEntry();
  const offlineApp = await restartApp(app, { hasNetwork: false });
  await creator.updateEntry(brand.name, { note: 'Earlier' });
  // A minute passes on the phone, and the server clamps the resulting time.
  skewClock(-HOUR_MS + 60_000);
  await offlineApp.updateEntry(brand, { note: 'Later' });

  await syncInOrder(offlineApp);

  expect(await expectSynced(offlineApp, creator)).toMatchObject([{ note: 'Later' }]);
});

test('with a clock an hour fast, an offline edit loses against a later one', async () => {
  skewClock(HOUR_MS);
  const { app, creator, brand } = await startWithEntry();
  const offlineApp = await restartApp(app, { hasNetwork: false });
  await offlineApp.updateEntry(brand, { note: 'Earlier' });
  await creator.updateEntry(brand.name, { note: 'Later' });

  await syncInOrder(offlineApp);

  expect(await expectSynced(offlineApp, creator)).toMatchObject([{ note: 'Later' }]);
});

test.each([HOUR_MS, -HOUR_MS])('edits keep their order if the clock moves %d ms', async (shift) => {
  const { app, creator, brand } = await startWithEntry();
  app.phone.network.setHasNetwork(false);
  await app.updateEntry(brand, { stage: 'pitched' });
  skewClock(shift);
  await app.updateEntry(brand, { stage: 'responded' });
  await app.updateEntry(brand, { stage: 'won' });

  const [entry] = await expectSynced(await restartApp(app), creator);

  expect(listStages(entry)).toEqual(['saved', 'pitched', 'responded', 'won']);
});

test('the edits that follow a refused one are sent', async () => {
  const { app, creator, brand, otherBrands } = await startWithEntry();
  app.phone.network.setHasNetwork(false);
  await app.updateEntry(brand, { note: 'x'.repeat(1001) });
  await app.updateEntry(brand, { stage: 'pitched' });
  await app.updateEntry(otherBrands[0], {});

  await syncInOrder(app);

  expect(await expectSynced(app, creator)).toHaveLength(2);
  expect(app.getEntry(brand)).toMatchObject({ note: '', stage: 'pitched' });
  expect(app.getRefusedEdits()).toHaveLength(1);
});

test('a refused edit is kept across restarts, and never sent again', async () => {
  const { app, brand } = await startWithEntry();
  failRequests(app, 'PUT', 413, 'body_too_large');
  await app.updateEntry(brand, { note: 'Worth copying' });
  await app.waitUntilSynced();

  const restartedApp = await restartApp(app);

  expect(restartedApp.getRefusedEdits()).toMatchObject([{ changes: { note: 'Worth copying' } }]);
  expect(restartedApp.getEdits()).toEqual([]);
});

test('a refusal is reported while its refetch fails, and the refetch is repeated', async () => {
  const { first, second, creator, brand } = await startTwoPhones();
  await first.updateEntry(brand, { note: 'Worth copying' });
  await waitUntilLater(second, first);
  await second.deleteEntry(brand);
  first.phone.network.setInterceptor(async (request, forward) =>
    request.path === '/pipeline' ? null : forward(),
  );
  await syncInOrder(second, first);
  expect(first.getRefusedEdits()).toHaveLength(1);

  first.phone.network.setInterceptor(null);
  reconnect(first);

  await waitUntil(() => first.stores.connection.getState().isServerReachable);
  expect(await expectSynced(first, creator)).toEqual([]);
});

test('a 404 for the list is not a refusal of the edit that waits for it', async () => {
  const { app, brand } = await startWithEntry();
  failRequests(app, 'GET', 404, 'not_found');
  await app.session.queryClient.resetQueries();

  await app.updateEntry(brand, { stage: 'pitched' });
  await waitUntil(() => listRequests(app, 'GET').length >= 3);

  expect(app.getEdits()).toHaveLength(1);
});

test('an edit removed in mid-request, as when its brand is deleted, has no effect', async () => {
  const { app, otherBrands } = await startWithEntry();
  const response = delayNextResponse(app, 'PUT');
  const editId = await app.updateEntry(otherBrands[0], {});
  await response.waitUntilHandled();

  await app.queue.removeEdit(editId);
  await response.release();

  expect(app.getEntry(otherBrands[0])).toBeUndefined();
  expect(listKeys(app.phone, '/edit/')).toEqual([]);
});
