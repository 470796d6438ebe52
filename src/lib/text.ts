const UNSTORABLE_CODE_POINT = /^[\0\ud800-\udfff]$/;
const ALPHANUMERIC_CHARACTER = /[\p{L}\p{N}]\p{M}*/u;
// A flag, or one code point with its modifiers and the code points joined to it.
const FIRST_SYMBOL = /[\u{1f1e6}-\u{1f1ff}]{2}|\S(?:[\ufe0f\u{1f3fb}-\u{1f3ff}]|\u200d\S)*/u;

// Mirrors `normalize_search_text` on the server. The first three entries are where Python's
// `casefold` differs from `toLowerCase`, apart from Cherokee and historic Cyrillic letters.
const SEARCH_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ς: 'σ',
  '\u0345': 'ι',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
  '‘': "'",
};
const SEARCH_REPLACEMENT_KEYS = new RegExp(`[${Object.keys(SEARCH_REPLACEMENTS).join('')}]`, 'g');

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => ALPHANUMERIC_CHARACTER.test(word));
}

/** Counts the whitespace-separated tokens of `text` that contain a letter or a digit. */
export function countWords(text: string): number {
  return splitWords(text).length;
}

/** Returns at most `maxLength` code points. A first word longer than that is itself truncated. */
export function truncateAtWordBoundary(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;

  // The extra code point shows whether a word ends exactly at `maxLength`.
  const lookahead = codePoints.slice(0, maxLength + 1).join('');
  const boundaryIndex = Math.max(lookahead.search(/\s\S*$/), 0);
  const completeWords = lookahead.slice(0, boundaryIndex).trimEnd();
  return completeWords || codePoints.slice(0, maxLength).join('');
}

/** Returns the initials of the first two words, or the first symbol if `name` has no words. */
export function getInitials(name: string): string {
  const initials = splitWords(name.normalize('NFC'))
    .slice(0, 2)
    .map((word) => word.match(ALPHANUMERIC_CHARACTER)?.[0]);
  return initials.join('').toUpperCase() || (name.match(FIRST_SYMBOL)?.[0] ?? '');
}

/** Removes NUL, which PostgreSQL rejects, and lone surrogates, which UTF-8 cannot encode. */
export function removeUnstorableCharacters(text: string): string {
  return Array.from(text)
    .filter((codePoint) => !UNSTORABLE_CODE_POINT.test(codePoint))
    .join('');
}

/** Removes case, accents and repeated whitespace from `text`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(SEARCH_REPLACEMENT_KEYS, (character) => SEARCH_REPLACEMENTS[character] ?? character)
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}
