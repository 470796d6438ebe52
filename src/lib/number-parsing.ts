interface Decimal {
  integer: string;
  fraction: string;
}

interface Limits {
  maxValue: number;
  maxFractionDigits: number;
}

const FOLLOWER_LIMITS: Limits = { maxValue: 1e9, maxFractionDigits: 0 };
const RATE_LIMITS: Limits = { maxValue: 100, maxFractionDigits: 2 };
const AMOUNT_LIMITS: Limits = { maxValue: 9_999_999_999.99, maxFractionDigits: 2 };

// "mil" is absent because it means a million in English and a thousand in Spanish.
const SUFFIX_EXPONENTS = new Map([
  ['', 0],
  ['k', 3],
  ['thousand', 3],
  ['万', 4],
  ['lakh', 5],
  ['m', 6],
  ['mio', 6],
  ['million', 6],
  ['b', 9],
  ['billion', 9],
]);

// The code point of zero in the Arabic, Persian, Devanagari, Bengali and Burmese digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
const FULL_WIDTH_OFFSET = 0xfee0;

const CURRENCY_CODES = 'usd|eur|gbp|cad|aud|nzd|chf|sek|nok|dkk|pln|jpy|inr|brl|mxn|sgd|zar';
const CURRENCY = `(?:(?:us|ca?|au?|nz|hk|mx|r|s)?\\$|[€£¥￥₹₩₱₺₦₪₫฿円]|${CURRENCY_CODES}|kr\\.?|rs\\.?|zł)`;
// The suffix ",-" marks a whole amount, as in "1.200,-".
const CURRENCY_AFFIXES = new RegExp(`^${CURRENCY} ?|(?:[.,]-)? ?${CURRENCY}?$`, 'g');

// Groups of three digits, or India's groups of two before the last three.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d{2},)+\d{3}$/;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

// NFKC would also convert superscripts, so that "5²" became 52.
function normalizeNumberText(text: string): string {
  return text
    .replace(/[！-～]/g, (match) => String.fromCharCode(match.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[^ -~]/g, convertToAsciiDigit)
    .replace(/[\u061c\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/[’‘٬]/g, "'")
    .replace(/٫/g, '.')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function parseIntegerDigits(text: string): string | null {
  return /^\d*$/.test(text) || GROUPED_INTEGER.test(text) ? text.replace(/\D/g, '') : null;
}

/** Lists each interpretation of `numeral`: "1.200" is either 1200 or 1.200. */
function listInterpretations(numeral: string): Decimal[] {
  const interpretations: Decimal[] = [];
  const wholeNumber = parseIntegerDigits(numeral);
  if (wholeNumber !== null) interpretations.push({ integer: wholeNumber, fraction: '' });

  const [, head = '', separator, fraction = ''] = numeral.match(/^(.*)([.,])(\d*)$/) ?? [];
  const integer = separator && !head.includes(separator) ? parseIntegerDigits(head) : null;
  if (integer !== null) interpretations.push({ integer, fraction });
  return interpretations;
}

function shiftDecimalPoint({ integer, fraction }: Decimal, exponent: number): Decimal {
  const digits = integer + fraction.slice(0, exponent).padEnd(exponent, '0');
  return { integer: digits.replace(/^0+/, '') || '0', fraction: fraction.slice(exponent) };
}

/** Returns a decimal string if exactly one interpretation of `text` is within `limits`. */
function parseDecimal(text: string, limits: Limits): string | null {
  const [, numeral = '', suffix = ''] = text.match(/^([\d., ']*[\d.,]) ?(\D*)$/) ?? [];
  const exponent = SUFFIX_EXPONENTS.get(suffix);
  if (exponent === undefined || !/\d/.test(numeral)) return null;

  const [value, alternative] = listInterpretations(numeral)
    .map((decimal) => shiftDecimalPoint(decimal, exponent))
    .filter(({ fraction }) => fraction.length <= limits.maxFractionDigits)
    .map(({ integer, fraction }) => (fraction ? `${integer}.${fraction}` : integer))
    .filter((decimalString) => Number(decimalString) <= limits.maxValue);
  return value !== undefined && alternative === undefined ? value : null;
}

/** Parses text such as "8.2k" or "12 500". Returns null if it is invalid or ambiguous. */
export function parseFollowerCount(text: string): number | null {
  const count = normalizeNumberText(text).replace(/^~ ?|\+?(?: followers?| subscribers?)?$/g, '');
  const value = parseDecimal(count, FOLLOWER_LIMITS);
  return value === null ? null : Number(value);
}

/** Parses text such as "4,5%" to a decimal string. Returns null if it is invalid. */
export function parseEngagementRate(text: string): string | null {
  const rate = normalizeNumberText(text).replace(/^[~%] ?| ?[%٪]$/g, '');
  return /^[\d.,]+$/.test(rate) ? parseDecimal(rate, RATE_LIMITS) : null;
}

/** Parses text such as "$1,200.50" to a decimal string. Returns null if invalid or ambiguous. */
export function parseAmount(text: string): string | null {
  return parseDecimal(normalizeNumberText(text).replace(CURRENCY_AFFIXES, ''), AMOUNT_LIMITS);
}
