import { sql } from 'drizzle-orm';
import { ticketBooked } from '../eventNotices/kinds/ticketBooked';
import { eventOutline } from '../events/showEvent';
import { events } from '../events/tables';
import { insertNotices } from '../notifications/notify';
import { prepared } from '../platform/database/prepared';
import { tickets } from './tables';
import { isLive, isUnpaid } from './ticketStates';

const eventId = sql`${sql.placeholder('eventId')}::uuid`;
const userId = sql`${sql.placeholder('userId')}::uuid`;
const now = sql`${sql.placeholder('now')}::timestamptz`;

const STEPS = {
  held: sql`
    select * from tickets
    where event_id = ${eventId} and user_id = ${userId} and ${isLive}`,

  // Read only for a members-only event. The lock makes a revocation wait, and so find this ticket.
  membership: sql`
    select from memberships
    where user_id = ${userId} and year = ${sql.placeholder('year')} and status = 'active'
    for share`,

  overdue: sql`
    select from tickets
    where event_id = ${eventId} and ${isUnpaid} and hold_expires_at <= ${now}`,

  seat: sql`
    update events set seats_taken = seats_taken + 1
    where id = ${eventId} and status = 'published' and starts_at > ${now}
      and (capacity is null or seats_taken < capacity)
      and (not members_only or exists (table membership))
      and not exists (table held)
    returning *`,

  // No ON CONFLICT: a duplicate has to fail, or the seat counted above would stay taken.
  booked: sql`
    insert into tickets (event_id, user_id, qr_token, price_cents, status, booked_at, hold_expires_at)
    select id, ${userId}, ${sql.placeholder('qrToken')}, price_cents,
      case when price_cents = 0 then 'valid' else 'pending_payment' end,
      case when price_cents = 0 then ${now} end,
      case when price_cents > 0 then ${sql.placeholder('holdUntil')}::timestamptz end
    from seat
    returning *`,

  confirmation: insertNotices(ticketBooked, {
    from: sql`booked where status = 'valid'`,
    userId: sql`user_id`,
    subjectId: sql`id`,
    sendAt: now,
  }),

  answered: sql`
    delete from seat_requests
    where event_id = ${eventId} and user_id = ${userId} and exists (table booked)`,

  // A statement doesn't see its own writes, so these two stand for the tables as it leaves them.
  events: sql`
    table seat
    union all select * from events where id = ${eventId} and not exists (table seat)`,
  tickets: sql`table booked union all table held`,
};

/**
 * The whole of a booking, so that the event's row is locked for no round trip.
 * For a person who has a ticket, or an event that is full, it writes nothing.
 */
export const bookingStatement = prepared((db) =>
  db
    .with(
      ...Object.entries(STEPS).map(([name, step]) =>
        db.$with(name, {}).as(step),
      ),
    )
    .select({
      event: eventOutline,
      ticket: tickets,
      isMember: sql<boolean>`${events.members_only} and exists (table membership)`,
      hasOverdueHolds: sql<boolean>`${tickets.id} is null and exists (table overdue)`,
    })
    .from(events)
    .leftJoin(tickets, sql`true`)
    .prepare('book_seat'),
);
