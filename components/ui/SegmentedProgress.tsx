import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/tokens';
import { createStyles } from '@/src/theme/use-theme';

import { Row } from './Layout';

interface SegmentedProgressProps {
  filledCount: number;
  totalCount: number;
}

/** Decorative: adjacent text must state the same figures. */
export function SegmentedProgress({ filledCount, totalCount }: SegmentedProgressProps): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden>
      {Array.from({ length: totalCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filled]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: { flex: 1, height: 5, borderRadius: RADII.full, backgroundColor: colors.skeleton },
  filled: { backgroundColor: colors.primary },
}));
