import { useEffect, useState } from 'react';

import { createRequiredContext } from '@/src/lib/required-context';
import { useServices } from '@/src/services/context';
import { useAppStores } from '@/src/stores/app-stores';
import type { Credentials } from '@/src/stores/auth-store';
import { openUserSession, type UserSession } from '@/src/sync/user-session';

export const [UserSessionProvider, useUserSession] =
  createRequiredContext<UserSession>('UserSession');

/** Keeps a session open while mounted. Returns null until its stored data is loaded. */
export function useOpenedUserSession({ userId, token }: Credentials): UserSession | null {
  const services = useServices();
  const stores = useAppStores();
  const [session, setSession] = useState<UserSession | null>(null);

  useEffect(() => {
    const sessionPromise = openUserSession(services, stores, { userId, token });
    // Throwing from the updater passes a failure to the error boundary.
    sessionPromise.then(setSession, (error) =>
      setSession(() => {
        throw error;
      }),
    );
    return () => {
      sessionPromise.then(({ close }) => close(), stores.reportStorageError);
      // An open dialog or Undo belongs to this user.
      stores.feedback.getState().answerConfirmation(false);
      stores.feedback.getState().dismissSnackbar();
    };
  }, [services, stores, userId, token]);

  return session;
}
