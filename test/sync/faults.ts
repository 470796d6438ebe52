import { createErrorResponse, type ProxiedRequest } from '@/test/support/network';

import { type SyncApp, waitUntil } from './sync-app';

export function listRequests(app: SyncApp, method: string): ProxiedRequest[] {
  return app.phone.network.exchanges
    .map(({ request }) => request)
    .filter((request) => request.method === method && request.path !== '/health');
}

/** Answers every request with `method` with an error, without forwarding it. */
export function failRequests(app: SyncApp, method: string, status: number, code: string) {
  app.phone.network.setInterceptor(async (request, forward) =>
    request.method === method ? createErrorResponse(status, code) : forward(),
  );
}

/** The server handles the next request with `method`, whose response then waits for `release`. */
export function delayNextResponse(app: SyncApp, method: string) {
  const { network } = app.phone;
  let resume: (() => void) | undefined;
  network.setInterceptor(async (request, forward) => {
    if (request.method !== method) return forward();
    network.setInterceptor(null);
    const response = await forward();
    await new Promise<void>((resolve) => (resume = resolve));
    return response;
  });
  return {
    waitUntilHandled: () => waitUntil(() => resume),
    /** Resolves after the app has received the response, and then that of a later request. */
    async release() {
      const recordServerTime = jest.spyOn(app.stores.serverClock, 'recordServerTime');
      resume();
      await waitUntil(() => recordServerTime.mock.calls.length > 0);
      recordServerTime.mockRestore();
      await fetch(`${network.url}/health`).then((response) => response.text());
    },
  };
}

/** The server handles the next request with `method`, and its response never arrives. */
export function dropNextResponse(app: SyncApp, method: string) {
  const { network } = app.phone;
  network.setInterceptor(async (request, forward) => {
    if (request.method !== method) return forward();
    network.setInterceptor(null);
    await forward();
    return null;
  });
}

export function waitUntilUnreachable(app: SyncApp) {
  return waitUntil(() => !app.stores.connection.getState().isServerReachable);
}

/** Switches the network off and on, which ends the probe interval and the retry delay. */
export function reconnect(app: SyncApp) {
  app.phone.network.setHasNetwork(false);
  app.phone.network.setHasNetwork(true);
}

/** Makes the server reject the token of the next request. */
export function expireSession(app: SyncApp) {
  const { network } = app.phone;
  network.setInterceptor((_request, forward) => {
    network.setInterceptor(null);
    return forward({ authorization: 'Bearer expired' });
  });
}
