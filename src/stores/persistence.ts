import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/src/services/interfaces';

export interface PersistenceOptions {
  storage: KeyValueStorage;
  onStorageError: () => void;
}

/** Raise this together with a `migrate` option whenever a persisted state changes shape. */
const FORMAT_VERSION = 1;

/** Resolves to a store that holds the state saved under `key` and saves every change. */
export async function loadPersistedStore<State extends object>(
  key: string,
  initialState: State,
  { storage, onStorageError }: PersistenceOptions,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: FORMAT_VERSION,
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        if (error) onStorageError();
      },
      storage: createJSONStorage(() => ({
        getItem: (name) => storage.getItem(name),
        setItem: (name, value) => storage.setItem(name, value).catch(onStorageError),
        removeItem: (name) => storage.removeItem(name),
      })),
    }),
  );
  await store.persist.rehydrate();
  return store;
}
