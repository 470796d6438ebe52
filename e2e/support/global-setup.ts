import { request } from '@playwright/test';

import { APP_URL } from './environment';

const BUNDLE_TIMEOUT_MS = 300_000;

/** Has Metro build the bundle, which keeps that time out of the first test's timeout. */
export default async function buildBundle() {
  const context = await request.newContext({ baseURL: APP_URL });
  const html = await (await context.get('/')).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)![1];
  await context.get(bundlePath, { timeout: BUNDLE_TIMEOUT_MS, failOnStatusCode: true });
  await context.dispose();
}
