import type { PlatformName } from '@/src/api/types';

import { parseFollowerCount } from './number-parsing';

/** A figure that an English draft states about the creator's audience. */
export interface Claim {
  text: string;
  value: number;
  precision: 'rounded' | 'approximate' | 'minimum';
  /** The only platform that the claim names, or null if it names none or several. */
  platformName: PlatformName | null;
}

const PLATFORM_PATTERNS: [PlatformName, RegExp][] = [
  ['instagram', /\b(?:instagram|insta|ig)\b/i],
  ['tiktok', /\btik ?tok\b/i],
  ['youtube', /\b(?:youtube|yt)\b/i],
];

const PLATFORM = String.raw`(?:instagram|insta|ig|tik ?tok|youtube|yt)\b`;
const PLATFORM_LIST = String.raw`${PLATFORM}(?:(?:,? and |, | ?[&+/] ?)${PLATFORM}(?! ?[:(]))*`;
const ON_PLATFORMS = `(?: (?:on|across) (?:my )?${PLATFORM_LIST})`;
const MINIMUM = 'over|more than|above|at least|upwards of|north of';
const APPROXIMATE = 'about|around|roughly|nearly|almost|approximately|close to|just under';
const QUALIFIER = `(?:(?:just |well )?(?:${MINIMUM}|${APPROXIMATE}) |~ ?)?`;
// Excludes prices, parts of longer numbers and the upper end of a range such as "18-24".
const NUMBER_START = String.raw`(?<![\w$€£#@/]|\d[.,–-])`;

const NUMERAL = String.raw`\d{1,3}(?:[ \u00a0\u202f]\d{3})+|\d+(?:[.,]\d+)*`;
const COUNT = String.raw`${QUALIFIER}${NUMBER_START}((?:${NUMERAL})(?: ?(?:k|m|thousand|million))?)\b(?![.,]?\d| ?%)(?:\+|-plus)?`;
const FOLLOWERS = '(?:followers?|subscribers?|subs|fans)';
const AUDIENCE = '(?:audience|community|following)';
const ADJECTIVE = `(?:highly|very|super|engaged|loyal|active|dedicated|devoted|real|organic|amazing|total|combined|${PLATFORM_LIST})`;
// A bare count ends its phrase. Any other word after it may be a unit, as in "40K views".
const PHRASE_END = String.raw`(?= *(?:$|[^\w\s-]|- |(?:and|with|who|that|in total|combined)\b))`;

const FOLLOWER_PATTERNS = compilePatterns([
  String.raw`${COUNT}[ -](?:${ADJECTIVE},? ){0,3}${FOLLOWERS}\b${ON_PLATFORMS}?`,
  String.raw`${COUNT}(?:-strong|-person)? (?:${ADJECTIVE},? ){0,2}${AUDIENCE}\b${ON_PLATFORMS}?`,
  `(?:${PLATFORM} )?${AUDIENCE} of ${COUNT}(?! ?(?:[–-]|to |and \\d+[ -]year|years?))${ON_PLATFORMS}?`,
  `(?:${PLATFORM} )?(?:${FOLLOWERS}|follower count|${AUDIENCE})(?::| is| is now| has grown to| grew to) ${COUNT}(?:${ON_PLATFORMS}|${PHRASE_END})`,
  `${PLATFORM}(?: ?\\(@[\\w.]+\\))?(?:: | \\(| [–—-] )${COUNT}(?: ${FOLLOWERS}|${PHRASE_END})`,
  `(?<=(?:${FOLLOWERS}|${AUDIENCE}|\\bI have|\\bwith)\\b[^\\n]{0,60})${COUNT}${ON_PLATFORMS}`,
]);

const RATE = String.raw`${QUALIFIER}${NUMBER_START}(\d+(?:[.,]\d+)?) ?(?:%|percent|per cent)\+?`;
const ENGAGEMENT = String.raw`\b(?:engagement(?: rates?)?|eng\. rate|ER)\b`;
const LINKING_WORD = `(?:of|is|at|a|an|sits|stands|averages|averaging|hovers|runs|holds|stays|remains|currently|consistently|now|steady|strong|healthy|solid|on ${PLATFORM})`;

const RATE_PATTERNS = compilePatterns([
  String.raw`${RATE} (?:(?:average|avg\.?|overall|organic|${PLATFORM}) ){0,2}${ENGAGEMENT}(?! (?:lift|boost|increase|growth))`,
  String.raw`${ENGAGEMENT}(?: ${LINKING_WORD}){0,4}(?::? | \(| [–—-] )${RATE}(?! (?:higher|more|above|better))`,
]);

// Words shortly before a figure which show that it is a change, a goal, a past value, a subset or
// another party's figure.
const UNRELATED_PREFIX =
  /\b(?:your|their|gain(?:ed|ing)?|add(?:ed|ing)|brought(?: in)?|drove|by|from|first|goal|aim(?:ing)?|industry|typical|benchmark|polled|surveyed|asked|give|giveaway|pick|views|likes|plays)\b(?:(?! (?:my|i|and|with)\b| to )[^\n.!?,;]){0,24}$/i;
const MAX_PREFIX_LENGTH = 40;

function compilePatterns(sources: string[]): RegExp[] {
  return sources.map((source) => new RegExp(source, 'gim'));
}

function getPrecision(text: string): Claim['precision'] {
  if (new RegExp(`\\b(?:${MINIMUM}) \\d|[\\dkm%](?:\\+|-plus)`, 'i').test(text)) return 'minimum';
  return new RegExp(`${APPROXIMATE}|~`, 'i').test(text) ? 'approximate' : 'rounded';
}

function getPlatformName(text: string): PlatformName | null {
  const [first, second] = PLATFORM_PATTERNS.filter(([, pattern]) => pattern.test(text));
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
  parseValue: (numeral: string) => number | null,
): Claim[] {
  return findMatches(text, patterns).flatMap(({ 0: excerpt, 1: numeral = '', index }) => {
    const value = parseValue(numeral);
    const prefix = text.slice(Math.max(index - MAX_PREFIX_LENGTH, 0), index);
    if (value === null || UNRELATED_PREFIX.test(prefix)) return [];
    return {
      text: excerpt,
      value,
      precision: getPrecision(excerpt),
      platformName: getPlatformName(excerpt),
    };
  });
}

export function findFollowerClaims(text: string): Claim[] {
  return findClaims(text, FOLLOWER_PATTERNS, parseFollowerCount);
}

export function findEngagementClaims(text: string): Claim[] {
  return findClaims(text, RATE_PATTERNS, (numeral) => Number(numeral.replace(',', '.')));
}
