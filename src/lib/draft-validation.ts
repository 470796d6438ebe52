import type { Platform, Profile } from '@/src/api/types';

import { type Claim, findEngagementClaims, findFollowerClaims } from './draft-claims';
import { findPlaceholders } from './draft-placeholders';

interface DraftWarning {
  kind: 'placeholder' | 'followerCount' | 'engagementRate';
  /** The excerpt of the draft that caused the warning. */
  text: string;
}

// The largest differences that rounding explains, as fractions of the claimed value.
const MAX_OVERSTATEMENT = 0.1;
const MAX_UNDERSTATEMENT = 0.25;

/** Returns the place value of the last nonzero digit of the integer `value`: 100 for 8200. */
function getRoundingUnit(value: number): number {
  return 10 ** (String(value).match(/0+$/)?.[0].length ?? 0);
}

/** Accepts `actualValue` rounded or truncated to the claim's last digit: "8K" matches 8,200. */
function matchesValue(claim: Claim, actualValue: number): boolean {
  // Integer hundredths avoid floating-point error.
  const claimed = Math.round(claim.value * 100);
  const difference = Math.round(actualValue * 100) - claimed;
  if (difference === 0) return true;
  if (claim.precision === 'minimum') return difference > 0;

  const unit = getRoundingUnit(claimed);
  const isRounded =
    difference >= -Math.min(unit / 2, claimed * MAX_OVERSTATEMENT) &&
    difference < Math.min(unit, claimed * MAX_UNDERSTATEMENT);
  const isClose = Math.abs(difference) <= claimed * MAX_OVERSTATEMENT;
  return isRounded || (claim.precision === 'approximate' && isClose);
}

/** Lists the follower total of every nonempty subset of `platforms`. */
function listFollowerTotals(platforms: Platform[]): number[] {
  return platforms.reduce<number[]>(
    (totals, { followers }) => [...totals, followers, ...totals.map((total) => total + followers)],
    [],
  );
}

function matchesFollowers(claim: Claim, platforms: Platform[]): boolean {
  const claimedPlatforms = platforms.filter(({ name }) => name === (claim.platformName ?? name));
  return listFollowerTotals(claimedPlatforms).some((total) => matchesValue(claim, total));
}

function createWarnings(kind: DraftWarning['kind'], excerpts: string[]): DraftWarning[] {
  return Array.from(new Set(excerpts), (text) => ({ kind, text }));
}

/**
 * Finds placeholders, and follower counts and engagement rates that `profile` does not support.
 * A figure that `profile` lacks is unsupported. Each distinct excerpt is reported once.
 */
export function validateDraft(
  { subject, body }: { subject: string; body: string },
  { platforms, engagementRate }: Pick<Profile, 'platforms' | 'engagementRate'>,
): DraftWarning[] {
  const text = `${subject}\n${body}`;
  const invalidCounts = findFollowerClaims(text)
    .filter((claim) => !matchesFollowers(claim, platforms))
    .map((claim) => claim.text);
  const invalidRates = findEngagementClaims(text)
    .filter((claim) => engagementRate === null || !matchesValue(claim, Number(engagementRate)))
    .map((claim) => claim.text);
  return [
    ...createWarnings('placeholder', findPlaceholders(text)),
    ...createWarnings('followerCount', invalidCounts),
    ...createWarnings('engagementRate', invalidRates),
  ];
}
