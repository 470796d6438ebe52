import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from '@/src/services/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares an image as a PNG', async () => {
  await sharing.sharePng('file:///cache/win.png');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/win.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test('shares a CSV file under the given name', async () => {
  await sharing.shareCsv('pipeline.csv', 'Brand\r\n');

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:.*\/pipeline\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('a second export replaces the content of the first', async () => {
  await sharing.shareCsv('pipeline.csv', 'Brand\r\nDewleaf\r\n');

  await sharing.shareCsv('pipeline.csv', 'Brand\r\n');

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('Brand\r\n');
});

test('deletes an exported file on request', async () => {
  await sharing.shareCsv('pipeline.csv', 'Brand\r\n');

  await sharing.deleteSharedFiles();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});
