import { getButton, getCheckbox, getText, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { scrollUntilVisible } from '../support/gestures';
import { failRequests, transformResponses } from '../support/network';
import { addSamplePipeline } from '../support/sample-data';
import { captureQueryStates, captureState } from '../support/states';

test('directory', async ({ page }) => {
  const creator = await signInNewCreator(page);
  await addSamplePipeline(creator);
  await page.goto('/brands');
  await captureState(page, 'brands/loaded', 'Alder Run');

  await getCheckbox(page, 'New').click();
  await captureState(page, 'brands/filtered', 'Nacre Nails');

  await page.getByLabel('Search brands').fill('Paws Supply');
  await captureState(page, 'brands/no-match', 'No brands match');

  await getButton(page, 'Clear filters').click();
  await page.context().setOffline(true);
  await captureState(page, 'brands/offline', 'You’re offline');

  await page.getByLabel('Search brands').fill('Zephyr');
  await captureState(page, 'brands/offline-no-match', 'Clear filters');
});

test('failed next page', async ({ page }) => {
  await signInNewCreator(page);
  await page.goto('/brands');
  await getText(page, 'Alder Run').waitFor();
  await failRequests(page, '/brands');
  await scrollUntilVisible(getText(page, 'Couldn’t load more'), 2_000);
  await captureState(page, 'brands/next-page-error', getButton(page, 'Retry'));
});

test('empty directory', async ({ page }) => {
  await signInNewCreator(page);
  await transformResponses(page, '/brands', () => ({ items: [], nextCursor: null }));
  await page.goto('/brands');
  await captureState(page, 'brands/empty', 'The first brands are on their way');
});

test('query states', async ({ page }) => {
  await signInNewCreator(page);
  await captureQueryStates(page, 'brands/', { screenPath: '/brands', apiPath: '/brands' });
});
