import type { Page } from '@playwright/test';

import { getButton, getRadio, openComposer, setDevSetting, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { failRequests } from '../support/network';
import { captureState, getBusyButton, getLoadingIndicator } from '../support/states';

/** Opens the Paywall over Profile, with the fake store's setting `name` set to `value`. */
async function openPaywall(page: Page, name: string, value: string) {
  await signInNewCreator(page);
  await page.goto('/profile');
  await setDevSetting(page, name, value);
  await page.reload();
  await getButton(page, 'See Pro').click();
}

async function clickWithBilling(page: Page, buttonName: string, billing: string) {
  await setDevSetting(page, 'billing', billing);
  await getButton(page, buttonName).click();
}

test('purchase after the last free pitch', async ({ page }) => {
  const creator = await signInNewCreator(page);
  for (let index = 0; index < 3; index++) await creator.generatePitch('Dewleaf Skin');
  await openComposer(page, creator, 'Oak & Ember');
  await captureState(page, 'paywall/quota-exhausted', '0 of 3 free left');

  await getButton(page, 'Generate').click();
  await captureState(page, 'paywall/plans', 'Start Pro');

  await getRadio(page, /Monthly/).click();
  await clickWithBilling(page, 'Start Pro', 'refuse');
  await captureState(page, 'paywall/cancelled', 'Purchase cancelled');

  await clickWithBilling(page, 'Start Pro', 'fail');
  await captureState(page, 'paywall/failed', 'didn’t go through');

  await clickWithBilling(page, 'Restore purchases', 'refuse');
  await captureState(page, 'paywall/nothing-to-restore', 'no Pro purchase to restore');

  await clickWithBilling(page, 'Restore purchases', 'fail');
  await captureState(page, 'paywall/restore-failed', 'Couldn’t reach the store');

  await failRequests(page, '/entitlement');
  await clickWithBilling(page, 'Start Pro', 'grant');
  await captureState(page, 'paywall/unconfirmed', 'still confirming');

  await page.unrouteAll();
  await getButton(page, 'Restore purchases').click();
  await captureState(page, 'paywall/success', 'You’re Pro');
});

test('pending purchase', async ({ page }) => {
  await openPaywall(page, 'billing', 'stall');
  await getButton(page, 'Start Pro').click();
  await captureState(page, 'paywall/purchasing', getBusyButton(page));
});

test('pending restoration', async ({ page }) => {
  await openPaywall(page, 'billing', 'stall');
  await getButton(page, 'Restore purchases').click();
  await captureState(page, 'paywall/restoring', 'Restoring…');
});

test('loading plans', async ({ page }) => {
  await openPaywall(page, 'plans', 'stall');
  await captureState(page, 'paywall/loading', getLoadingIndicator(page));
});

test('failed plans', async ({ page }) => {
  await openPaywall(page, 'plans', 'fail');
  await captureState(page, 'paywall/plans-error', 'Couldn’t load the plans');
});

test('unavailable billing', async ({ page }) => {
  await openPaywall(page, 'billing', 'unavailable');
  await captureState(page, 'paywall/unavailable', 'Pro isn’t on sale yet');
});
