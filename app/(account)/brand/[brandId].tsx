import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BrandDetailScreen } from '@/components/brands/BrandDetailScreen';

export default function BrandDetailRoute(): ReactNode {
  const { brandId } = useLocalSearchParams<{ brandId: string }>();
  return <BrandDetailScreen key={brandId} brandId={brandId} />;
}
