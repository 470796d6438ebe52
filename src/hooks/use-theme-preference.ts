import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { ThemePreference } from '@/src/api/types';
import { useAppStores } from '@/src/stores/app-stores';

import { useProfile, useUpdatePreferences } from './use-profile';

export function useThemePreference(): ThemePreference {
  return useStore(useAppStores().theme, (state) => state.preference ?? 'system');
}

/** The choice applies to this phone at once. The server's copy only seeds other phones. */
export function useSetThemePreference(): (preference: ThemePreference) => void {
  const { theme } = useAppStores();
  const { mutate: updatePreferences } = useUpdatePreferences();
  return (preference) => {
    theme.setState({ preference });
    updatePreferences({ theme: preference });
  };
}

/** Adopts the profile's theme on a phone where the user has not chosen one. */
export function useProfileThemeDefault(): void {
  const { theme } = useAppStores();
  const profileTheme = useProfile().data?.theme;
  useEffect(() => {
    if (profileTheme && theme.getState().preference === null) {
      theme.setState({ preference: profileTheme });
    }
  }, [theme, profileTheme]);
}
