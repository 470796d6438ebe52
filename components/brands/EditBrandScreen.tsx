import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { FormScreen } from '@/components/ui/FormScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowCardSkeleton } from '@/components/ui/Skeleton';
import type { BrandDetail } from '@/src/api/types';
import { getErrorMessage } from '@/src/hooks/error-messages';
import { navigateBack } from '@/src/hooks/navigation';
import { useBrand } from '@/src/hooks/use-brands';
import { useSaveCustomBrand } from '@/src/hooks/use-custom-brands';

import {
  convertToBrandInput,
  CustomBrandFields,
  type CustomBrandFormValues,
} from './CustomBrandFields';

function BrandForm({ brand }: { brand: BrandDetail }): ReactNode {
  const { t } = useTranslation();
  const saveBrand = useSaveCustomBrand(brand.id);
  const form = useForm<CustomBrandFormValues>({
    defaultValues: {
      name: brand.name,
      category: brand.category,
      website: brand.website ?? '',
      description: brand.description,
      recentNews: brand.recentNews ?? '',
    },
    mode: 'onTouched',
  });
  return (
    <FormScreen
      title={t('brands.edit')}
      submitLabel={t('common.save')}
      form={form}
      onSubmit={(values) => saveBrand.mutate(convertToBrandInput(values))}
      isSaving={saveBrand.isPending}
      errorMessage={saveBrand.error && getErrorMessage(saveBrand.error)}
      isFinished={saveBrand.isSuccess}
      onFinish={navigateBack}
    >
      <CustomBrandFields />
    </FormScreen>
  );
}

export function EditBrandScreen({ brandId }: { brandId: string }): ReactNode {
  const query = useBrand(brandId);
  if (query.data) return <BrandForm brand={query.data} />;
  return (
    <FallbackScreen>
      <QueryFallback query={query} skeleton={<RowCardSkeleton rowCount={4} />} />
    </FallbackScreen>
  );
}
