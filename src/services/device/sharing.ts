import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/src/services/interfaces';

export const sharing: Sharing = {
  sharePng(uri) {
    return shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async shareCsv(fileName, content) {
    // The file stays in the cache: on Android the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async deleteSharedFiles() {
    for (const item of Paths.cache.list()) {
      if (item.uri.endsWith('.csv')) item.delete();
    }
  },
};
