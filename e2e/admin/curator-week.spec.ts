import { expect, test } from '@playwright/test';

import {
  clickButton,
  clickLink,
  ensureWeekHasFreeSlot,
  expectTitle,
  openPage,
  signInAsCurator,
  uploadFile,
} from './curator';
import { API_URL } from '../support/environment';

// The server runs one import at a time, so the tests that apply one share this file.

test.beforeEach(({ page }) => signInAsCurator(page));

test('an imported brand and its event become a spark in the app', async ({ page, request }) => {
  const suffix = Date.now();
  const brandName = `Zephyr Mics ${suffix}`;

  await uploadFile(page, 'brands', 'brands.csv', [
    'Company;Category;URL',
    `${brandName};TECH;zephyr${suffix}.example`,
  ]);
  await page.getByLabel('only to Pro creators').uncheck();
  await clickButton(page, 'Import 1 brand');
  await expectTitle(page, 'Import finished');

  await clickLink(page, 'Events');
  await clickLink(page, 'Add event');
  await page.getByRole('searchbox').fill(brandName);
  await clickButton(page, 'Search');
  await clickLink(page, brandName);
  await page.getByLabel('Headline').fill('A clip-on microphone launches');
  await page.getByLabel('Type').selectOption('Launch');
  await page.getByLabel('Date').fill(new Date().toISOString().slice(0, 10));
  await clickButton(page, 'Save event');
  await expect(page.getByText('Event added.')).toBeVisible();

  await ensureWeekHasFreeSlot(page);
  await openPage(page, 'sparks');
  await clickButton(page, 'Run the job now');
  await expect(page.getByRole('article', { name: brandName })).toBeVisible();
  await expect(page.getByText('Finished', { exact: true })).toBeVisible();

  const signIn = await request.post(`${API_URL}/auth/google`, { data: { idToken: brandName } });
  const headers = { Authorization: `Bearer ${(await signIn.json()).token}` };
  const week = await (await request.get(`${API_URL}/sparks`, { headers })).json();
  expect(week.items).toContainEqual(
    expect.objectContaining({
      brand: expect.objectContaining({ name: brandName }),
      headline: 'A clip-on microphone launches',
    }),
  );
});

test('a long import reports its progress over the WebSocket', async ({ page }) => {
  // Invalid rows take time to read without adding brands to the shared server.
  const invalidRows = Array<string>(20_000).fill('Paws Supply,Pets,paws.example');
  const validRow = `Zinnia Home,Lifestyle,zinnia${Date.now()}.example`;
  await uploadFile(page, 'brands', 'a.csv', ['Name,Category,Website', validRow, ...invalidRows]);
  const frames: string[] = [];
  page.on('websocket', (socket) => {
    socket.on('framereceived', ({ payload }) => frames.push(String(payload)));
  });

  await clickButton(page, 'Import 1 brand');

  await expectTitle(page, 'Import finished');
  expect(frames.at(-1)).toContain('succeeded');
});
