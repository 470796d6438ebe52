import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import type { PipelineEntry } from '@/src/api/types';
import { useAutosave } from '@/src/hooks/use-autosave';
import { useEntryActions } from '@/src/hooks/use-entry-actions';
import { MAX_LENGTHS } from '@/src/lib/domain';
import { countCodePoints, removeUnstorableCharacters } from '@/src/lib/text';

/** The length is shown once a note passes this share of its limit. */
const COUNTER_THRESHOLD = 0.9;

export function NoteField({ entry }: { entry: PipelineEntry }): ReactNode {
  const { t } = useTranslation();
  const { updateEntry } = useEntryActions();
  const { value, isDirty, changeValue, finishEditing } = useAutosave(entry.note, (note) =>
    updateEntry(entry.brand, { note: removeUnstorableCharacters(note) }),
  );

  function getHint(): string | undefined {
    const length = countCodePoints(value);
    if (length > MAX_LENGTHS.note * COUNTER_THRESHOLD) return `${length}/${MAX_LENGTHS.note}`;
    if (isDirty) return t('pipeline.noteSaving');
    return length > 0 ? t('pipeline.noteSaved') : undefined;
  }

  return (
    <TextField
      multiline
      label={t('pipeline.notes')}
      placeholder={t('pipeline.notesPlaceholder')}
      hint={getHint()}
      maxCodePoints={MAX_LENGTHS.note}
      value={value}
      onChangeText={changeValue}
      onBlur={finishEditing}
    />
  );
}
