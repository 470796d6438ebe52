import { ConnectionError } from '@/src/api/errors';
import { type ConnectionStore, selectIsOnline } from '@/src/stores/connection-store';

import { sendEdit, type SenderContext } from './edit-sender';
import { getResourceId, type QueuedEdit } from './edits';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 60_000;

/** Sends queued edits, one at a time, until the returned function is called. */
export function startQueueWorker(context: SenderContext, connection: ConnectionStore): () => void {
  const { store } = context.queue;
  /** Resources whose first edit failed. They wait for `retryTimer` while the others proceed. */
  const failedResourceIds = new Set<string>();
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;
  let isStopped = false;

  function findNextEdit(): QueuedEdit | undefined {
    if (isStopped || !selectIsOnline(connection.getState())) return undefined;
    const { edits, heldIds } = store.getState();
    const blockedResourceIds = new Set(failedResourceIds);
    return edits.find((edit) => {
      if (heldIds.includes(edit.id)) blockedResourceIds.add(getResourceId(edit));
      return !blockedResourceIds.has(getResourceId(edit));
    });
  }

  function scheduleRetry(): void {
    if (isStopped || retryTimer !== undefined) return;
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      failedResourceIds.clear();
      void sendEdits();
    }, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function sendEdits(): Promise<void> {
    if (isSending) return;
    isSending = true;
    for (let edit = findNextEdit(); edit; edit = findNextEdit()) {
      try {
        await sendEdit(context, edit);
        if (failedResourceIds.size === 0) retryDelayMs = FIRST_RETRY_DELAY_MS;
      } catch (error) {
        // A lost connection stops the loop by itself, and reconnecting resumes it.
        const isOffline =
          error instanceof ConnectionError && !selectIsOnline(connection.getState());
        if (isOffline) continue;
        failedResourceIds.add(getResourceId(edit));
        scheduleRetry();
      }
    }
    isSending = false;
  }

  const unsubscribers = [store.subscribe(sendEdits), connection.subscribe(sendEdits)];
  void sendEdits();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
