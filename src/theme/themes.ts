import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from 'expo-router';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import { COLORS, type Colors, type ColorScheme, TINTS, type Tints } from '@/constants/tokens';

// Paper's own themes are not imported: they would pull all of Paper into the bundle.
type PaperTheme = Pick<MD3Theme, 'dark' | 'fonts' | 'colors'>;

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tints: Tints;
}

/** Overrides every Material color role, so that none of Paper's defaults can show. */
function createPaperTheme(scheme: ColorScheme): PaperTheme {
  const colors = COLORS[scheme];
  const { blue, red } = TINTS[scheme];
  const inverse = COLORS[scheme === 'light' ? 'dark' : 'light'];
  return {
    dark: scheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: blue.fill,
      onPrimaryContainer: blue.text,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: blue.fill,
      onSecondaryContainer: blue.text,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: blue.fill,
      onTertiaryContainer: blue.text,
      error: colors.danger,
      onError: colors.onPrimary,
      errorContainer: red.fill,
      onErrorContainer: red.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.skeleton,
      onSurfaceDisabled: colors.textMuted,
      outline: colors.inputBorder,
      outlineVariant: colors.hairline,
      inverseSurface: inverse.card,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.primary,
      shadow: colors.shadow,
      scrim: colors.backdrop,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

function createNavigationTheme(scheme: ColorScheme): NavigationTheme {
  const colors = COLORS[scheme];
  return {
    ...(scheme === 'light' ? DefaultTheme : DarkTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.hairline,
      notification: colors.danger,
    },
  };
}

function createThemes(scheme: ColorScheme): {
  app: Theme;
  paper: PaperTheme;
  navigation: NavigationTheme;
} {
  return {
    app: { scheme, colors: COLORS[scheme], tints: TINTS[scheme] },
    paper: createPaperTheme(scheme),
    navigation: createNavigationTheme(scheme),
  };
}

export const THEMES = { light: createThemes('light'), dark: createThemes('dark') };
