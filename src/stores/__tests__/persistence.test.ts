import { loadPersistedStore } from '@/src/stores/persistence';
import { createFakeStorage } from '@/test/support/storage';

test('a corrupt record is reported and yields the initial state', async () => {
  const storage = createFakeStorage(new Map([['counter', '{"state":{"cou']]));
  const onStorageError = jest.fn();

  const store = await loadPersistedStore('counter', { count: 0 }, { storage, onStorageError });

  expect(store.getState()).toEqual({ count: 0 });
  expect(onStorageError).toHaveBeenCalledTimes(1);
});

test('a failed write is reported and the state stays in memory', async () => {
  const storage = createFakeStorage(new Map());
  const onStorageError = jest.fn();
  const store = await loadPersistedStore('counter', { count: 0 }, { storage, onStorageError });
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk is full.'));

  await store.setState({ count: 1 });

  expect(store.getState()).toEqual({ count: 1 });
  expect(onStorageError).toHaveBeenCalledTimes(1);
});
