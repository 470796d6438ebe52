import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { CARD_PADDING, RADII, SPACING } from '@/constants/tokens';
import { useTheme } from '@/src/theme/use-theme';

import { RowCard } from './Card';
import { Column, Row } from './Layout';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 12 }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: RADII.control, backgroundColor: colors.skeleton }}
    />
  );
}

/** The shape of a `RowContent` with a tile. */
export function RowSkeleton(): ReactNode {
  return (
    <Row gap="md">
      <Skeleton width={44} height={44} />
      <Column gap="sm" isFlexible>
        <Skeleton width="50%" height={14} />
        <Skeleton width="32%" height={10} />
      </Column>
    </Row>
  );
}

export function RowCardSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <RowCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={{ paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md }}>
          <RowSkeleton />
        </View>
      ))}
    </RowCard>
  );
}
