import type { StoreApi } from 'zustand/vanilla';

import type { ThemePreference } from '@/src/api/types';
import { i18n } from '@/src/i18n';
import { createRequiredContext } from '@/src/lib/required-context';
import type { Services } from '@/src/services/interfaces';

import { type AuthStore, loadAuthStore } from './auth-store';
import { type ConnectionStore, createConnectionStore } from './connection-store';
import { createFeedbackStore, type FeedbackStore } from './feedback-store';
import { loadPersistedStore } from './persistence';
import { loadServerClock, type ServerClock } from './server-clock';

interface ThemeState {
  /** Null until the user chooses on this phone or their profile supplies a choice. */
  preference: ThemePreference | null;
}

/** The state that outlives a user session. */
export interface AppStores {
  auth: AuthStore;
  theme: StoreApi<ThemeState>;
  connection: ConnectionStore;
  feedback: FeedbackStore;
  serverClock: ServerClock;
  reportStorageError: () => void;
}

export const [AppStoresProvider, useAppStores] = createRequiredContext<AppStores>('AppStores');

export async function loadAppStores({ storage, tokenStorage }: Services): Promise<AppStores> {
  const feedback = createFeedbackStore();

  function reportStorageError(): void {
    const text = i18n.t('common.storageError');
    const { snackbar, showSnackbar } = feedback.getState();
    if (snackbar?.text !== text) showSnackbar({ text });
  }

  const persistence = { storage, onStorageError: reportStorageError };
  const [auth, theme, serverClock] = await Promise.all([
    loadAuthStore(tokenStorage, persistence),
    loadPersistedStore<ThemeState>('theme', { preference: null }, persistence),
    loadServerClock(persistence),
  ]);
  const connection = createConnectionStore();
  return { auth, theme, connection, feedback, serverClock, reportStorageError };
}
