import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { ApiError } from '@/src/api/errors';

const STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // The cache is the offline copy, so nothing expires.
        gcTime: Infinity,
        // Offline requests fail at once instead of pausing, and repeat on reconnection.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof ApiError && error.status >= 500,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

/**
 * Writes a change that the server has confirmed into a cached query, if that query has data.
 * A running fetch may predate the change, so it is cancelled. The caller restarts it with
 * `refetchInvalidatedQueries` after its last write.
 */
export async function writeQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): Promise<void> {
  const filter = { queryKey, exact: true };
  const wasFetching = queryClient.isFetching(filter) > 0;
  await queryClient.cancelQueries(filter);

  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data !== undefined) {
    // The rest of the data is as old as before, so the query keeps its age.
    queryClient.setQueryData(queryKey, update(state.data), { updatedAt: state.dataUpdatedAt });
  }
  if (wasFetching || state?.isInvalidated) {
    await queryClient.invalidateQueries({ ...filter, refetchType: 'none' });
  }
}

/** Fetches the invalidated queries under `queryKey` that are in use and not already fetching. */
export function refetchInvalidatedQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  void queryClient.refetchQueries(
    { queryKey, type: 'active', predicate: (query) => query.state.isInvalidated },
    { cancelRefetch: false },
  );
}
