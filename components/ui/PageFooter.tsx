import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { SPACING } from '@/constants/tokens';

import { Banner } from './Banner';
import { Column } from './Layout';

interface PagedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}

/** The loading and error states of an endless list's next page. */
export function PageFooter({ query }: { query: PagedQuery }): ReactNode {
  const { t } = useTranslation();
  if (!query.isFetchingNextPage && !query.isFetchNextPageError) return null;
  return (
    <Column style={{ paddingTop: SPACING.lg }}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t('common.loading')} />
      ) : (
        <Banner
          title={t('common.loadMoreError')}
          action={{ label: t('common.retry'), onPress: query.fetchNextPage }}
        />
      )}
    </Column>
  );
}
