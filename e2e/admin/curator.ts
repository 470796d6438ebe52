import { expect, type Page } from '@playwright/test';

import { API_URL } from '../support/environment';

const CURATOR_EMAIL = 'curator@pitchfinch.example';
const CURATOR_PASSWORD = 'pitchfinch-dev';

const serverUrlsByPage = new WeakMap<Page, string>();

/** Directs `page` to a server other than the shared one. */
export function setServerUrl(page: Page, url: string): void {
  serverUrlsByPage.set(page, url);
}

export async function openPage(page: Page, path: string): Promise<void> {
  await page.goto(`${serverUrlsByPage.get(page) ?? API_URL}/admin/${path}`);
}

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function clickLink(page: Page, name: string): Promise<void> {
  await page.getByRole('link', { name, exact: true }).first().click();
}

export async function expectTitle(page: Page, title: string): Promise<void> {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
}

export async function submitCredentials(page: Page, email: string, password: string) {
  await openPage(page, 'login');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.keyboard.press('Enter');
}

export async function signInAsCurator(page: Page): Promise<void> {
  await submitCredentials(page, CURATOR_EMAIL, CURATOR_PASSWORD);
  await expectTitle(page, 'Overview');
}

export async function openBrand(page: Page, name: string): Promise<void> {
  await openPage(page, `brands?q=${encodeURIComponent(name)}`);
  await clickLink(page, name);
  await expectTitle(page, name);
}

export async function uploadFile(
  page: Page,
  kind: 'brands' | 'events',
  name: string,
  lines: string[],
): Promise<void> {
  await openPage(page, 'import');
  const buffer = Buffer.from(lines.join('\n'));
  await page.getByLabel(`${kind} file`).setInputFiles({ name, mimeType: 'text/csv', buffer });
  await clickButton(page, `Review ${kind}`);
}

/** The server is shared, so an earlier test may have filled the week. */
export async function ensureWeekHasFreeSlot(page: Page): Promise<void> {
  await openPage(page, 'sparks');
  const sparks = page.getByRole('article');
  if ((await sparks.count()) < 10) return;
  const techSpark = sparks.filter({ has: page.locator('.tint-tech') }).last();
  await techSpark.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('Spark removed.')).toBeVisible();
}
