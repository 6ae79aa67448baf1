import { MINUTE } from '@arengo/contract/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { serverClock } from '../api/serverClock';

/** The server's time in milliseconds, renewed at the given interval. */
export function useNow(interval: number = MINUTE): number {
  const [now, setNow] = useState(serverClock.now);

  useEffect(() => {
    const tick = (): void => setNow(serverClock.now());
    const timer = setInterval(tick, interval);
    const stopFollowing = serverClock.onShift(tick);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      stopFollowing();
      appState.remove();
    };
  }, [interval]);

  return now;
}
