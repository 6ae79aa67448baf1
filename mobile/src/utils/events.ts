import {
  changesBetween,
  type Change,
  type TimeAndPlace,
} from '@arengo/contract/events';
import type { Ticket } from '@arengo/contract/tickets';
import { wallClock, type Formatter } from '@arengo/contract/time';

/** As much of an event as travels with a ticket. */
export type EventOutline = Ticket['event'];

const FEW_SEATS = 10;
const SMALL_SHARE = 0.2;

export function hasStarted(event: TimeAndPlace, now: number): boolean {
  return Date.parse(event.starts_at) <= now;
}

export function hasEnded(event: TimeAndPlace, now: number): boolean {
  return Date.parse(event.ends_at) <= now;
}

export function isNearlyFull({ seats_left, capacity }: EventOutline): boolean {
  if (seats_left === null || capacity === null) return false;
  return seats_left <= Math.max(FEW_SEATS, capacity * SMALL_SHARE);
}

export interface EventChange extends Change {
  of: 'time' | 'place';
}

/** For a holder, what has changed since they booked; for anyone else, the last move. */
export function changesOf(
  event: EventOutline,
  ticket: Ticket | undefined,
  format: Formatter,
): EventChange[] {
  // A ticket that has not heard of the move yet still holds the old plan.
  const was = ticket
    ? (ticket.event.moved_from ?? ticket.event)
    : event.moved_from;
  if (!was || event.status === 'cancelled') return [];
  const changes = changesBetween(was, event, format);
  return (['time', 'place'] as const).flatMap((of) =>
    changes[of] ? { of, ...changes[of] } : [],
  );
}

type Period = 'today' | 'thisWeek' | 'thisMonth' | 'thisYear' | 'later';

/** The nearest stretch of the calendar in which an event starts. Weeks end on Sunday. */
export function periodOf(
  event: TimeAndPlace,
  now: number,
  timeZone: string,
): Period {
  const today = wallClock(now, timeZone);
  const start = wallClock(event.starts_at, timeZone);
  const sunday = today.add((7 - today.day()) % 7, 'day');
  if (!start.isAfter(today, 'day')) return 'today';
  if (!start.isAfter(sunday, 'day')) return 'thisWeek';
  if (start.isSame(today, 'month')) return 'thisMonth';
  return start.isSame(today, 'year') ? 'thisYear' : 'later';
}
