import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WinScreen } from '@/components/win/WinScreen';

export default function WinRoute(): ReactNode {
  const { brandId } = useLocalSearchParams<{ brandId: string }>();
  return <WinScreen key={brandId} brandId={brandId} />;
}
