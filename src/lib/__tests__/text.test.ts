import * as fc from 'fast-check';

import {
  countCodePoints,
  countWords,
  getInitials,
  normalizeSearchText,
  removeUnstorableCharacters,
  truncateAtWordBoundary,
} from '@/src/lib/text';

test('counts an emoji as one code point', () => {
  expect(countCodePoints('a🎉日')).toBe(3);
});

test.each([
  ['', 0],
  [' Hi  team,\n\nlet’s talk ', 4],
  ['Oak & Ember — 2027 🎉', 3],
])('counts the words of %j', (text, expected) => {
  expect(countWords(text)).toBe(expected);
});

test.each([
  ['Barrier serum launches', 22, 'Barrier serum launches'],
  ['Barrier serum launches', 21, 'Barrier serum'],
  ['Barrier serum launches', 13, 'Barrier serum'],
  ['Barrier serum launches', 12, 'Barrier'],
  ['新しい美容液を発売', 4, '新しい美'],
  ['🎉🎉🎉', 2, '🎉🎉'],
])('truncates %j to %i code points', (text, maxLength, expected) => {
  expect(truncateAtWordBoundary(text, maxLength)).toBe(expected);
});

test('truncation returns a prefix within the limit', () => {
  const texts = fc
    .array(fc.constantFrom('a', ' ', '\n', '🎉', '日'))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(texts, fc.nat(12), (text, maxLength) => {
      const result = truncateAtWordBoundary(text, maxLength);
      return text.startsWith(result) && countCodePoints(result) <= maxLength;
    }),
    { seed: 1 },
  );
});

test.each([
  ['Oak & Ember', 'OE'],
  ['dewleaf', 'D'],
  ['The Long Brand Name', 'TL'],
  ['e\u0301clat (paris)', 'ÉP'],
  ['🌿 Fern Studio', 'FS'],
  ['山田\u3000花子', '山花'],
  ['𠮷野家', '𠮷'],
  ['👩🏽‍🍳🍰', '👩🏽‍🍳'],
  ['🇯🇵🇫🇷', '🇯🇵'],
  [' ', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('removes NUL and lone surrogates but keeps surrogate pairs', () => {
  expect(removeUnstorableCharacters('\udc00a\0🎉\ud83d\ud83db\udc00\udc00\ud83d')).toBe('a🎉b');
});

test.each([
  ['  Crème   BRÛLÉE ', 'creme brulee'],
  ['Søren Łódź Æther Œuf', 'soren lodz aether oeuf'],
  ['Straße', 'strasse'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['İpek Kadın', 'ipek kadin'],
  ['Ｌ’Ａｔｅｌｉｅｒ', "l'atelier"],
  ['ガーデン', 'カ\u3099ーテ\u3099ン'],
])('normalizes %j for search', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
