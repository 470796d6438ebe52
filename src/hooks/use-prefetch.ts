import { usePrefetchInfiniteQuery } from '@tanstack/react-query';

import { EMPTY_BRAND_FILTER } from '@/src/lib/domain';

import { createBrandListQuery } from './use-brands';
import { createPitchListQuery } from './use-pitches';
import { useUserSession } from './use-user-session';

/** Loads the lists that are not cached yet, so that their tabs open at once and work offline. */
export function usePrefetchLists(): void {
  const { api } = useUserSession();
  usePrefetchInfiniteQuery(createBrandListQuery(api, EMPTY_BRAND_FILTER));
  usePrefetchInfiniteQuery(createPitchListQuery(api, null));
}
