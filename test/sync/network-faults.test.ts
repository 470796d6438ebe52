import { removeCachedEntry } from '@/src/sync/pipeline-cache';

import {
  delayNextResponse,
  dropNextResponse,
  failRequests,
  listRequests,
  reconnect,
  waitUntilUnreachable,
} from './faults';
import { expectSynced, listStages, startWithEntry, waitUntil } from './sync-app';

test('an edit whose response is lost is sent again with the same mutationId', async () => {
  const { app, creator, brand } = await startWithEntry();
  dropNextResponse(app, 'PUT');
  await app.updateEntry(brand, { stage: 'pitched' });
  await waitUntilUnreachable(app);

  reconnect(app);

  const [entry] = await expectSynced(app, creator);
  const [firstRequest, secondRequest] = listRequests(app, 'PUT');
  expect(secondRequest.body).toBe(firstRequest.body);
  expect(JSON.parse(firstRequest.body).mutationId).toEqual(expect.any(String));
  expect(listStages(entry)).toEqual(['saved', 'pitched']);
});

test('a deletion whose response is lost does not delete the entry saved after it', async () => {
  const { app, creator, brand } = await startWithEntry();
  dropNextResponse(app, 'DELETE');
  await app.deleteEntry(brand);
  await app.updateEntry(brand, { stage: 'pitched' });
  await waitUntilUnreachable(app);

  reconnect(app);

  expect((await expectSynced(app, creator)).map(listStages)).toEqual([['pitched']]);
  expect(app.getRefusedEdits()).toEqual([]);
});

test('edits are retried in order until the server stops returning 500', async () => {
  const { app, creator, brand } = await startWithEntry();
  failRequests(app, 'PUT', 500, 'internal_error');
  await app.updateEntry(brand, { stage: 'pitched' });
  await app.updateEntry(brand, { stage: 'won' });
  await waitUntil(() => listRequests(app, 'PUT').length >= 2);

  app.phone.network.setInterceptor(null);

  const [entry] = await expectSynced(app, creator);
  expect(listStages(entry)).toEqual(['saved', 'pitched', 'won']);
});

test('an edit that always breaks the connection does not block other brands', async () => {
  const { app, creator, brand, otherBrands } = await startWithEntry();
  app.phone.network.setInterceptor(async (request, forward) =>
    request.path.includes(brand.id) ? null : forward(),
  );
  await app.updateEntry(brand, { note: 'Blocked by a firewall' });
  await app.updateEntry(otherBrands[0], {});
  await waitUntilUnreachable(app);

  await waitUntil(async () => {
    await app.refetchPipeline();
    return app.getEdits().length === 1;
  });

  expect(await creator.listEntries()).toHaveLength(2);
  expect(app.getEdits()).toMatchObject([{ brand }]);
});

test('a refetch that lands while edits are queued keeps them on screen', async () => {
  const { app, creator, brand } = await startWithEntry();
  failRequests(app, 'PUT', 500, 'internal_error');
  await app.updateEntry(brand, { stage: 'pitched' });
  await creator.updateEntry(brand.name, { note: 'From another phone' });

  await app.refetchPipeline();

  expect(app.getEntry(brand)).toMatchObject({ stage: 'pitched', note: 'From another phone' });
});

test('a refetch that already includes a queued edit shows its stage change once', async () => {
  const { app, brand } = await startWithEntry();
  const response = delayNextResponse(app, 'PUT');
  await app.updateEntry(brand, { stage: 'pitched' });
  await app.updateEntry(brand, { stage: 'won' });
  await response.waitUntilHandled();

  await app.refetchPipeline();

  expect(listStages(app.getEntry(brand))).toEqual(['saved', 'pitched', 'won']);
});

test('a list fetched before an acknowledgement does not revert the edit', async () => {
  const { app, brand } = await startWithEntry();
  const listResponse = delayNextResponse(app, 'GET');
  void app.refetchPipeline();
  await listResponse.waitUntilHandled();
  await app.updateEntry(brand, { stage: 'pitched' });
  await waitUntil(() => app.getEdits().length === 0);

  await listResponse.release();

  expect(app.getEntry(brand).stage).toBe('pitched');
});

test('a fetch cancelled by acknowledgements restarts once, after the last edit', async () => {
  const { app, creator, brand, otherBrands } = await startWithEntry();
  const listResponse = delayNextResponse(app, 'GET');
  void app.refetchPipeline();
  await listResponse.waitUntilHandled();
  await creator.updateEntry(otherBrands[0].name);

  const stages = ['pitched', 'responded', 'won'];
  await Promise.all(stages.map((stage) => app.updateEntry(brand, { stage })));

  expect(await expectSynced(app, creator)).toHaveLength(2);
  const methods = app.phone.network.exchanges.map(({ request }) => request.method);
  expect(methods).toEqual(['PUT', 'PUT', 'PUT', 'GET']);
});

test('a change outside the queue restarts the fetch that it cancels', async () => {
  const { app, creator, otherBrands } = await startWithEntry();
  const listResponse = delayNextResponse(app, 'GET');
  void app.refetchPipeline();
  await listResponse.waitUntilHandled();
  await creator.updateEntry(otherBrands[0].name);

  await removeCachedEntry(app.session.queryClient, crypto.randomUUID());

  expect(await expectSynced(app, creator)).toHaveLength(2);
});
