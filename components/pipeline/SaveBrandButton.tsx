import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { BrandReference } from '@/src/api/types';
import { openEntry } from '@/src/hooks/navigation';
import { useEntryActions } from '@/src/hooks/use-entry-actions';
import { useEntry } from '@/src/hooks/use-pipeline';

/** Saves `brand`. Once it has an entry, shows the stage and opens that entry. */
export function SaveBrandButton({
  brand,
  label,
}: {
  brand: BrandReference;
  label: string;
}): ReactNode {
  const { t } = useTranslation();
  const entry = useEntry(brand.id);
  const { saveBrand } = useEntryActions();
  if (!entry) {
    return (
      <Button
        isFlexible
        variant="secondary"
        icon="bookmark-outline"
        label={label}
        onPress={() => saveBrand(brand)}
      />
    );
  }
  const stage = entry.archiveReason
    ? t('pipeline.archivedTitle')
    : t(`common.stages.${entry.stage}`);
  return (
    <Button
      isFlexible
      variant="secondary"
      icon="layers-outline"
      label={`${stage} ›`}
      accessibilityLabel={t('pipeline.openEntry', { stage })}
      onPress={() => openEntry(brand.id)}
    />
  );
}
