import * as fc from 'fast-check';

import { parseAmount, parseEngagementRate, parseFollowerCount } from '@/src/lib/number-parsing';

const locales = fc.constantFrom('en-US', 'de-DE', 'de-CH', 'fr-FR', 'en-IN', 'ar-EG', 'fa', 'bn');

function formatHundredths(hundredths, locale) {
  return new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }).format(hundredths / 100);
}

describe('parseFollowerCount', () => {
  test.each([
    ['0', 0],
    [' 8200 ', 8200],
    ['8.2k', 8200],
    ['8,2 K', 8200],
    ['1.2M', 1_200_000],
    ['1.234M', 1_234_000],
    ['4.35 million', 4_350_000],
    ['1B', 1e9],
    ['12,500', 12_500],
    ['12.500', 12_500],
    ['12 500', 12_500],
    ['12\u202f500', 12_500],
    ['12’500', 12_500],
    ['1,25,000', 125_000],
    ['１２，５００', 12_500],
    ['1.2万', 12_000],
    ['10k+', 10_000],
    ['~8.2K followers', 8200],
  ])('parses %j', (text, expected) => {
    expect(parseFollowerCount(text)).toBe(expected);
  });

  test.each([
    ...['', 'k', '.', 'many', '-5', '8.2', '12,50', '0.500', '1,2,3', '12 50', '1,234.567'],
    ...['1e3', '5²', '8k2', '5 mil', '10-20k', '1.2345k', '1,000,000,001', '1.1b'],
  ])('rejects %j', (text) => {
    expect(parseFollowerCount(text)).toBeNull();
  });

  test('rejects a count that is valid with either meaning of its separator', () => {
    expect(parseFollowerCount('1,200k')).toBeNull();
  });

  test('parses a count as each locale formats it', () => {
    fc.assert(
      fc.property(fc.nat(1e9), locales, (count, locale) => {
        expect(parseFollowerCount(count.toLocaleString(locale))).toBe(count);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('parseEngagementRate', () => {
  test.each([
    ['0', '0'],
    ['4,5%', '4.5'],
    ['4.55 %', '4.55'],
    ['%4,5', '4.5'],
    ['.5', '0.5'],
    ['05.', '5'],
    ['５．４％', '5.4'],
    ['100.00', '100.00'],
  ])('parses %j', (text, expected) => {
    expect(parseEngagementRate(text)).toBe(expected);
  });

  test.each(['', '%', '-1', '100.01', '4.555', '4,500', '4 5', '4.5.1', '4-5%', '0.05k'])(
    'rejects %j',
    (text) => {
      expect(parseEngagementRate(text)).toBeNull();
    },
  );

  test('parses a rate as each locale formats it', () => {
    fc.assert(
      fc.property(fc.nat(10_000), locales, (hundredths, locale) => {
        const rate = parseEngagementRate(formatHundredths(hundredths, locale));
        expect(rate).toBe(String(hundredths / 100));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('parseAmount', () => {
  test.each([
    ['$1,200.50', '1200.50'],
    ['1.200,50', '1200.50'],
    ['1\u00a0200,50\u00a0€', '1200.50'],
    ["CHF 1'200.50", '1200.50'],
    ['₹1,20,000', '120000'],
    ['R$ 1.200', '1200'],
    ['1.200,- €', '1200'],
    ['500 usd', '500'],
    ['500 kr', '500'],
    ['￥５０００', '5000'],
    ['$1.5k', '1500'],
    ['0,99', '0.99'],
    ['9,999,999,999.99', '9999999999.99'],
  ])('parses %j', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  test.each([
    ...['', '$', '-50', '$-50', '(50)', '50%', '50¢', '5 mil', '0.999', '1,200.505', '1,20.50'],
    ...['1,200,50', '200-300', '5$0', '500 + product', '10000000000'],
  ])('rejects %j', (text) => {
    expect(parseAmount(text)).toBeNull();
  });

  test('parses an amount as each locale formats it', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e12 - 1 }), locales, (hundredths, locale) => {
        expect(parseAmount(formatHundredths(hundredths, locale))).toBe(String(hundredths / 100));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
