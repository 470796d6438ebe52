import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Sheets and dialogs finish their opening animation within this time. */
const ANIMATION_MS = 400;
const THEME_RENDER_MS = 100;

/** Returns one line for each contrast failure or unlabeled control on the page. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page to merge the results of frames, and there are none.
    .setLegacyMode()
    .withRules([
      'color-contrast',
      'label',
      'select-name',
      'button-name',
      'input-button-name',
      'link-name',
      'image-alt',
      'role-img-alt',
      'aria-command-name',
      'aria-input-field-name',
      'aria-progressbar-name',
      'aria-toggle-field-name',
      'nested-interactive',
    ])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.any[0]?.message ?? ''}`),
  );
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(THEME_RENDER_MS);
}

/** Saves `screenshots/<name>-light.png` and `-dark.png`, and checks accessibility in both. */
export async function captureBothThemes(page: Page, name: string, { fullPage = false } = {}) {
  const saveScreenshot = (theme: string) =>
    page.screenshot({ path: `screenshots/${name}-${theme}.png`, fullPage });
  const checkAccessibility = async (theme: string) =>
    expect.soft(await findAccessibilityViolations(page), `${name}, ${theme}`).toEqual([]);

  await page.waitForTimeout(ANIMATION_MS);
  // Both screenshots precede the slower checks, because a snackbar closes within seconds.
  await saveScreenshot('light');
  await setColorScheme(page, 'dark');
  await saveScreenshot('dark');
  await checkAccessibility('dark');
  await setColorScheme(page, 'light');
  await checkAccessibility('light');
}
