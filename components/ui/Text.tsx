import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Colors, type TintName, TYPOGRAPHY } from '@/constants/tokens';
import { useTheme } from '@/src/theme/use-theme';

/** A color role, or the text color of a tint. */
export type ForegroundColor = keyof Colors | TintName;

export function useForegroundColor(color: ForegroundColor): string {
  const { colors, tints } = useTheme();
  return color in tints ? tints[color as TintName].text : colors[color as keyof Colors];
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ForegroundColor;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const textColor = useForegroundColor(color);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        // Text in a row wraps instead of pushing its siblings off the screen.
        { color: textColor, flexShrink: 1, maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
