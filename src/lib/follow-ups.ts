import type { PipelineEntry } from '@/src/api/types';

const DAY_MS = 86_400_000;

/** The wait before each follow-up, counted from the previous email. */
const FOLLOW_UP_DELAYS_MS = [4 * DAY_MS, 6 * DAY_MS];

export type FollowUpStatus = 'none' | 'waiting' | 'due' | 'exhausted';

/** Returns when `entry` reached its current stage. */
export function getStageDate(entry: PipelineEntry): string {
  return entry.stageChanges.at(-1)?.at ?? entry.createdAt;
}

/** Follow-ups from before the entry last became Pitched belong to an earlier pitch. */
export function countFollowUps(entry: PipelineEntry): number {
  const { lastFollowUpAt, followUpCount } = entry;
  const isCurrent = lastFollowUpAt && Date.parse(lastFollowUpAt) >= Date.parse(getStageDate(entry));
  return isCurrent ? followUpCount : 0;
}

/** Returns the due time of the next follow-up in milliseconds, or null after the last one. */
export function getFollowUpDueTime(entry: PipelineEntry): number | null {
  const followUpCount = countFollowUps(entry);
  const delayMs = FOLLOW_UP_DELAYS_MS[followUpCount];
  const previousEmailDate = (followUpCount > 0 && entry.lastFollowUpAt) || getStageDate(entry);
  return delayMs === undefined ? null : Date.parse(previousEmailDate) + delayMs;
}

export function getFollowUpStatus(entry: PipelineEntry, nowMs: number): FollowUpStatus {
  if (entry.stage !== 'pitched' || entry.archiveReason !== null) return 'none';
  const dueTimeMs = getFollowUpDueTime(entry);
  if (dueTimeMs === null) return 'exhausted';
  return dueTimeMs <= nowMs ? 'due' : 'waiting';
}
