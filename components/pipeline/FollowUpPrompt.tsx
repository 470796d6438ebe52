import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { TextButton } from '@/components/ui/TextButton';
import type { PipelineEntry } from '@/src/api/types';
import { useComposerLauncher } from '@/src/hooks/use-drafts';
import { useEntryActions } from '@/src/hooks/use-entry-actions';
import { usePitches } from '@/src/hooks/use-pitches';
import { formatDay } from '@/src/lib/date-formatting';
import { type FollowUpStatus, getFollowUpDueTime } from '@/src/lib/follow-ups';

function WriteFollowUpButton({
  entry,
  pitchId,
}: {
  entry: PipelineEntry;
  pitchId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { composeFollowUp } = useComposerLauncher();
  return (
    <TextButton
      label={t('pipeline.followUp.write')}
      onPress={() => composeFollowUp(entry.brand, pitchId)}
    />
  );
}

/** For an entry that names no sent pitch: follows up on the newest one, if there is any. */
function UnlinkedFollowUpButton({ entry }: { entry: PipelineEntry }): ReactNode {
  const { t } = useTranslation();
  const { markFollowUpSent } = useEntryActions();
  const { pitches, query } = usePitches(entry.brand.id);
  const newestPitch = pitches?.find((pitch) => pitch.followUpToPitchId === null);
  if (newestPitch) return <WriteFollowUpButton entry={entry} pitchId={newestPitch.id} />;
  if (query.isPending) return null;
  return (
    <TextButton
      label={t('pipeline.followUp.markSentShort')}
      onPress={() => markFollowUpSent(entry)}
    />
  );
}

function ArchiveSuggestion({ entry }: { entry: PipelineEntry }): ReactNode {
  const { t } = useTranslation();
  const { archiveEntry } = useEntryActions();
  return (
    <Row isSpread isWrapping>
      <Pill tint="slate" icon="checkmark-done" label={t('pipeline.followUp.exhausted')} />
      <TextButton
        label={t('pipeline.archive')}
        accessibilityLabel={t('pipeline.archiveAs', { reason: t('pipeline.reasons.no_reply') })}
        onPress={() => archiveEntry(entry.brand, 'no_reply')}
      />
    </Row>
  );
}

interface FollowUpPromptProps {
  entry: PipelineEntry;
  status: Exclude<FollowUpStatus, 'none'>;
}

export function FollowUpPrompt({ entry, status }: FollowUpPromptProps): ReactNode {
  const { t } = useTranslation();
  const dueTimeMs = getFollowUpDueTime(entry);
  if (dueTimeMs === null) return <ArchiveSuggestion entry={entry} />;
  const date = formatDay(new Date(dueTimeMs).toISOString());
  return (
    <Row isSpread isWrapping>
      {status === 'due' ? (
        <Pill tint="gold" icon="time" label={t('pipeline.followUp.due')} />
      ) : (
        <Pill tint="slate" icon="time-outline" label={t('pipeline.followUp.dueOn', { date })} />
      )}
      {entry.sentPitchId ? (
        <WriteFollowUpButton entry={entry} pitchId={entry.sentPitchId} />
      ) : (
        <UnlinkedFollowUpButton entry={entry} />
      )}
    </Row>
  );
}
