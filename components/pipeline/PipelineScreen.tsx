import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/ui/Banner';
import { TitleHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { contentStyles, Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VirtualList } from '@/components/ui/VirtualList';
import type { Stage } from '@/src/api/types';
import { useForegroundTime } from '@/src/hooks/use-app-state';
import { usePipeline } from '@/src/hooks/use-pipeline';
import { STAGES } from '@/src/lib/domain';
import { getFollowUpStatus } from '@/src/lib/follow-ups';
import { formatInteger } from '@/src/lib/number-formatting';
import {
  chooseInitialStage,
  groupByStage,
  searchEntries,
  sortEntries,
} from '@/src/lib/pipeline-columns';

import { EmptyStage } from './EmptyStage';
import { EntryListSkeleton } from './EntryListSkeleton';
import { ResultsSummary } from './ResultsSummary';
import { SwipeableEntry } from './SwipeableEntry';

export function PipelineScreen(): ReactNode {
  const { t } = useTranslation();
  const { entries, query } = usePipeline();
  const nowMs = useForegroundTime();
  const [selectedStage, setSelectedStage] = useState<Stage>();
  const [searchText, setSearchText] = useState('');

  const columns = useMemo(
    () => groupByStage(searchEntries(entries ?? [], searchText)),
    [entries, searchText],
  );
  // Chosen once, so that moving a column's last entry does not switch columns.
  if (selectedStage === undefined && entries?.length) {
    setSelectedStage(chooseInitialStage(entries, nowMs));
  }
  const stage = selectedStage ?? 'saved';
  const visibleEntries = useMemo(() => sortEntries(columns[stage], nowMs), [columns, stage, nowMs]);

  return (
    <Screen
      isTab
      header={
        <TitleHeader
          label={t('pipeline.label')}
          title={t('pipeline.title')}
          trailing={entries && <ResultsSummary entries={entries} />}
        />
      }
    >
      <View style={contentStyles.fixed}>
        <SegmentedControl
          label={t('pipeline.stage')}
          values={STAGES}
          selectedValue={stage}
          getLabel={(value) => t(`common.stages.${value}`)}
          getCount={(value) => (entries ? formatInteger(columns[value].length) : '–')}
          onChange={setSelectedStage}
        />
        {(Boolean(entries?.length) || searchText !== '') && (
          <Row gap="xs">
            <Column isFlexible>
              <SearchField label={t('pipeline.search')} onSearch={setSearchText} />
            </Column>
            <IconButton
              icon="archive-outline"
              color="textSecondary"
              label={t('pipeline.archivedTitle')}
              onPress={() => router.navigate('/archived')}
            />
          </Row>
        )}
        {entries && <OfflineBanner title={t('pipeline.offline')} />}
      </View>
      <VirtualList
        scrollResetKey={`${stage} ${searchText}`}
        data={visibleEntries}
        keyExtractor={(entry) => entry.brand.id}
        renderItem={({ item }) => (
          <SwipeableEntry entry={item} followUpStatus={getFollowUpStatus(item, nowMs)} />
        )}
        onRefresh={query.refetch}
        ListEmptyComponent={
          entries ? (
            <EmptyStage stage={stage} isSearching={searchText !== ''} />
          ) : (
            <QueryFallback query={query} skeleton={<EntryListSkeleton />} />
          )
        }
      />
    </Screen>
  );
}
