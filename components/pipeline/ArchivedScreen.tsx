import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/ui/Headers';
import { Column, Row } from '@/components/ui/Layout';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { VirtualList } from '@/components/ui/VirtualList';
import { SPACING } from '@/constants/tokens';
import { useEntryActions } from '@/src/hooks/use-entry-actions';
import { usePipeline } from '@/src/hooks/use-pipeline';

import { EntryCard } from './EntryCard';
import { EntryListSkeleton } from './EntryListSkeleton';

export function ArchivedScreen(): ReactNode {
  const { t } = useTranslation();
  const { entries, query } = usePipeline();
  const { restoreEntry } = useEntryActions();
  const archivedEntries = entries
    ?.filter((entry) => entry.archiveReason !== null)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  return (
    <Screen header={<NavigationHeader title={t('pipeline.archivedTitle')} />}>
      <VirtualList
        data={archivedEntries}
        keyExtractor={(entry) => entry.brand.id}
        renderItem={({ item }) => (
          <Column style={{ marginBottom: SPACING.md }}>
            <EntryCard entry={item}>
              <Row>
                <TextButton
                  icon="arrow-undo-outline"
                  label={t('pipeline.restore')}
                  onPress={() => restoreEntry(item)}
                />
              </Row>
            </EntryCard>
          </Column>
        )}
        onRefresh={query.refetch}
        ListEmptyComponent={
          entries ? (
            <MessageCard
              icon="archive"
              tint="slate"
              title={t('pipeline.archivedEmptyTitle')}
              message={t('pipeline.archivedEmptyMessage')}
            />
          ) : (
            <QueryFallback query={query} skeleton={<EntryListSkeleton />} />
          )
        }
      />
    </Screen>
  );
}
