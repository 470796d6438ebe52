import * as Linking from 'expo-linking';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { PipelineEntry, Pitch, PitchUpdate } from '@/src/api/types';
import { getFollowUpDueTime } from '@/src/lib/follow-ups';
import { isEmailAddress } from '@/src/lib/link-parsing';
import { createMailtoUrl, formatEmailText } from '@/src/lib/mailto';

import { useForegroundChange } from './use-app-state';
import { useEntryActions } from './use-entry-actions';
import { useCopyText } from './use-external-actions';
import { useFeedback } from './use-feedback';
import { useEntry } from './use-pipeline';

/** `untracked` is a follow-up to an entry that no longer awaits one. */
type DeliveryStatus = 'unsent' | 'sent' | 'untracked';

function getDeliveryStatus(pitch: Pitch, entry: PipelineEntry | undefined): DeliveryStatus {
  if (pitch.followUpToPitchId === null) {
    return entry?.sentPitchId === pitch.id && entry.stage !== 'saved' ? 'sent' : 'unsent';
  }
  const lastFollowUpAt = entry?.lastFollowUpAt;
  if (lastFollowUpAt && Date.parse(lastFollowUpAt) >= Date.parse(pitch.createdAt)) return 'sent';
  return entry?.stage === 'pitched' && getFollowUpDueTime(entry) !== null ? 'unsent' : 'untracked';
}

interface PitchDelivery {
  status: DeliveryStatus;
  markLabel: string;
  markAsSent: () => Promise<void>;
  copyEmail: (text: PitchUpdate) => Promise<void>;
  openMailApp: (recipient: string, text: PitchUpdate) => Promise<void>;
}

/** Sends `pitch` out of the app, and offers to record it when the creator returns. */
export function usePitchDelivery(pitch: Pitch): PitchDelivery {
  const { t } = useTranslation();
  const { showSnackbar, requestConfirmation } = useFeedback();
  const { markAsPitched, markFollowUpSent } = useEntryActions();
  const copyText = useCopyText();
  const entry = useEntry(pitch.brand.id);
  const isMailAppOpenRef = useRef(false);
  const status = getDeliveryStatus(pitch, entry);
  const isFollowUp = pitch.followUpToPitchId !== null;
  const markLabel = isFollowUp ? t('pitch.markAsSent') : t('pitch.markAsPitched');

  function markAsSent(): Promise<void> {
    return isFollowUp && entry ? markFollowUpSent(entry) : markAsPitched(pitch, entry);
  }

  function copyEmail(text: PitchUpdate): Promise<void> {
    return copyText(formatEmailText(text));
  }

  async function openMailApp(recipient: string, { subject, body }: PitchUpdate): Promise<void> {
    const to = recipient.trim();
    if (to !== '' && !isEmailAddress(to))
      return showSnackbar({ text: t('pitch.invalidRecipient') });
    try {
      await Linking.openURL(createMailtoUrl({ to, subject, body }));
      isMailAppOpenRef.current = true;
    } catch {
      const onPress = (): void => void copyEmail({ subject, body });
      showSnackbar({
        text: t('pitch.noMailApp'),
        action: { label: t('pitch.copyInstead'), onPress },
      });
    }
  }

  useForegroundChange(async (isForeground) => {
    if (!isForeground || !isMailAppOpenRef.current) return;
    isMailAppOpenRef.current = false;
    if (status !== 'unsent') return;
    const isConfirmed = await requestConfirmation({
      title: t('pitch.sentDialog.title'),
      message: t('pitch.sentDialog.message', { brandName: pitch.brand.name }),
      confirmLabel: markLabel,
      cancelLabel: t('pitch.sentDialog.cancel'),
    });
    if (isConfirmed) await markAsSent();
  });

  return { status, markLabel, markAsSent, copyEmail, openMailApp };
}
