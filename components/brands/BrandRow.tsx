import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StagePill } from '@/components/pipeline/StagePill';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import type { BrandSummary } from '@/src/api/types';
import { useEntry } from '@/src/hooks/use-pipeline';

import { formatBrandSubtitle } from './brand-text';
import { BrandTile } from './BrandTile';

/** The brand's stage, or else whether it is new. */
export function BrandBadge({ brand }: { brand: BrandSummary }): ReactNode {
  const { t } = useTranslation();
  const entry = useEntry(brand.id);
  if (entry) return <StagePill entry={entry} />;
  return brand.isNew && !brand.isCustom && <Pill tint="gold" label={t('brands.new')} />;
}

interface BrandRowProps {
  brand: BrandSummary;
  onSelect: (brand: BrandSummary) => void;
}

export const BrandRow = memo(function BrandRow({ brand, onSelect }: BrandRowProps): ReactNode {
  return (
    <ListRow
      leading={<BrandTile brand={brand} size={40} />}
      title={brand.name}
      badge={<BrandBadge brand={brand} />}
      subtitle={formatBrandSubtitle(brand)}
      onPress={() => onSelect(brand)}
    />
  );
});
