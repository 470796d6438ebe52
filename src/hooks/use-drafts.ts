import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { BrandReference, Pitch, UnlockedSpark } from '@/src/api/types';
import { countDaysAgo } from '@/src/lib/date-formatting';
import { MAX_LENGTHS } from '@/src/lib/domain';
import { truncateAtWordBoundary } from '@/src/lib/text';
import {
  activateDraft,
  type Draft,
  type DraftsStore,
  updateDraft,
} from '@/src/stores/drafts-store';

import { openTab } from './navigation';
import { useUserSession } from './use-user-session';

/** The weekly job stops choosing an event at this age, and a resumed draft stops using it. */
const MAX_EVENT_AGE_DAYS = 7;

/** A draft without the fields that change on every keystroke. */
export type DraftSettings = Omit<Draft, 'angle' | 'typedRecipient'>;

export function useActiveDraft(): DraftSettings | undefined {
  return useStore(
    useUserSession().drafts,
    useShallow(({ drafts, activeBrandId }) => {
      const draft = drafts[activeBrandId ?? ''];
      if (!draft) return undefined;
      const { angle, typedRecipient, ...settings } = draft;
      return settings;
    }),
  );
}

export function useDraftField<Field extends keyof Draft>(
  brandId: string,
  field: Field,
): Draft[Field] | undefined {
  return useStore(useUserSession().drafts, ({ drafts }) => drafts[brandId]?.[field]);
}

export function useUpdateDraft(brandId: string): (changes: Partial<Draft>) => void {
  const { drafts } = useUserSession();
  return (changes) => updateDraft(drafts, brandId, changes);
}

interface ComposerLauncher {
  /** Resumes the brand's draft, or starts one. */
  composeForBrand(brand: BrandReference): void;
  composeForSpark(spark: UnlockedSpark): void;
  composeFollowUp(brand: BrandReference, followUpToPitchId: string): void;
  openPitch(pitch: Pitch): void;
}

function createComposerLauncher(store: DraftsStore): ComposerLauncher {
  function openComposer(brand: BrandReference, changes?: Partial<Draft>): void {
    activateDraft(store, brand, changes);
    openTab('/pitch');
  }

  function getDraft(brand: BrandReference): Draft | undefined {
    return store.getState().drafts[brand.id];
  }

  return {
    composeForBrand(brand) {
      const draft = getDraft(brand);
      const isSparkStale = draft?.spark && countDaysAgo(draft.spark.eventDate) > MAX_EVENT_AGE_DAYS;
      openComposer(brand, {
        ...(draft?.followUpToPitchId && { followUpToPitchId: null, pitchId: null }),
        ...(isSparkStale && { spark: null }),
      });
    },
    composeForSpark({ brand, id, headline, eventDate }) {
      if (getDraft(brand)?.spark?.id === id) return openComposer(brand);
      openComposer(brand, {
        spark: { id, headline, eventDate },
        angle: truncateAtWordBoundary(headline, MAX_LENGTHS.angle),
        followUpToPitchId: null,
        pitchId: null,
      });
    },
    composeFollowUp(brand, followUpToPitchId) {
      const isResumed = getDraft(brand)?.followUpToPitchId === followUpToPitchId;
      const newFollowUp = { followUpToPitchId, spark: null, angle: '' };
      openComposer(brand, { pitchId: null, ...(!isResumed && newFollowUp) });
    },
    openPitch({ brand, id, angle, tone, followUpToPitchId }) {
      const draft = getDraft(brand);
      // An open form may hold an angle that the creator typed and has not generated from.
      const hasOpenForm = draft?.pitchId === null && draft.followUpToPitchId === followUpToPitchId;
      const settings = {
        angle,
        tone,
        followUpToPitchId,
        ...(draft?.angle !== angle && { spark: null }),
      };
      openComposer(brand, { pitchId: id, ...(!hasOpenForm && settings) });
    },
  };
}

/** The returned functions keep their identity between renders. */
export function useComposerLauncher(): ComposerLauncher {
  const { drafts } = useUserSession();
  return useMemo(() => createComposerLauncher(drafts), [drafts]);
}
