import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` whenever the app enters or leaves the foreground. */
export function useForegroundChange(listener: (isForeground: boolean) => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      notifyListener(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

/** Returns the time, in milliseconds, at which the app last entered the foreground. */
export function useForegroundTime(): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useForegroundChange((isForeground) => isForeground && setTimeMs(Date.now()));
  return timeMs;
}
