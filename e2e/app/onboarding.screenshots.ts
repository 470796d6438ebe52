import { getButton, getCheckbox, getField, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { captureState } from '../support/states';

test.beforeEach(async ({ page }) => {
  await signInNewCreator(page, { profile: null });
  await page.goto('/');
});

test('identity step', async ({ page }) => {
  await captureState(page, 'onboarding/identity-empty', 'About you');

  await getButton(page, 'Continue').click();
  for (const niche of ['Beauty', 'Lifestyle', 'Food', 'Tech'])
    await getCheckbox(page, niche).click();
  await captureState(page, 'onboarding/identity-invalid', 'Choose up to 3');

  await getButton(page, 'Back').click();
  await captureState(page, 'onboarding/discard-dialog', 'Discard your changes?');
});

test('audience and bio steps', async ({ page }) => {
  await getField(page, 'Your name').fill('Maya Ortiz');
  await getButton(page, 'Continue').click();
  await captureState(page, 'onboarding/audience-empty', 'Step 2 of 3');

  await getCheckbox(page, 'Instagram').click();
  await getCheckbox(page, 'TikTok').click();
  await getField(page, 'Instagram followers').fill('8.2k');
  await getField(page, 'TikTok followers').fill('21,000');
  await getField(page, 'TikTok handle').fill('https://www.tiktok.com/@mayaglows');
  await page.getByLabel('Average engagement rate').fill('540');
  await getButton(page, 'Continue').click();
  await captureState(page, 'onboarding/audience-invalid', 'Enter a rate from 0 to 100');

  await page.getByLabel('Average engagement rate').fill('5,4');
  await getButton(page, 'Continue').click();
  await getField(page, 'Short bio (optional)').fill('Honest routines for reactive skin.');
  await captureState(page, 'onboarding/bio', 'Step 3 of 3');

  await page.context().setOffline(true);
  await getButton(page, 'Show my Sparks').click();
  await captureState(page, 'onboarding/save-offline', 'Check your connection');
});
