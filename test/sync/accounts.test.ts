import { activateDraft } from '@/src/stores/drafts-store';
import { createAccount } from '@/test/support/server';

import { delayNextResponse, expireSession, listRequests } from './faults';
import {
  expectSynced,
  listKeys,
  listStages,
  signInAs,
  startWithEntry,
  waitUntil,
} from './sync-app';

/** Leaves two queued edits and a draft on the phone of a user whose token was rejected. */
async function startExpiredSession() {
  const { app, creator, brand } = await startWithEntry();
  activateDraft(app.session.drafts, brand, { angle: 'Private idea' });
  expireSession(app);
  await app.updateEntry(brand, { stage: 'pitched' });
  await app.updateEntry(brand, { note: 'Private note' });
  await waitUntil(() => app.stores.auth.getState().credentials === null);
  app.stop();
  app.phone.network.exchanges.length = 0;
  return { app, creator, brand };
}

test('a rejected token ends the session as expired', async () => {
  const { app } = await startExpiredSession();

  expect(app.stores.auth.getState().hasExpired).toBe(true);
  expect(app.phone.keychain.token).toBeNull();
});

test('edits queued when the session expired are sent after the next sign-in', async () => {
  const { app, creator } = await startExpiredSession();

  const [entry] = await expectSynced(await signInAs(app, creator), creator);

  expect(entry.note).toBe('Private note');
  expect(listStages(entry)).toEqual(['saved', 'pitched']);
});

test("a second account sees none of the first one's cache, edits or drafts", async () => {
  const { app } = await startExpiredSession();

  const secondApp = await signInAs(app, await createAccount());

  expect(secondApp.getEntries()).toEqual([]);
  expect(secondApp.getEdits()).toEqual([]);
  expect(secondApp.session.drafts.getState().drafts).toEqual({});
});

test("a second account never sends the first one's edits", async () => {
  const { app, brand } = await startExpiredSession();
  const secondCreator = await createAccount();
  const secondApp = await signInAs(app, secondCreator);

  await secondApp.updateEntry(brand, {});

  expect(await expectSynced(secondApp, secondCreator)).toMatchObject([
    { stage: 'saved', note: '' },
  ]);
  expect(listRequests(secondApp, 'PUT')).toHaveLength(1);
});

test("the first account's edits and drafts outlast a second account's session", async () => {
  const { app, creator, brand } = await startExpiredSession();
  const secondApp = await signInAs(app, await createAccount());

  const returningApp = await signInAs(secondApp, creator);

  expect(await expectSynced(returningApp, creator)).toMatchObject([{ note: 'Private note' }]);
  expect(returningApp.session.drafts.getState().drafts[brand.id].angle).toBe('Private idea');
});

test("a late 401 for the first account does not end the second one's session", async () => {
  const { app } = await startWithEntry();
  const secondCreator = await createAccount();
  await (await signInAs(app, secondCreator)).waitUntilSynced();
  expireSession(app);

  const { error } = await app.refetchPipeline();

  expect(error).toMatchObject({ status: 401 });
  expect(app.stores.auth.getState().credentials.userId).toBe(secondCreator.userId);
});

test('a response that arrives after close leaves the disk to the next session', async () => {
  const { app, creator, brand } = await startWithEntry();
  const response = delayNextResponse(app, 'DELETE');
  await app.deleteEntry(brand);
  await response.waitUntilHandled();
  await (await signInAs(app, await createAccount())).waitUntilSynced();

  await response.release();

  expect(listKeys(app.phone, creator.userId)).toEqual([expect.stringContaining('/edit/')]);
});

test('an edit made while the screens unmount is kept for the next session', async () => {
  const { app, creator, brand } = await startWithEntry();
  app.stop();

  await app.updateEntry(brand, { note: 'Last keystrokes' });

  const entries = await expectSynced(await signInAs(app, creator), creator);
  expect(entries).toMatchObject([{ note: 'Last keystrokes' }]);
});

test("sign-out leaves none of the user's data, whatever is written afterwards", async () => {
  const { app, creator, brand } = await startWithEntry();
  const response = delayNextResponse(app, 'PUT');
  await app.updateEntry(brand, { stage: 'pitched' });
  await response.waitUntilHandled();

  app.session.close();
  await app.session.eraseStoredData();
  activateDraft(app.session.drafts, brand);
  await app.updateEntry(brand, { note: 'Last keystrokes' });
  await response.release();

  expect(listKeys(app.phone, creator.userId)).toEqual([]);
});

test('an edit that waited for the list is not sent after sign-out', async () => {
  const { app, brand } = await startWithEntry();
  const listResponse = delayNextResponse(app, 'GET');
  void app.session.queryClient.resetQueries();
  await app.updateEntry(brand, { stage: 'pitched' });
  await listResponse.waitUntilHandled();
  const send = jest.spyOn(app.session.api, 'send');

  app.session.close();
  await listResponse.release();

  expect(send).not.toHaveBeenCalled();
});
