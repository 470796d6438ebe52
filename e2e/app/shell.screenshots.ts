import type { SparkWeek } from '@/src/api/types';

import { signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { transformResponses } from '../support/network';
import { captureState } from '../support/states';

test('unknown link', async ({ page }) => {
  await signInNewCreator(page);
  await page.goto('/no/such/screen');
  await captureState(page, 'shell/not-found', 'Nothing here');
});

test.describe(() => {
  test.use({ expectedError: /Cannot read properties of null/ });

  test('render error', async ({ page }) => {
    await signInNewCreator(page);
    await transformResponses<SparkWeek>(page, '/sparks', (week) => ({ ...week, items: [null] }));
    await page.goto('/');
    await captureState(page, 'shell/render-error', 'This screen couldn’t open');
  });
});
