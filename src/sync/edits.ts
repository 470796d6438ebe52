/** The edits that the queue stores, and their effect on the server's data. */
import type { BrandReference, PipelineEntry, Pitch, PitchUpdate } from '@/src/api/types';

export type EntryChanges = Partial<
  Pick<
    PipelineEntry,
    'stage' | 'note' | 'dealValue' | 'currency' | 'sentPitchId' | 'archiveReason' | 'followUpCount'
  >
>;

export type Edit = { brand: BrandReference } & (
  | { kind: 'updateEntry'; changes: EntryChanges }
  | { kind: 'deleteEntry' }
  | { kind: 'updatePitch'; pitchId: string; changes: PitchUpdate }
);

export type QueuedEdit = Edit & {
  /** The `mutationId`, by which the server recognizes a repeated request. */
  id: string;
  /** Server time in milliseconds. Unique and increasing within a queue. */
  timeMs: number;
  /** Set once the server has refused the edit, which then waits for the user to dismiss it. */
  refusalCode?: string;
};

/** Edits with the same resource id are sent in order. */
export function getResourceId(edit: Edit): string {
  return edit.kind === 'updatePitch' ? edit.pitchId : edit.brand.id;
}

/** True if both edits replace only the same text, so that sending `later` alone is enough. */
export function isSuperseded(earlier: Edit, later: Edit): boolean {
  const isTextEdit = (edit: Edit): boolean =>
    edit.kind === 'updatePitch' ||
    (edit.kind === 'updateEntry' && Object.keys(edit.changes).join() === 'note');
  return (
    isTextEdit(earlier) && isTextEdit(later) && getResourceId(earlier) === getResourceId(later)
  );
}

function createEntry(brand: BrandReference, changes: EntryChanges, at: string): PipelineEntry {
  const stage = changes.stage ?? 'saved';
  return {
    brand,
    stage,
    note: '',
    dealValue: null,
    currency: null,
    sentPitchId: null,
    sentPitchUpdatedAt: null,
    archiveReason: null,
    followUpCount: 0,
    lastFollowUpAt: null,
    createdAt: at,
    updatedAt: at,
    stageChanges: [{ from: null, to: stage, at }],
  };
}

function applyChanges(entry: PipelineEntry, changes: EntryChanges, at: string): PipelineEntry {
  const updated = { ...entry, ...changes, updatedAt: at };
  if (updated.stage !== entry.stage) {
    updated.stageChanges = [...entry.stageChanges, { from: entry.stage, to: updated.stage, at }];
  }
  if (changes.sentPitchId !== undefined) updated.sentPitchUpdatedAt = at;
  if (changes.followUpCount !== undefined) {
    updated.lastFollowUpAt = changes.followUpCount > 0 ? at : null;
  }
  return updated;
}

/** Returns `entry` as it will be after `edit`, which must belong to the same brand. */
export function applyEntryEdit(
  entry: PipelineEntry | undefined,
  edit: QueuedEdit,
): PipelineEntry | undefined {
  if (edit.kind === 'updatePitch') return entry;
  if (edit.kind === 'deleteEntry') return undefined;
  const at = new Date(edit.timeMs).toISOString();
  return applyChanges(entry ?? createEntry(edit.brand, edit.changes, at), edit.changes, at);
}

/** Entries without a queued edit keep their identity, so that their rows do not render again. */
export function applyPipelineEdits(
  entriesByBrandId: Record<string, PipelineEntry>,
  edits: QueuedEdit[],
): PipelineEntry[] {
  const entries: Record<string, PipelineEntry | undefined> = { ...entriesByBrandId };
  for (const edit of edits) entries[edit.brand.id] = applyEntryEdit(entries[edit.brand.id], edit);
  return Object.values(entries).filter((entry) => entry !== undefined);
}

export function applyPitchEdits(pitch: Pitch, edits: QueuedEdit[]): Pitch {
  return edits.reduce(
    (result, edit) =>
      edit.kind === 'updatePitch' && edit.pitchId === pitch.id
        ? { ...result, ...edit.changes }
        : result,
    pitch,
  );
}
