import type { Locator, Page } from '@playwright/test';

import {
  createCreator,
  type Creator,
  type CreatorOptions,
  serializeAuthRecord,
} from '../../test/support/creator';
import { API_URL } from './environment';

export const PHONE = {
  viewport: { width: 390, height: 800 },
  deviceScaleFactor: 2,
  hasTouch: true,
};

/** Sets `localStorage` values before the app first loads. A reload keeps the app's own changes. */
export async function prepareStorage(page: Page, values: Record<string, string>) {
  await page.addInitScript(
    (entries) => {
      if (localStorage.getItem('dev.apiUrl') !== null) return;
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    Object.entries({ 'dev.apiUrl': API_URL, ...values }),
  );
}

/** Creates an account and makes `page` open signed in to it. */
export async function signInNewCreator(page: Page, options?: CreatorOptions): Promise<Creator> {
  const creator = await createCreator(API_URL, options);
  await prepareStorage(page, { 'dev.token': creator.token, auth: serializeAuthRecord(creator) });
  return creator;
}

/** Changes one of the settings that `dev/browser-services.ts` lists. */
export async function setDevSetting(page: Page, name: string, value: string) {
  await page.evaluate(([key, text]) => localStorage.setItem(key, text), [`dev.${name}`, value]);
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByTestId(`tab-${name}`).click();
}
