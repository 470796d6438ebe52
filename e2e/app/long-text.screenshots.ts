import type { SparkWeek } from '@/src/api/types';

import { getButton, openBrandScreen, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { captureMainScreens } from '../support/main-screens';
import { transformResponses } from '../support/network';
import {
  JAPANESE_BRAND_NAME,
  LONG_BRAND_NAME,
  LONG_CAPTION,
  LONG_PROFILE,
  addCustomBrand,
} from '../support/sample-data';
import { captureState } from '../support/states';

const LONG_NOTE =
  'Six reels, three stories and whitelisting for 90 days. 納期は三月末です。🎬 '.repeat(4);

const WON_DEALS = [
  { brandName: JAPANESE_BRAND_NAME, dealValue: '98765432', currency: 'JPY' },
  { brandName: 'Café Solène', dealValue: '250000.5', currency: 'EUR' },
  { brandName: 'Pico Audio', dealValue: '48000', currency: 'CHF' },
  { brandName: LONG_BRAND_NAME, dealValue: '1234567.89', currency: 'USD' },
];

function lengthenSparks(week: SparkWeek) {
  const items = week.items.map((spark) =>
    spark.isLocked
      ? spark
      : {
          ...spark,
          brand: { ...spark.brand, name: LONG_BRAND_NAME },
          headline: `${spark.headline}: ${LONG_CAPTION}`,
          whyNow: LONG_NOTE,
        },
  );
  return { ...week, items };
}

test.use({ viewport: { width: 320, height: 720 } });

test('main screens', async ({ page }) => {
  const creator = await signInNewCreator(page, { profile: LONG_PROFILE });
  await addCustomBrand(creator, { name: JAPANESE_BRAND_NAME, category: 'beauty' });
  for (const { brandName, ...deal } of WON_DEALS) {
    await creator.updateEntry(brandName, { stage: 'won', note: LONG_NOTE, ...deal });
  }
  await transformResponses(page, '/sparks', lengthenSparks);
  await captureMainScreens(page, 'long-text', {
    brandName: LONG_BRAND_NAME,
    caption: LONG_CAPTION,
  });

  await openBrandScreen(page, creator, 'win', JAPANESE_BRAND_NAME);
  await captureState(page, 'long-text/win-japanese', 'Caption (optional)');
});

test('menu, snackbar and dialog', async ({ page }) => {
  const creator = await signInNewCreator(page);
  await creator.updateEntry(LONG_BRAND_NAME);
  await page.goto('/pipeline');
  await getButton(page, `Options for ${LONG_BRAND_NAME}`).click();
  await captureState(page, 'long-text/menu', 'Move to Won');

  await getButton(page, /Move to Won/).click();
  await captureState(page, 'long-text/dialog', 'Deal won!');

  await getButton(page, 'Not now').click();
  await captureState(page, 'long-text/snackbar', 'moved to Won');
});
