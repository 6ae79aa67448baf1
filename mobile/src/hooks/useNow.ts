import { MINUTE } from '@arengo/contract/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { serverClock } from '../api/serverClock';

/** Returns the server's time in milliseconds, updated every `interval` milliseconds. */
export function useNow(interval: number = MINUTE): number {
  const [now, setNow] = useState(serverClock.now);
  const [initialOffset] = useState(serverClock.getOffset);

  useEffect(() => {
    const updateNow = (): void => setNow(serverClock.now());
    const timer = setInterval(updateNow, interval);
    const unsubscribe = serverClock.onShift(updateNow);
    const appState = AppState.addEventListener('change', updateNow);
    // A response can change the offset between the first render and this subscription.
    if (serverClock.getOffset() !== initialOffset) updateNow();
    return () => {
      clearInterval(timer);
      unsubscribe();
      appState.remove();
    };
  }, [interval, initialOffset]);

  return now;
}
