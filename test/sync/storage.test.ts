import { getProfile } from '@/src/api/account-api';
import { getBrand, listContacts } from '@/src/api/brands-api';
import { getSparkWeek } from '@/src/api/sparks-api';
import { queryKeys } from '@/src/sync/query-keys';
import { createPhone } from '@/test/support/phone';
import { createAccount } from '@/test/support/server';

import { listRequests } from './faults';
import {
  expectSynced,
  killApp,
  listKeys,
  restartApp,
  startApp,
  startFromSnapshot,
  startWithEntry,
  type SyncApp,
  waitUntil,
} from './sync-app';

const MONTH_MS = 31 * 86_400_000;
const STORAGE_ERROR = /^Couldn’t save to this phone/;

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

function listCachedData(app: SyncApp) {
  const queries = app.session.queryClient.getQueriesData({});
  return new Map(queries.map(([queryKey, data]) => [JSON.stringify(queryKey), data]));
}

test('everything that was loaded is readable offline a month later', async () => {
  const { app, creator, brand } = await startWithEntry();
  const { api, queryClient } = app.session;
  await creator.generatePitch(brand.name);
  await app.refetchPitches();
  queryClient.setQueryData(queryKeys.profile, await getProfile(api));
  queryClient.setQueryData(queryKeys.sparkWeek(null), await getSparkWeek(api, null));
  queryClient.setQueryData(queryKeys.brand(brand.id), await getBrand(api, brand.id));
  await waitUntil(() => listKeys(app.phone, '/cache/["brands"').length > 0);
  const expectedData = listCachedData(app);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MONTH_MS);

  const restartedApp = await restartApp(app, { hasNetwork: false });

  expect(expectedData.size).toBe(5);
  expect(listCachedData(restartedApp)).toEqual(expectedData);
});

test('contacts never reach the disk', async () => {
  const { app, brand } = await startWithEntry({ isPro: true });
  const contacts = await listContacts(app.session.api, brand.id);
  app.session.queryClient.setQueryData(queryKeys.contactList(brand.id), contacts);

  await app.updateEntry(brand, { stage: 'pitched' });
  await app.waitUntilSynced();

  expect([...app.phone.disk.values()].join()).not.toContain(contacts[0].email);
});

test.each(['{"version":1,"queryKey":["pipel', 'null', 'x'.repeat(3_000_000)])(
  'corrupt cache chunk %# is dropped without touching queued edits',
  async (value) => {
    const { app, creator, brand } = await startWithEntry();
    app.phone.network.setHasNetwork(false);
    await app.updateEntry(brand, { note: 'Still queued' });
    const snapshot = killApp(app);
    snapshot.disk.set(listKeys(app.phone, '/cache/')[0], value);

    const restartedApp = await startFromSnapshot(snapshot, { hasNetwork: false });

    expect(restartedApp.session.queryClient.getQueryData(queryKeys.pipeline)).toBeUndefined();
    restartedApp.phone.network.setHasNetwork(true);
    expect(await expectSynced(restartedApp, creator)).toMatchObject([{ note: 'Still queued' }]);
  },
);

test('an edit that cannot be stored is reported and still sent', async () => {
  const { app, creator, brand } = await startWithEntry();
  jest.spyOn(app.phone.services.storage, 'setItem').mockRejectedValue(new Error('Disk is full.'));

  await app.updateEntry(brand, { stage: 'pitched' });

  expect(app.stores.feedback.getState().snackbar.text).toMatch(STORAGE_ERROR);
  expect(await expectSynced(app, creator)).toMatchObject([{ stage: 'pitched' }]);
});

test('a failed cache write is reported and leaves no outdated entry on disk', async () => {
  const { app, brand } = await startWithEntry();
  jest.spyOn(app.phone.services.storage, 'setItem').mockImplementation(async (key, value) => {
    if (key.includes('/cache/')) throw new Error('Disk is full.');
    app.phone.disk.set(key, value);
  });

  await app.updateEntry(brand, { stage: 'pitched' });
  await app.waitUntilSynced();

  expect(app.stores.feedback.getState().snackbar.text).toMatch(STORAGE_ERROR);
  expect(listKeys(app.phone, '/cache/')).toEqual([]);
});

describe('a pipeline of 5,000 entries', () => {
  let creator;

  beforeAll(async () => {
    creator = await createAccount();
    await creator.request('POST', '/dev/pipeline', { entryCount: 5000 });
  });

  async function startWithLargePipeline(transformEntry = (entry) => entry) {
    const phone = await createPhone(creator);
    phone.network.setInterceptor(async (_request, forward) => {
      phone.network.setInterceptor(null);
      const response = await forward();
      const items = JSON.parse(response.body).items.map(transformEntry);
      return { ...response, body: JSON.stringify({ items }) };
    });
    const app = await startApp(phone);
    await waitUntil(() => listKeys(phone, '/cache/').length === 16);
    return app;
  }

  /** Sets every optional field too. Doing this through the API would take 20,000 requests. */
  function addFullHistory(entry) {
    const stages = ['saved', 'pitched', 'responded', 'won'];
    const at = entry.createdAt;
    return {
      ...entry,
      stage: 'won',
      note: entry.note.padEnd(100, '.'),
      dealValue: '1200.50',
      currency: 'EUR',
      sentPitchId: crypto.randomUUID(),
      sentPitchUpdatedAt: at,
      followUpCount: 2,
      lastFollowUpAt: at,
      stageChanges: stages.map((to, index) => ({ from: stages[index - 1] ?? null, to, at })),
    };
  }

  test.each([
    ['one stage change', undefined],
    ['four stage changes', addFullHistory],
  ])('reopens offline with %s each', async (_name, transformEntry) => {
    const app = await startWithLargePipeline(transformEntry);

    const restartedApp = await restartApp(app, { hasNetwork: false });

    expect(restartedApp.getEntries()).toHaveLength(5000);
    expect(restartedApp.getEntries()).toEqual(app.getEntries());
  });

  test('is not fetched again for a move, which rewrites one chunk', async () => {
    const app = await startWithLargePipeline();
    const { brand } = app.getEntries().find(({ stage }) => stage === 'saved');
    const setItem = jest.spyOn(app.phone.services.storage, 'setItem');

    await app.updateEntry(brand, { stage: 'pitched' });
    await app.waitUntilSynced();

    expect(app.getEntry(brand).stage).toBe('pitched');
    expect(listRequests(app, 'GET')).toHaveLength(1);
    expect(setItem.mock.calls.filter(([key]) => key.includes('/cache/'))).toHaveLength(1);
  });
});
