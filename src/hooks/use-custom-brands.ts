import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import {
  createCustomBrand,
  deleteCustomBrand,
  listBrands,
  updateCustomBrand,
} from '@/src/api/brands-api';
import type { BrandDetail, BrandSummary, CustomBrandInput } from '@/src/api/types';
import { EMPTY_BRAND_FILTER } from '@/src/lib/domain';
import { normalizeSearchText } from '@/src/lib/text';
import { removeDraft } from '@/src/stores/drafts-store';
import { removeCachedEntry } from '@/src/sync/pipeline-cache';
import { queryKeys } from '@/src/sync/query-keys';

import { useUserSession } from './use-user-session';

const SUGGESTION_DELAY_MS = 300;
/** A shorter name is the beginning of too many brands to suggest one. */
const MIN_PREFIX_LENGTH = 4;

/** Updates the brand with `brandId`, or creates one. */
export function useSaveCustomBrand(
  brandId?: string,
): UseMutationResult<BrandDetail, Error, CustomBrandInput> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (input) =>
      brandId ? updateCustomBrand(api, brandId, input) : createCustomBrand(api, input),
    onSuccess(brand) {
      queryClient.setQueryData(queryKeys.brand(brand.id), brand);
      void queryClient.invalidateQueries({ queryKey: queryKeys.brandLists });
      if (!brandId) return;
      // Entries and pitches embed the brand's name.
      void queryClient.invalidateQueries({ queryKey: queryKeys.pipeline });
      void queryClient.invalidateQueries({ queryKey: queryKeys.pitches });
    },
  });
}

export function useDeleteCustomBrand(brandId: string): UseMutationResult<void, Error, void> {
  const { api, queryClient, queue, drafts } = useUserSession();
  return useMutation({
    mutationFn: () => deleteCustomBrand(api, brandId),
    async onSuccess() {
      const edits = queue.store.getState().edits.filter((edit) => edit.brand.id === brandId);
      await Promise.all(edits.map((edit) => queue.removeEdit(edit.id)));
      removeDraft(drafts, brandId);
      await removeCachedEntry(queryClient, brandId);
      queryClient.removeQueries({ queryKey: queryKeys.brand(brandId) });
      // Lists that are not on screen would otherwise keep offering the brand offline.
      queryClient.removeQueries({ queryKey: queryKeys.brandLists, type: 'inactive' });
      void queryClient.invalidateQueries({ queryKey: queryKeys.brandLists });
      void queryClient.invalidateQueries({ queryKey: queryKeys.pitches });
    },
  });
}

/** Returns a visible brand whose name equals `name`, or else begins with it. */
export function useMatchingBrand(name: string): BrandSummary | undefined {
  const { api } = useUserSession();
  const [searchText] = useDebounce(normalizeSearchText(name), SUGGESTION_DELAY_MS);
  const { data } = useQuery({
    queryKey: queryKeys.brandSuggestions(searchText),
    queryFn: () => listBrands(api, { ...EMPTY_BRAND_FILTER, searchText }),
    enabled: searchText !== '',
    staleTime: 0,
  });
  return data?.items.find((brand) => {
    const searchName = normalizeSearchText(brand.name);
    return searchText.length < MIN_PREFIX_LENGTH
      ? searchName === searchText
      : searchName.startsWith(searchText);
  });
}
