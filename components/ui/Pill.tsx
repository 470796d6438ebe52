import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type TintName } from '@/constants/tokens';
import { useTheme } from '@/src/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tint: TintName;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Pill({ label, tint, icon, accessibilityLabel }: PillProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tints[tint].fill }]}>
      {icon && <Icon name={icon} size={13} color={tint} />}
      <Text variant="pill" color={tint} maxFontSizeMultiplier={1.4} aria-label={accessibilityLabel}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.full,
  },
});
