import { expect } from '@playwright/test';

import { getRadio, getText, openTab, signInNewCreator } from '../support/app';
import { test } from '../support/fixtures';
import { addSamplePipeline } from '../support/sample-data';
import { findAccessibilityViolations } from '../support/screenshots';

const TAB_MARKERS = {
  sparks: 'Why now',
  brands: 'Open to creators since',
  pitch: 'Recent pitches',
  pipeline: 'Follow-up due',
  profile: 'Free plan',
};

/** The dark theme's text color, #f8fafc. */
const DARK_THEME_TEXT_COLOR = 'rgb(248, 250, 252)';

test.use({ colorScheme: 'light' });

test.beforeEach(async ({ page }) => {
  await addSamplePipeline(await signInNewCreator(page));
  await page.goto('/profile');
  await getRadio(page, 'Dark').click();
});

test('the Dark theme passes the contrast check on every tab', async ({ page }) => {
  for (const [tab, marker] of Object.entries(TAB_MARKERS)) {
    await openTab(page, tab);
    await getText(page, marker).waitFor();

    const title = page.getByRole('heading', { name: new RegExp(`^${tab}$`, 'i') });
    await expect(title).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
    expect(await findAccessibilityViolations(page), tab).toEqual([]);
  }
});

test('the Dark theme survives a reload', async ({ page }) => {
  await expect(getRadio(page, 'Dark')).toBeChecked();

  await page.reload();

  const title = page.getByRole('heading', { name: 'Profile' });
  await expect(title).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});
