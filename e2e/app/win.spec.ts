import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { getButton, getField, openBrandScreen, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { LONG_BRAND_NAME, LONG_CAPTION, LONG_PROFILE } from '../support/sample-data';

/** Reads the dimensions from the IHDR chunk, which starts every PNG file. */
function readPngHeader(file: Buffer) {
  return {
    format: file.toString('ascii', 1, 4),
    width: file.readUInt32BE(16),
    height: file.readUInt32BE(20),
  };
}

test('Share produces a 1080×1350 PNG, even with the longest text', async ({ page }, testInfo) => {
  const creator = await signInNewCreator(page, { profile: LONG_PROFILE });
  await creator.updateEntry(LONG_BRAND_NAME, { stage: 'won' });
  await openBrandScreen(page, creator, 'win', LONG_BRAND_NAME);
  await getField(page, 'Caption (optional)').fill(LONG_CAPTION);

  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  const filePath = testInfo.outputPath('win.png');
  await (await download).saveAs(filePath);
  const header = readPngHeader(await readFile(filePath));
  expect(header).toEqual({ format: 'PNG', width: 1080, height: 1350 });
});
