import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { ConnectionError, hasErrorCode } from '@/src/api/errors';
import { GENERATION_TIMEOUT_MS, generatePitch, listPitches } from '@/src/api/pitches-api';
import type { Entitlement, Pitch } from '@/src/api/types';
import { removeUnstorableCharacters } from '@/src/lib/text';
import { useAppStores } from '@/src/stores/app-stores';
import type { Draft } from '@/src/stores/drafts-store';
import { cacheNewPitch } from '@/src/sync/pitch-cache';
import { queryKeys } from '@/src/sync/query-keys';

import { openPaywall } from './navigation';
import { useIsOnline } from './use-connection';
import { type DraftSettings, useUpdateDraft } from './use-drafts';
import { useUserSession } from './use-user-session';

const RECOVERY_INTERVAL_MS = 2_000;

export interface Generation {
  generate: () => void;
  isPending: boolean;
  error: Error | null;
}

/** Ends the brand's generation, and shows `pitch` in the editor if there is one. */
function useFinishGeneration(brandId: string): (pitch?: Pitch) => Promise<void> {
  const { queryClient } = useUserSession();
  const updateDraft = useUpdateDraft(brandId);
  return async (pitch) => {
    if (pitch) await cacheNewPitch(queryClient, pitch);
    updateDraft({ generationStartedAtMs: null, ...(pitch && { pitchId: pitch.id }) });
    void queryClient.invalidateQueries({ queryKey: queryKeys.entitlement });
  };
}

/**
 * The server stores a pitch even when its response is lost or the app is killed. This polls for
 * that pitch until the server's deadline has passed.
 */
function useGenerationRecovery(draft: DraftSettings, isEnabled: boolean): void {
  const { api } = useUserSession();
  const { serverClock } = useAppStores();
  const finishGeneration = useFinishGeneration(draft.brand.id);
  const startedAtMs = draft.generationStartedAtMs ?? 0;
  useQuery({
    queryKey: queryKeys.generationRecovery(draft.brand.id, startedAtMs),
    enabled: isEnabled,
    // With data from the start, the first poll also waits for the interval.
    initialData: null,
    refetchInterval: RECOVERY_INTERVAL_MS,
    async queryFn() {
      const isPastDeadline = serverClock.getTimeMs() > startedAtMs + GENERATION_TIMEOUT_MS;
      const { items } = await listPitches(api, { brandId: draft.brand.id });
      const pitch = items.find(({ createdAt }) => Date.parse(createdAt) >= startedAtMs);
      if (pitch || isPastDeadline) await finishGeneration(pitch);
      return null;
    },
  });
}

export function useGeneration(draft: DraftSettings): Generation {
  const { api, drafts, queryClient } = useUserSession();
  const { serverClock } = useAppStores();
  const isOnline = useIsOnline();
  const brandId = draft.brand.id;
  const updateDraft = useUpdateDraft(brandId);
  const finishGeneration = useFinishGeneration(brandId);

  const mutationKey = ['generation', brandId];
  const { mutate, error } = useMutation({
    mutationKey,
    mutationFn: ({ tone, angle, spark, followUpToPitchId }: Draft) =>
      generatePitch(api, {
        brandId,
        tone,
        angle: removeUnstorableCharacters(angle),
        sparkId: spark?.id,
        followUpToPitchId,
      }),
    onSuccess({ remainingGenerations, ...pitch }) {
      queryClient.setQueryData<Entitlement>(
        queryKeys.entitlement,
        (entitlement) => entitlement && { ...entitlement, remainingGenerations },
      );
      return finishGeneration(pitch);
    },
    async onError(cause) {
      // Without a response the outcome is unknown, and recovery takes over.
      if (cause instanceof ConnectionError) return;
      // A curator may have removed the spark, and the brand can be pitched without it.
      if (hasErrorCode(cause, 'not_found')) updateDraft({ spark: null });
      await finishGeneration();
      if (hasErrorCode(cause, 'quota_exceeded')) openPaywall();
    },
  });

  const isUnfinished = draft.generationStartedAtMs !== null;
  const isRequesting = useIsMutating({ mutationKey }) > 0;
  useGenerationRecovery(draft, isUnfinished && !isRequesting && isOnline);

  return {
    generate() {
      // Read from the store: the rendered draft lacks the last keystrokes and an earlier tap.
      const currentDraft = drafts.getState().drafts[brandId];
      if (currentDraft?.generationStartedAtMs !== null) return;
      Keyboard.dismiss();
      mutate(currentDraft);
      updateDraft({ generationStartedAtMs: serverClock.getTimeMs() });
    },
    isPending: isUnfinished && isOnline,
    error: isUnfinished || !isOnline || hasErrorCode(error, 'quota_exceeded') ? null : error,
  };
}
