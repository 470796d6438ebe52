import { test } from '@playwright/test';

import {
  clickButton,
  expectTitle,
  openPage,
  setServerUrl,
  signInAsCurator,
  uploadFile,
} from './curator';
import { startDevServer } from '../../test/support/dev-server';
import { captureBothThemes } from '../support/screenshots';

let server: Awaited<ReturnType<typeof startDevServer>>;

test.beforeAll(async () => void (server = await startDevServer(['--empty'])));
test.afterAll(() => server.stop());

test('from an empty database to a running weekly job', async ({ page }) => {
  setServerUrl(page, server.url);
  await signInAsCurator(page);
  for (const path of ['', 'brands', 'contacts', 'events', 'sparks']) {
    await openPage(page, path);
    await captureBothThemes(page, `admin/empty-${path || 'overview'}`);
  }

  await uploadFile(page, 'brands', 'brands.csv', [
    'Name,Category,Website',
    'Tinbell,Tech,tinbell.example',
  ]);
  await clickButton(page, 'Import 1 brand');
  await expectTitle(page, 'Import finished');
  const today = new Date().toISOString().slice(0, 10);
  await uploadFile(page, 'events', 'events.csv', [
    'Brand,Type,Headline,Date',
    `Tinbell,Launch,A pocket recorder,${today}`,
  ]);
  await clickButton(page, 'Import 1 event');
  await expectTitle(page, 'Import finished');

  await page.request.post(`${server.url}/dev/ai`, { data: { mode: 'stall' } });
  await openPage(page, 'sparks');
  await clickButton(page, 'Run the job now');
  await page.getByText('0 of 1 done').waitFor();
  await captureBothThemes(page, 'admin/sparks-running');
});
