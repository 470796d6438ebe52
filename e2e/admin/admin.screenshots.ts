import { expect, type Page, test } from '@playwright/test';

import {
  clickButton,
  clickLink,
  ensureWeekHasFreeSlot,
  expectTitle,
  openBrand,
  openPage,
  signInAsCurator,
  submitCredentials,
  uploadFile,
} from './curator';
import { API_URL } from '../support/environment';
import { captureBothThemes } from '../support/screenshots';

const VIEWPORTS = {
  wide: { width: 1280, height: 800 },
  narrow: { width: 320, height: 720 },
};

const PATHS_BY_NAME = {
  overview: '',
  brands: 'brands',
  'brands-no-match': 'brands?q=no+such+brand',
  'brand-new': 'brands/new',
  contacts: 'contacts',
  events: 'events',
  'event-brand-picker': 'events/new?q=al',
  sparks: 'sparks',
  'sparks-empty': 'sparks?weekStart=2020-01-06',
  import: 'import',
  'not-found': 'missing',
};

const BRAND_ROWS = [
  'Name,Category,Website,Description,Contact email,Notes',
  'Dewleaf Skin,Beauty,dewleaf.example,Barrier-first skincare.,omar@dewleaf.example,',
  'Juniper Curl,Beauty,junipercurl.example,,,',
  'Tinbell Audio,Tech,tinbell.example,,,',
  'Tin Bell,Tech,tinbell.example,,,',
  'Paws Supply,Pets,paws.example,,,',
  'Café Rivoli,Food,rivoli.example,,lea@,',
  'Hollis & Wren Heritage Waxed Cotton Outerwear Company 北海道店,Fashion,hollis.example,,,',
];

async function setAiMode(page: Page, mode: 'ok' | 'error'): Promise<void> {
  await page.request.post(`${API_URL}/dev/ai`, { data: { mode } });
}

for (const [size, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`${size} window`, () => {
    test.use({ viewport });

    async function capture(page: Page, name: string): Promise<void> {
      await page.waitForLoadState();
      // A dialog's backdrop covers only the viewport.
      const fullPage = !(await page.getByRole('dialog').isVisible());
      await captureBothThemes(page, `admin/${name}-${size}`, { fullPage });
      const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
      expect(pageWidth).toBeLessThanOrEqual(viewport.width);
    }

    test('sign-in', async ({ page }) => {
      await openPage(page, 'login');
      await capture(page, 'sign-in');
      await submitCredentials(page, 'ada@agency.example', 'incorrect');
      await expect(page.getByRole('alert')).toBeVisible();
      await capture(page, 'sign-in-failed');
    });

    test.describe('signed in', () => {
      test.beforeEach(({ page }) => signInAsCurator(page));

      for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
        test(name, async ({ page }) => {
          await openPage(page, path);
          await capture(page, name);
        });
      }

      test('brand', async ({ page }) => {
        await openBrand(page, 'Glowhaus Labs');
        await capture(page, 'brand');
        await clickButton(page, 'Deactivate');
        await capture(page, 'brand-deactivate');
        await page.keyboard.press('Escape');
        await clickLink(page, 'Edit brand');
        await page.getByLabel('Website').fill('dewleaf.example');
        await clickButton(page, 'Save brand');
        await expect(page.getByRole('alert')).toBeVisible();
        await capture(page, 'brand-invalid');
      });

      for (const noun of ['contact', 'event']) {
        test(`${noun} form`, async ({ page }) => {
          await openPage(page, `${noun}s?q=dewleaf`);
          await page.getByRole('table').getByRole('link').first().click();
          await expectTitle(page, `Edit ${noun}`);
          await capture(page, `${noun}-edit`);
          await clickButton(page, `Delete ${noun}`);
          await capture(page, `${noun}-delete`);
        });
      }

      test('spark form', async ({ page }) => {
        await openPage(page, 'sparks');
        await page.getByRole('button', { name: 'Remove' }).first().click();
        await capture(page, 'spark-remove');
        await page.keyboard.press('Escape');
        await clickLink(page, 'Edit text');
        await expectTitle(page, 'Edit spark');
        await capture(page, 'spark-edit');
      });

      test('weekly job with errors', async ({ page }) => {
        await ensureWeekHasFreeSlot(page);
        await setAiMode(page, 'error');
        await clickButton(page, 'Run the job now');
        await expect(page.getByText('Finished with errors'))
          .toBeVisible()
          .finally(() => setAiMode(page, 'ok'));
        await capture(page, 'sparks-errors');
      });

      test('import preview', async ({ page }) => {
        await uploadFile(page, 'brands', 'brands-january.csv', BRAND_ROWS);
        await expectTitle(page, 'Review import');
        await capture(page, 'import-preview');
        await clickButton(page, 'Cancel');
        await expectTitle(page, 'Import');
        await capture(page, 'import-canceled');
      });

      test('import questions', async ({ page }) => {
        await uploadFile(page, 'brands', 'media-kit.csv', ['%PDF-1.7']);
        await expect(page.getByText('media-kit.csv:')).toBeVisible();
        await capture(page, 'import-unreadable');
        await uploadFile(page, 'events', 'spring.csv', [
          'Brand,Type,Headline,Date',
          'Dewleaf Skin,Launch,A night balm for spring,03/04/2027',
        ]);
        await expectTitle(page, 'Review import');
        await capture(page, 'import-date-order');
        await page.getByRole('link', { name: 'Day first' }).click();
        await expect(page.getByRole('table')).toBeVisible();
        await capture(page, 'import-preview-events');
      });

      test('import run', async ({ page }) => {
        // The stub holds the page in its running state for as long as the capture takes.
        await page.routeWebSocket(/progress$/, (socket) => {
          socket.send(JSON.stringify({ status: 'running', doneCount: 12000, totalCount: 20000 }));
        });
        await uploadFile(page, 'brands', 'brands-january.csv', [
          'Name,Category,Website',
          `Zinnia Home,Lifestyle,zinnia${Date.now()}.example`,
          ...Array<string>(3).fill('Paws Supply,Pets,paws.example'),
          ...Array<string>(20_000).fill('Juniper Curl,Beauty,junipercurl.example'),
        ]);
        await clickButton(page, 'Import 1 brand');
        await expect(page.getByText('12,000 of 20,000 done')).toBeVisible();
        await capture(page, 'import-running');
        await expect(async () => {
          await page.reload();
          await expect(page).toHaveTitle(/Import finished/, { timeout: 100 });
        }).toPass();
        await capture(page, 'import-finished');
      });
    });
  });
}
