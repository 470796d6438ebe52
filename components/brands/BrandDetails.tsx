import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { BrandDetail } from '@/src/api/types';
import { useOpenUrl } from '@/src/hooks/use-external-actions';
import { formatUrlForDisplay } from '@/src/lib/link-parsing';

import { BrandContacts } from './BrandContacts';
import { BrandEvents } from './BrandEvents';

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

export function BrandDetails({ brand }: { brand: BrandDetail }): ReactNode {
  const openUrl = useOpenUrl();
  const { website } = brand;
  return (
    <>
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
      <BrandSections brand={brand} />
    </>
  );
}
