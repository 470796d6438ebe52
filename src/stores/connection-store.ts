import { createStore, type StoreApi } from 'zustand/vanilla';

interface ConnectionState {
  hasNetwork: boolean;
  /** False from a request that received no response until the next one that does. */
  isServerReachable: boolean;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>()(() => ({ hasNetwork: true, isServerReachable: true }));
}

export function selectIsOnline(state: ConnectionState): boolean {
  return state.hasNetwork && state.isServerReachable;
}
