import type { SparkWeek } from '@/src/api/types';

import { getButton, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { transformResponses } from '../support/network';
import { captureQueryStates, captureState } from '../support/states';

test('free creator', async ({ page }) => {
  await signInNewCreator(page);
  await page.goto('/');
  await captureState(page, 'sparks/loaded', 'Why now');

  await getButton(page, 'Save brand').first().click();
  await captureState(page, 'sparks/saved-snackbar', 'Saved to your pipeline');
  await page.reload();
  await captureState(page, 'sparks/locked', 'Opens to all');

  await getButton(page, /^Week of/)
    .first()
    .click();
  await captureState(page, 'sparks/earlier-week', 'Why now');

  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await captureState(page, 'sparks/offline', 'You’re offline');
});

test('Pro creator', async ({ page }) => {
  await signInNewCreator(page, { isPro: true, profile: { niches: ['fitness'] } });
  await page.goto('/');
  await captureState(page, 'sparks/pro', 'Kestrel Cycle');
});

test('weeks without sparks', async ({ page }) => {
  await signInNewCreator(page);
  await transformResponses<SparkWeek>(page, '/sparks', (week) => ({ ...week, items: [] }));
  await page.goto('/');
  await captureState(page, 'sparks/empty', 'This week’s ideas arrive Monday.');

  await getButton(page, /^Week of/)
    .first()
    .click();
  await captureState(page, 'sparks/earlier-week-empty', 'No ideas from this week');
});

test('query states', async ({ page }) => {
  await signInNewCreator(page);
  await captureQueryStates(page, 'sparks/', { screenPath: '/', apiPath: '/sparks' });
});
