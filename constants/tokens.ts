import type { TextStyle } from 'react-native';

import type { Category, Stage } from '@/src/api/types';

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#f8fafc',
  card: '#ffffff',
  inset: '#f1f5f9',
  segmentTrack: '#e2e8f0',
  skeleton: '#e2e8f0',
  hairline: '#e2e8f0',
  inputBorder: '#94a3b8',
  text: '#0f172a',
  textSecondary: '#475569',
  textMuted: '#5b6b82',
  primary: '#2563eb',
  onPrimary: '#ffffff',
  success: '#166534',
  warning: '#92400e',
  danger: '#b91c1c',
  backdrop: 'rgba(15, 23, 42, 0.6)',
  shadow: 'rgba(30, 64, 175, 0.06)',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  background: '#0f172a',
  card: '#1e293b',
  inset: '#29364b',
  segmentTrack: '#0b1120',
  skeleton: '#334155',
  hairline: '#334155',
  inputBorder: '#64748b',
  text: '#f8fafc',
  textSecondary: '#cbd5e1',
  textMuted: '#a3b1c6',
  primary: '#60a5fa',
  onPrimary: '#0f172a',
  success: '#86efac',
  warning: '#fcd34d',
  danger: '#fca5a5',
  backdrop: 'rgba(2, 6, 23, 0.7)',
  shadow: 'rgba(0, 0, 0, 0)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

const lightTints = {
  pink: { fill: '#fce7f3', text: '#be185d' },
  violet: { fill: '#ede9fe', text: '#6d28d9' },
  green: { fill: '#dcfce7', text: '#166534' },
  orange: { fill: '#ffedd5', text: '#9a3412' },
  blue: { fill: '#dbeafe', text: '#1d4ed8' },
  teal: { fill: '#ccfbf1', text: '#115e59' },
  gold: { fill: '#fef3c7', text: '#92400e' },
  red: { fill: '#fee2e2', text: '#b91c1c' },
  slate: { fill: '#e2e8f0', text: '#334155' },
};

export type Tints = typeof lightTints;
export type TintName = keyof Tints;

const darkTints: Tints = {
  pink: { fill: '#4d1a36', text: '#f9a8d4' },
  violet: { fill: '#35256b', text: '#c4b5fd' },
  green: { fill: '#12402a', text: '#86efac' },
  orange: { fill: '#4a2410', text: '#fdba74' },
  blue: { fill: '#1e3a5f', text: '#93c5fd' },
  teal: { fill: '#113f3c', text: '#5eead4' },
  gold: { fill: '#422f0b', text: '#fcd34d' },
  red: { fill: '#4c1517', text: '#fca5a5' },
  slate: { fill: '#334155', text: '#e2e8f0' },
};

export const TINTS: Record<ColorScheme, Tints> = { light: lightTints, dark: darkTints };

export const CATEGORY_TINTS: Record<Category, TintName> = {
  beauty: 'pink',
  fashion: 'violet',
  fitness: 'green',
  food: 'orange',
  tech: 'blue',
  lifestyle: 'teal',
};

export const STAGE_TINTS: Record<Stage, TintName> = {
  saved: 'slate',
  pitched: 'blue',
  responded: 'violet',
  won: 'green',
};

export const LOGO_COLORS = {
  background: '#1e3a8a',
  beak: '#fb923c',
  body: '#fbbf24',
  upperWing: '#ffffff',
  lowerWing: '#bfdbfe',
  eye: '#0f172a',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const SCREEN_PADDING = SPACING.xl;
export const CARD_PADDING = SPACING.lg;

export const RADII = { control: 14, card: 20, sheet: 28, full: 999 } as const;

export const SIZES = { control: 48, touchTarget: 44 } as const;

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.4 },
  cardTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: -0.1 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  pill: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
