import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getResourceId, type QueuedEdit } from '@/src/sync/edits';

import { useIsOnline } from './use-connection';
import { useUserSession } from './use-user-session';

/** Returns the queued edits that satisfy `predicate`, and renders only when those change. */
export function useQueuedEdits(predicate: (edit: QueuedEdit) => boolean): QueuedEdit[] {
  const { queue } = useUserSession();
  return useStore(
    queue.store,
    useShallow((state) => state.edits.filter(predicate)),
  );
}

/** Online, an edit that only waits for its Undo to expire does not count. */
export function useHasUnsyncedEdits(brandId: string): boolean {
  const isOnline = useIsOnline();
  const { queue } = useUserSession();
  return useStore(queue.store, ({ edits, heldIds }) =>
    edits.some(
      (edit) => getResourceId(edit) === brandId && !(isOnline && heldIds.includes(edit.id)),
    ),
  );
}

export function useRefusedEdits(): QueuedEdit[] {
  return useStore(useUserSession().queue.store, (state) => state.refusedEdits);
}
