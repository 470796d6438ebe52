import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { type ForegroundColor, Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
  trailingIcon?: IconName;
  color?: ForegroundColor;
  role?: 'button' | 'link';
  accessibilityLabel?: string;
}

/** An action that occupies one line of text. Its touch target extends beyond that line. */
export function TextButton({
  label,
  onPress,
  icon,
  trailingIcon,
  color = 'primary',
  role,
  accessibilityLabel = label,
}: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} role={role} aria-label={accessibilityLabel} style={styles.button}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="secondaryStrong" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    marginVertical: -SPACING.md,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
