import { MINUTE, SECOND, after } from '@arengo/contract/time';

/** Looking this often costs one index probe, and spares every cause a wake-up call. */
export const POLL_MS = SECOND / 6;

/** Five seconds after the first failure, doubling up to half an hour. */
export function nextTry(now: Date, earlierFailures: number): Date {
  return after(now, Math.min(5 * SECOND * 2 ** earlierFailures, 30 * MINUTE));
}
