import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/tokens';
import { useCopyText } from '@/src/hooks/use-external-actions';
import { useRefusedEdits } from '@/src/hooks/use-queue';
import { useUserSession } from '@/src/hooks/use-user-session';
import { formatEmailText } from '@/src/lib/mailto';
import { getResourceId, type QueuedEdit } from '@/src/sync/edits';
import { createStyles } from '@/src/theme/use-theme';

const REFUSAL_CODES = ['entry_deleted', 'entry_changed', 'not_found', 'limit_exceeded'] as const;

function getTypedText(edit: QueuedEdit): string | undefined {
  if (edit.kind === 'updatePitch') return formatEmailText(edit.changes);
  return edit.kind === 'updateEntry' ? edit.changes.note : undefined;
}

/** Reports the edits that the server refused, one resource at a time, with their text to copy. */
export function RefusedEditDialog(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { queue } = useUserSession();
  const copyText = useCopyText();
  const refusedEdits = useRefusedEdits();
  const firstEdit = refusedEdits[0];
  if (!firstEdit) return null;

  const edits = refusedEdits.filter((edit) => getResourceId(edit) === getResourceId(firstEdit));
  // Each edit holds the field's whole text, so the last one supersedes the others.
  const typedText = edits.map(getTypedText).filter(Boolean).at(-1);
  const code = REFUSAL_CODES.find((value) => value === firstEdit.refusalCode) ?? 'unknown';
  const removeEdits = (): Promise<unknown> =>
    Promise.all(edits.map(({ id }) => queue.removeEdit(id)));

  return (
    <Dialog
      title={t('pipeline.refusal.title')}
      message={t(`pipeline.refusal.reasons.${code}`, { brandName: firstEdit.brand.name })}
    >
      {typedText && (
        <>
          <Text variant="secondary" selectable style={styles.typedText}>
            {typedText}
          </Text>
          <Button
            icon="copy-outline"
            label={t('pipeline.refusal.copy')}
            onPress={() => copyText(typedText)}
          />
        </>
      )}
      <Button variant="secondary" label={t('common.done')} onPress={removeEdits} />
    </Dialog>
  );
}

const useStyles = createStyles(({ colors }) => ({
  typedText: {
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
