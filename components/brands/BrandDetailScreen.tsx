import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveBrandButton } from '@/components/pipeline/SaveBrandButton';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { NavigationHeader } from '@/components/ui/Headers';
import { Column, Row } from '@/components/ui/Layout';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { RowCardSkeleton, RowSkeleton, Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { hasErrorCode } from '@/src/api/errors';
import type { BrandDetail, BrandReference } from '@/src/api/types';
import { openTab } from '@/src/hooks/navigation';
import { useBrand, useCachedBrandReference } from '@/src/hooks/use-brands';
import { useComposerLauncher } from '@/src/hooks/use-drafts';

import { formatBrandSubtitle } from './brand-text';
import { BrandDetails } from './BrandDetails';
import { BrandBadge } from './BrandRow';
import { BrandTile } from './BrandTile';
import { CustomBrandMenu } from './CustomBrandMenu';

function BrandHeading({
  brand,
  details,
}: {
  brand: BrandReference;
  details?: BrandDetail;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="lg">
      <BrandTile brand={brand} size={68} />
      <Column gap="xs" isFlexible style={{ alignItems: 'flex-start' }}>
        <Text variant="heading" role="heading">
          {brand.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {details ? formatBrandSubtitle(details) : t(`common.categories.${brand.category}`)}
        </Text>
        {details && <BrandBadge brand={details} />}
      </Column>
    </Row>
  );
}

function DetailsSkeleton(): ReactNode {
  return (
    <Column gap="lg">
      <Skeleton />
      <Skeleton width="70%" />
      <RowCardSkeleton rowCount={1} />
      <RowCardSkeleton rowCount={3} />
    </Column>
  );
}

export function BrandDetailScreen({ brandId }: { brandId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useBrand(brandId);
  const { composeForBrand } = useComposerLauncher();
  const cachedBrand = useCachedBrandReference(brandId);
  const brand = query.data ?? cachedBrand;
  const fallback = <QueryFallback query={query} skeleton={<DetailsSkeleton />} />;

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <FallbackScreen>
        <MessageCard
          icon="storefront-outline"
          tint="slate"
          title={t('brands.unavailableTitle')}
          message={t('brands.unavailableMessage')}
        >
          <Button label={t('brands.browse')} onPress={() => openTab('/brands')} />
        </MessageCard>
      </FallbackScreen>
    );
  }
  if (!brand)
    return (
      <FallbackScreen>
        {query.isPending && <RowSkeleton />}
        {fallback}
      </FallbackScreen>
    );
  return (
    <Screen
      header={<NavigationHeader trailing={brand.isCustom && <CustomBrandMenu brand={brand} />} />}
      footer={
        <Row gap="md" isWrapping>
          <SaveBrandButton brand={brand} label={t('brands.saveToPipeline')} />
          <Button
            isFlexible
            icon="paper-plane"
            label={t('brands.writePitch')}
            onPress={() => composeForBrand(brand)}
          />
        </Row>
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        {query.data && <OfflineBanner />}
        <BrandHeading brand={brand} details={query.data} />
        {query.data ? <BrandDetails brand={query.data} /> : fallback}
      </ScrollContent>
    </Screen>
  );
}
