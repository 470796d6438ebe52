import { type ErrorBoundaryProps, router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ProblemScreen } from '@/components/shell/ProblemScreen';
import { ThemeProviders } from '@/components/shell/ThemeProviders';
import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { useCredentials } from '@/src/hooks/use-auth';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  async function returnToStart(): Promise<void> {
    await retry();
    router.replace('/');
  }

  return (
    <ThemeProviders>
      <ProblemScreen kind="crash" onRecover={returnToStart} />
    </ThemeProviders>
  );
}

export default function RootLayout(): ReactNode {
  const isSignedIn = useCredentials() !== null;
  return (
    <GestureHandlerRootView>
      <ThemeProviders>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(account)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
        <FeedbackHost />
      </ThemeProviders>
    </GestureHandlerRootView>
  );
}
