import {
  APPROXIMATE_TERMS,
  CONGRATULATION,
  FOLLOWER_PATTERNS,
  MINIMUM_TERMS,
  PLATFORM_TERMS,
  RATE_PATTERNS,
  UNRELATED_PREFIX,
} from './draft-claim-patterns';
import { parseFollowerCount } from './number-parsing';

/** A figure that an English draft states about the creator's audience. */
export interface Claim {
  text: string;
  value: number;
  precision: 'rounded' | 'approximate' | 'minimum';
  /** The only platform that the claim names, or null if it names none or several. */
  platformName: string | null;
}

// A smaller count refers to some of the followers, as in a giveaway for "3 followers".
const MIN_FOLLOWER_CLAIM = 100;

const SENTENCE_BOUNDARY = /\n|(?<=[.!?]) +(?=[A-Z])/;
const THROUGH_UNCLOSED_PARENTHESIS = /^.*\((?=[^)]*$)/;
const MINIMUM = new RegExp(`\\b(?:${MINIMUM_TERMS}) \\d|[\\dkm%](?:\\+|-plus)`, 'i');
const APPROXIMATE = new RegExp(`\\b(?:${APPROXIMATE_TERMS}) \\d|~`, 'i');

function getPrecision(excerpt: string): Claim['precision'] {
  if (MINIMUM.test(excerpt)) return 'minimum';
  return APPROXIMATE.test(excerpt) ? 'approximate' : 'rounded';
}

function getPlatformName(excerpt: string): string | null {
  const [first, second] = Object.entries(PLATFORM_TERMS).filter(([, terms]) =>
    new RegExp(`\\b(?:${terms})\\b`, 'i').test(excerpt),
  );
  return first && !second ? first[0] : null;
}

/** Returns the matches of `patterns` in text order. Of overlapping matches, the first remains. */
function findMatches(text: string, patterns: RegExp[]): RegExpExecArray[] {
  const matches = patterns
    .flatMap((pattern) => Array.from(text.matchAll(pattern)))
    .sort((left, right) => left.index - right.index);
  let endIndex = 0;
  return matches.filter((match) => {
    if (match.index < endIndex) return false;
    endIndex = match.index + match[0].length;
    return true;
  });
}

function findClaims(
  text: string,
  patterns: RegExp[],
  parseValue: (numeral: string) => number,
): Claim[] {
  return text
    .split(SENTENCE_BOUNDARY)
    .filter((sentence) => /\d/.test(sentence) && !CONGRATULATION.test(sentence))
    .flatMap((sentence) => findMatches(sentence, patterns))
    .filter(({ input, index }) => !UNRELATED_PREFIX.test(input.slice(0, index)))
    .map(([excerpt, numeral = '']) => ({
      text: excerpt.replace(THROUGH_UNCLOSED_PARENTHESIS, ''),
      value: parseValue(numeral),
      precision: getPrecision(excerpt),
      platformName: getPlatformName(excerpt),
    }));
}

export function findFollowerClaims(text: string): Claim[] {
  const claims = findClaims(text, FOLLOWER_PATTERNS, (numeral) => parseFollowerCount(numeral) ?? 0);
  return claims.filter(({ value }) => value >= MIN_FOLLOWER_CLAIM);
}

export function findEngagementClaims(text: string): Claim[] {
  return findClaims(text, RATE_PATTERNS, (numeral) => Number(numeral.replace(',', '.')));
}
