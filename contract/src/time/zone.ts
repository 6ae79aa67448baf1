import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { DAY, SECOND, type Instant } from './durations';

dayjs.extend(utc);

// dayjs's own zone plugin keeps the offset of the starting day through
// arithmetic and leans on the device's zone, so offsets come from Intl.
const clockFaces = new Map<string, Intl.DateTimeFormat>();

function clockFace(timeZone: string): Intl.DateTimeFormat {
  const face =
    clockFaces.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  clockFaces.set(timeZone, face);
  return face;
}

function offsetAt(time: number, timeZone: string): number {
  const [month = 0, day, year = 0, hour = 0, minute, second] = clockFace(
    timeZone,
  )
    .format(time)
    .split(/\D+/)
    .map(Number);
  // Some engines call midnight 24:00.
  const wall = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wall - Math.floor(time / SECOND) * SECOND;
}

/** What a clock on the wall shows in that zone. `instantOf` turns it back. */
export function wallClock(instant: Instant, timeZone: string): Dayjs {
  const time = new Date(instant).getTime();
  return dayjs.utc(time + offsetAt(time, timeZone));
}

/**
 * The instant at which the zone's clocks show `wall` (a `wallClock` value, or
 * text such as `2027-03-13T10:00`). A time that occurs twice means the first,
 * and one that the change to summer time skips moves forward.
 */
export function instantOf(wall: Dayjs | string, timeZone: string): Date {
  const shown = dayjs.utc(wall).valueOf();
  const byEarlierOffset = shown - offsetAt(shown - DAY, timeZone);
  const byLaterOffset = shown - offsetAt(shown + DAY, timeZone);
  const match = [byEarlierOffset, byLaterOffset].find(
    (time) => time + offsetAt(time, timeZone) === shown,
  );
  return new Date(match ?? byEarlierOffset);
}

/** The calendar day in that zone, as `YYYY-MM-DD`. */
export function dayOf(instant: Instant, timeZone: string): string {
  return wallClock(instant, timeZone).format('YYYY-MM-DD');
}
