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
  async function updateWithUndo(
    brand: BrandReference,
    changes: EntryChanges,
    text: string,
    openDialog?: Promise<void>,
  ): Promise<void> {
    const editId = await queue.addEdit({ kind: 'updateEntry', brand, changes }, { isHeld: true });
    // A dialog would cover Undo, so the snackbar waits for it to close.
    await openDialog;
    showSnackbar({
      text,
      action: { label: t('common.undo'), onPress: () => void queue.removeEdit(editId) },
      onDismiss: () => queue.releaseEdit(editId),
    });
  }

  function announceEntry(brand: BrandReference, text: string): void {
    showSnackbar({ text, action: { label: t('common.view'), onPress: () => openEntry(brand.id) } });
  }

  async function offerWinGraphic(brand: BrandReference): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('win.offerTitle'),
      message: t('win.offerMessage', { brandName: brand.name }),
      confirmLabel: t('win.title'),
      cancelLabel: t('common.notNow'),
      isCelebration: true,
    });
    if (isConfirmed) openWinGraphic(brand.id);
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
      const text = t('pipeline.moved', {
        brandName: brand.name,
        stage: t(`common.stages.${stage}`),
      });
      const winDialog = stage === 'won' ? offerWinGraphic(brand) : undefined;
      await updateWithUndo(brand, { stage }, text, winDialog);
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
    markFollowUpSent(entry) {
      const changes = { followUpCount: countFollowUps(entry) + 1 };
      return updateWithUndo(entry.brand, changes, t('pipeline.followUp.marked'));
    },
    archiveEntry(brand, archiveReason) {
      const text = t('pipeline.archived', { reason: t(`pipeline.reasons.${archiveReason}`) });
      return updateWithUndo(brand, { archiveReason }, text);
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
