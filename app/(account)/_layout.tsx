import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { UserSessionScope } from '@/components/shell/UserSessionScope';
import { useCredentials } from '@/src/hooks/use-auth';

const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'fade' } as const;

export default function AccountLayout(): ReactNode {
  const credentials = useCredentials();
  const isMotionReduced = useReducedMotion();
  if (!credentials) return null;

  // Not native modals: on iOS those would cover the snackbar and dialogs.
  const modalOptions = { animation: isMotionReduced ? 'fade' : 'slide_from_bottom' } as const;
  return (
    <UserSessionScope key={credentials.token} credentials={credentials}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={credentials.isOnboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="archived" />
          <Stack.Screen name="pitches" />
          <Stack.Screen name="brand/[brandId]" />
          <Stack.Screen name="entry/[brandId]" />
          <Stack.Screen name="week/[weekStart]" />
          <Stack.Screen name="add-brand" options={modalOptions} />
          <Stack.Screen name="edit-brand/[brandId]" options={modalOptions} />
          <Stack.Screen name="edit-profile" options={modalOptions} />
          <Stack.Screen name="win/[brandId]" options={modalOptions} />
          <Stack.Screen name="brand-picker" options={SHEET_OPTIONS} />
          <Stack.Screen name="paywall" options={SHEET_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={!credentials.isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </UserSessionScope>
  );
}
