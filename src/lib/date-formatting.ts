const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;
const MAX_DAYS_WITHOUT_YEAR = 90;
const DATE_WITHOUT_TIME = /^\d{4}-\d{2}-\d{2}$/;

// A formatter keeps the time zone in which it was created. These use UTC and receive shifted
// dates, so they stay correct after the phone changes its time zone.
function createFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}

const dayFormatter = createFormatter({ month: 'short', day: 'numeric' });
const dayWithYearFormatter = createFormatter({ year: 'numeric', month: 'short', day: 'numeric' });
const monthFormatter = createFormatter({ year: 'numeric', month: 'short' });
const longMonthFormatter = createFormatter({ year: 'numeric', month: 'long' });

/** Returns midnight UTC of the local calendar day that contains `instant`. */
function getLocalDay(instant: Date): Date {
  const localTime = instant.getTime() - instant.getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
  return new Date(Math.floor(localTime / MILLISECONDS_PER_DAY) * MILLISECONDS_PER_DAY);
}

/** `value` is an ISO 8601 timestamp or date. A date is the same day in every time zone. */
function parseDay(value: string): Date {
  return DATE_WITHOUT_TIME.test(value) ? new Date(value) : getLocalDay(new Date(value));
}

/** Formats `value` as "Jan 19", adding the year if it is another year and not close to `now`. */
export function formatDay(value: string, now: Date = new Date()): string {
  const day = parseDay(value);
  const isCurrentYear = day.getUTCFullYear() === getLocalDay(now).getUTCFullYear();
  const isClose = Math.abs(countDaysAgo(value, now)) <= MAX_DAYS_WITHOUT_YEAR;
  return (isCurrentYear || isClose ? dayFormatter : dayWithYearFormatter).format(day);
}

/** Formats `value` as "2027-01-19", which every spreadsheet reads as a date. */
export function formatIsoDay(value: string): string {
  return parseDay(value).toISOString().slice(0, 10);
}

/** Formats `value` as "Mar 2025". */
export function formatMonth(value: string): string {
  return monthFormatter.format(parseDay(value));
}

/** Formats `value` as "January 2027". */
export function formatLongMonth(value: string): string {
  return longMonthFormatter.format(parseDay(value));
}

/** Counts local calendar days from `value` to `now`. The count is negative for a later day. */
export function countDaysAgo(value: string, now: Date = new Date()): number {
  return (getLocalDay(now).getTime() - parseDay(value).getTime()) / MILLISECONDS_PER_DAY;
}
