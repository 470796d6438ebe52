import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { createStyles } from '@/src/theme/use-theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  /** Returns a figure to show above the segment's label. */
  getCount?: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  getCount,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            aria-label={getCount ? `${getLabel(value)}, ${getCount(value)}` : getLabel(value)}
            onPress={() => {
              if (!isSelected) onChange(value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {getCount && (
              <Text variant="cardTitle" color={color} maxFontSizeMultiplier={1.4}>
                {getCount(value)}
              </Text>
            )}
            <Text variant="captionStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADII.control,
    backgroundColor: colors.segmentTrack,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    minHeight: SIZES.touchTarget,
    padding: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.card },
}));
