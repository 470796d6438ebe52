import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SparkWeekScreen } from '@/components/sparks/SparkWeekScreen';

export default function SparkWeekRoute(): ReactNode {
  const { weekStart } = useLocalSearchParams<{ weekStart: string }>();
  return <SparkWeekScreen key={weekStart} weekStart={weekStart} />;
}
