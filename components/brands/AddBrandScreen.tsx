import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { hasErrorCode } from '@/src/api/errors';
import type { BrandSummary } from '@/src/api/types';
import { getErrorMessage } from '@/src/hooks/error-messages';
import { useMatchingBrand, useSaveCustomBrand } from '@/src/hooks/use-custom-brands';
import { useComposerLauncher } from '@/src/hooks/use-drafts';

import { BrandRow } from './BrandRow';
import {
  convertToBrandInput,
  CustomBrandFields,
  type CustomBrandFormValues,
} from './CustomBrandFields';

function BrandSuggestion({ onSelect }: { onSelect: (brand: BrandSummary) => void }): ReactNode {
  const { t } = useTranslation();
  const brand = useMatchingBrand(useWatch<CustomBrandFormValues, 'name'>({ name: 'name' }));
  if (!brand) return null;
  return (
    <Section title={t('brands.form.suggestion')}>
      <RowCard>
        <BrandRow brand={brand} onSelect={onSelect} />
      </RowCard>
    </Section>
  );
}

interface AddBrandScreenProps {
  initialName: string;
  /** Continues to the composer instead of the brand's page. */
  isForPitch: boolean;
}

export function AddBrandScreen({ initialName, isForPitch }: AddBrandScreenProps): ReactNode {
  const { t } = useTranslation();
  const { composeForBrand } = useComposerLauncher();
  const { mutate, data: createdBrand, error, isPending } = useSaveCustomBrand();
  const [suggestedBrand, setSuggestedBrand] = useState<BrandSummary>();
  const form = useForm<CustomBrandFormValues>({
    defaultValues: { name: initialName, website: '', description: '', recentNews: '' },
    mode: 'onTouched',
  });
  const brand = createdBrand ?? suggestedBrand;

  function continueWithBrand(): void {
    if (!brand) return;
    if (isForPitch) composeForBrand(brand);
    else router.replace({ pathname: '/brand/[brandId]', params: { brandId: brand.id } });
  }

  return (
    <FormScreen
      title={t('brands.form.addTitle')}
      submitLabel={t('brands.form.add')}
      form={form}
      onSubmit={(values) => mutate(convertToBrandInput(values))}
      isSaving={isPending}
      errorMessage={
        hasErrorCode(error, 'limit_exceeded')
          ? t('brands.form.limitError')
          : error && getErrorMessage(error)
      }
      isFinished={brand !== undefined}
      onFinish={continueWithBrand}
    >
      <Text color="textSecondary">{t('brands.form.privacy')}</Text>
      <CustomBrandFields suggestion={<BrandSuggestion onSelect={setSuggestedBrand} />} />
    </FormScreen>
  );
}
