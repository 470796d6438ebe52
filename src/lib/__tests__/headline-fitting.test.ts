import { fitHeadline, HEADLINE_LINE_HEIGHT } from '@/src/lib/headline-fitting';

const BOX = { width: 304, height: 160 };

test('short names get the largest size', () => {
  expect(fitHeadline(['Maya', '× Oak'], BOX)).toBe(40);
});

test('a long word is made smaller instead of broken', () => {
  expect(fitHeadline(['Maya', '× Donaudampfschifffahrt'], BOX)).toBe(21);
});

test('a word too long for any size is broken at a size that fits the height', () => {
  expect(fitHeadline(['Maya', 'a'.repeat(60)], BOX)).toBe(24);
});

test('the longest names in full-width characters fit', () => {
  const lengths = [60, 100];

  const fontSize = fitHeadline(
    lengths.map((length) => '語'.repeat(length)),
    BOX,
  );

  const charactersPerLine = Math.floor(BOX.width / fontSize);
  const [firstCount, secondCount] = lengths.map((length) => Math.ceil(length / charactersPerLine));
  expect((firstCount + secondCount) * fontSize * HEADLINE_LINE_HEIGHT).toBeLessThanOrEqual(
    BOX.height,
  );
});
