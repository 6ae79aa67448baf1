import type { TimeAndPlace } from '@arengo/contract/events';
import type { Facts } from './holderNotice';

// When an event moves, the old time counts as much as the new: someone may be about to leave for it.

export function startsBy(plans: TimeAndPlace[], instant: Date): boolean {
  return plans.some(({ starts_at }) => new Date(starts_at) <= instant);
}

/** From then on, word of the event is of no use to this holder. */
export function lastEnd({ event, told }: Facts): Date {
  return new Date(Math.max(event.ends_at.getTime(), Date.parse(told.ends_at)));
}
