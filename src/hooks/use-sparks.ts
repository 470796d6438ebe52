import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSparkWeek } from '@/src/api/sparks-api';
import type { SparkWeek } from '@/src/api/types';
import { queryKeys } from '@/src/sync/query-keys';

import { useUserSession } from './use-user-session';

/** A `weekStart` of null selects the current week. */
export function useSparkWeek(weekStart: string | null): UseQueryResult<SparkWeek> {
  const { api } = useUserSession();
  return useQuery({
    queryKey: queryKeys.sparkWeek(weekStart),
    queryFn: () => getSparkWeek(api, weekStart),
  });
}
