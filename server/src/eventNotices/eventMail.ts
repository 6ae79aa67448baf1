import {
  changesBetween,
  placeOf,
  timeSpanOf,
  type TimeAndPlace,
} from '@arengo/contract/events';
import { ICalAttendeeStatus, ICalCalendarMethod } from 'ical-generator';
import parseAddresses from 'nodemailer/lib/addressparser';
import { calendarEntry } from '../events/calendarEntry';
import { findEvent } from '../events/findEvent';
import { hasMoved, timeAndPlaceOf, withDates } from '../events/showEvent';
import type { EventRow } from '../events/tables';
import { readMovement } from '../movement/readMovement';
import type { NoticeMail, Reader, Wording } from '../notifications/kinds';
import type { Context } from '../platform/context';
import type { Block } from '../platform/mail/letter';
import type { Facts } from './holderNotice';

const TEXTS = {
  en: {
    when: 'When',
    where: 'Where',
    footnote:
      'You get this email because event notifications are on in the app’s settings.',
  },
  it: {
    when: 'Quando',
    where: 'Dove',
    footnote:
      'Ricevi questa email perché nelle impostazioni dell’app sono attive le notifiche sugli eventi.',
  },
};

/** Whatever differs in `was` is shown struck through. */
export function whenAndWhere(
  { language, format }: Reader,
  plan: TimeAndPlace,
  was = plan,
): Block {
  const { time, place } = changesBetween(was, plan, format);
  const { when, where } = TEXTS[language];
  return {
    facts: [
      {
        label: when,
        value: time?.now ?? timeSpanOf(plan, format),
        was: time?.was,
      },
      { label: where, value: placeOf(plan), was: place?.was },
    ],
  };
}

/** A move that the holder has yet to hear of may still be undone. If it stands, its own e-mail raises the version. */
async function eventAsTold(
  { db }: Context,
  { ticket, told }: Facts,
): Promise<EventRow> {
  const event = await findEvent(db, ticket.event_id);
  return event.status === 'published' && hasMoved(told, timeAndPlaceOf(event))
    ? { ...event, ...withDates(told), version: event.version - 1 }
    : event;
}

/** The calendar entry goes as an invitation, since mail programs update and remove only those. */
export async function eventMail(
  context: Context,
  facts: Facts & Wording,
  blocks: Block[],
): Promise<NoticeMail> {
  const { title, language, holder } = facts;
  const event = await eventAsTold(context, facts);
  const movement = await readMovement(context);
  const [sender] = parseAddresses(context.settings.MAIL_FROM, {
    flatten: true,
  });
  const method =
    event.status === 'cancelled'
      ? ICalCalendarMethod.CANCEL
      : ICalCalendarMethod.REQUEST;
  const content = calendarEntry(event, method, {
    // The format has no way to write a double quote in a name.
    organizer: sender && {
      name: movement.name.replaceAll('"', ''),
      email: sender.address,
    },
    attendees: holder.email
      ? [
          {
            email: holder.email,
            status: ICalAttendeeStatus.ACCEPTED,
            rsvp: false,
          },
        ]
      : [],
  });
  return {
    subject: `${title}: ${event.title}`,
    heading: title,
    blocks,
    footnote: TEXTS[language].footnote,
    icalEvent: { method, content, filename: 'event.ics' },
  };
}
