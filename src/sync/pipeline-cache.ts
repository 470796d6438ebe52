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

/** For a deletion made outside the edit queue, whose worker otherwise restarts the fetch. */
export async function removeCachedEntry(queryClient: QueryClient, brandId: string): Promise<void> {
  await writeEntry(queryClient, brandId, null);
  refetchInvalidatedQueries(queryClient, queryKeys.pipeline);
}
