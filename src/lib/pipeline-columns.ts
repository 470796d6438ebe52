import type { PipelineEntry, Stage } from '@/src/api/types';

import { STAGES } from './domain';
import { getFollowUpStatus, getStageDate } from './follow-ups';
import { normalizeSearchText } from './text';

export function getAdjacentStage(stage: Stage, offset: 1 | -1): Stage | undefined {
  return STAGES[STAGES.indexOf(stage) + offset];
}

/** Keeps the entries whose brand name or note contains `searchText`. */
export function searchEntries(entries: PipelineEntry[], searchText: string): PipelineEntry[] {
  const normalizedText = normalizeSearchText(searchText);
  if (normalizedText === '') return entries;
  return entries.filter((entry) =>
    normalizeSearchText(`${entry.brand.name} ${entry.note}`).includes(normalizedText),
  );
}

/** Groups the entries that are not archived. */
export function groupByStage(entries: PipelineEntry[]): Record<Stage, PipelineEntry[]> {
  const columns: Record<Stage, PipelineEntry[]> = {
    saved: [],
    pitched: [],
    responded: [],
    won: [],
  };
  for (const entry of entries) {
    if (entry.archiveReason === null) columns[entry.stage].push(entry);
  }
  return columns;
}

/** Orders entries with a due follow-up first, then by the most recent stage change. */
export function sortEntries(entries: PipelineEntry[], nowMs: number): PipelineEntry[] {
  return entries
    .map((entry) => ({
      entry,
      dueRank: getFollowUpStatus(entry, nowMs) === 'due' ? 0 : 1,
      stageTimeMs: Date.parse(getStageDate(entry)),
    }))
    .sort((a, b) => a.dueRank - b.dueRank || b.stageTimeMs - a.stageTimeMs)
    .map(({ entry }) => entry);
}

/** Returns Pitched if a follow-up is due, or else the first stage that has an entry. */
export function chooseInitialStage(entries: PipelineEntry[], nowMs: number): Stage {
  if (entries.some((entry) => getFollowUpStatus(entry, nowMs) === 'due')) return 'pitched';
  const columns = groupByStage(entries);
  return STAGES.find((stage) => columns[stage].length > 0) ?? 'saved';
}
