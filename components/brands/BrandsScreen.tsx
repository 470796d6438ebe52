import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TitleHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import type { BrandSummary } from '@/src/api/types';
import { openBrand } from '@/src/hooks/navigation';

import { AddCustomBrandButton } from './AddCustomBrandButton';
import { BrandList } from './BrandList';

function selectBrand(brand: BrandSummary): void {
  openBrand(brand.id);
}

function addCustomBrand(name?: string): void {
  router.navigate({ pathname: '/add-brand', params: { name } });
}

export function BrandsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isTab
      header={
        <TitleHeader
          label={t('brands.label')}
          title={t('brands.title')}
          trailing={<AddCustomBrandButton onPress={() => addCustomBrand()} />}
        />
      }
    >
      <BrandList onSelect={selectBrand} onAddCustomBrand={addCustomBrand} />
    </Screen>
  );
}
