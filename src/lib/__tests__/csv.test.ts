import { createCsv } from '@/src/lib/csv';

test('starts with a byte order mark and ends each row with CRLF', () => {
  const rows = [
    ['Brand', 'Value'],
    ['資生 🎉', ''],
  ];

  expect(createCsv(rows)).toBe('\ufeffBrand,Value\r\n資生 🎉,\r\n');
});

test.each([
  ['Oak, Ember', '"Oak, Ember"'],
  ['a;b', '"a;b"'],
  ['the "glow" kit', '"the ""glow"" kit"'],
  ['first\nsecond', '"first\nsecond"'],
])('quotes the cell %j', (cell, expected) => {
  expect(createCsv([[cell]])).toBe(`\ufeff${expected}\r\n`);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '  =1', '\t=1', '\r=1', '＝1', '=IF(1,"a")'])(
  'prefixes the formula %j with an apostrophe',
  (cell) => {
    expect(createCsv([[cell]])).toMatch(/^\ufeff"?'/);
  },
);

test('leaves an operator inside a cell unchanged', () => {
  expect(createCsv([['2027-01-19', 'a=b']])).toBe('\ufeff2027-01-19,a=b\r\n');
});
