import type { ReactNode } from 'react';

import { RADII, SIZES } from '@/constants/tokens';
import { createStyles } from '@/src/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: PressHandler;
  role: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, role, isSelected, icon }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'blue' : 'textSecondary';
  return (
    <Touchable
      onPress={onPress}
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="secondaryStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  chip: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: tints.blue.fill },
}));
