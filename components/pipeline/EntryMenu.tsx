import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import { STAGE_TINTS } from '@/constants/tokens';
import type { ArchiveReason, PipelineEntry } from '@/src/api/types';
import { useEntryActions } from '@/src/hooks/use-entry-actions';
import { STAGES } from '@/src/lib/domain';
import { getFollowUpDueTime } from '@/src/lib/follow-ups';

import { STAGE_ICONS } from './stage-icons';

const ARCHIVE_REASONS: ArchiveReason[] = ['declined', 'no_reply'];

interface EntryMenuProps {
  entry: PipelineEntry;
  /** Omits the stages, on a screen that has its own control for them. */
  isStageHidden?: boolean;
  onDeleted?: () => void;
}

function EntryOptions(props: EntryMenuProps & { onClose: () => void }): ReactNode {
  const { entry, isStageHidden, onDeleted, onClose } = props;
  const { t } = useTranslation();
  const actions = useEntryActions();
  const { brand } = entry;

  const stageOptions = STAGES.filter((stage) => stage !== entry.stage).map((stage): Option => ({
    icon: STAGE_ICONS[stage],
    tint: STAGE_TINTS[stage],
    title: t('pipeline.moveTo', { stage: t(`common.stages.${stage}`) }),
    onSelect: () => actions.moveEntry(brand, stage),
  }));
  const followUpOption: Option = {
    icon: 'checkmark-done',
    tint: 'gold',
    title: t('pipeline.followUp.markSent'),
    onSelect: () => actions.markFollowUpSent(entry),
  };
  const archiveOptions = ARCHIVE_REASONS.map((reason): Option => ({
    icon: 'archive-outline',
    tint: 'slate',
    title: t('pipeline.archiveAs', { reason: t(`pipeline.reasons.${reason}`) }),
    onSelect: () => actions.archiveEntry(brand, reason),
  }));
  const restoreOption: Option = {
    icon: 'arrow-undo-outline',
    title: t('pipeline.restore'),
    onSelect: () => actions.restoreEntry(entry),
  };
  const deleteOption: Option = {
    icon: 'trash-outline',
    tint: 'red',
    title: t('pipeline.delete'),
    onSelect: async () => (await actions.deleteEntry(brand)) && onDeleted?.(),
  };

  const canFollowUp = entry.stage === 'pitched' && getFollowUpDueTime(entry) !== null;
  const optionGroups = entry.archiveReason
    ? [[restoreOption, deleteOption]]
    : [
        isStageHidden ? [] : stageOptions,
        [...(canFollowUp ? [followUpOption] : []), ...archiveOptions, deleteOption],
      ];
  return <OptionSheet title={brand.name} optionGroups={optionGroups} onClose={onClose} />;
}

export function EntryMenu(props: EntryMenuProps): ReactNode {
  const { t } = useTranslation();
  const { brand } = props.entry;
  // A list recycles this component, so the state names the entry that it was opened for.
  const [openBrandId, setOpenBrandId] = useState<string>();
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="textSecondary"
        label={t('pipeline.menu', { brandName: brand.name })}
        onPress={() => setOpenBrandId(brand.id)}
      />
      {openBrandId === brand.id && (
        <EntryOptions {...props} onClose={() => setOpenBrandId(undefined)} />
      )}
    </>
  );
}
