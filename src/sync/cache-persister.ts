import type { QueryClient } from '@tanstack/react-query';

import type { PersistenceOptions } from '@/src/stores/persistence';

import { CACHE_KEY_PREFIX, parseQueries, serializeQueries } from './cache-records';

const WRITE_DELAY_MS = 250;

export interface CachePersister {
  /** Resolves once the disk holds nothing older than the cache in memory. */
  flush(): Promise<void>;
  /** Ends all writes, since the next session may already own the disk. */
  stop(): void;
}

/** Loads the stored queries into `queryClient`, marked stale, then stores every change. */
export async function startCachePersister(
  queryClient: QueryClient,
  { storage, onStorageError }: PersistenceOptions,
): Promise<CachePersister> {
  const storedValues = new Map<string, string>();
  let lastWrite = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function restoreQueries(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(CACHE_KEY_PREFIX));
    await Promise.all(
      keys.map(async (key) => {
        // An unreadable value is tracked as empty, so that the next write removes or replaces it.
        storedValues.set(key, (await storage.getItem(key).catch(() => null)) ?? '');
      }),
    );
    for (const { queryKey, data, updatedAt } of parseQueries(storedValues.values())) {
      queryClient.setQueryData(queryKey, data, { updatedAt });
    }
    await queryClient.invalidateQueries({ refetchType: 'none' });
  }

  async function writeValues(values: Map<string, string>): Promise<void> {
    for (const key of [...storedValues.keys()].filter((key) => !values.has(key))) {
      if (isStopped) return;
      await storage.removeItem(key);
      storedValues.delete(key);
    }
    for (const [key, value] of values) {
      if (isStopped) return;
      if (storedValues.get(key) === value) continue;
      await storage.setItem(key, value);
      storedValues.set(key, value);
    }
  }

  async function writeCache(): Promise<void> {
    try {
      await writeValues(serializeQueries(queryClient.getQueryCache().getAll()));
    } catch {
      onStorageError();
      // An empty cache is never stale, and it frees space for the edit queue.
      await writeValues(new Map());
    }
  }

  function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    lastWrite = lastWrite.then(writeCache, writeCache);
    return lastWrite;
  }

  await restoreQueries();
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData || event.type === 'removed') {
      timer ??= setTimeout(() => flush().catch(onStorageError), WRITE_DELAY_MS);
    }
  });

  return {
    flush,
    stop() {
      isStopped = true;
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
