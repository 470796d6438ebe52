import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/src/api/client';
import type { Services } from '@/src/services/interfaces';
import type { AppStores } from '@/src/stores/app-stores';
import type { Credentials } from '@/src/stores/auth-store';
import { type DraftsStore, loadDraftsStore } from '@/src/stores/drafts-store';

import { startCachePersister } from './cache-persister';
import { createMonitoredApiClient } from './connection-monitor';
import { type EditQueue, loadEditQueue } from './edit-queue';
import { createQueryClient } from './query-client';
import { startQueueWorker } from './queue-worker';
import { createUserStorage, removeOtherUsersCaches } from './user-storage';

/** Everything that belongs to one signed-in user. Nothing in it is shared between accounts. */
export interface UserSession {
  api: ApiClient;
  queryClient: QueryClient;
  queue: EditQueue;
  drafts: DraftsStore;
  /** Stops all background work and leaves the stored data for the user's next session. */
  close(): void;
  /** Removes the user's cache, drafts and queued edits from the phone. */
  eraseStoredData(): Promise<void>;
}

export async function openUserSession(
  services: Services,
  stores: AppStores,
  { userId, token }: Pick<Credentials, 'userId' | 'token'>,
): Promise<UserSession> {
  const storage = createUserStorage(services.storage, userId);
  const persistence = { storage, onStorageError: stores.reportStorageError };
  const api = createMonitoredApiClient(services, stores, token);
  const queryClient = createQueryClient();

  const [persister, queue, drafts] = await Promise.all([
    startCachePersister(queryClient, persistence),
    loadEditQueue(stores.serverClock, persistence),
    loadDraftsStore(persistence),
    removeOtherUsersCaches(services.storage, userId).catch(stores.reportStorageError),
  ]);
  const controller = new AbortController();
  const { signal } = controller;
  startQueueWorker({ api, queryClient, persister, queue, signal }, stores.connection);

  return {
    api,
    queryClient,
    queue,
    drafts,
    close() {
      controller.abort();
      persister.stop();
    },
    eraseStoredData: storage.erase,
  };
}
