import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TitleHeader } from '@/components/ui/Headers';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { openBrandPicker } from '@/src/hooks/navigation';
import { type DraftSettings, useActiveDraft } from '@/src/hooks/use-drafts';
import { useGeneration } from '@/src/hooks/use-generation';
import { usePitches } from '@/src/hooks/use-pitches';

import { PitchEditor } from './PitchEditor';
import { PitchForm } from './PitchForm';
import { ProfileSummaryCard } from './ProfileSummaryCard';
import { QuotaPill } from './QuotaPill';
import { RecentPitches } from './RecentPitches';

function EmptyComposer(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isTab
      header={
        <TitleHeader label={t('pitch.label')} title={t('pitch.title')} trailing={<QuotaPill />} />
      }
    >
      <ScrollContent>
        <OfflineBanner title={t('common.needsConnection')} />
        <MessageCard
          icon="paper-plane"
          tint="blue"
          title={t('pitch.emptyTitle')}
          message={t('pitch.emptyMessage')}
        >
          <Button label={t('pitch.chooseBrand')} onPress={openBrandPicker} />
        </MessageCard>
        <ProfileSummaryCard />
        <RecentPitches />
      </ScrollContent>
    </Screen>
  );
}

function DraftComposer({ draft }: { draft: DraftSettings }): ReactNode {
  const generation = useGeneration(draft);
  const pitch = usePitches(draft.brand.id).pitches?.find(({ id }) => id === draft.pitchId);
  return pitch ? (
    <PitchEditor pitch={pitch} generation={generation} />
  ) : (
    <PitchForm draft={draft} generation={generation} />
  );
}

export function ComposerScreen(): ReactNode {
  const draft = useActiveDraft();
  return draft ? <DraftComposer key={draft.brand.id} draft={draft} /> : <EmptyComposer />;
}
