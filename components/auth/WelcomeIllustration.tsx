import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { IconTile } from '@/components/ui/Tile';
import { RADII, SPACING, type TintName } from '@/constants/tokens';
import { createStyles } from '@/src/theme/use-theme';

interface CaptionProps {
  icon: IconName;
  tint: TintName;
  title: string;
  subtitle: string;
}

function Caption({ icon, tint, title, subtitle }: CaptionProps): ReactNode {
  return (
    <Row gap="md">
      <IconTile icon={icon} tint={tint} size={44} />
      <Column isFlexible>
        <Text variant="bodyStrong" allowFontScaling={false}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" allowFontScaling={false}>
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}

export function WelcomeIllustration(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = t('auth.illustration', { returnObjects: true });
  return (
    <View aria-hidden style={styles.canvas}>
      <View style={styles.circle} />
      <Card style={styles.spark}>
        <Caption icon="flash" tint="gold" title={text.sparkTitle} subtitle={text.sparkSubtitle} />
      </Card>
      <Card style={styles.pitch}>
        <Text variant="bodyStrong" allowFontScaling={false}>
          {text.pitchSubject}
        </Text>
        <Column gap="sm">
          <Skeleton height={8} />
          <Skeleton height={8} width="88%" />
          <Skeleton height={8} width="56%" />
        </Column>
      </Card>
      <Card style={styles.win}>
        <Caption icon="trophy" tint="green" title={text.winTitle} subtitle={text.winSubtitle} />
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ tints }) => ({
  canvas: { flexGrow: 1, minHeight: 330, justifyContent: 'center', gap: SPACING.sm },
  circle: {
    position: 'absolute',
    alignSelf: 'center',
    width: '88%',
    maxWidth: 320,
    aspectRatio: 1,
    borderRadius: RADII.full,
    backgroundColor: tints.blue.fill,
  },
  spark: { width: 260, transform: [{ rotate: '-4deg' }] },
  pitch: { width: '80%', alignSelf: 'flex-end', transform: [{ rotate: '3deg' }] },
  win: {
    width: 220,
    marginLeft: SPACING.xl,
    marginTop: SPACING.sm,
    transform: [{ rotate: '-2deg' }],
  },
}));
