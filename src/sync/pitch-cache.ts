import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Pitch, PitchPage } from '@/src/api/types';

import { refetchInvalidatedQueries, writeQueryData } from './query-client';
import { queryKeys } from './query-keys';

type PitchPages = InfiniteData<PitchPage>;

/** Applies `update` to each page of the two lists that can contain `pitch`. */
async function updatePitchLists(
  queryClient: QueryClient,
  pitch: Pitch,
  update: (items: Pitch[], pageIndex: number) => Pitch[],
): Promise<void> {
  for (const brandId of [null, pitch.brand.id]) {
    await writeQueryData<PitchPages>(queryClient, queryKeys.pitchList(brandId), (data) => ({
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
    }));
  }
}

export async function cacheNewPitch(queryClient: QueryClient, pitch: Pitch): Promise<void> {
  await updatePitchLists(queryClient, pitch, (items, pageIndex) =>
    pageIndex === 0 ? [pitch, ...items.filter(({ id }) => id !== pitch.id)] : items,
  );
  refetchInvalidatedQueries(queryClient, queryKeys.pitches);
}

export function writeEditedPitch(queryClient: QueryClient, pitch: Pitch): Promise<void> {
  return updatePitchLists(queryClient, pitch, (items) =>
    items.map((item) => (item.id === pitch.id ? pitch : item)),
  );
}
