import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import {
  captureMailtoUrl,
  generateEmail,
  getButton,
  getCheckbox,
  getField,
  prepareStorage,
} from '../support/app';
import { test } from '../support/fixtures';

const SUBJECT = 'Q&A + 100% honest #skincare 🌿';
const BODY = 'Hi Lena,\n\nR&D notes + a 20% offer = #winter ❄️\n\nMaya';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function completeSignUp(page: Page) {
  await prepareStorage(page, { 'dev.account': randomUUID() });
  await page.goto('/');
  await getButton(page, 'Continue with Google').click();
  await getField(page, 'Your name').fill('Maya Ortiz');
  await getCheckbox(page, 'Beauty').click();
  await getButton(page, 'Continue').click();
  await getCheckbox(page, 'Instagram').click();
  await getField(page, 'Instagram followers').fill('8.2k');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Show my Sparks').click();
}

test('a new creator edits a pitch, copies it and opens it as a mailto link', async ({ page }) => {
  await completeSignUp(page);
  await getButton(page, 'Pitch Dewleaf Skin').click();
  await generateEmail(page);
  await expect(getField(page, 'Message')).toHaveValue(/Maya Ortiz/);

  await getField(page, 'To').fill('lena+collabs@dewleaf.example');
  await getField(page, 'Subject').fill(SUBJECT);
  await getField(page, 'Message').fill(BODY);
  await getButton(page, 'Copy').click();
  const url = await captureMailtoUrl(page);

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${SUBJECT}\n\n${BODY}`);
  expect(url.protocol).toBe('mailto:');
  expect(decodeURIComponent(url.pathname)).toBe('lena+collabs@dewleaf.example');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    subject: SUBJECT,
    body: BODY.replaceAll('\n', '\r\n'),
  });
});
