import createClient, { type Client } from 'openapi-fetch';

import { ApiError, ConnectionError } from './errors';
import type { paths } from './generated/schema';
import type { ErrorResponse } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

interface CallResult<Data> {
  data?: Data;
  error?: ErrorResponse;
  response: Response;
}

type Call<Data> = (http: Client<paths>, signal: AbortSignal) => Promise<CallResult<Data>>;

export interface ApiClient {
  /** Resolves to the response body. Rejects with `ApiError` or `ConnectionError`. */
  send<Data>(call: Call<Data>, timeoutMs?: number): Promise<Data>;
}

export interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  onUnauthorized: () => void;
  onServerResponse: (serverTimeMs: number) => void;
  onConnectionError: () => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = createClient<paths>({ baseUrl: options.baseUrl });
  http.use({
    onRequest({ request }) {
      const token = options.getToken();
      if (token) request.headers.set('Authorization', `Bearer ${token}`);
    },
    // Runs before the body is read, so that a slow download does not skew the clock offset.
    onResponse({ response }) {
      const serverTime = response.headers.get('X-Server-Time') ?? '';
      // A proxy's error page or a captive portal lacks the header. Its status means nothing here.
      if (!/^\d+$/.test(serverTime)) throw new Error('X-Server-Time is missing or invalid.');
      options.onServerResponse(Number(serverTime));
    },
  });

  async function callServer<Data>(call: Call<Data>, timeoutMs: number): Promise<CallResult<Data>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await call(http, controller.signal);
    } catch (cause) {
      options.onConnectionError();
      throw new ConnectionError(cause);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async send<Data>(call: Call<Data>, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<Data> {
      const { data, error, response } = await callServer(call, timeoutMs);
      if (response.ok) return data as Data;
      if (response.status === 401) options.onUnauthorized();
      if (error?.code === undefined) throw new ConnectionError(error);
      throw new ApiError(response.status, error);
    },
  };
}
