import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveBrandButton } from '@/components/pipeline/SaveBrandButton';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { NavigationHeader } from '@/components/ui/Headers';
import { Column, Row } from '@/components/ui/Layout';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { RowCardSkeleton, RowSkeleton, Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { hasErrorCode } from '@/src/api/errors';
import type { BrandDetail } from '@/src/api/types';
import { openTab } from '@/src/hooks/navigation';
import { useBrand } from '@/src/hooks/use-brands';
import { useComposerLauncher } from '@/src/hooks/use-drafts';
import { useOpenUrl } from '@/src/hooks/use-external-actions';
import { formatUrlForDisplay } from '@/src/lib/link-parsing';

import { formatBrandSubtitle } from './brand-text';
import { BrandContacts } from './BrandContacts';
import { BrandEvents } from './BrandEvents';
import { BrandBadge } from './BrandRow';
import { BrandTile } from './BrandTile';
import { CustomBrandMenu } from './CustomBrandMenu';

function BrandOverview({ brand }: { brand: BrandDetail }): ReactNode {
  const openUrl = useOpenUrl();
  const { website } = brand;
  return (
    <>
      <Row gap="lg">
        <BrandTile brand={brand} size={68} />
        <Column gap="xs" isFlexible style={{ alignItems: 'flex-start' }}>
          <Text variant="heading" role="heading">
            {brand.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatBrandSubtitle(brand)}
          </Text>
          <BrandBadge brand={brand} />
        </Column>
      </Row>
      {brand.description !== '' && <Text color="textSecondary">{brand.description}</Text>}
      {website && (
        <Row>
          <TextButton
            role="link"
            icon="globe-outline"
            label={formatUrlForDisplay(website)}
            onPress={() => openUrl(website)}
          />
        </Row>
      )}
    </>
  );
}

function BrandSections({ brand }: { brand: BrandDetail }): ReactNode {
  const { t } = useTranslation();
  if (brand.isCustom) {
    return (
      <Section title={t('brands.recentNews')}>
        <Card>
          <Text color="textSecondary">{brand.recentNews ?? t('brands.noRecentNews')}</Text>
        </Card>
      </Section>
    );
  }
  return (
    <>
      <Section title={t('brands.contacts.title', { count: Math.max(brand.contactCount, 1) })}>
        <BrandContacts brand={brand} />
      </Section>
      <Section title={t('brands.recentEvents')}>
        <BrandEvents events={brand.events} />
      </Section>
    </>
  );
}

function BrandSkeleton(): ReactNode {
  return (
    <Column gap="lg">
      <RowSkeleton />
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
  const brand = query.data;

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
  if (!brand) {
    return (
      <FallbackScreen>
        <QueryFallback query={query} skeleton={<BrandSkeleton />} />
      </FallbackScreen>
    );
  }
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
        <OfflineBanner />
        <BrandOverview brand={brand} />
        <BrandSections brand={brand} />
      </ScrollContent>
    </Screen>
  );
}
