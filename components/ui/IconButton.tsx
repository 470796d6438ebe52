import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import type { ForegroundColor } from './Text';
import { type PressHandler, Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  color?: ForegroundColor;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} aria-label={label} style={styles.button}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
