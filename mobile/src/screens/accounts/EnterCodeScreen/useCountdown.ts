import { SECOND } from '@arengo/contract/time';
import { useState } from 'react';
import { serverClock } from '../../../api/serverClock';
import { useNow } from '../../../hooks/useNow';

export function useCountdown(
  initial = { from: 0, seconds: 0 },
): [secondsLeft: number, start: (seconds: number) => void] {
  const [{ from, seconds }, setCountdown] = useState(initial);
  // The last tick may be older than the start.
  const elapsed = Math.max(0, useNow(SECOND) - from) / SECOND;
  return [
    Math.max(0, Math.ceil(seconds - elapsed)),
    (length) => setCountdown({ from: serverClock.now(), seconds: length }),
  ];
}
