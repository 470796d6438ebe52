import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useForegroundChange } from './use-app-state';

const SAVE_DELAY_MS = 500;
/** Continuous typing is still saved at this interval. */
const MAX_SAVE_DELAY_MS = 3_000;

interface Autosave<Value> {
  value: Value;
  /** True between a change and the call to `save`. */
  isDirty: boolean;
  changeValue: (value: Value) => void;
  /** Saves at once and follows `storedValue` again. Call it when the field loses focus. */
  finishEditing: () => void;
}

/**
 * Holds a field's value while the user types, and saves it after a pause, on leaving the
 * foreground and on unmount. A change to `storedValue` never replaces text that is being edited.
 */
export function useAutosave<Value>(
  storedValue: Value,
  save: (value: Value) => void,
): Autosave<Value> {
  const [editedValue, setEditedValue] = useState<Value>();
  const [isDirty, setIsDirty] = useState(false);
  const scheduleSave = useDebouncedCallback(
    (value: Value) => {
      setIsDirty(false);
      save(value);
    },
    SAVE_DELAY_MS,
    { maxWait: MAX_SAVE_DELAY_MS },
  );

  useForegroundChange(() => scheduleSave.flush());
  useEffect(() => () => scheduleSave.flush(), [scheduleSave]);

  return {
    value: editedValue ?? storedValue,
    isDirty,
    changeValue(value) {
      setEditedValue(value);
      setIsDirty(true);
      scheduleSave(value);
    },
    finishEditing() {
      scheduleSave.flush();
      setEditedValue(undefined);
    },
  };
}
