import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowCardSkeleton } from '@/components/ui/Skeleton';
import { IconTile } from '@/components/ui/Tile';
import type { BrandDetail } from '@/src/api/types';
import { useContacts } from '@/src/hooks/use-brands';
import { useIsPro } from '@/src/hooks/use-entitlement';
import { useCopyText } from '@/src/hooks/use-external-actions';

import { describeContact } from './brand-text';
import { LockedContactCard } from './LockedContactCard';

function ContactCard({ brand }: { brand: BrandDetail }): ReactNode {
  const query = useContacts(brand.id);
  const copyText = useCopyText();
  if (!query.data) {
    return <QueryFallback isCompact query={query} skeleton={<RowCardSkeleton rowCount={1} />} />;
  }
  return (
    <RowCard>
      {query.data.map((contact) => (
        <ListRow
          key={contact.id}
          leading={<IconTile icon="person" tint="blue" size={44} />}
          {...describeContact(contact)}
          trailing={<Icon name="copy-outline" color="textMuted" />}
          onPress={() => copyText(contact.email)}
        />
      ))}
    </RowCard>
  );
}

export function BrandContacts({ brand }: { brand: BrandDetail }): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  if (brand.contactCount === 0) {
    return (
      <RowCard>
        <ListRow
          leading={<IconTile icon="person-outline" tint="slate" size={44} />}
          title={t('brands.contacts.noneTitle')}
          subtitle={t('brands.contacts.noneMessage')}
        />
      </RowCard>
    );
  }
  return isPro ? (
    <ContactCard brand={brand} />
  ) : (
    <LockedContactCard contactCount={brand.contactCount} />
  );
}
