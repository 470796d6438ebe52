import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { BrandReference } from '@/src/api/types';
import { getErrorMessage } from '@/src/hooks/error-messages';
import { openTab } from '@/src/hooks/navigation';
import { useDeleteCustomBrand } from '@/src/hooks/use-custom-brands';
import { useFeedback } from '@/src/hooks/use-feedback';
import { useEntry, usePipelineQuery } from '@/src/hooks/use-pipeline';
import { usePitches } from '@/src/hooks/use-pitches';

/** Returns the confirmation text, which names what is deleted along with the brand. */
function useDeletionMessage(brandId: string): string {
  const { t } = useTranslation();
  const entry = useEntry(brandId);
  const isPipelineLoaded = usePipelineQuery().data !== undefined;
  const { pitches, query } = usePitches(brandId);
  const isPitchCountKnown = query.data !== undefined && !query.hasNextPage;
  const count = pitches?.length ?? 0;
  return [
    entry && t('brands.deleteDialog.entry', { stage: t(`common.stages.${entry.stage}`) }),
    !entry && !isPipelineLoaded && t('brands.deleteDialog.anyEntry'),
    isPitchCountKnown && count > 0 && t('brands.deleteDialog.pitches', { count }),
    !isPitchCountKnown && t('brands.deleteDialog.allPitches'),
    t('brands.deleteDialog.final'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function CustomBrandMenu({ brand }: { brand: BrandReference }): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const deleteBrand = useDeleteCustomBrand(brand.id);
  const message = useDeletionMessage(brand.id);
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('brands.deleteDialog.title', { brandName: brand.name }),
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteBrand.mutateAsync();
      showSnackbar({ text: t('brands.deleted') });
      // The screens below may show the deleted brand's entry.
      openTab('/brands');
    } catch (error) {
      showSnackbar({ text: getErrorMessage(error) });
    }
  }

  function openEditor(): void {
    router.navigate({ pathname: '/edit-brand/[brandId]', params: { brandId: brand.id } });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('brands.menu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={brand.name}
          onClose={() => setIsOpen(false)}
          optionGroups={[
            [
              { icon: 'create-outline', title: t('brands.edit'), onSelect: openEditor },
              {
                icon: 'trash-outline',
                tint: 'red',
                title: t('brands.delete'),
                onSelect: confirmDeletion,
              },
            ],
          ]}
        />
      )}
    </>
  );
}
