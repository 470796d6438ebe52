import { delayNextResponse, listRequests } from './faults';
import {
  expectSynced,
  killApp,
  listKeys,
  listStages,
  restartApp,
  type Snapshot,
  startFromSnapshot,
  startWithEntry,
  waitUntil,
} from './sync-app';

test('edits queued before a kill reach the server in order', async () => {
  const { app, creator, brand } = await startWithEntry();
  app.phone.network.setHasNetwork(false);
  await app.updateEntry(brand, { stage: 'pitched' });
  await app.updateEntry(brand, { note: 'Call on Friday' });
  await app.updateEntry(brand, { stage: 'responded' });

  const [entry] = await expectSynced(await restartApp(app), creator);

  expect(entry.note).toBe('Call on Friday');
  expect(listStages(entry)).toEqual(['saved', 'pitched', 'responded']);
});

test('an edit whose request was cut off by a kill is applied once', async () => {
  const { app, creator, brand } = await startWithEntry();
  const response = delayNextResponse(app, 'PUT');
  await app.updateEntry(brand, { stage: 'pitched' });
  await app.updateEntry(brand, { stage: 'won' });
  await response.waitUntilHandled();

  const restartedApp = await restartApp(app);

  const [entry] = await expectSynced(restartedApp, creator);
  expect(listRequests(restartedApp, 'PUT')).toHaveLength(2);
  expect(listStages(entry)).toEqual(['saved', 'pitched', 'won']);
});

test('an offline restart shows the cached pipeline with the queued edits', async () => {
  const { app, brand, otherBrands } = await startWithEntry();
  app.phone.network.setHasNetwork(false);
  await app.updateEntry(brand, { stage: 'pitched' });
  await app.updateEntry(otherBrands[0], { note: 'Saved offline' });
  const expectedEntries = app.getEntries();

  const restartedApp = await restartApp(app, { hasNetwork: false });

  expect(expectedEntries).toHaveLength(2);
  expect(restartedApp.getEntries()).toEqual(expectedEntries);
});

test('edits from before and after an offline restart are sent on reconnection', async () => {
  const { app, creator, brand } = await startWithEntry();
  app.phone.network.setHasNetwork(false);
  await app.updateEntry(brand, { stage: 'pitched' });
  const restartedApp = await restartApp(app, { hasNetwork: false });
  await restartedApp.updateEntry(brand, { stage: 'responded' });

  restartedApp.phone.network.setHasNetwork(true);

  const [entry] = await expectSynced(restartedApp, creator);
  expect(listStages(entry)).toEqual(['saved', 'pitched', 'responded']);
});

test('an edit is not sent before it is stored', async () => {
  const { app, brand, otherBrands } = await startWithEntry();
  jest.spyOn(app.phone.services.storage, 'setItem').mockReturnValueOnce(new Promise(() => {}));

  void app.updateEntry(brand, { stage: 'pitched' });
  await app.updateEntry(otherBrands[0], {});
  await waitUntil(() => listKeys(app.phone, '/edit/').length === 0);

  expect(listRequests(app, 'PUT').map(({ path }) => path)).toEqual([
    `/pipeline/${otherBrands[0].id}`,
  ]);
});

test('a kill after any write of a refetch or an acknowledgement loses nothing', async () => {
  const { app, creator, brand, otherBrands } = await startWithEntry();
  app.phone.network.setHasNetwork(false);
  await app.updateEntry(brand, { stage: 'pitched' });
  await app.updateEntry(otherBrands[0], { stage: 'won' });
  const expectedStages = app.getEntries().map(listStages);
  const { disk, keychain } = app.phone;
  const snapshots: Snapshot[] = [];
  for (const method of ['set', 'delete'] as const) {
    jest.spyOn(disk, method).mockImplementation((...args) => {
      Map.prototype[method].apply(disk, args);
      snapshots.push({ disk: new Map(disk), token: keychain.token });
    });
  }

  app.phone.network.setHasNetwork(true);
  await app.refetchPipeline();
  await app.waitUntilSynced();
  await app.refetchPipeline();
  await app.updateEntry(brand, {});
  await expectSynced(app, creator);
  killApp(app);

  // A refetch rewrites all 16 chunks.
  expect(snapshots.length).toBeGreaterThan(16);
  for (const snapshot of snapshots) {
    const restartedApp = await startFromSnapshot(snapshot, { hasNetwork: false });
    expect(restartedApp.getEntries().map(listStages)).toEqual(expectedStages);
    restartedApp.stop();
  }
});
