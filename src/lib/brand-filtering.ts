import type { BrandSummary } from '@/src/api/types';

import type { BrandFilter } from './domain';
import { normalizeSearchText } from './text';

/** Applies the server's filter and order to cached `brands`, which may contain duplicates. */
export function filterBrands(brands: BrandSummary[], filter: BrandFilter): BrandSummary[] {
  const searchText = normalizeSearchText(filter.searchText);
  return [...new Map(brands.map((brand) => [brand.id, brand])).values()]
    .filter((brand) => filter.category === null || brand.category === filter.category)
    .filter((brand) => !filter.isNewOnly || brand.isNew)
    .map((brand) => ({ brand, searchName: normalizeSearchText(brand.name) }))
    .filter(({ searchName }) => searchName.includes(searchText))
    .sort((a, b) => (a.searchName < b.searchName ? -1 : 1))
    .map(({ brand }) => brand);
}
