import { mkdir, writeFile } from 'node:fs/promises';

import { request } from '@playwright/test';

import { APP_URL, BUNDLE_FILE, OUTPUT_DIRECTORY } from './environment';

const BUNDLE_TIMEOUT_MS = 300_000;

/** Saves the bundle for the tests to load, because Metro takes seconds to serve it each time. */
export default async function saveBundle() {
  const context = await request.newContext({ baseURL: APP_URL });
  const html = await (await context.get('/')).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)![1];
  const response = await context.get(bundlePath, {
    timeout: BUNDLE_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(BUNDLE_FILE, await response.body());
  await context.dispose();
}
