import type { Locator, Page } from '@playwright/test';

import { getButton, getText } from './app';
import { disconnectApi, failRequests, stallRequests } from './network';
import { captureBothThemes } from './screenshots';

/** Waits for `marker`, a text or an element that identifies the state, and captures it on screen. */
export async function captureState(page: Page, name: string, marker: string | RegExp | Locator) {
  const isText = typeof marker === 'string' || marker instanceof RegExp;
  await (isText ? getText(page, marker) : marker).scrollIntoViewIfNeeded();
  await captureBothThemes(page, name);
}

export function getLoadingIndicator(page: Page): Locator {
  return page.getByRole('progressbar', { name: 'Loading' }).first();
}

/**
 * Captures `<prefix>loading`, `<prefix>error` and `<prefix>offline-uncached` for the screen at
 * `screenPath`, whose data comes from `apiPath`.
 */
export async function captureQueryStates(
  page: Page,
  prefix: string,
  { screenPath, apiPath }: { screenPath: string; apiPath: string },
) {
  await stallRequests(page, apiPath);
  await page.goto(screenPath);
  await captureState(page, `${prefix}loading`, getLoadingIndicator(page));

  await failRequests(page, apiPath);
  await page.reload();
  await captureState(page, `${prefix}error`, 'Couldn’t load this');

  await disconnectApi(page);
  await getButton(page, 'Retry').first().click();
  await captureState(page, `${prefix}offline-uncached`, 'Needs a connection');
}

export function getBusyButton(page: Page): Locator {
  return page.locator('[aria-busy="true"]');
}
