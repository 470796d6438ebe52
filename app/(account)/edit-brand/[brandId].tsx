import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditBrandScreen } from '@/components/brands/EditBrandScreen';

export default function EditBrandRoute(): ReactNode {
  const { brandId } = useLocalSearchParams<{ brandId: string }>();
  return <EditBrandScreen key={brandId} brandId={brandId} />;
}
