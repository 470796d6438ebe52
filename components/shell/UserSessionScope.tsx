import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { RefusedEditDialog } from '@/components/pipeline/RefusedEditDialog';
import { useEntitlementWatcher } from '@/src/hooks/use-entitlement';
import { usePipelineLoader } from '@/src/hooks/use-pipeline';
import { usePrefetchLists } from '@/src/hooks/use-prefetch';
import { useProfileThemeDefault } from '@/src/hooks/use-theme-preference';
import { useOpenedUserSession, UserSessionProvider } from '@/src/hooks/use-user-session';
import { useReminderSchedule } from '@/src/hooks/use-weekly-reminder';
import type { Credentials } from '@/src/stores/auth-store';

import { SplashScreenHider } from './SplashScreenHider';

/** A separate component, so that these hooks' updates render no screen. */
function SessionEffects(): ReactNode {
  useEntitlementWatcher();
  usePipelineLoader();
  usePrefetchLists();
  useProfileThemeDefault();
  useReminderSchedule();
  return null;
}

interface UserSessionScopeProps {
  credentials: Credentials;
  children: ReactNode;
}

/** Renders `children` once the user's cache, queue and drafts are loaded from disk. */
export function UserSessionScope({ credentials, children }: UserSessionScopeProps): ReactNode {
  const session = useOpenedUserSession(credentials);
  if (!session) return null;
  return (
    <UserSessionProvider value={session}>
      <QueryClientProvider client={session.queryClient}>
        {children}
        <SessionEffects />
        <RefusedEditDialog />
        <SplashScreenHider />
      </QueryClientProvider>
    </UserSessionProvider>
  );
}
