import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PipelineEntry } from '@/src/api/types';
import { getFollowUpStatus } from '@/src/lib/follow-ups';
import { applyEntryEdit, applyPipelineEdits, getResourceId } from '@/src/sync/edits';
import { createPipelineQuery, type EntriesByBrandId } from '@/src/sync/pipeline-cache';

import { useForegroundTime } from './use-app-state';
import { useQueuedEdits } from './use-queue';
import { useUserSession } from './use-user-session';

interface Pipeline {
  /** The server's entries with the queued edits applied. Undefined until there is either. */
  entries: PipelineEntry[] | undefined;
  query: UseQueryResult<EntriesByBrandId>;
}

export function usePipelineQuery(): UseQueryResult<EntriesByBrandId> {
  // The list can be megabytes, so only focus, reconnection and a pull refetch it.
  return useQuery({ ...createPipelineQuery(useUserSession().api), refetchOnMount: false });
}

export function usePipeline(): Pipeline {
  const query = usePipelineQuery();
  const edits = useQueuedEdits((edit) => edit.kind !== 'updatePitch');
  const entries = useMemo(
    () =>
      query.data || edits.length > 0 ? applyPipelineEdits(query.data ?? {}, edits) : undefined,
    [query.data, edits],
  );
  return { entries, query };
}

/** Returns the brand's entry with its queued edits applied, and renders only when it changes. */
export function useEntry(brandId: string): PipelineEntry | undefined {
  const { data: storedEntry } = useQuery({
    ...createPipelineQuery(useUserSession().api),
    select: (entries) => entries[brandId],
    enabled: false,
  });
  const edits = useQueuedEdits((edit) => getResourceId(edit) === brandId);
  return useMemo(() => edits.reduce(applyEntryEdit, storedEntry), [edits, storedEntry]);
}

export function useDueFollowUpCount(): number {
  const { entries = [] } = usePipeline();
  const nowMs = useForegroundTime();
  return entries.filter((entry) => getFollowUpStatus(entry, nowMs) === 'due').length;
}

/** Keeps the pipeline loaded for the whole session. `useEntry` only reads what this fetches. */
export function usePipelineLoader(): void {
  useQuery({ ...createPipelineQuery(useUserSession().api), notifyOnChangeProps: [] });
}
