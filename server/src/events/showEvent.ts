import {
  changesBetween,
  type MovementEvent,
  type TimeAndPlace,
} from '@arengo/contract/events';
import { createFormatter, type Instant } from '@arengo/contract/time';
import { getTableColumns } from 'drizzle-orm';
import { events, type EventRow } from './tables';

const { description: _description, ...columns } = getTableColumns(events);

/** An event without its long text, as it travels with each ticket. */
export const eventOutline = columns;
export type EventOutline = Omit<EventRow, 'description'>;

type Times = 'starts_at' | 'ends_at';

export function showEvent<Row extends EventOutline>(
  event: Row,
): Row & Pick<MovementEvent, 'seats_left'> {
  return {
    ...event,
    seats_left:
      event.capacity === null ? null : event.capacity - event.seats_taken,
  };
}

export function timeAndPlaceOf(
  event: Pick<EventRow, keyof TimeAndPlace>,
): TimeAndPlace {
  return {
    starts_at: event.starts_at.toISOString(),
    ends_at: event.ends_at.toISOString(),
    venue: event.venue,
    city: event.city,
  };
}

export function withDates<Fields extends Record<Times, Instant>>(
  fields: Fields,
): Omit<Fields, Times> & Record<Times, Date> {
  return {
    ...fields,
    starts_at: new Date(fields.starts_at),
    ends_at: new Date(fields.ends_at),
  };
}

const ANY_READER = createFormatter('en', 'UTC');

export function hasMoved(was: TimeAndPlace, now: TimeAndPlace): boolean {
  const { time, place } = changesBetween(was, now, ANY_READER);
  return Boolean(time ?? place);
}
