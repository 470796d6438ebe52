import { type ConnectionStore, selectIsOnline } from '@/src/stores/connection-store';

import { sendEdit, type SenderContext } from './edit-sender';
import { getResourceId, type QueuedEdit } from './edits';
import { refetchInvalidatedQueries } from './query-client';
import { queryKeys } from './query-keys';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 60_000;

/** Sends queued edits, one at a time, until `context.signal` is aborted. */
export function startQueueWorker(context: SenderContext, connection: ConnectionStore): void {
  const { queryClient, queue, signal } = context;
  /** Resources whose first edit failed. They wait for `retryTimer` while the others proceed. */
  const failedResourceIds = new Set<string>();
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;

  function findNextEdit(): QueuedEdit | undefined {
    if (signal.aborted || !selectIsOnline(connection.getState())) return undefined;
    const { edits, heldIds } = queue.store.getState();
    const blockedResourceIds = new Set(failedResourceIds);
    return edits.find((edit) => {
      if (heldIds.includes(edit.id)) blockedResourceIds.add(getResourceId(edit));
      return !blockedResourceIds.has(getResourceId(edit));
    });
  }

  function retryFailedEdits(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    failedResourceIds.clear();
    void sendEdits();
  }

  function scheduleRetry(edit: QueuedEdit): void {
    failedResourceIds.add(getResourceId(edit));
    if (signal.aborted || retryTimer !== undefined) return;
    retryTimer = setTimeout(retryFailedEdits, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function sendEdits(): Promise<void> {
    if (isSending || !findNextEdit()) return;
    isSending = true;
    for (let edit = findNextEdit(); edit; edit = findNextEdit()) {
      try {
        await sendEdit(context, edit);
        if (failedResourceIds.size === 0) retryDelayMs = FIRST_RETRY_DELAY_MS;
      } catch {
        scheduleRetry(edit);
      }
    }
    isSending = false;
    if (signal.aborted) return;
    // Refetching after each edit would download a list of several megabytes once per edit.
    refetchInvalidatedQueries(queryClient, queryKeys.pipeline);
    refetchInvalidatedQueries(queryClient, queryKeys.pitches);
  }

  const unsubscribeFromQueue = queue.store.subscribe(sendEdits);
  const unsubscribeFromConnection = connection.subscribe((state, previousState) => {
    if (state.hasNetwork && !previousState.hasNetwork) retryFailedEdits();
    else void sendEdits();
  });
  signal.addEventListener('abort', () => {
    clearTimeout(retryTimer);
    unsubscribeFromQueue();
    unsubscribeFromConnection();
  });
  void sendEdits();
}
