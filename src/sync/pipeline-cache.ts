import { type QueryClient, queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/src/api/client';
import { listEntries } from '@/src/api/pipeline-api';
import type { PipelineEntry } from '@/src/api/types';

import { refetchInvalidatedQueries, writeQueryData } from './query-client';
import { queryKeys } from './query-keys';

export type EntriesByBrandId = Record<string, PipelineEntry>;

export function createPipelineQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.pipeline,
    async queryFn(): Promise<EntriesByBrandId> {
      const entries = await listEntries(api);
      return Object.fromEntries(entries.map((entry) => [entry.brand.id, entry]));
    },
  });
}

/** Puts the server's `entry` in the cached pipeline, or removes the brand's entry for null. */
export async function writeEntry(
  queryClient: QueryClient,
  brandId: string,
  entry: PipelineEntry | null,
): Promise<void> {
  await writeQueryData<EntriesByBrandId>(
    queryClient,
    queryKeys.pipeline,
    ({ [brandId]: _previous, ...others }) => (entry ? { ...others, [brandId]: entry } : others),
  );
}

/** `writeEntry` for a change made outside the edit queue, whose worker otherwise refetches. */
export async function cacheEntry(
  queryClient: QueryClient,
  brandId: string,
  entry: PipelineEntry | null,
): Promise<void> {
  await writeEntry(queryClient, brandId, entry);
  refetchInvalidatedQueries(queryClient, queryKeys.pipeline);
}
