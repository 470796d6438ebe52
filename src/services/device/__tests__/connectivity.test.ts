import { setImmediate as flushPromises } from 'node:timers/promises';

import { getNetworkStateAsync } from 'expo-network';

import { connectivity } from '@/src/services/device/connectivity';

const WIFI = { type: 'WIFI', isConnected: true };
const NONE = { type: 'NONE', isConnected: false };
const UNKNOWN = { type: 'UNKNOWN', isConnected: false };
const mockListeners = new Set();

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener(listener) {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
}));

function emitState(state) {
  mockListeners.forEach((listener) => listener(state));
}

function subscribe() {
  const values = [];
  const unsubscribe = connectivity.subscribeToNetwork((value) => values.push(value));
  return { values, unsubscribe };
}

beforeEach(() => {
  mockListeners.clear();
  getNetworkStateAsync.mockResolvedValue(WIFI);
});

test('reports the current state and then each change', async () => {
  const { values } = subscribe();
  await flushPromises();

  emitState(NONE);
  emitState(WIFI);

  expect(values).toEqual([true, false, true]);
});

test('discards an initial state that arrives after a change', async () => {
  const { values } = subscribe();

  emitState(NONE);
  await flushPromises();

  expect(values).toEqual([false]);
});

test('treats an unknown transport as a network', () => {
  const { values } = subscribe();

  emitState(UNKNOWN);

  expect(values).toEqual([true]);
});

test('assumes a network when the lookup fails', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('Lookup failed'));

  const { values } = subscribe();
  await flushPromises();

  expect(values).toEqual([true]);
});

test('reports nothing after unsubscribing', async () => {
  const { values, unsubscribe } = subscribe();

  unsubscribe();
  emitState(NONE);
  await flushPromises();

  expect(values).toEqual([]);
});
