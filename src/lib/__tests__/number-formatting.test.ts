const { NumberFormat } = Intl;

function loadWithLocale(defaultLocale) {
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation((locale, options) => new NumberFormat(locale ?? defaultLocale, options));
  jest.resetModules();
  return jest.requireActual('@/src/lib/number-formatting');
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-US', '12,500'],
  ['de-DE', '12.500'],
])('groups an integer for %s', (locale, expected) => {
  expect(loadWithLocale(locale).formatInteger(12_500)).toBe(expected);
});

test.each([
  [999, '999'],
  [1000, '1K'],
  [8299, '8.2K'],
  [21_000, '21K'],
  [999_999, '999K'],
  [1_200_000, '1.2M'],
  [1e9, '1B'],
])('abbreviates %i as %s', (count, expected) => {
  expect(loadWithLocale('en-US').formatCompactCount(count)).toBe(expected);
});

test.each([
  ['en-US', '5.4'],
  ['de-DE', '5,4'],
])('omits the trailing zero of a decimal for %s', (locale, expected) => {
  expect(loadWithLocale(locale).formatDecimal('5.40')).toBe(expected);
});

test.each([
  ['en-US', '1200.00', 'USD', '$1,200'],
  ['en-US', '1200.5', 'USD', '$1,200.50'],
  ['en-US', 0.7 + 0.2 + 0.1, 'GBP', '£1'],
  ['de-DE', '1200.50', 'EUR', '1.200,50\u00a0€'],
])('formats money for %s: %s %s', (locale, amount, currency, expected) => {
  expect(loadWithLocale(locale).formatMoney(amount, currency)).toBe(expected);
});
