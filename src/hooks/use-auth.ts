import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { deleteAccount, signInWithGoogle } from '@/src/api/account-api';
import { useServices } from '@/src/services/context';
import { useAppStores } from '@/src/stores/app-stores';
import type { Credentials } from '@/src/stores/auth-store';
import { createMonitoredApiClient } from '@/src/sync/connection-monitor';

import { getErrorMessage } from './error-messages';
import { useFeedback } from './use-feedback';
import { useUserSession } from './use-user-session';

export function useCredentials(): Credentials | null {
  return useStore(useAppStores().auth, (state) => state.credentials);
}

export function useHasSessionExpired(): boolean {
  return useStore(useAppStores().auth, (state) => state.hasExpired);
}

/** Sign-in precedes the user's query client, so it tracks its own status. */
export function useSignIn(): { signIn: () => Promise<void>; isPending: boolean; error: unknown } {
  const services = useServices();
  const stores = useAppStores();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function signIn(): Promise<void> {
    setIsPending(true);
    setError(null);
    try {
      const idToken = await services.googleSignIn.requestIdToken();
      if (idToken === null) return;
      const api = createMonitoredApiClient(services, stores);
      await stores.auth.getState().signIn(await signInWithGoogle(api, idToken));
    } catch (cause) {
      setError(cause);
    } finally {
      setIsPending(false);
    }
  }

  return { signIn, isPending, error };
}

function useEraseAndSignOut(): () => Promise<void> {
  const { notifications, sharing } = useServices();
  const { auth, theme, reportStorageError } = useAppStores();
  const session = useUserSession();
  return async () => {
    session.close();
    await Promise.allSettled([
      session.eraseStoredData().catch(reportStorageError),
      notifications.cancelWeeklyReminder(),
      sharing.deleteSharedFiles(),
    ]);
    await auth.getState().signOut();
    theme.setState({ preference: null });
  };
}

/** Asks first if edits are unsent, because signing out erases them. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { queue } = useUserSession();
  const { requestConfirmation } = useFeedback();
  const eraseAndSignOut = useEraseAndSignOut();
  return async () => {
    const count = queue.store.getState().edits.length;
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        title: t('profile.signOutDialog.title'),
        message: t('profile.signOutDialog.message', { count }),
        confirmLabel: t('profile.signOutDialog.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) await eraseAndSignOut();
  };
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api } = useUserSession();
  const { showSnackbar } = useFeedback();
  const eraseAndSignOut = useEraseAndSignOut();
  return useMutation({
    mutationFn: () => deleteAccount(api),
    onSuccess: eraseAndSignOut,
    onError: (error) => showSnackbar({ text: getErrorMessage(error) }),
  });
}
