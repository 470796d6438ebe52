import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionError } from '@/src/api/errors';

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
}

/** The loading, offline and error states of a query that has no data to show. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (query.error === null) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        {skeleton}
      </View>
    );
  }
  const isOffline = query.error instanceof ConnectionError;
  return (
    <MessageCard
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tint={isOffline ? 'slate' : 'red'}
      title={isOffline ? t('common.needsConnection') : t('common.loadErrorTitle')}
      message={isOffline ? t('common.notCachedMessage') : t('common.loadErrorMessage')}
    >
      <Button label={t('common.retry')} onPress={query.refetch} isLoading={query.isFetching} />
    </MessageCard>
  );
}
