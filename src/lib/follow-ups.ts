import type { PipelineEntry } from '@/src/api/types';

import { MILLISECONDS_PER_DAY } from './date-formatting';

/** The wait before each follow-up, counted from the previous email. */
const FOLLOW_UP_DELAYS_MS = [4 * MILLISECONDS_PER_DAY, 6 * MILLISECONDS_PER_DAY];

export type FollowUpStatus = 'none' | 'waiting' | 'due' | 'exhausted';

/** Returns when `entry` reached its current stage. */
export function getStageDate(entry: PipelineEntry): string {
  return entry.stageChanges.at(-1)?.at ?? entry.createdAt;
}

/** Marking another pitch as sent restarts the follow-ups without changing the stage. */
function getPitchedTime(entry: PipelineEntry): number {
  const stageDate = getStageDate(entry);
  return Math.max(Date.parse(stageDate), Date.parse(entry.sentPitchUpdatedAt ?? stageDate));
}

/** Follow-ups from before the entry was last pitched belong to an earlier pitch. */
export function countFollowUps(entry: PipelineEntry): number {
  const { lastFollowUpAt, followUpCount } = entry;
  return lastFollowUpAt && Date.parse(lastFollowUpAt) >= getPitchedTime(entry) ? followUpCount : 0;
}

/** Returns the due time of the next follow-up in milliseconds, or null after the last one. */
export function getFollowUpDueTime(entry: PipelineEntry): number | null {
  const delayMs = FOLLOW_UP_DELAYS_MS[countFollowUps(entry)];
  const lastFollowUpTimeMs = entry.lastFollowUpAt ? Date.parse(entry.lastFollowUpAt) : 0;
  return delayMs === undefined
    ? null
    : Math.max(getPitchedTime(entry), lastFollowUpTimeMs) + delayMs;
}

export function getFollowUpStatus(entry: PipelineEntry, nowMs: number): FollowUpStatus {
  if (entry.stage !== 'pitched' || entry.archiveReason !== null) return 'none';
  const dueTimeMs = getFollowUpDueTime(entry);
  if (dueTimeMs === null) return 'exhausted';
  return dueTimeMs <= nowMs ? 'due' : 'waiting';
}
