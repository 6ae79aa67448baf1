import { getEventCalendar, placeOf } from '@arengo/contract/events';
import ical, {
  ICalCalendarMethod,
  ICalEventClass,
  ICalEventStatus,
  type ICalEventData,
} from 'ical-generator';
import { route } from '../platform/http/route';
import { findEvent } from './findEvent';
import type { EventRow } from './tables';

/** The UID is the event's id and SEQUENCE its version, so a calendar replaces the entry that it has. */
export function calendarEntry(
  event: EventRow,
  method = ICalCalendarMethod.PUBLISH,
  people: Pick<ICalEventData, 'organizer' | 'attendees'> = {},
): string {
  const cancelled = event.status === 'cancelled';
  return ical({
    prodId: '//Arengo//Events//EN',
    method,
    events: [
      {
        ...people,
        id: event.id,
        sequence: event.version,
        start: event.starts_at,
        end: event.ends_at,
        summary: event.title,
        description: event.description,
        location: placeOf(event),
        // Calendars are often shared with colleagues or family.
        class: ICalEventClass.PRIVATE,
        status: cancelled
          ? ICalEventStatus.CANCELLED
          : ICalEventStatus.CONFIRMED,
      },
    ],
  }).toString();
}

export const getEventCalendarRoute = route(
  getEventCalendar,
  async ({ db }, { params, reply }) => {
    const event = await findEvent(db, params.id);
    reply.type('text/calendar; charset=utf-8');
    return calendarEntry(event);
  },
);
