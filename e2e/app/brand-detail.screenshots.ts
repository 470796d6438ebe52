import { randomUUID } from 'node:crypto';

import { getButton, getText, openBrandScreen, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { disconnectApi } from '../support/network';
import { captureQueryStates, captureState } from '../support/states';

test('free creator', async ({ page }) => {
  const creator = await signInNewCreator(page);
  await openBrandScreen(page, creator, 'brand', 'Dewleaf Skin');
  await captureState(page, 'brand-detail/free', 'Upgrade to see the contact');

  await page.context().setOffline(true);
  await captureState(page, 'brand-detail/offline', 'You’re offline');
});

test('Pro creator with several contacts', async ({ page }) => {
  const creator = await signInNewCreator(page, { isPro: true });
  await creator.updateEntry('Glowhaus Labs', { stage: 'responded' });
  await openBrandScreen(page, creator, 'brand', 'Glowhaus Labs');
  await captureState(page, 'brand-detail/pro', 'Imani Cole');

  await getButton(page, /Imani Cole/).click();
  await captureState(page, 'brand-detail/copied-snackbar', 'Copied');

  await disconnectApi(page);
  await page.reload();
  await captureState(page, 'brand-detail/pro-offline', 'You’re offline');
});

test('brand without a contact', async ({ page }) => {
  const creator = await signInNewCreator(page);
  await openBrandScreen(page, creator, 'brand', 'Nettle Soda');
  await captureState(page, 'brand-detail/no-contact', 'No contact listed');
});

test('brand first opened offline', async ({ page }) => {
  await signInNewCreator(page);
  await page.goto('/brands');
  await getText(page, 'Atlas Knit').waitFor();
  await page.context().setOffline(true);
  await getText(page, 'Atlas Knit').click();
  await captureState(page, 'brand-detail/offline-unopened', getButton(page, 'Retry'));
});

test('unavailable brand', async ({ page }) => {
  await signInNewCreator(page);
  await page.goto(`/brand/${randomUUID()}`);
  await captureState(page, 'brand-detail/unavailable', 'no longer available');
});

test('query states', async ({ page }) => {
  const creator = await signInNewCreator(page);
  const { id } = await creator.findBrand('Dewleaf Skin');
  const paths = { screenPath: `/brand/${id}`, apiPath: `/brands/${id}` };
  await captureQueryStates(page, 'brand-detail/', paths);
});
