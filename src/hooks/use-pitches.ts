import {
  type InfiniteData,
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ApiClient } from '@/src/api/client';
import { listPitches } from '@/src/api/pitches-api';
import type { Pitch, PitchPage, PitchUpdate } from '@/src/api/types';
import { removeUnstorableCharacters } from '@/src/lib/text';
import { applyPitchEdits } from '@/src/sync/edits';
import { queryKeys } from '@/src/sync/query-keys';

import { useQueuedEdits } from './use-queue';
import { useUserSession } from './use-user-session';

export function createPitchListQuery(api: ApiClient, brandId: string | null) {
  return infiniteQueryOptions({
    queryKey: queryKeys.pitchList(brandId),
    queryFn: ({ pageParam }) =>
      listPitches(api, { brandId: brandId ?? undefined, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}

interface PitchList {
  /** Newest first, with the queued edits applied. Undefined until loaded. */
  pitches: Pitch[] | undefined;
  query: UseInfiniteQueryResult<InfiniteData<PitchPage>>;
}

/** Lists one brand's pitches, or all pitches for a `brandId` of null. */
export function usePitches(brandId: string | null): PitchList {
  const { api } = useUserSession();
  const query = useInfiniteQuery(createPitchListQuery(api, brandId));
  // The list of all pitches may hold this brand's, which matters offline.
  const { data: allData } = useInfiniteQuery({
    ...createPitchListQuery(api, null),
    enabled: false,
  });
  const edits = useQueuedEdits((edit) => edit.kind === 'updatePitch');

  const pitches = useMemo(() => {
    const cachedPitches = [allData, query.data]
      .flatMap((data) => data?.pages.flatMap((page) => page.items) ?? [])
      .filter((pitch) => brandId === null || pitch.brand.id === brandId);
    if (!query.data && cachedPitches.length === 0) return undefined;
    return [...new Map(cachedPitches.map((pitch) => [pitch.id, pitch])).values()]
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
      .map((pitch) => applyPitchEdits(pitch, edits));
  }, [allData, query.data, brandId, edits]);

  return { pitches, query };
}

export function useEditPitch({ id, brand }: Pitch): (text: PitchUpdate) => void {
  const { queue } = useUserSession();
  return ({ subject, body }) => {
    const changes = {
      subject: removeUnstorableCharacters(subject),
      body: removeUnstorableCharacters(body),
    };
    void queue.addEdit({ kind: 'updatePitch', brand, pitchId: id, changes });
  };
}
