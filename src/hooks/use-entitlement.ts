import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { getEntitlement } from '@/src/api/account-api';
import type { ApiClient } from '@/src/api/client';
import type { Entitlement } from '@/src/api/types';
import { useAppStores } from '@/src/stores/app-stores';
import { queryKeys } from '@/src/sync/query-keys';

import { useUserSession } from './use-user-session';

const MIN_REFETCH_INTERVAL_MS = 1_000;
const MAX_REFETCH_INTERVAL_MS = 3_600_000;

export function createEntitlementQuery(api: ApiClient) {
  return queryOptions({ queryKey: queryKeys.entitlement, queryFn: () => getEntitlement(api) });
}

export function useEntitlement(): UseQueryResult<Entitlement> {
  return useQuery(createEntitlementQuery(useUserSession().api));
}

/** Also false for a cached entitlement that has expired, which happens offline. */
export function useIsPro(): boolean {
  const { serverClock } = useAppStores();
  const { data: isPro = false } = useQuery({
    ...createEntitlementQuery(useUserSession().api),
    select: ({ pro, expiresAt }) =>
      pro && (!expiresAt || Date.parse(expiresAt) > serverClock.getTimeMs()),
  });
  return isPro;
}

/** Refetches the entitlement when it expires or resets, and everything that depends on Pro. */
export function useEntitlementWatcher(): void {
  const { api, queryClient } = useUserSession();
  const { serverClock } = useAppStores();
  const { data: entitlement } = useQuery({
    ...createEntitlementQuery(api),
    refetchInterval({ state: { data, status } }) {
      const changesAt = data?.pro ? data.expiresAt : data?.resetsAt;
      if (!changesAt || status === 'error') return false;
      const delayMs = Date.parse(changesAt) - serverClock.getTimeMs();
      return Math.min(Math.max(delayMs, MIN_REFETCH_INTERVAL_MS), MAX_REFETCH_INTERVAL_MS);
    },
  });

  const isPro = entitlement?.pro;
  const wasProRef = useRef(isPro);
  useEffect(() => {
    const wasPro = wasProRef.current;
    wasProRef.current = isPro;
    if (wasPro === undefined || wasPro === isPro) return;
    for (const queryKey of [queryKeys.brands, queryKeys.sparks, queryKeys.contacts]) {
      // After an expiry the cached data holds Pro-only content, so it is dropped.
      void (isPro
        ? queryClient.invalidateQueries({ queryKey })
        : queryClient.resetQueries({ queryKey }));
    }
  }, [queryClient, isPro]);
}
