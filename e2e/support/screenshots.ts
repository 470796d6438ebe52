import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Sheets and dialogs finish their opening animation within this time. */
const ANIMATION_MS = 400;

/** Returns one line for each contrast failure or unlabeled control on the page. */
async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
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

/** Saves `screenshots/<name>-light.png` and `-dark.png`, and checks accessibility in both. */
export async function captureBothThemes(page: Page, name: string, { fullPage = false } = {}) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png`, fullPage });
    expect.soft(await findAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}
