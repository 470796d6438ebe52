import type { Locator, Page } from '@playwright/test';

import { API_URL } from './environment';
import {
  createCreator,
  type Creator,
  type CreatorOptions,
  serializeAuthRecord,
} from '../../test/support/creator';

// TypeScript's DOM library lacks Chromium's Navigation API.
type NavigateEvent = Event & { destination: { url: string } };
declare const navigation: {
  addEventListener(
    type: 'navigate',
    listener: (event: NavigateEvent) => void,
    options: object,
  ): void;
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

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export function getCheckbox(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

/** Returns the first visible match. Screens below the current one stay in the document. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getEntryCard(page: Page, brandName: string): Locator {
  return page.getByTestId(`entry-${brandName}`).filter({ visible: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByTestId(`tab-${name}`).click();
}

export async function selectStage(page: Page, stage: string) {
  await getRadio(page, new RegExp(`^${stage},`)).click();
}

export async function selectEntryOption(page: Page, brandName: string, option: string) {
  await getButton(page, `Options for ${brandName}`).click();
  await getButton(page, new RegExp(option)).click();
}

export async function openBrandScreen(
  page: Page,
  creator: Creator,
  route: 'brand' | 'edit-brand' | 'entry' | 'win',
  brandName: string,
) {
  await page.goto(`/${route}/${(await creator.findBrand(brandName)).id}`);
}

/** Opens the composer from the page of the brand named `brandName`. */
export async function openComposer(page: Page, creator: Creator, brandName: string) {
  await openBrandScreen(page, creator, 'brand', brandName);
  await getButton(page, 'Write pitch').click();
}

/** Clicks Generate and waits for the editor. */
export async function generateEmail(page: Page) {
  await getButton(page, 'Generate').click();
  await getField(page, 'Subject').waitFor();
}

/** Clicks "Open in mail app" and returns its URL. No mail program starts. */
export async function captureMailtoUrl(page: Page): Promise<URL> {
  const state = await page.evaluateHandle(() => ({
    url: new Promise<string>((resolve) => {
      const listener = (event: NavigateEvent) => {
        event.preventDefault();
        resolve(event.destination.url);
      };
      navigation.addEventListener('navigate', listener, { once: true });
    }),
  }));
  await getButton(page, 'Open in mail app').click();
  return new URL(await state.evaluate(({ url }) => url));
}
