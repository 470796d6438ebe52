import { expect } from '@playwright/test';

import type { BrandPage } from '@/src/api/types';

import { getText, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { scrollUntilVisible } from '../support/gestures';
import { getLoadingIndicator } from '../support/states';

test('scrolling the directory loads the next page', async ({ page }) => {
  const creator = await signInNewCreator(page);
  const firstPage = await creator.request<BrandPage>('GET', '/brands');
  expect(firstPage.items.map((brand) => brand.name)).not.toContain('Zephyr Gimbal');
  await page.goto('/brands');
  await getText(page, 'Alder Run').waitFor();

  await scrollUntilVisible(getText(page, 'Zephyr Gimbal'), 1_000);

  await expect(getLoadingIndicator(page)).toBeHidden();
});
