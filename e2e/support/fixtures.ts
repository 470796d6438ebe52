import { test as base, type BrowserContext, expect } from '@playwright/test';

import { APP_URL, BUNDLE_FILE } from './environment';

export interface AppOptions {
  /** Matches the page errors and console errors that a test causes on purpose. */
  expectedError: RegExp | null;
}

export async function serveSavedBundle(context: BrowserContext) {
  await context.route(`${APP_URL}/index.tsx.bundle?*`, (route) =>
    route.fulfill({ path: BUNDLE_FILE }),
  );
}

/** Runs on a phone-sized touch screen, and fails on any unexpected page error or console error. */
export const test = base.extend<AppOptions & { errorCheck: void }>({
  viewport: { width: 390, height: 800 },
  deviceScaleFactor: 2,
  hasTouch: true,
  actionTimeout: 15_000,
  expectedError: [null, { option: true }],
  context: async ({ context }, runTest) => {
    await serveSavedBundle(context);
    await runTest(context);
  },
  errorCheck: [
    async ({ page, expectedError }, runTest) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      await runTest();
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      expect(errors.filter((error) => !expectedError?.test(error))).toEqual([]);
    },
    { auto: true },
  ],
});
