import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import type { ArchiveReason, BrandReference, PipelineEntry, Pitch, Stage } from '@/src/api/types';
import { countFollowUps } from '@/src/lib/follow-ups';
import type { EntryChanges } from '@/src/sync/edits';

import { openEntry, openWinGraphic } from './navigation';
import { useFeedback } from './use-feedback';
import { useUserSession } from './use-user-session';

interface EntryActions {
  updateEntry(brand: BrandReference, changes: EntryChanges): void;
  saveBrand(brand: BrandReference): void;
  setStage(brand: BrandReference, stage: Stage): void;
  /** Changes the stage from a list: offers Undo, and the win graphic on reaching Won. */
  moveEntry(brand: BrandReference, stage: Stage): Promise<void>;
  markAsPitched(pitch: Pitch, entry: PipelineEntry | undefined): Promise<void>;
  markFollowUpSent(entry: PipelineEntry): Promise<void>;
  archiveEntry(brand: BrandReference, reason: ArchiveReason): Promise<void>;
  restoreEntry(entry: PipelineEntry): void;
  /** Asks first, and resolves to whether the entry was deleted. */
  deleteEntry(brand: BrandReference): Promise<boolean>;
}

function playStageHaptic(stage: Stage): void {
  const feedback =
    stage === 'won'
      ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
      : Haptics.selectionAsync();
  // A phone without a haptic engine is not a failure.
  feedback.catch(() => {});
}

/** Every action goes through the edit queue, so each works offline. */
export function useEntryActions(): EntryActions {
  const { t } = useTranslation();
  const { queue } = useUserSession();
  const { showSnackbar, requestConfirmation } = useFeedback();

  function updateEntry(brand: BrandReference, changes: EntryChanges): void {
    void queue.addEdit({ kind: 'updateEntry', brand, changes });
  }

  /** The edit is stored at once but sent only after Undo expires, so Undo leaves no history. */
  function addHeldEdit(brand: BrandReference, changes: EntryChanges): Promise<string> {
    return queue.addEdit({ kind: 'updateEntry', brand, changes }, { isHeld: true });
  }

  function offerUndo(editId: string, text: string): void {
    showSnackbar({
      text,
      action: { label: t('common.undo'), onPress: () => void queue.removeEdit(editId) },
      onDismiss: () => queue.releaseEdit(editId),
    });
  }

  function announceEntry(brand: BrandReference, text: string): void {
    showSnackbar({ text, action: { label: t('common.view'), onPress: () => openEntry(brand.id) } });
  }

  function offerWinGraphic(brand: BrandReference): Promise<boolean> {
    return requestConfirmation({
      title: t('win.offerTitle'),
      message: t('win.offerMessage', { brandName: brand.name }),
      confirmLabel: t('win.title'),
      cancelLabel: t('common.notNow'),
      isCelebration: true,
    });
  }

  return {
    updateEntry,
    saveBrand({ id, name, category, isCustom }) {
      const brand = { id, name, category, isCustom };
      updateEntry(brand, {});
      announceEntry(brand, t('pipeline.brandSaved'));
    },
    setStage(brand, stage) {
      playStageHaptic(stage);
      updateEntry(brand, { stage });
    },
    async moveEntry(brand, stage) {
      playStageHaptic(stage);
      const editId = await addHeldEdit(brand, { stage });
      if (stage === 'won' && (await offerWinGraphic(brand))) {
        queue.releaseEdit(editId);
        return openWinGraphic(brand.id);
      }
      offerUndo(
        editId,
        t('pipeline.moved', { brandName: brand.name, stage: t(`common.stages.${stage}`) }),
      );
    },
    async markAsPitched({ id, brand }, entry) {
      if (entry?.stage === 'responded' || entry?.stage === 'won') {
        const isConfirmed = await requestConfirmation({
          title: t('pitch.moveBackDialog.title'),
          message: t('pitch.moveBackDialog.message', {
            brandName: brand.name,
            stage: t(`common.stages.${entry.stage}`),
          }),
          confirmLabel: t('pitch.moveBackDialog.confirm'),
        });
        if (!isConfirmed) return;
      }
      playStageHaptic('pitched');
      const restoration = entry?.archiveReason ? { archiveReason: null } : {};
      updateEntry(brand, { stage: 'pitched', sentPitchId: id, ...restoration });
      announceEntry(brand, t('pitch.markedAsPitched'));
    },
    async markFollowUpSent(entry) {
      const editId = await addHeldEdit(entry.brand, { followUpCount: countFollowUps(entry) + 1 });
      offerUndo(editId, t('pipeline.followUp.marked'));
    },
    async archiveEntry(brand, archiveReason) {
      const editId = await addHeldEdit(brand, { archiveReason });
      offerUndo(editId, t('pipeline.archived', { reason: t(`pipeline.reasons.${archiveReason}`) }));
    },
    restoreEntry({ brand, stage }) {
      updateEntry(brand, { archiveReason: null });
      showSnackbar({ text: t('pipeline.restored', { stage: t(`common.stages.${stage}`) }) });
    },
    async deleteEntry(brand) {
      const isConfirmed = await requestConfirmation({
        title: t('pipeline.deleteDialog.title'),
        message: t('pipeline.deleteDialog.message', { brandName: brand.name }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await queue.addEdit({ kind: 'deleteEntry', brand });
      return isConfirmed;
    },
  };
}
