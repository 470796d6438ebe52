import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageCapture } from '@/src/services/interfaces';

/** view-shot takes `width` and `height` in points on iOS and in pixels elsewhere. */
function convertToCaptureUnits(pixels: number): number {
  if (Platform.OS !== 'ios') return pixels;

  const pixelRatio = PixelRatio.get();
  const points = pixels / pixelRatio;
  // A floating-point excess, as in 1350 / 2.625 * 2.625, would be rounded up to another pixel.
  return points * pixelRatio > pixels ? points * (1 - Number.EPSILON) : points;
}

export const imageCapture: ImageCapture = {
  async capturePng(view, size) {
    const location = await captureRef(view, {
      format: 'png',
      width: convertToCaptureUnits(size.width),
      height: convertToCaptureUnits(size.height),
    });
    // iOS returns a path without a scheme.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
