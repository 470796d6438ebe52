import { expect, test } from '@playwright/test';

import {
  clickButton,
  clickLink,
  openBrand,
  openPage,
  signInAsCurator,
  uploadFile,
} from './curator';

test.beforeEach(({ page }) => signInAsCurator(page));

test('the keyboard opens and dismisses a confirmation', async ({ page }) => {
  await openBrand(page, 'Juniper Curl');
  const button = page.getByRole('button', { name: 'Deactivate' });

  await button.press('Enter');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button).toBeFocused();
});

test('an invalid form focuses its first invalid field', async ({ page }) => {
  await openPage(page, 'brands/new');
  await page.getByLabel('Name').fill('Tinbell Audio');

  await clickButton(page, 'Save brand');

  await expect(page.getByLabel('Category')).toBeFocused();
});

test('leaving a changed form asks first', async ({ page }) => {
  await openPage(page, 'brands/new');
  await page.getByLabel('Name').pressSequentially('Tinbell');
  const dismissal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());

  await page.getByRole('link', { name: 'Cancel' }).click({ noWaitAfter: true });
  await dismissal;

  await expect(page.getByLabel('Name')).toHaveValue('Tinbell');
});

test('the Pro-only choice survives filtering the preview', async ({ page }) => {
  await uploadFile(page, 'brands', 'a.csv', ['Name,Category,Website', 'Tin,Tech,tin.example']);
  await page.getByLabel('only to Pro creators').uncheck();

  await clickLink(page, '1 New');

  await expect(page.getByRole('link', { name: '1 New' })).toHaveAttribute('aria-current');
  await expect(page.getByLabel('only to Pro creators')).not.toBeChecked();
});
