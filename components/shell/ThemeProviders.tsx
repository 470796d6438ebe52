import Ionicons from '@expo/vector-icons/Ionicons';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { IconName } from '@/components/ui/Icon';
import { useThemePreference } from '@/src/hooks/use-theme-preference';
import { THEMES } from '@/src/theme/themes';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Ionicons name={name as IconName} size={size} color={color} />
  ),
};

export function ThemeProviders({ children }: { children: ReactNode }): ReactNode {
  const preference = useThemePreference();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const { app, paper, navigation } = THEMES[scheme];

  // The root view shows behind the keyboard and during transitions.
  useEffect(() => void SystemUI.setBackgroundColorAsync(app.colors.background), [app]);

  return (
    <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
      <ThemeProvider value={navigation}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
