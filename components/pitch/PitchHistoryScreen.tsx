import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCardItem } from '@/components/ui/Card';
import { NavigationHeader } from '@/components/ui/Headers';
import { MessageCard } from '@/components/ui/MessageCard';
import { loadNextPage, PageFooter } from '@/components/ui/PageFooter';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { RowCardSkeleton } from '@/components/ui/Skeleton';
import { VirtualList } from '@/components/ui/VirtualList';
import { openTab } from '@/src/hooks/navigation';
import { usePitches } from '@/src/hooks/use-pitches';

import { PitchRow } from './PitchRow';

export function PitchHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { pitches, query } = usePitches(null);
  return (
    <Screen header={<NavigationHeader title={t('pitch.historyTitle')} />}>
      <VirtualList
        data={pitches}
        keyExtractor={(pitch) => pitch.id}
        renderItem={({ item, index }) => (
          <RowCardItem index={index} rowCount={pitches?.length ?? 0}>
            <PitchRow pitch={item} />
          </RowCardItem>
        )}
        onRefresh={query.refetch}
        onEndReached={() => loadNextPage(query)}
        ListEmptyComponent={
          pitches ? (
            <MessageCard
              icon="paper-plane"
              tint="blue"
              title={t('pitch.noPitchesTitle')}
              message={t('pitch.noPitchesMessage')}
            >
              <Button label={t('brands.writePitch')} onPress={() => openTab('/pitch')} />
            </MessageCard>
          ) : (
            <QueryFallback query={query} skeleton={<RowCardSkeleton rowCount={6} />} />
          )
        }
        ListFooterComponent={<PageFooter query={query} />}
      />
    </Screen>
  );
}
