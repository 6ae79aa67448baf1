import type { Reminder, User } from '../accounts';
import type { Language } from '../core';
import { placeOf, type MovementEvent } from '../events';
import {
  HOUR,
  MINUTE,
  after,
  instantOf,
  wallClock,
  type Formatter,
  type Instant,
} from '../time';
import type { Ticket } from './ticket';

const EVENING_HOUR = 18;

export function reminderTime(
  reminder: Reminder,
  startsAt: Instant,
  timeZone: string,
): Date {
  if (reminder === 'half_hour') return after(startsAt, -30 * MINUTE);
  if (reminder === 'two_hours') return after(startsAt, -2 * HOUR);
  const start = wallClock(startsAt, timeZone);
  return instantOf(
    reminder === 'week_before'
      ? start.subtract(1, 'week')
      : start.subtract(1, 'day').startOf('day').hour(EVENING_HOUR),
    timeZone,
  );
}

export interface PlannedReminder {
  reminder: Reminder;
  at: Date;
}

/** Every reminder that a ticket calls for as things stand, earliest first. Some may lie in the past. */
export function planReminders(
  ticket: Pick<Ticket, 'status' | 'reminders'> & {
    booked_at: Instant | null;
    event: Pick<MovementEvent, 'status'> & { starts_at: Instant };
  },
  holder: Pick<User, 'notif_prefs' | 'usual_reminders'>,
  timeZone: string,
): PlannedReminder[] {
  if (
    !holder.notif_prefs.events ||
    ticket.status !== 'valid' ||
    ticket.event.status === 'cancelled'
  )
    return [];
  return [...new Set(ticket.reminders ?? holder.usual_reminders)]
    .map((reminder) => ({
      reminder,
      at: reminderTime(reminder, ticket.event.starts_at, timeZone),
    }))
    .filter(({ at }) => at > new Date(ticket.booked_at ?? 0))
    .sort((one, other) => one.at.getTime() - other.at.getTime());
}

/** It gives the day and hour, never "in 2 hours", since a phone may show it late. */
export function wordReminder(
  event: Pick<MovementEvent, 'title' | 'venue' | 'city'> & {
    starts_at: Instant;
  },
  language: Language,
  format: Formatter,
): { title: string; body: string } {
  return {
    title: { en: 'Reminder', it: 'Promemoria' }[language],
    body: `${event.title}, ${format.instant(event.starts_at, 'weekdayDateTime')}. ${placeOf(event)}.`,
  };
}
