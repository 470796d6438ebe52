import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AddBrandScreen } from '@/components/brands/AddBrandScreen';

export default function AddBrandRoute(): ReactNode {
  const { name = '', next } = useLocalSearchParams<{ name?: string; next?: 'pitch' }>();
  return <AddBrandScreen initialName={name} isForPitch={next === 'pitch'} />;
}
