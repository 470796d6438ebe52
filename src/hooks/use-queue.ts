import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getResourceId, type QueuedEdit } from '@/src/sync/edits';

import { useUserSession } from './use-user-session';

/** Returns the queued edits that satisfy `predicate`, and renders only when those change. */
export function useQueuedEdits(predicate: (edit: QueuedEdit) => boolean): QueuedEdit[] {
  const { queue } = useUserSession();
  return useStore(
    queue.store,
    useShallow((state) => state.edits.filter(predicate)),
  );
}

/** `resourceId` is a brand id for an entry, or a pitch id. */
export function useHasQueuedEdits(resourceId: string): boolean {
  const { queue } = useUserSession();
  return useStore(queue.store, (state) =>
    state.edits.some((edit) => getResourceId(edit) === resourceId),
  );
}

export function useRefusedEdits(): QueuedEdit[] {
  return useStore(useUserSession().queue.store, (state) => state.refusedEdits);
}
