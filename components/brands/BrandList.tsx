import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowCardItem } from '@/components/ui/Card';
import { MessageCard } from '@/components/ui/MessageCard';
import { loadNextPage, PageFooter } from '@/components/ui/PageFooter';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { contentStyles } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { RowCardSkeleton } from '@/components/ui/Skeleton';
import { VirtualList } from '@/components/ui/VirtualList';
import type { BrandSummary } from '@/src/api/types';
import { useBrandList } from '@/src/hooks/use-brands';
import { useIsOnline } from '@/src/hooks/use-connection';
import { type BrandFilter, EMPTY_BRAND_FILTER } from '@/src/lib/domain';

import { BrandFilterChips } from './BrandFilterChips';
import { BrandRow } from './BrandRow';

interface BrandListProps {
  /** Must keep its identity between renders, or every row renders again. */
  onSelect: (brand: BrandSummary) => void;
  onAddCustomBrand: (name: string) => void;
}

/** The searchable directory, shared by the Brands tab and the composer's picker. */
export function BrandList({ onSelect, onAddCustomBrand }: BrandListProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_BRAND_FILTER);
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const { brands, query } = useBrandList(filter);
  const isOnline = useIsOnline();
  const isFiltered = filter.searchText !== '' || filter.category !== null || filter.isNewOnly;

  function changeFilter(changes: Partial<BrandFilter>): void {
    setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
  }

  function clearFilter(): void {
    setFilter(EMPTY_BRAND_FILTER);
    setSearchFieldKey(searchFieldKey + 1);
  }

  const emptyResult = (
    <MessageCard
      icon={isFiltered ? 'search' : 'storefront'}
      tint="blue"
      title={isFiltered ? t('brands.noMatchTitle') : t('brands.emptyTitle')}
      message={isOnline ? t('brands.emptyMessage') : t('brands.offlineSearchMessage')}
    >
      {isFiltered && <Button label={t('brands.clearFilters')} onPress={clearFilter} />}
      <Button
        variant="secondary"
        icon="add"
        label={t('brands.addCustomFromSearch')}
        onPress={() => onAddCustomBrand(filter.searchText)}
      />
    </MessageCard>
  );

  return (
    <>
      <View style={contentStyles.fixed}>
        <SearchField
          key={searchFieldKey}
          label={t('brands.search')}
          onSearch={(searchText) => changeFilter({ searchText })}
        />
        <BrandFilterChips filter={filter} onChange={changeFilter} />
        {brands && <OfflineBanner />}
      </View>
      <VirtualList
        scrollResetKey={filter}
        data={brands}
        keyExtractor={(brand) => brand.id}
        renderItem={({ item, index }) => (
          <RowCardItem index={index} rowCount={brands?.length ?? 0}>
            <BrandRow brand={item} onSelect={onSelect} />
          </RowCardItem>
        )}
        onRefresh={query.refetch}
        onEndReached={() => loadNextPage(query)}
        ListEmptyComponent={
          brands ? (
            emptyResult
          ) : (
            <QueryFallback query={query} skeleton={<RowCardSkeleton rowCount={7} />} />
          )
        }
        ListFooterComponent={<PageFooter query={query} />}
      />
    </>
  );
}
