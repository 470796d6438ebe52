import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { BrandReference, Pitch, UnlockedSpark } from '@/src/api/types';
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
      const isFollowUp = Boolean(getDraft(brand)?.followUpToPitchId);
      openComposer(brand, isFollowUp ? { followUpToPitchId: null, pitchId: null } : {});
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
      openComposer(brand, { followUpToPitchId, spark: null, angle: '', pitchId: null });
    },
    openPitch({ brand, id, angle, tone, followUpToPitchId }) {
      const spark = getDraft(brand)?.angle === angle ? getDraft(brand)?.spark : null;
      openComposer(brand, { pitchId: id, angle, tone, followUpToPitchId, spark: spark ?? null });
    },
  };
}

/** The returned functions keep their identity between renders. */
export function useComposerLauncher(): ComposerLauncher {
  const { drafts } = useUserSession();
  return useMemo(() => createComposerLauncher(drafts), [drafts]);
}
