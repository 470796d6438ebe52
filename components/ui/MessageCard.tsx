import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type TintName } from '@/constants/tokens';

import { Card } from './Card';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { IconTile } from './Tile';

interface MessageCardProps {
  icon: IconName;
  tint: TintName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Stands in for content that is empty, unavailable or failed to load. */
export function MessageCard({ icon, tint, title, message, children }: MessageCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tint={tint} size={64} />
      <Text variant="cardTitle" role="heading" isCentered>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" isCentered>
        {message}
      </Text>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xxxl, paddingHorizontal: SPACING.xl },
  actions: { minWidth: 160, maxWidth: '100%' },
});
