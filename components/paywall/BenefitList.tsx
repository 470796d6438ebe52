import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Layout';
import { RowContent } from '@/components/ui/ListRow';
import { IconTile } from '@/components/ui/Tile';

const BENEFITS = [
  { name: 'pitches', icon: 'infinite' },
  { name: 'contacts', icon: 'mail-open' },
  { name: 'earlyAccess', icon: 'flash' },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {BENEFITS.map(({ name, icon }) => (
        <RowContent
          key={name}
          leading={<IconTile icon={icon} tint="gold" size={40} />}
          title={t(`paywall.benefits.${name}.title`)}
          subtitle={t(`paywall.benefits.${name}.subtitle`)}
        />
      ))}
    </Column>
  );
}
