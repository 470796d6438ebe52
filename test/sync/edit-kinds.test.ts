import { listRequests } from './faults';
import {
  expectSynced,
  listStages,
  restartApp,
  startWithEntry,
  type SyncApp,
  waitUntil,
} from './sync-app';

const PITCH_TEXT = { subject: 'Edited subject', body: 'Edited body' };

async function startWithPitch() {
  const { app, creator, brand } = await startWithEntry();
  const pitch = await creator.generatePitch(brand.name);
  await app.refetchPitches();
  return { app, creator, brand, pitch };
}

function editPitch(app: SyncApp, { id, brand }, changes) {
  return app.queue.addEdit({ kind: 'updatePitch', brand, pitchId: id, changes });
}

test('the last offline edit of a pitch reaches the server after a restart', async () => {
  const { app, creator, pitch } = await startWithPitch();
  app.phone.network.setHasNetwork(false);
  await editPitch(app, pitch, { subject: 'First', body: 'First' });
  await editPitch(app, pitch, PITCH_TEXT);
  expect(app.getPitches()).toMatchObject([PITCH_TEXT]);

  await (await restartApp(app)).waitUntilSynced();

  expect(await creator.request('GET', '/pitches')).toMatchObject({ items: [PITCH_TEXT] });
});

test('consecutive offline edits of one text leave a single queued edit', async () => {
  const { app, pitch } = await startWithPitch();
  app.phone.network.setHasNetwork(false);

  await editPitch(app, pitch, { subject: 'First', body: 'First' });
  await editPitch(app, pitch, PITCH_TEXT);

  expect(app.queue.store.getState().edits).toMatchObject([{ changes: PITCH_TEXT }]);
});

test('an acknowledged pitch edit is readable after an offline restart', async () => {
  const { app, pitch } = await startWithPitch();
  await editPitch(app, pitch, PITCH_TEXT);
  await app.waitUntilSynced();

  const restartedApp = await restartApp(app, { hasNetwork: false });

  expect(restartedApp.getPitches()).toMatchObject([PITCH_TEXT]);
});

test('an edit of an unknown pitch is refused and keeps its text', async () => {
  const { app, brand } = await startWithEntry();

  await editPitch(app, { id: crypto.randomUUID(), brand }, PITCH_TEXT);
  await app.waitUntilSynced();

  expect(app.getRefusedEdits()).toMatchObject([{ refusalCode: 'not_found', changes: PITCH_TEXT }]);
});

test('an offline edit of every field shows as the server later stores it', async () => {
  const { app, creator, brand, pitch } = await startWithPitch();
  app.phone.network.setHasNetwork(false);
  await app.updateEntry(brand, { stage: 'pitched', sentPitchId: pitch.id });
  await app.updateEntry(brand, { followUpCount: 1 });
  await app.updateEntry(brand, { note: 'Ünïcode 🎉', dealValue: '1200.50', currency: 'EUR' });
  await app.updateEntry(brand, { archiveReason: 'no_reply' });
  const offlineEntry = app.getEntry(brand);
  // A time that the server clamps would differ from the phone's.
  await waitUntil(() => Date.now() > Date.parse(offlineEntry.updatedAt));

  const [entry] = await expectSynced(await restartApp(app), creator);

  // The server writes times with microseconds, and the phone with milliseconds.
  const parseTimes = (value) =>
    JSON.parse(JSON.stringify(value), (key, item) => (/at$/i.test(key) ? Date.parse(item) : item));
  expect(parseTimes(entry)).toEqual(parseTimes(offlineEntry));
  expect(entry).toMatchObject({ followUpCount: 1, archiveReason: 'no_reply' });
});

test('an entry archived and restored offline keeps its history', async () => {
  const { app, creator, brand } = await startWithEntry();
  app.phone.network.setHasNetwork(false);
  await app.updateEntry(brand, { stage: 'pitched', archiveReason: 'declined' });
  await app.updateEntry(brand, { archiveReason: null });

  const [entry] = await expectSynced(await restartApp(app), creator);

  expect(entry.archiveReason).toBeNull();
  expect(listStages(entry)).toEqual(['saved', 'pitched']);
});

test('Undo leaves no history, and the edits behind it are sent', async () => {
  const { app, creator, brand } = await startWithEntry();
  const editId = await app.updateEntry(brand, { stage: 'pitched' }, { isHeld: true });
  await app.updateEntry(brand, { note: 'Typed meanwhile' });

  await app.queue.removeEdit(editId);

  const [entry] = await expectSynced(app, creator);
  expect(entry.note).toBe('Typed meanwhile');
  expect(listStages(entry)).toEqual(['saved']);
});

test('an undone edit does not return after a restart', async () => {
  const { app, brand } = await startWithEntry();
  await app.queue.removeEdit(await app.updateEntry(brand, { stage: 'won' }, { isHeld: true }));

  expect((await restartApp(app, { hasNetwork: false })).getEntry(brand).stage).toBe('saved');
});

test('a held edit delays later edits of its own brand only', async () => {
  const { app, creator, brand, otherBrands } = await startWithEntry();
  const editId = await app.updateEntry(brand, { stage: 'pitched' }, { isHeld: true });
  await app.updateEntry(brand, { stage: 'won' });
  await app.updateEntry(otherBrands[0], {});
  await waitUntil(() => app.getEdits().length === 2);

  app.queue.releaseEdit(editId);

  await expectSynced(app, creator);
  expect(listRequests(app, 'PUT')[0].path).toContain(otherBrands[0].id);
  expect(listStages(app.getEntry(brand))).toEqual(['saved', 'pitched', 'won']);
});

test('an edit that was held when the app was killed is sent', async () => {
  const { app, creator, brand } = await startWithEntry();
  await app.updateEntry(brand, { stage: 'pitched' }, { isHeld: true });

  expect(await expectSynced(await restartApp(app), creator)).toMatchObject([{ stage: 'pitched' }]);
});
