import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

export function AddCustomBrandButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return <Chip role="button" icon="add" label={t('brands.addCustom')} onPress={onPress} />;
}
