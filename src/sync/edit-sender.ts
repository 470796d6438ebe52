import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/src/api/client';
import { ApiError } from '@/src/api/errors';
import { deleteEntry, updateEntry } from '@/src/api/pipeline-api';
import { updatePitch } from '@/src/api/pitches-api';

import type { CachePersister } from './cache-persister';
import type { EditQueue } from './edit-queue';
import type { QueuedEdit } from './edits';
import { createPipelineQuery, writeEntry } from './pipeline-cache';
import { writeEditedPitch } from './pitch-cache';
import { queryKeys } from './query-keys';

const REFUSAL_STATUSES = [404, 409, 410, 413, 422];

export interface SenderContext {
  api: ApiClient;
  queryClient: QueryClient;
  persister: CachePersister;
  queue: EditQueue;
  /** Aborted when the session closes. The user's next session then sends the edit again. */
  signal: AbortSignal;
}

/** During any `await` the session may close, or `edit` may be superseded or removed with its brand. */
function isPending({ queue, signal }: SenderContext, edit: QueuedEdit): boolean {
  return !signal.aborted && queue.store.getState().edits.includes(edit);
}

async function sendAndCache(context: SenderContext, edit: QueuedEdit): Promise<void> {
  const { api, queryClient } = context;
  if (edit.kind === 'updatePitch') {
    return writeEditedPitch(queryClient, await updatePitch(api, edit.pitchId, edit.changes));
  }
  const mutation = { updatedAt: new Date(edit.timeMs).toISOString(), mutationId: edit.id };
  if (edit.kind === 'deleteEntry') {
    await deleteEntry(api, edit.brand.id, mutation);
    return writeEntry(queryClient, edit.brand.id, null);
  }
  const entry = await updateEntry(api, edit.brand.id, { ...edit.changes, ...mutation });
  if (isPending(context, edit)) await writeEntry(queryClient, edit.brand.id, entry);
}

async function recordRefusal(
  { queryClient, queue }: SenderContext,
  edit: QueuedEdit,
  refusalCode: string,
): Promise<void> {
  await queue.refuseEdit(edit, refusalCode);
  const queryKey = edit.kind === 'updatePitch' ? queryKeys.pitches : queryKeys.pipeline;
  // A running fetch may predate the change that caused the refusal.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

/** Rejects if `edit` must be retried. Lists that need a refetch are left invalidated. */
export async function sendEdit(context: SenderContext, edit: QueuedEdit): Promise<void> {
  const { api, queryClient, persister, queue } = context;
  // Without a cached list, the entry would vanish from the screen when its edit leaves the queue.
  if (edit.kind !== 'updatePitch') await queryClient.ensureQueryData(createPipelineQuery(api));
  if (!isPending(context, edit)) return;
  try {
    await sendAndCache(context, edit);
  } catch (error) {
    if (!(error instanceof ApiError && REFUSAL_STATUSES.includes(error.status))) throw error;
    if (isPending(context, edit)) await recordRefusal(context, edit, error.code);
    return;
  }
  // Otherwise an offline restart could find neither the edit nor its result.
  await persister.flush();
  if (isPending(context, edit)) await queue.removeEdit(edit.id);
}
