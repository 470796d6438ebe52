import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: LayoutProps): ReactNode {
  return (
    <View style={[gap && { gap: SPACING[gap] }, isFlexible && { flex: 1 }, style]} {...props} />
  );
}

interface RowProps extends LayoutProps {
  isWrapping?: boolean;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
}

export function Row({ gap = 'sm', isWrapping, isSpread, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        isWrapping && { flexWrap: 'wrap' },
        isSpread && { justifyContent: 'space-between' },
        style,
      ]}
      {...props}
    />
  );
}
