import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/src/api/client';
import { ApiError } from '@/src/api/errors';
import { deleteEntry, updateEntry } from '@/src/api/pipeline-api';
import { updatePitch } from '@/src/api/pitches-api';

import type { CachePersister } from './cache-persister';
import type { EditQueue } from './edit-queue';
import type { QueuedEdit } from './edits';
import { cacheEntry, createPipelineQuery } from './pipeline-cache';
import { cacheEditedPitch } from './pitch-cache';
import { queryKeys } from './query-keys';

const REFUSAL_STATUSES = [404, 409, 410, 413, 422];

export interface SenderContext {
  api: ApiClient;
  queryClient: QueryClient;
  persister: CachePersister;
  queue: EditQueue;
}

async function sendAndCache({ api, queryClient }: SenderContext, edit: QueuedEdit): Promise<void> {
  if (edit.kind === 'updatePitch') {
    return cacheEditedPitch(queryClient, await updatePitch(api, edit.pitchId, edit.changes));
  }
  // Without a cached list, the entry would vanish from the screen when its edit leaves the queue.
  await queryClient.ensureQueryData(createPipelineQuery(api));
  const stamp = { updatedAt: new Date(edit.timeMs).toISOString(), mutationId: edit.id };
  if (edit.kind === 'deleteEntry') {
    await deleteEntry(api, edit.brand.id, stamp);
    return cacheEntry(queryClient, edit.brand.id, null);
  }
  const entry = await updateEntry(api, edit.brand.id, { ...edit.changes, ...stamp });
  return cacheEntry(queryClient, edit.brand.id, entry);
}

/** Resolves when `edit` has left the queue, acknowledged or refused. Rejects if it must be retried. */
export async function sendEdit(context: SenderContext, edit: QueuedEdit): Promise<void> {
  const { queryClient, persister, queue } = context;
  try {
    await sendAndCache(context, edit);
  } catch (error) {
    if (!(error instanceof ApiError && REFUSAL_STATUSES.includes(error.status))) throw error;
    await queue.refuseEdit(edit, error.code);
    const queryKey = edit.kind === 'updatePitch' ? queryKeys.pitches : queryKeys.pipeline;
    void queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
    return;
  }
  // Otherwise an offline restart could find neither the edit nor its result.
  await persister.flush();
  await queue.removeEdit(edit.id);
}
