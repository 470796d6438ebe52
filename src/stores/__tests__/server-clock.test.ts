import { loadServerClock } from '@/src/stores/server-clock';
import { createFakeStorage } from '@/test/support/storage';

beforeEach(() => jest.useFakeTimers({ now: 1_000_000 }));
afterEach(() => jest.useRealTimers());

function loadClock() {
  return loadServerClock({ storage: createFakeStorage(new Map()), onStorageError() {} });
}

test("the time advances from the last response, whatever the phone's clock shows", async () => {
  const clock = await loadClock();

  clock.recordServerTime(5_000);
  jest.advanceTimersByTime(300);

  expect(clock.getTimeMs()).toBe(5_300);
});

test("the time stays after the last response when the phone's clock is set back", async () => {
  const clock = await loadClock();

  clock.recordServerTime(5_000);
  jest.setSystemTime(0);

  expect(clock.getTimeMs()).toBe(5_001);
});

test('a response that arrives out of order does not move the time before a later one', async () => {
  const clock = await loadClock();

  clock.recordServerTime(5_000);
  clock.recordServerTime(4_000);

  expect(clock.getTimeMs()).toBe(5_001);
});
