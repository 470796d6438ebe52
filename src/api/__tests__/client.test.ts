import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApiClient } from '@/src/api/client';
import { ApiError, ConnectionError } from '@/src/api/errors';

const SERVER_HEADERS = { 'Content-Type': 'application/json', 'X-Server-Time': '1700000000000' };
const TIMEOUT_MS = 50;

let server;

afterEach(async () => {
  server.close().closeAllConnections();
  await once(server, 'close');
});

async function startClient(handleRequest) {
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const options = {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    getToken: () => 'token',
    onUnauthorized: jest.fn(),
    onServerResponse: jest.fn(),
    onConnectionError: jest.fn(),
  };
  const api = createApiClient(options);
  const sendRequest = (timeoutMs?: number) =>
    api.send((http, signal) => http.GET('/profile', { signal }), timeoutMs);
  return { ...options, sendRequest };
}

function createHandler(status, body, headers = SERVER_HEADERS) {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

test('a request carries the bearer token and resolves to the response body', async () => {
  const client = await startClient((request, response) =>
    response.writeHead(200, SERVER_HEADERS).end(JSON.stringify(request.headers)),
  );

  expect(await client.sendRequest()).toMatchObject({ authorization: 'Bearer token' });
});

test('the server time is reported before the body arrives', async () => {
  const client = await startClient((_request, response) => {
    client.onServerResponse.mockImplementation(() => response.end('{}'));
    response.writeHead(200, SERVER_HEADERS).flushHeaders();
  });

  await client.sendRequest();

  expect(client.onServerResponse).toHaveBeenCalledWith(1_700_000_000_000);
});

test("the server's error body becomes an ApiError", async () => {
  const body = { code: 'invalid_input', message: 'Invalid.' };
  const client = await startClient(createHandler(422, JSON.stringify(body)));

  const error = await client.sendRequest().catch((cause) => cause);

  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({ status: 422, ...body });
});

test('a 401 from the server calls onUnauthorized', async () => {
  const client = await startClient(createHandler(401, '{"code":"unauthorized","message":""}'));

  await expect(client.sendRequest()).rejects.toBeInstanceOf(ApiError);
  expect(client.onUnauthorized).toHaveBeenCalledTimes(1);
});

test.each([
  ['no response', () => {}],
  [
    'an unfinished body',
    (_request, response) => response.writeHead(200, SERVER_HEADERS).write('{'),
  ],
])('%s times out as a ConnectionError', async (_name, handleRequest) => {
  const client = await startClient(handleRequest);

  await expect(client.sendRequest(TIMEOUT_MS)).rejects.toBeInstanceOf(ConnectionError);
  expect(client.onConnectionError).toHaveBeenCalledTimes(1);
});

test.each([
  ["a captive portal's page", 200, '<html>Sign in</html>', {}],
  ["a proxy's 401", 401, '{"code":"unauthorized"}', {}],
  ["a proxy's 404", 404, '{"code":"not_found"}', {}],
  ['an invalid X-Server-Time', 200, '{}', { 'X-Server-Time': 'soon' }],
])('%s is a ConnectionError with no other effect', async (_name, status, body, headers) => {
  const client = await startClient(createHandler(status, body, headers));

  await expect(client.sendRequest()).rejects.toBeInstanceOf(ConnectionError);
  expect(client.onConnectionError).toHaveBeenCalledTimes(1);
  expect(client.onUnauthorized).not.toHaveBeenCalled();
  expect(client.onServerResponse).not.toHaveBeenCalled();
});

test("a 404 without the server's error body is a ConnectionError", async () => {
  const client = await startClient(createHandler(404, 'Not Found'));

  await expect(client.sendRequest()).rejects.toBeInstanceOf(ConnectionError);
});
