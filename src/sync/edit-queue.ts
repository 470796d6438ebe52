import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PersistenceOptions } from '@/src/stores/persistence';
import type { ServerClock } from '@/src/stores/server-clock';

import { type Edit, isSuperseded, type QueuedEdit } from './edits';

/** Each edit has its own key, so a write is small and can never damage another edit. */
const KEY_PREFIX = 'edit/';
/** Raise this together with a migration in `readEdit` whenever `QueuedEdit` changes shape. */
const FORMAT_VERSION = 1;

interface QueueState {
  /** Edits that the server has not acknowledged, oldest first. */
  edits: QueuedEdit[];
  refusedEdits: QueuedEdit[];
  /** Ids of edits that must not be sent yet: they are being stored, or can still be undone. */
  heldIds: string[];
}

export interface EditQueue {
  store: StoreApi<QueueState>;
  /** Shows `edit` at once and resolves to its id when it is stored. */
  addEdit(edit: Edit, options?: { isHeld: boolean }): Promise<string>;
  /** Allows a held edit to be sent. A restart releases every edit. */
  releaseEdit(id: string): void;
  removeEdit(id: string): Promise<void>;
  refuseEdit(edit: QueuedEdit, refusalCode: string): Promise<void>;
}

export async function loadEditQueue(
  serverClock: ServerClock,
  { storage, onStorageError }: PersistenceOptions,
): Promise<EditQueue> {
  async function readEdit(key: string): Promise<QueuedEdit[]> {
    try {
      const { version, edit } = JSON.parse((await storage.getItem(key)) ?? '');
      if (version !== FORMAT_VERSION) throw new Error(`Unknown edit format version ${version}.`);
      return [edit];
    } catch {
      // The record stays on disk, where a later launch or release may be able to read it.
      onStorageError();
      return [];
    }
  }

  /** Resolves to false after a failure. The edit is then still sent, from memory. */
  async function writeEdit(edit: QueuedEdit): Promise<boolean> {
    const value = JSON.stringify({ version: FORMAT_VERSION, edit });
    try {
      await storage.setItem(KEY_PREFIX + edit.id, value);
      return true;
    } catch {
      onStorageError();
      return false;
    }
  }

  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const stored = (await Promise.all(keys.map(readEdit))).flat().sort((a, b) => a.timeMs - b.timeMs);
  const store = createStore<QueueState>()(() => ({
    edits: stored.filter((edit) => edit.refusalCode === undefined),
    refusedEdits: stored.filter((edit) => edit.refusalCode !== undefined),
    heldIds: [],
  }));

  function releaseEdit(id: string): void {
    store.setState(({ heldIds }) => ({ heldIds: heldIds.filter((heldId) => heldId !== id) }));
  }

  async function removeEdit(id: string): Promise<void> {
    store.setState(({ edits, refusedEdits }) => ({
      edits: edits.filter((edit) => edit.id !== id),
      refusedEdits: refusedEdits.filter((edit) => edit.id !== id),
    }));
    await storage.removeItem(KEY_PREFIX + id).catch(onStorageError);
  }

  return {
    store,
    releaseEdit,
    removeEdit,
    async addEdit(edit, options) {
      const { edits, heldIds } = store.getState();
      const timeMs = Math.max(serverClock.getTimeMs(), (edits.at(-1)?.timeMs ?? 0) + 1);
      const queuedEdit = { ...edit, id: randomUUID(), timeMs };
      store.setState({ edits: [...edits, queuedEdit], heldIds: [...heldIds, queuedEdit.id] });
      const isStored = await writeEdit(queuedEdit);
      // Offline, each pause in typing would otherwise leave another copy of the text.
      const previousEdit = edits.at(-1);
      if (isStored && previousEdit && isSuperseded(previousEdit, edit))
        await removeEdit(previousEdit.id);
      if (!options?.isHeld) releaseEdit(queuedEdit.id);
      return queuedEdit.id;
    },
    async refuseEdit(edit, refusalCode) {
      const refusedEdit = { ...edit, refusalCode };
      await writeEdit(refusedEdit);
      store.setState(({ edits, refusedEdits }) => ({
        edits: edits.filter(({ id }) => id !== edit.id),
        refusedEdits: [...refusedEdits, refusedEdit],
      }));
    },
  };
}
