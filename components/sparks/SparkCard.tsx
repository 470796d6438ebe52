import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandTile } from '@/components/brands/BrandTile';
import { SaveBrandButton } from '@/components/pipeline/SaveBrandButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { RowContent } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { RowSkeleton, Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { IconTile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/tokens';
import type { LockedSpark, UnlockedSpark } from '@/src/api/types';
import { openBrand, openPaywall } from '@/src/hooks/navigation';
import { useComposerLauncher } from '@/src/hooks/use-drafts';
import { formatDay } from '@/src/lib/date-formatting';
import { createStyles } from '@/src/theme/use-theme';

export function SparkCard({ spark }: { spark: UnlockedSpark }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { composeForSpark } = useComposerLauncher();
  const { brand } = spark;
  const eventLabel = `${t(`common.eventTypes.${spark.eventType}`)} · ${formatDay(spark.eventDate)}`;
  return (
    <Card testID={`spark-${brand.name}`}>
      <Touchable onPress={() => openBrand(brand.id)}>
        <Row isWrapping>
          <Column style={styles.brand}>
            <RowContent
              leading={<BrandTile brand={brand} />}
              title={brand.name}
              subtitle={t(`common.categories.${brand.category}`)}
            />
          </Column>
          <Pill tint="blue" label={eventLabel} />
        </Row>
      </Touchable>
      <Text variant="cardTitle" role="heading">
        {spark.headline}
      </Text>
      <Column gap="xs" style={styles.whyNow}>
        <Row gap="xs">
          <Icon name="flash" size={12} color="gold" />
          <Text variant="label" color="gold">
            {t('sparks.whyNow')}
          </Text>
        </Row>
        <Text variant="secondary" color="textSecondary">
          {spark.whyNow}
        </Text>
      </Column>
      <Row gap="md" isWrapping>
        <SaveBrandButton brand={brand} label={t('sparks.saveBrand')} />
        <Button
          isFlexible
          icon="paper-plane"
          label={t('sparks.pitch')}
          accessibilityLabel={t('sparks.pitchBrand', { brandName: brand.name })}
          onPress={() => composeForSpark(spark)}
        />
      </Row>
    </Card>
  );
}

export function LockedSparkCard({ spark }: { spark: LockedSpark }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={openPaywall}>
      <Card>
        <RowContent
          leading={<IconTile icon="lock-closed" tint="gold" size={44} />}
          title={t('sparks.lockedTitle', {
            category: t(`common.categories.${spark.category}`).toLowerCase(),
          })}
          subtitle={t('sparks.lockedSubtitle', {
            eventType: t(`common.eventTypes.${spark.eventType}`),
            date: formatDay(spark.unlocksAt),
          })}
          trailing={<Pill tint="gold" icon="lock-closed" label={t('common.pro')} />}
        />
      </Card>
    </Touchable>
  );
}

export function SparkCardSkeleton(): ReactNode {
  return (
    <Card>
      <RowSkeleton />
      <Skeleton width="85%" height={20} />
      <Skeleton height={96} />
      <Row isSpread>
        <Skeleton width="48%" height={48} />
        <Skeleton width="48%" height={48} />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  brand: { flexGrow: 1, flexBasis: 160 },
  whyNow: { padding: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.inset },
}));
