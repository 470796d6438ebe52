import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SignInResponse } from '@/src/api/types';
import type { TokenStorage } from '@/src/services/interfaces';

import { loadPersistedStore, type PersistenceOptions } from './persistence';

const STORAGE_KEY = 'auth';

export type Credentials = SignInResponse;

interface AuthState {
  credentials: Credentials | null;
  /** True after the server rejected the token, until the next sign-in. */
  hasExpired: boolean;
  signIn: (credentials: Credentials) => Promise<void>;
  completeOnboarding: () => void;
  signOut: (options?: { hasExpired: boolean }) => Promise<void>;
}

export type AuthStore = StoreApi<AuthState>;

export async function loadAuthStore(
  tokenStorage: TokenStorage,
  persistence: PersistenceOptions,
): Promise<AuthStore> {
  const accountStore = await loadPersistedStore<{ account: Omit<Credentials, 'token'> | null }>(
    STORAGE_KEY,
    { account: null },
    persistence,
  );
  const { account } = accountStore.getState();
  const clearToken = (): Promise<void> =>
    tokenStorage.clearToken().catch(persistence.onStorageError);

  // The iOS keychain survives a reinstall, and the account record does not.
  if (account === null) await clearToken();
  const token = await tokenStorage.readToken();

  const store = createStore<AuthState>()((set, get) => ({
    credentials: account && token ? { ...account, token } : null,
    hasExpired: false,
    async signIn(credentials) {
      // After failed writes, the previous account's record would be paired with the new token.
      await persistence.storage.removeItem(STORAGE_KEY);
      await tokenStorage.writeToken(credentials.token);
      set({ credentials, hasExpired: false });
    },
    completeOnboarding() {
      const { credentials } = get();
      if (credentials) set({ credentials: { ...credentials, isOnboarded: true } });
    },
    async signOut({ hasExpired } = { hasExpired: false }) {
      set({ credentials: null, hasExpired });
      await clearToken();
    },
  }));

  store.subscribe(({ credentials }) =>
    accountStore.setState({
      account: credentials && { userId: credentials.userId, isOnboarded: credentials.isOnboarded },
    }),
  );
  return store;
}
