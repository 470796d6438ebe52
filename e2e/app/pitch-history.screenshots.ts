import { getButton, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { captureQueryStates, captureState } from '../support/states';

const BRAND_NAMES = ['Dewleaf Skin', 'Oak & Ember', 'Pico Audio', 'Alder Run', 'Bramble Pantry'];

test('recent and all pitches', async ({ page }) => {
  const creator = await signInNewCreator(page, { isPro: true });
  for (const brandName of BRAND_NAMES) await creator.generatePitch(brandName);
  await page.goto('/pitch');
  await captureState(page, 'pitch-history/recent', 'Oak & Ember');

  await getButton(page, 'See all').click();
  await captureState(page, 'pitch-history/loaded', 'Dewleaf Skin');
});

test('no pitches', async ({ page }) => {
  await signInNewCreator(page);
  await page.goto('/pitches');
  await captureState(page, 'pitch-history/empty', 'No pitches yet');
});

test('query states', async ({ page }) => {
  await signInNewCreator(page);
  await captureQueryStates(page, 'pitch-history/', { screenPath: '/pitches', apiPath: '/pitches' });
});
