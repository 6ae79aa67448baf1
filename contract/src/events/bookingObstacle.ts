import type { Instant } from '../time';
import type { MovementEvent } from './event';

export type BookingObstacle =
  'event_cancelled' | 'event_started' | 'members_only' | 'event_full';

/** The first rule that stands between a person and a seat, as a key of `eventProblems`. */
export function bookingObstacle(
  event: Pick<MovementEvent, 'status' | 'members_only' | 'seats_left'> & {
    starts_at: Instant;
  },
  isMember: boolean,
  now: Instant,
): BookingObstacle | undefined {
  if (event.status === 'cancelled') return 'event_cancelled';
  if (new Date(event.starts_at) <= new Date(now)) return 'event_started';
  if (event.members_only && !isMember) return 'members_only';
  return event.seats_left === 0 ? 'event_full' : undefined;
}
