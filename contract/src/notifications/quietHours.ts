import { instantOf, wallClock, type Instant } from '../time';

export const QUIET_HOURS = { from: 22, until: 8 };

/** When the quiet hours around `now` end. By day there are none. */
export function quietHoursEnd(
  now: Instant,
  timeZone: string,
): Date | undefined {
  const wall = wallClock(now, timeZone);
  const isEvening = wall.hour() >= QUIET_HOURS.from;
  if (!isEvening && wall.hour() >= QUIET_HOURS.until) return undefined;
  const morning = wall
    .startOf('day')
    .add(isEvening ? 1 : 0, 'day')
    .hour(QUIET_HOURS.until);
  return instantOf(morning, timeZone);
}
