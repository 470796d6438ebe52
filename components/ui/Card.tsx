import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { CARD_PADDING, RADII, SPACING } from '@/constants/tokens';
import { createStyles } from '@/src/theme/use-theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...props} />;
}

/** A card whose children are rows, separated by hairlines. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface RowCardItemProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a `RowCard`, for virtualized lists, which render each row separately. */
export function RowCardItem({ index, rowCount, children }: RowCardItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  padded: { padding: CARD_PADDING, gap: SPACING.md },
  item: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
