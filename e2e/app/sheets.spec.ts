import { expect, type Page } from '@playwright/test';

import {
  getButton,
  getEntryCard,
  getField,
  getRadio,
  getText,
  openComposer,
  selectStage,
  signInNewCreator,
} from '../support/app';
import { test } from '../support/fixtures';

/** Waits until the sheet has stopped moving, then taps the top of the screen. */
async function tapBackdrop(page: Page) {
  await getButton(page, 'Close').tap({ trial: true });
  await page.touchscreen.tap(195, 8);
  await expect(getButton(page, 'Close')).toBeHidden();
}

test('the Paywall’s backdrop returns to Sparks at the same scroll position', async ({ page }) => {
  await signInNewCreator(page);
  await page.goto('/');
  const lockedSpark = getText(page, 'Opens to all');
  await lockedSpark.scrollIntoViewIfNeeded();
  const expectedBox = await lockedSpark.boundingBox();
  await lockedSpark.click();

  await tapBackdrop(page);

  await expect(page).toHaveURL('/');
  expect(await lockedSpark.boundingBox()).toEqual(expectedBox);
});

test('the brand picker’s backdrop returns to the composer with its draft', async ({ page }) => {
  await openComposer(page, await signInNewCreator(page), 'Dewleaf Skin');
  await getField(page, 'Angle (optional)').fill('A winter skin diary');
  await getButton(page, 'Change brand').click();

  await tapBackdrop(page);

  await expect(page).toHaveURL('/pitch');
  await expect(getField(page, 'Angle (optional)')).toHaveValue('A winter skin diary');
});

test('an entry menu’s backdrop returns to the selected stage', async ({ page }) => {
  const creator = await signInNewCreator(page);
  await creator.updateEntry('Alder Run', { stage: 'responded' });
  await page.goto('/pipeline');
  await selectStage(page, 'Responded');
  await getButton(page, 'Options for Alder Run').click();

  await tapBackdrop(page);

  await expect(getRadio(page, 'Responded, 1')).toBeChecked();
  await expect(getEntryCard(page, 'Alder Run')).toBeVisible();
});
