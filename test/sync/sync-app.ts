/** Runs the app's stores, connection monitor and user session as the app does, without screens. */
import { setTimeout as delay } from 'node:timers/promises';

import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';

import { signInWithGoogle } from '@/src/api/account-api';
import { listPitches } from '@/src/api/pitches-api';
import type { BrandPage, BrandReference, PipelineEntry } from '@/src/api/types';
import { type AppStores, loadAppStores } from '@/src/stores/app-stores';
import { createMonitoredApiClient, startConnectionMonitor } from '@/src/sync/connection-monitor';
import { applyPipelineEdits, applyPitchEdits, type EntryChanges } from '@/src/sync/edits';
import { createPipelineQuery } from '@/src/sync/pipeline-cache';
import { queryKeys } from '@/src/sync/query-keys';
import { openUserSession } from '@/src/sync/user-session';
import type { Creator, CreatorOptions } from '@/test/support/creator';
import { createPhone, type Phone } from '@/test/support/phone';
import { createAccount } from '@/test/support/server';

const POLL_INTERVAL_MS = 5;
const WAIT_TIMEOUT_MS = 20_000;

const runningApps = new Set<{ stop(): void }>();

export function stopApps() {
  for (const app of runningApps) app.stop();
}

afterEach(stopApps);

export async function waitUntil(condition: () => unknown) {
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadlineMs) throw new Error(`Timed out waiting for ${condition}.`);
    await delay(POLL_INTERVAL_MS);
  }
}

function sortByBrand(entries: PipelineEntry[]) {
  return [...entries].sort((a, b) => (a.brand.id < b.brand.id ? -1 : 1));
}

export type SyncApp = Awaited<ReturnType<typeof startApp>>;

/** Opens the signed-in user's session. `loadedStores` continues a process that is running. */
export async function startApp(phone: Phone, loadedStores?: AppStores) {
  const stores = loadedStores ?? (await loadAppStores(phone.services));
  const stopMonitor = startConnectionMonitor(phone.services, stores);
  const session = await openUserSession(phone.services, stores, stores.auth.getState().credentials);
  const { api, queryClient, queue } = session;
  queryClient.mount();
  const pipeline = new QueryObserver(queryClient, createPipelineQuery(api));
  const pitches = new InfiniteQueryObserver(queryClient, {
    queryKey: queryKeys.pitchList(null),
    queryFn: () => listPitches(api, {}),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
  const unsubscribe = pipeline.subscribe(() => {});

  const app = {
    phone,
    stores,
    session,
    queue,
    refetchPipeline: () => pipeline.refetch(),
    refetchPitches: () => pitches.refetch(),
    getEdits: () => queue.store.getState().edits,
    getRefusedEdits: () => queue.store.getState().refusedEdits,
    /** Returns what the screens show: the cache with the queued edits applied. */
    getEntries: () =>
      sortByBrand(
        applyPipelineEdits(queryClient.getQueryData(queryKeys.pipeline) ?? {}, app.getEdits()),
      ),
    getEntry: (brand: BrandReference) =>
      app.getEntries().find((entry) => entry.brand.id === brand.id),
    getPitches: () =>
      queryClient
        .getQueryData(queryKeys.pitchList(null))
        .pages[0].items.map((pitch) => applyPitchEdits(pitch, app.getEdits())),
    updateEntry: (brand: BrandReference, changes: EntryChanges, options?: { isHeld: boolean }) =>
      queue.addEdit({ kind: 'updateEntry', brand, changes }, options),
    deleteEntry: (brand: BrandReference) => queue.addEdit({ kind: 'deleteEntry', brand }),
    waitUntilSynced: () =>
      waitUntil(() => app.getEdits().length === 0 && queryClient.isFetching() === 0),
    stop() {
      runningApps.delete(app);
      session.close();
      unsubscribe();
      queryClient.unmount();
      stopMonitor();
    },
  };
  runningApps.add(app);
  return app;
}

export function listKeys(phone: Phone, text: string) {
  return [...phone.disk.keys()].filter((key) => key.includes(text));
}

/**
 * Starts the app and waits until its pipeline is on disk. Saving `brand` forces that write, which
 * otherwise follows a delay.
 */
export async function startSyncedApp(creator: Creator, brand: BrandReference) {
  const app = await startApp(await createPhone(creator));
  await app.updateEntry(brand, {});
  await app.waitUntilSynced();
  app.phone.network.exchanges.length = 0;
  return app;
}

async function listBrandReferences(creator: Creator): Promise<BrandReference[]> {
  const { items } = await creator.request<BrandPage>('GET', '/brands');
  return items.map(({ id, name, category, isCustom }) => ({ id, name, category, isCustom }));
}

/** Starts the app for a new account whose pipeline holds `brand`, as Saved, and no other. */
export async function startWithEntry(options?: CreatorOptions) {
  const creator = await createAccount(options);
  const [brand, ...otherBrands] = await listBrandReferences(creator);
  return { creator, brand, otherBrands, app: await startSyncedApp(creator, brand) };
}

/** Copies the disk and keychain as they are at this instant. Nothing later reaches the copy. */
export function killApp(app: SyncApp) {
  const snapshot = { disk: new Map(app.phone.disk), token: app.phone.keychain.token };
  app.stop();
  return snapshot;
}

export type Snapshot = ReturnType<typeof killApp>;

export async function startFromSnapshot({ disk, token }: Snapshot, { hasNetwork = true } = {}) {
  const phone = await createPhone();
  for (const [key, value] of disk) phone.disk.set(key, value);
  phone.keychain.token = token;
  phone.network.setHasNetwork(hasNetwork);
  return startApp(phone);
}

export function restartApp(app: SyncApp, options?: { hasNetwork: boolean }) {
  return startFromSnapshot(killApp(app), options);
}

/** Closes the session of `app` and opens one for `creator` in the same process. */
export async function signInAs({ phone, stores, stop }: SyncApp, creator: Creator) {
  stop();
  const api = createMonitoredApiClient(phone.services, stores);
  await stores.auth.getState().signIn(await signInWithGoogle(api, creator.idToken));
  return startApp(phone, stores);
}

export function listStages(entry: PipelineEntry) {
  return entry.stageChanges.map(({ to }) => to);
}

/** Waits for the queue to empty, compares `app` with the server, and returns the entries. */
export async function expectSynced(app: SyncApp, creator: Creator) {
  await app.waitUntilSynced();
  const entries = sortByBrand(await creator.listEntries());
  expect(app.getEntries()).toEqual(entries);
  return entries;
}
