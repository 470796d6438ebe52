import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { imageCapture } from '@/src/services/device/image-capture';

const VIEW = {};
const SIZE = { width: 1080, height: 1350 };

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

/** Mirrors the native code: iOS renders points at the device scale, and Android reads integers. */
function convertToPixels(length, pixelRatio) {
  return Platform.OS === 'ios' ? Math.ceil(length * pixelRatio) : Math.trunc(length);
}

beforeEach(() => {
  captureRef.mockResolvedValue(
    Platform.select({ ios: '/cache/win.png', android: 'file:///cache/win.png' }),
  );
});

test.each([2, 2.625, 3])('captures a 1080×1350 PNG at pixel ratio %d', async (pixelRatio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

  await imageCapture.capturePng(VIEW, SIZE);

  const [view, { format, width, height }] = captureRef.mock.lastCall;
  expect(view).toBe(VIEW);
  expect(format).toBe('png');
  expect([width, height].map((length) => convertToPixels(length, pixelRatio))).toEqual([
    1080, 1350,
  ]);
});

test('resolves to a file URI', async () => {
  expect(await imageCapture.capturePng(VIEW, SIZE)).toBe('file:///cache/win.png');
});
