import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { photos } from '@/src/services/device/photos';

const URI = 'file:///cache/win.png';

jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn() },
}));

beforeEach(() => {
  jest.resetAllMocks();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('requests write-only permission', async () => {
  await photos.saveImage(URI);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('saves the image when permission is granted', async () => {
  expect(await photos.saveImage(URI)).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith(URI);
});

test('saves nothing when permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.saveImage(URI)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test('rejects when the photo library fails', async () => {
  Asset.create.mockRejectedValue(new Error('Storage is full'));

  await expect(photos.saveImage(URI)).rejects.toThrow('Storage is full');
});
