import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getBrand, listBrands, listContacts } from '@/src/api/brands-api';
import type { ApiClient } from '@/src/api/client';
import { hasErrorCode } from '@/src/api/errors';
import type {
  BrandDetail,
  BrandPage,
  BrandReference,
  BrandSummary,
  Contact,
  SparkWeek,
} from '@/src/api/types';
import { filterBrands } from '@/src/lib/brand-filtering';
import type { BrandFilter } from '@/src/lib/domain';
import { queryKeys } from '@/src/sync/query-keys';

import { openPaywall } from './navigation';
import { useIsOnline } from './use-connection';
import { useIsPro } from './use-entitlement';
import { useEntry } from './use-pipeline';
import { useUserSession } from './use-user-session';

export function createBrandListQuery(api: ApiClient, filter: BrandFilter) {
  return infiniteQueryOptions({
    queryKey: queryKeys.brandList(filter),
    queryFn: ({ pageParam }) => listBrands(api, filter, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}

function listCachedBrands(queryClient: QueryClient): BrandSummary[] {
  const lists = queryClient.getQueriesData<InfiniteData<BrandPage>>({
    queryKey: queryKeys.brandLists,
  });
  const details = queryClient.getQueriesData<BrandDetail>({ queryKey: queryKeys.brandDetails });
  return [
    ...lists.flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []),
    ...details.flatMap(([, brand]) => brand ?? []),
  ];
}

interface BrandListResult {
  /** Undefined until there is something to show. */
  brands: BrandSummary[] | undefined;
  query: UseInfiniteQueryResult<InfiniteData<BrandPage>>;
}

/** Offline, `filter` is applied to every brand that the phone has cached. */
export function useBrandList(filter: BrandFilter): BrandListResult {
  const { api, queryClient } = useUserSession();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    ...createBrandListQuery(api, filter),
    placeholderData: keepPreviousData,
  });

  const brands = useMemo(() => {
    const cachedBrands = isOnline ? [] : listCachedBrands(queryClient);
    if (cachedBrands.length > 0) return filterBrands(cachedBrands, filter);
    return query.data?.pages.flatMap((page) => page.items);
  }, [isOnline, queryClient, filter, query.data]);

  return { brands, query };
}

/** Returns what a cached list, spark or entry knows of a brand whose details have not loaded. */
export function useCachedBrandReference(brandId: string): BrandReference | undefined {
  const { queryClient } = useUserSession();
  const entry = useEntry(brandId);
  const sparkBrands = queryClient
    .getQueriesData<SparkWeek>({ queryKey: queryKeys.sparks })
    .flatMap(([, week]) => week?.items ?? [])
    .flatMap((spark) => (spark.isLocked ? [] : spark.brand));
  const brands = [...listCachedBrands(queryClient), ...sparkBrands];
  return entry?.brand ?? brands.find(({ id }) => id === brandId);
}

export function useBrand(brandId: string): UseQueryResult<BrandDetail> {
  const { api } = useUserSession();
  return useQuery({ queryKey: queryKeys.brand(brandId), queryFn: () => getBrand(api, brandId) });
}

/** Loads contacts for Pro only. If the server no longer sees Pro, the Paywall opens. */
export function useContacts(brandId: string): UseQueryResult<Contact[]> {
  const { api, queryClient } = useUserSession();
  const isPro = useIsPro();
  const query = useQuery({
    queryKey: queryKeys.contactList(brandId),
    queryFn: () => listContacts(api, brandId),
    enabled: isPro,
  });

  const isRefused = hasErrorCode(query.error, 'pro_required');
  useEffect(() => {
    if (!isRefused) return;
    void queryClient.invalidateQueries({ queryKey: queryKeys.entitlement });
    openPaywall();
  }, [queryClient, isRefused]);

  return query;
}
