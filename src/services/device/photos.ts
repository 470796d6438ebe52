import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { Photos } from '@/src/services/interfaces';

const WRITE_ONLY = true;

export const photos: Photos = {
  async saveImage(uri) {
    const { granted } = await requestPermissionsAsync(WRITE_ONLY);
    if (!granted) return 'denied';

    await Asset.create(uri);
    return 'saved';
  },
};
