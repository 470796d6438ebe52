import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryScreen } from '@/components/pipeline/EntryScreen';

export default function EntryRoute(): ReactNode {
  const { brandId } = useLocalSearchParams<{ brandId: string }>();
  return <EntryScreen key={brandId} brandId={brandId} />;
}
