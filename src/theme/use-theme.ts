import { StyleSheet } from 'react-native';
import { useTheme as usePaperTheme } from 'react-native-paper';

import { type Theme, THEMES } from './themes';

export function useTheme(): Theme {
  return usePaperTheme().dark ? THEMES.dark.app : THEMES.light.app;
}

/** Builds a style sheet for each color scheme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createSheet: (theme: Theme) => Styles,
): () => Styles {
  const light = StyleSheet.create(createSheet(THEMES.light.app));
  const dark = StyleSheet.create(createSheet(THEMES.dark.app));
  return function useStyles() {
    return usePaperTheme().dark ? dark : light;
  };
}
