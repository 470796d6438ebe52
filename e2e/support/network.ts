/** Stubs API responses for one page. The latest stub of a path takes precedence. */
import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** `path` is a URL pathname, without its query. */
function createPathMatcher(path: string) {
  return (url: URL) => url.origin === API_URL && url.pathname === path;
}

/** Leaves requests to `path` without a response. */
export async function stallRequests(page: Page, path: string) {
  await page.route(createPathMatcher(path), () => {});
}

export async function failRequests(
  page: Page,
  path: string,
  status = 500,
  code = 'internal_error',
) {
  await page.route(createPathMatcher(path), (route) =>
    route.fulfill({
      status,
      json: { code, message: `Stubbed ${status} response.` },
      // Without X-Server-Time, the app attributes a response to a proxy.
      headers: {
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Expose-Headers': 'X-Server-Time',
        'X-Server-Time': String(Date.now()),
      },
    }),
  );
}

/** Replaces the body of the server's responses for `path` with the result of `transform`. */
export async function transformResponses<Body>(
  page: Page,
  path: string,
  transform: (body: Body) => object,
) {
  await page.route(createPathMatcher(path), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}

/** Makes the API unreachable. Unlike `setOffline`, this lets the page reload from Metro. */
export async function disconnectApi(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
}

/** Removes every stub, and sends the event of a phone that regains its network. */
export async function reconnectApi(page: Page) {
  await page.unrouteAll();
  await page.evaluate(() => dispatchEvent(new Event('online')));
}
