const { DateTimeFormat } = Intl;
const NOW = new Date('2027-01-20T12:00:00Z');

jest
  .spyOn(Intl, 'DateTimeFormat')
  .mockImplementation((locale, options) => new DateTimeFormat(locale ?? 'en-US', options));
const { countDaysAgo, formatDay, formatLongMonth, formatMonth } = jest.requireActual(
  '@/src/lib/date-formatting',
);

function setUtcOffset(hours) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hours * 60);
}

beforeEach(() => setUtcOffset(0));

test.each([-11, 0, 14])('a date without a time is the same day at UTC offset %i', (hours) => {
  setUtcOffset(hours);

  expect(formatDay('2027-01-19', NOW)).toBe('Jan 19');
});

test.each([
  [-8, 'Jan 18'],
  [9, 'Jan 19'],
])('a timestamp is shown in local time at UTC offset %i', (hours, expected) => {
  setUtcOffset(hours);

  expect(formatDay('2027-01-19T03:00:00.123456Z', NOW)).toBe(expected);
});

test('a distant day of another year includes the year', () => {
  expect(formatDay('2026-08-31', NOW)).toBe('Aug 31, 2026');
});

test('a recent day of the previous year omits the year', () => {
  setUtcOffset(-8);

  expect(formatDay('2027-01-01T03:00:00Z', NOW)).toBe('Dec 31');
});

test('formats an abbreviated month', () => {
  expect(formatMonth('2025-03-01')).toBe('Mar 2025');
});

test('formats a full month', () => {
  expect(formatLongMonth('2027-01-31T10:00:00Z')).toBe('January 2027');
});

test.each([
  ['2027-01-20T00:01:00Z', 0, 0],
  ['2027-01-19T23:59:00Z', 0, 1],
  ['2027-01-19T23:59:00Z', 9, 0],
  ['2027-01-16', 14, 5],
  ['2027-01-22', 0, -2],
])('counts calendar days since %s at UTC offset %i', (value, hours, expected) => {
  setUtcOffset(hours);

  expect(countDaysAgo(value, NOW)).toBe(expected);
});
