import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandTile } from '@/components/brands/BrandTile';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NavigationHeader } from '@/components/ui/Headers';
import { Chevron, RowContent } from '@/components/ui/ListRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import type { PipelineEntry } from '@/src/api/types';
import { navigateBack, openBrand, openWinGraphic } from '@/src/hooks/navigation';
import { useForegroundTime } from '@/src/hooks/use-app-state';
import { useEntryActions } from '@/src/hooks/use-entry-actions';
import { useEntry } from '@/src/hooks/use-pipeline';
import { STAGES } from '@/src/lib/domain';
import { getFollowUpStatus } from '@/src/lib/follow-ups';

import { DealValueField } from './DealValueField';
import { EntryMenu } from './EntryMenu';
import { FollowUpPrompt } from './FollowUpPrompt';
import { LinkedPitches } from './LinkedPitches';
import { MissingEntryScreen } from './MissingEntryScreen';
import { NoteField } from './NoteField';
import { StageHistory } from './StageHistory';
import { SyncStatus } from './SyncStatus';

/** The stage control, or the way to restore an archived entry. */
function StageControls({ entry }: { entry: PipelineEntry }): ReactNode {
  const { t } = useTranslation();
  const { setStage, restoreEntry } = useEntryActions();
  const followUpStatus = getFollowUpStatus(entry, useForegroundTime());
  if (entry.archiveReason) {
    return (
      <Banner
        tint="slate"
        icon="archive-outline"
        title={t('pipeline.archived', { reason: t(`pipeline.reasons.${entry.archiveReason}`) })}
        action={{ label: t('pipeline.restore'), onPress: () => restoreEntry(entry) }}
      />
    );
  }
  return (
    <>
      <SegmentedControl
        label={t('pipeline.stage')}
        values={STAGES}
        selectedValue={entry.stage}
        getLabel={(stage) => t(`common.stages.${stage}`)}
        onChange={(stage) => setStage(entry.brand, stage)}
      />
      {followUpStatus !== 'none' && (
        <Card>
          <FollowUpPrompt entry={entry} status={followUpStatus} />
        </Card>
      )}
    </>
  );
}

export function EntryScreen({ brandId }: { brandId: string }): ReactNode {
  const { t } = useTranslation();
  const entry = useEntry(brandId);
  if (!entry) return <MissingEntryScreen />;
  const { brand } = entry;
  const isWon = entry.stage === 'won';
  return (
    <Screen
      header={
        <NavigationHeader
          title={t('pipeline.entryTitle')}
          trailing={<EntryMenu entry={entry} isStageHidden onDeleted={navigateBack} />}
        />
      }
      footer={
        isWon && (
          <Button icon="trophy" label={t('win.title')} onPress={() => openWinGraphic(brandId)} />
        )
      }
    >
      <ScrollContent>
        <Touchable onPress={() => openBrand(brandId)}>
          <RowContent
            leading={<BrandTile brand={brand} />}
            title={brand.name}
            subtitle={t('pipeline.viewBrand', {
              category: t(`common.categories.${brand.category}`),
            })}
            trailing={<Chevron />}
          />
        </Touchable>
        <StageControls entry={entry} />
        {isWon && <DealValueField entry={entry} />}
        <NoteField entry={entry} />
        <SyncStatus brandId={brandId} />
        <Section title={t('pipeline.pitches')}>
          <LinkedPitches entry={entry} />
        </Section>
        <Section title={t('pipeline.history')}>
          <StageHistory stageChanges={entry.stageChanges} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
