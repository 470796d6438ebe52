/** These records are on users' phones. Never edit them: a new format needs a migration. */
import { loadAppStores } from '@/src/stores/app-stores';
import { openUserSession } from '@/src/sync/user-session';
import { createFakeStorage } from '@/test/support/storage';

const BRAND = { id: 'b1', name: 'Oak', category: 'food', isCustom: false };
const BRAND_JSON = '{"id":"b1","name":"Oak","category":"food","isCustom":false}';

const VERSION_1_RECORDS = {
  auth: '{"state":{"account":{"userId":"u1","isOnboarded":true}},"version":1}',
  theme: '{"state":{"preference":"dark"},"version":1}',
  'user/u1/drafts': `{"state":{"activeBrandId":"b1","drafts":{"b1":{"brand":${BRAND_JSON},"angle":"Picnic","tone":"bold","spark":null,"followUpToPitchId":null,"pitchId":"p1","typedRecipient":"pr@oak.example","contactId":null,"generationStartedAtMs":null}}},"version":1}`,
  'user/u1/edit/e3': `{"version":1,"edit":{"kind":"deleteEntry","brand":${BRAND_JSON},"id":"e3","timeMs":3000}}`,
  'user/u1/edit/e1': `{"version":1,"edit":{"kind":"updateEntry","brand":${BRAND_JSON},"changes":{"stage":"won"},"id":"e1","timeMs":1000}}`,
  'user/u1/edit/e2': `{"version":1,"edit":{"kind":"updatePitch","brand":${BRAND_JSON},"pitchId":"p1","changes":{"subject":"Hi","body":"Hello"},"id":"e2","timeMs":2000}}`,
  'user/u1/edit/e4': `{"version":1,"edit":{"kind":"updateEntry","brand":${BRAND_JSON},"changes":{"note":"Copy me"},"id":"e4","timeMs":500,"refusalCode":"entry_deleted"}}`,
};

async function openOffline(records: Record<string, string>) {
  const disk = new Map(Object.entries(records));
  const services = {
    apiUrl: 'http://127.0.0.1',
    storage: createFakeStorage(disk),
    tokenStorage: { readToken: async () => 'token' },
  };
  const stores = await loadAppStores(services);
  stores.connection.setState({ hasNetwork: false });
  const session = await openUserSession(services, stores, stores.auth.getState().credentials);
  session.close();
  return { disk, stores, session };
}

test('a version 1 account and theme are restored', async () => {
  const { auth, theme } = (await openOffline(VERSION_1_RECORDS)).stores;

  expect(auth.getState().credentials).toEqual({ userId: 'u1', isOnboarded: true, token: 'token' });
  expect(theme.getState().preference).toBe('dark');
});

test('version 1 drafts are restored', async () => {
  const { session } = await openOffline(VERSION_1_RECORDS);

  expect(session.drafts.getState()).toMatchObject({
    activeBrandId: 'b1',
    drafts: {
      b1: { brand: BRAND, angle: 'Picnic', pitchId: 'p1', typedRecipient: 'pr@oak.example' },
    },
  });
});

test('a version 1 queue is restored in order of time', async () => {
  const { session } = await openOffline(VERSION_1_RECORDS);

  expect(session.queue.store.getState()).toMatchObject({
    edits: [
      { id: 'e1', kind: 'updateEntry', brand: BRAND, changes: { stage: 'won' }, timeMs: 1000 },
      { id: 'e2', kind: 'updatePitch', pitchId: 'p1', changes: { subject: 'Hi', body: 'Hello' } },
      { id: 'e3', kind: 'deleteEntry' },
    ],
    refusedEdits: [{ id: 'e4', changes: { note: 'Copy me' }, refusalCode: 'entry_deleted' }],
  });
});

test.each(['{"version":99,"edit":{}}', '{"version":1,"ed'])(
  'the unreadable edit %s is reported and stays on disk beside the others',
  async (value) => {
    const records = { ...VERSION_1_RECORDS, 'user/u1/edit/e5': value };

    const { disk, stores, session } = await openOffline(records);

    expect(session.queue.store.getState().edits).toHaveLength(3);
    expect(stores.feedback.getState().snackbar).not.toBeNull();
    expect(disk.get('user/u1/edit/e5')).toBe(value);
  },
);
