import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionError } from '@/src/api/errors';

import { Banner } from './Banner';
import { Button } from './Button';
import { MessageCard } from './MessageCard';

export interface QueryStatus {
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton: ReactNode;
  /** Shows a failure as one line, for a section of a screen that has other content. */
  isCompact?: boolean;
}

/** The loading, offline and error states of a query that has no data to show. */
export function QueryFallback({ query, skeleton, isCompact }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (query.error === null) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        {skeleton}
      </View>
    );
  }
  const isOffline = query.error instanceof ConnectionError;
  const notice = isOffline
    ? ({
        icon: 'cloud-offline-outline',
        tint: 'slate',
        title: t('common.needsConnection'),
      } as const)
    : ({ icon: 'alert-circle-outline', tint: 'red', title: t('common.loadErrorTitle') } as const);
  if (isCompact) {
    return <Banner {...notice} action={{ label: t('common.retry'), onPress: query.refetch }} />;
  }
  return (
    <MessageCard
      {...notice}
      message={isOffline ? t('common.notCachedMessage') : t('common.loadErrorMessage')}
    >
      <Button label={t('common.retry')} onPress={query.refetch} isLoading={query.isFetching} />
    </MessageCard>
  );
}
