import { onlineManager } from '@tanstack/react-query';

import { createConnectionStore } from '@/src/stores/connection-store';
import { startConnectionMonitor } from '@/src/sync/connection-monitor';

const PROBE_INTERVAL_MS = 4_000;

let stopMonitor;

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  stopMonitor();
  jest.useRealTimers();
  jest.mocked(fetch).mockRestore();
});

/** Starts the monitor with an unreachable server. `probes` holds each request's resolvers. */
function startMonitor({ hasNetwork }) {
  const probes = [];
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(() => new Promise((resolve, reject) => probes.push({ resolve, reject })));
  const connection = createConnectionStore();
  connection.setState({ hasNetwork, isServerReachable: false });
  stopMonitor = startConnectionMonitor(
    { apiUrl: 'http://127.0.0.1', connectivity: { subscribeToNetwork: () => () => {} } },
    { connection, serverClock: { recordServerTime() {} } },
  );
  return probes;
}

function createHealthResponse() {
  return new Response('{}', { headers: { 'X-Server-Time': '1' } });
}

test('an unreachable server is probed until it answers', async () => {
  const probes = startMonitor({ hasNetwork: true });
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
  expect(onlineManager.isOnline()).toBe(false);

  probes[0].resolve(createHealthResponse());
  await jest.advanceTimersByTimeAsync(3 * PROBE_INTERVAL_MS);

  expect(onlineManager.isOnline()).toBe(true);
  expect(probes).toHaveLength(1);
});

test('no probe is sent without a network', async () => {
  const probes = startMonitor({ hasNetwork: false });

  await jest.advanceTimersByTimeAsync(3 * PROBE_INTERVAL_MS);

  expect(probes).toEqual([]);
});

test('an earlier probe that fails late does not undo a later success', async () => {
  const probes = startMonitor({ hasNetwork: true });
  await jest.advanceTimersByTimeAsync(2 * PROBE_INTERVAL_MS);
  probes[1].resolve(createHealthResponse());
  await jest.advanceTimersByTimeAsync(1);

  probes[0].reject(new Error('Timed out.'));
  await jest.advanceTimersByTimeAsync(1);

  expect(onlineManager.isOnline()).toBe(true);
});
