import { loadPersistedStore, type PersistenceOptions } from './persistence';

export interface ServerClock {
  recordServerTime(serverTimeMs: number): void;
  /** The phone's time corrected by the last known offset, and later than the last response. */
  getTimeMs(): number;
}

export async function loadServerClock(persistence: PersistenceOptions): Promise<ServerClock> {
  const store = await loadPersistedStore(
    'server-clock',
    { offsetMs: 0, lastServerTimeMs: 0 },
    persistence,
  );
  return {
    recordServerTime(serverTimeMs) {
      store.setState(({ lastServerTimeMs }) => ({
        offsetMs: serverTimeMs - Date.now(),
        // Responses can arrive out of order.
        lastServerTimeMs: Math.max(lastServerTimeMs, serverTimeMs),
      }));
    },
    getTimeMs() {
      const { offsetMs, lastServerTimeMs } = store.getState();
      return Math.max(Date.now() + offsetMs, lastServerTimeMs + 1);
    },
  };
}
