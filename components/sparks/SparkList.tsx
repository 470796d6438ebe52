import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryFallback, type QueryStatus } from '@/components/ui/QueryFallback';
import type { SparkWeek } from '@/src/api/types';
import { openTab } from '@/src/hooks/navigation';

import { LockedSparkCard, SparkCard, SparkCardSkeleton } from './SparkCard';

interface SparkListProps {
  query: QueryStatus & { data: SparkWeek | undefined };
  emptyTitle: string;
  emptyMessage: string;
}

export function SparkList({ query, emptyTitle, emptyMessage }: SparkListProps): ReactNode {
  const { t } = useTranslation();
  if (!query.data) {
    const skeleton = (
      <Column gap="lg">
        <SparkCardSkeleton />
        <SparkCardSkeleton />
      </Column>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  if (query.data.items.length === 0) {
    return (
      <MessageCard icon="flash" tint="gold" title={emptyTitle} message={emptyMessage}>
        <Button label={t('brands.browse')} onPress={() => openTab('/brands')} />
      </MessageCard>
    );
  }
  return query.data.items.map((spark) =>
    spark.isLocked ? (
      <LockedSparkCard key={spark.id} spark={spark} />
    ) : (
      <SparkCard key={spark.id} spark={spark} />
    ),
  );
}
