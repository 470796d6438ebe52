import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, SPACING } from '@/constants/tokens';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { type ForegroundColor, Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: string;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Follows the title on its line. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function RowContent(props: RowContentProps): ReactNode {
  const { title, titleColor, subtitle, subtitleLineCount, leading, badge, trailing } = props;
  return (
    <Row gap="md">
      {leading}
      <Column isFlexible>
        <Row isWrapping style={styles.titleLine}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {badge}
        </Row>
        {!!subtitle && (
          <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

/** Marks a row that opens another screen. */
export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" color="textMuted" />;
}

interface ListRowProps extends RowContentProps {
  onPress?: PressHandler;
  role?: 'button' | 'link';
}

export function ListRow({ onPress, role, ...content }: ListRowProps): ReactNode {
  const children = <RowContent {...content} />;
  return onPress ? (
    <Touchable onPress={onPress} role={role} style={styles.row}>
      {children}
    </Touchable>
  ) : (
    <View style={styles.row}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
    justifyContent: 'center',
  },
  titleLine: { rowGap: 0 },
});
