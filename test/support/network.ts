import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { JSON_HEADERS } from './creator';
import { SERVER_URL } from './server';

export interface ProxiedRequest {
  method: string;
  path: string;
  authorization: string | undefined;
  body: string;
}

export interface ProxiedResponse {
  status: number;
  body: string;
  serverTime: string;
}

/** Handles one request. `forward` sends it to the real server. Null drops the connection. */
export type Interceptor = (
  request: ProxiedRequest,
  forward: (overrides?: Partial<ProxiedRequest>) => Promise<ProxiedResponse>,
) => Promise<ProxiedResponse | null>;

export function createErrorResponse(status: number, code: string): ProxiedResponse {
  return { status, body: JSON.stringify({ code, message: code }), serverTime: String(Date.now()) };
}

async function readRequest(message: IncomingMessage): Promise<ProxiedRequest> {
  const { method = 'GET', url = '/', headers } = message;
  return { method, path: url, authorization: headers.authorization, body: await readText(message) };
}

async function forwardRequest(
  serverUrl: string,
  request: ProxiedRequest,
): Promise<ProxiedResponse> {
  const { method, path, authorization, body } = request;
  const response = await fetch(serverUrl + path, {
    method,
    headers: { ...JSON_HEADERS, ...(authorization && { authorization }) },
    body: body || undefined,
  });
  const serverTime = response.headers.get('X-Server-Time')!;
  return { status: response.status, body: await response.text(), serverTime };
}

export type Network = Awaited<ReturnType<typeof startNetwork>>;

/** A loopback proxy between one phone and the server, which records traffic and injects faults. */
export async function startNetwork(serverUrl = SERVER_URL) {
  const exchanges: { request: ProxiedRequest; response: ProxiedResponse | null }[] = [];
  const networkListeners = new Set<(hasNetwork: boolean) => void>();
  let interceptor: Interceptor | null = null;
  let hasNetwork = true;

  const proxy = createServer(async (message, outgoing) => {
    const request = await readRequest(message).catch(() => null);
    if (!request || !hasNetwork) return void outgoing.destroy();
    const forward = (overrides = {}) => forwardRequest(serverUrl, { ...request, ...overrides });
    const response = await (interceptor?.(request, forward) ?? forward());
    exchanges.push({ request, response });
    if (!response) return void outgoing.destroy();
    outgoing.writeHead(response.status, {
      ...JSON_HEADERS,
      'X-Server-Time': response.serverTime,
    });
    outgoing.end(response.body);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    exchanges,
    setInterceptor(newInterceptor: Interceptor | null) {
      interceptor = newInterceptor;
    },
    /** False is airplane mode: requests fail and the phone is told. */
    setHasNetwork(value: boolean) {
      hasNetwork = value;
      for (const listener of networkListeners) listener(value);
    },
    subscribeToNetwork(listener: (hasNetwork: boolean) => void) {
      networkListeners.add(listener);
      listener(hasNetwork);
      return () => void networkListeners.delete(listener);
    },
    async close() {
      proxy.close().closeAllConnections();
      await once(proxy, 'close');
    },
  };
}
