import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { createStyles } from '@/src/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { type ForegroundColor, Text, useForegroundColor } from './Text';
import { type PressHandler, Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  gold: 'gold',
  danger: 'red',
  disabled: 'textSecondary',
} as const satisfies Record<string, ForegroundColor>;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: Exclude<keyof typeof LABEL_COLORS, 'disabled'>;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares a row with its siblings. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isFlexible,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const appearance = isDisabled ? 'disabled' : variant;
  const color = LABEL_COLORS[appearance];
  const spinnerColor = useForegroundColor(color);
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      style={[styles.button, styles[appearance], isFlexible && styles.flexible]}
    >
      {isLoading && <ActivityIndicator color={spinnerColor} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text variant="bodyStrong" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  button: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: 'transparent',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  flexible: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderColor: colors.hairline },
  gold: { backgroundColor: tints.gold.fill },
  danger: { backgroundColor: tints.red.fill },
  disabled: { backgroundColor: colors.skeleton },
}));
