import * as fc from 'fast-check';

import {
  formatUrlForDisplay,
  isEmailAddress,
  parseHandle,
  parseWebUrl,
} from '@/src/lib/link-parsing';

describe('parseHandle', () => {
  test.each([
    ['instagram', ' @maya.glows ', 'maya.glows'],
    ['instagram', 'maya.glows', 'maya.glows'],
    ['instagram', '＠maya_glows', 'maya_glows'],
    ['instagram', 'https://www.instagram.com/maya.glows/?igsh=MWx1', 'maya.glows'],
    ['instagram', 'Instagram.com/petra', 'petra'],
    ['instagram', 'instagram.com/stories/maya/3141/', 'maya'],
    ['tiktok', 'https://www.tiktok.com/@maya/video/7300?lang=en', 'maya'],
    ['tiktok', 'tiktok.com/%40maya', 'maya'],
    ['youtube', 'm.youtube.com/@maya-glows/videos', 'maya-glows'],
    ['youtube', 'https://youtube.com/@%E3%81%BE%E3%82%84?si=x', 'まや'],
  ])('extracts the %s handle from %j', (platformName, text, expected) => {
    expect(parseHandle(text, platformName)).toBe(expected);
  });

  test.each([
    ['youtube', 'youtube.com/channel/UCa1b2', 'https://youtube.com/channel/UCa1b2'],
    ['youtube', 'http://www.youtube.com/c/Maya', 'https://www.youtube.com/c/Maya'],
    ['tiktok', 'vm.tiktok.com/ZM8x/', 'https://vm.tiktok.com/ZM8x/'],
    ['instagram', 'instagram.com/reel/C1x', 'https://instagram.com/reel/C1x'],
    ['other', 'blog.example/maya', 'https://blog.example/maya'],
  ])('keeps the %s link %j, which has no handle', (platformName, text, expected) => {
    expect(parseHandle(text, platformName)).toBe(expected);
  });

  test.each([
    ['instagram', ''],
    ['instagram', '@'],
    ['instagram', 'maya glows'],
    ['instagram', 'maya@mail.example'],
    ['instagram', 'instagram.com'],
    ['instagram', 'tiktok.com/@maya'],
    ['instagram', 'instagram.com.other.example/maya'],
    ['youtube', 'youtube.com/@%E3%81'],
    ['other', '@maya.glows'],
    ['other', `blog.example/${'a'.repeat(200)}`],
  ])('rejects the %s input %j', (platformName, text) => {
    expect(parseHandle(text, platformName)).toBeNull();
  });
});

describe('parseWebUrl', () => {
  test.each([
    [' Dewleaf.Example ', 'https://dewleaf.example'],
    ['HTTP://dewleaf.example/', 'http://dewleaf.example'],
    ['shop.example:8080', 'https://shop.example:8080'],
    ['dewleaf.example/Media Kit/', 'https://dewleaf.example/Media%20Kit/'],
    ['dewleaf.example?ref=a', 'https://dewleaf.example/?ref=a'],
  ])('normalizes %j', (text, expected) => {
    expect(parseWebUrl(text)).toBe(expected);
  });

  test.each([
    ...['', 'dewleaf', 'dewleaf.', 'dew leaf.example', 'maya@dewleaf.example', '@maya.glows'],
    ...['javascript:alert(1)', 'ftp://dewleaf.example', `dewleaf.example/${'a'.repeat(500)}`],
  ])('rejects %j', (text) => {
    expect(parseWebUrl(text)).toBeNull();
  });

  test('returns its own result unchanged', () => {
    fc.assert(
      fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (text) => {
        const url = parseWebUrl(text);
        expect(parseWebUrl(url)).toBe(url);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['https://www.dewleaf.example/', 'dewleaf.example'],
  ['http://dewleaf.example/caf%C3%A9/?utm_source=x#top', 'dewleaf.example/café'],
  ['https://dewleaf.example/100%', 'dewleaf.example/100%'],
])('displays %j as %j', (url, expected) => {
  expect(formatUrlForDisplay(url)).toBe(expected);
});

test.each([
  [' pr+creators@mail.dewleaf.example ', true],
  ["o'neil@bücher.example", true],
  ['pr@dewleaf', false],
  ['pr@dewleaf..example', false],
  ['pr team@dewleaf.example', false],
  ['a@dewleaf.example,b@dewleaf.example', false],
  ['pr@dewleaf.example?bcc=x', false],
  ['', false],
])('isEmailAddress(%j) is %s', (text, expected) => {
  expect(isEmailAddress(text)).toBe(expected);
});
