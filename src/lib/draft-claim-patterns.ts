// Each exported claim pattern has one capture group, which holds the number.

export const PLATFORM_TERMS = {
  instagram: 'instagram|insta|ig',
  tiktok: 'tik ?tok',
  youtube: 'youtube|yt',
};
export const MINIMUM_TERMS = 'over|more than|above|at least|upwards of|north of';
export const APPROXIMATE_TERMS =
  'about|around|roughly|nearly|almost|approximately|approx\\.?|close to|just under';

const PLATFORM = `\\b(?:${Object.values(PLATFORM_TERMS).join('|')})\\b`;
const PLATFORM_LIST = `${PLATFORM}(?:(?:,? and |, | ?[&+/] ?)${PLATFORM}(?! ?[:(]))*`;
const ON_PLATFORMS = `(?: (?:on|across) (?:my )?${PLATFORM_LIST})`;

const QUALIFIER = `(?:(?:just |well )?(?:${MINIMUM_TERMS}|${APPROXIMATE_TERMS}) |~ ?)?`;
// Excludes prices, parts of longer numbers and the upper end of a range such as "18-24".
const NUMBER_START = '(?<![\\w$€£#@/]|\\d[.,–-])';
const LABEL_SEPARATOR = '(?::? | \\(| [–—=-] )';

const NUMERAL = '\\d{1,3}(?:[ \\u00a0\\u202f]\\d{3})+|\\d+(?:[.,]\\d+)*';
const COUNT_END = '\\b(?![.,]?\\d| ?%)(?:\\+|-plus)?';
const COUNT = `${QUALIFIER}${NUMBER_START}((?:${NUMERAL})(?: ?(?:k|m|thousand|million))?)${COUNT_END}`;
const AUDIENCE = '\\b(?:followers?|subscribers?|subs|fans|audience|community|following)\\b';
// A word between a count and its noun, unless it shows that the count is of something else.
const ADJECTIVE =
  '(?!(?:of|and|or|for|to|in|on|at|by|from|with|my|your|our|the|an?|new|more|newsletter|email|views|likes)\\b)[a-z][a-z-]*';
const AUDIENCE_VERB =
  '(?:count|is|are|has|have|now|currently|stands|sits|at|totals?|grown|grew|to|reached|hit|passed)';
// A bare count ends its phrase. Any other word after it may be a unit, as in "40K views".
const PHRASE_END =
  '(?= *(?:$|[^\\w\\s-]|- |(?:and|but|so|with|who|that|in|on|at|around|across|combined|people)\\b))';

const ENGAGEMENT = '\\b(?:engagement(?: rates?)?|eng\\. rate|ER)\\b';
const RATE = `${QUALIFIER}${NUMBER_START}(\\d+(?:[.,]\\d+)?) ?(?:%|percent|per cent)\\+?`;
// A word between "engagement" and its rate, unless it introduces a change or another clause.
const RATE_FILLER = '(?!(?:and|but|with|while|by|up|down|from|rose|grew|jumped)\\b)[\\w()-]+';

function compilePatterns(sources: string[]): RegExp[] {
  return sources.map((source) => new RegExp(source, 'gim'));
}

export const FOLLOWER_PATTERNS = compilePatterns([
  // "8.2K loyal followers on Instagram", "8.2K-strong community"
  `${COUNT}[ -](?:${PLATFORM_LIST} |${ADJECTIVE},? ){0,3}${AUDIENCE}(?!:)${ON_PLATFORMS}?`,
  // "8,200 people follow"
  `${COUNT} (?:${ADJECTIVE} ){1,3}follow\\b(?: me)?${ON_PLATFORMS}?`,
  // "community of 8,200 home cooks"
  `(?:${PLATFORM} )?${AUDIENCE} of ${COUNT}${ON_PLATFORMS}?`,
  // "Followers: 8.2K", "my audience has grown to 29K"
  `(?:${PLATFORM} )?${AUDIENCE}(?: ${AUDIENCE_VERB}){0,3}${LABEL_SEPARATOR}${COUNT}(?:${ON_PLATFORMS}|${PHRASE_END})`,
  // "Instagram (@maya): 8.2K", "TikTok is at 21K"
  `${PLATFORM}(?: \\(@[\\w.]+\\))?(?: ${AUDIENCE_VERB}){0,3}${LABEL_SEPARATOR}${COUNT}(?: ${AUDIENCE}(?! on)|${PHRASE_END})`,
  // "8.2K IG / 21K TikTok"
  `${COUNT}(?<=[km+]) ${PLATFORM}${PHRASE_END}`,
  // "with 21K on TikTok"
  `(?<=(?:${AUDIENCE}|\\b(?:I (?:just )?(?:have|crossed|passed)|with)\\b)[^\\n]{0,60})${COUNT}(?: mark)?${ON_PLATFORMS}`,
]);

export const RATE_PATTERNS = compilePatterns([
  // "5.4% average engagement"
  `${RATE} (?:(?:average|avg\\.?|overall|organic|${PLATFORM}) ){0,2}${ENGAGEMENT}(?!:| (?:lift|boost|increase|growth))`,
  // "engagement on Reels averages 5.4%"
  `${ENGAGEMENT}(?: ${RATE_FILLER}){0,6}?${LABEL_SEPARATOR}${RATE}(?! (?:higher|more|above|better|off?)\\b)`,
]);

const OTHER_PARTY =
  'your|their|(?:creators|accounts|influencers|those|people) with|industry|typical|benchmark|require[sd]?|asks? for|minimum|looking for';
const OTHER_TIME = 'had|started|from|first|goal|aim(?:ing)?';
const OTHER_QUANTITY =
  'gain(?:ed|ing)?|add(?:ed|ing)|brought|drove|earned|(?:grew|grown|up) by|polled|surveyed|asked|views|likes|plays';

/**
 * Matches the text before a figure that is not the creator's current one. A first-person word or a
 * new clause ends the effect of such a term.
 */
export const UNRELATED_PREFIX = new RegExp(
  `\\b(?:${OTHER_PARTY}|${OTHER_TIME}|${OTHER_QUANTITY})\\b(?:(?!\\b(?:I|my|me|mine|now|to|with)\\b)[^\\n.!?;:,]|,\\d){0,45}$`,
  'i',
);

/** Matches a sentence about the recipient's own milestone. */
export const CONGRATULATION = /\bcongrat/i;
