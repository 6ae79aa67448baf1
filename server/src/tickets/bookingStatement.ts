import { sql } from 'drizzle-orm';
import { ticketBooked } from '../eventNotices/kinds/ticketBooked';
import { eventOutline } from '../events/showEvent';
import { events } from '../events/tables';
import { insertNotices } from '../notifications/notify';
import { prepared } from '../platform/database/prepared';
import { tickets } from './tables';
import { isLive, isUnpaid } from './ticketStates';

const eventId = sql`${sql.placeholder('eventId')}::uuid`;
const now = sql`${sql.placeholder('now')}::timestamptz`;
// As subqueries, since PostgreSQL plans anew each time when it can see an array's length.
const userIds = sql`(select ${sql.placeholder('userIds')}::uuid[])`;
const qrTokens = sql`(select ${sql.placeholder('qrTokens')}::text[])`;

const STEPS = {
  asking: sql`
    select * from unnest(${userIds}, ${qrTokens}) with ordinality line (user_id, qr_token, place)`,

  held: sql`
    select * from tickets
    where event_id = ${eventId} and user_id = any(array(select user_id from asking)) and ${isLive}`,

  newcomers: sql`select * from asking where user_id not in (select user_id from held)`,

  // Read only for a members-only event. The lock makes a revocation wait, and so find these tickets.
  members: sql`
    select user_id from memberships
    where user_id = any(array(select user_id from newcomers)) and year = ${sql.placeholder('year')} and status = 'active'
    for share`,

  overdue: sql`
    select from tickets
    where event_id = ${eventId} and ${isUnpaid} and hold_expires_at <= ${now}`,

  // Counting the members locks them all before the event, in the order that a revocation takes.
  locked: sql`
    select capacity, seats_taken, members_only from events
    where id = ${eventId} and status = 'published' and starts_at > ${now}
      and (capacity is null or seats_taken < capacity)
      and case when members_only then (select count(*) > 0 from members) else exists (table newcomers) end
    for no key update`,

  seated: sql`
    select user_id, qr_token from locked, newcomers
    where not members_only or user_id in (table members)
    order by place limit (select capacity - seats_taken from locked)`,

  // The capacity is copied too, since the check constraint is first tried on the row as it was before the lock.
  counted: sql`
    update events set seats_taken = locked.seats_taken + (select count(*) from seated), capacity = locked.capacity
    from locked where id = ${eventId}
    returning events.*`,

  // No ON CONFLICT: a duplicate has to fail, or the seat counted above would stay taken.
  booked: sql`
    insert into tickets (event_id, user_id, qr_token, price_cents, status, booked_at, hold_expires_at)
    select id, user_id, qr_token, price_cents,
      case when price_cents = 0 then 'valid' else 'pending_payment' end,
      case when price_cents = 0 then ${now} end,
      case when price_cents > 0 then ${sql.placeholder('holdUntil')}::timestamptz end
    from counted, seated
    returning *`,

  confirmations: insertNotices(ticketBooked, {
    from: sql`booked where status = 'valid'`,
    userId: sql`user_id`,
    subjectId: sql`id`,
    sendAt: now,
  }),

  answered: sql`
    delete from seat_requests
    where event_id = ${eventId} and user_id = any(array(select user_id from booked))`,

  // A statement doesn't see its own writes, so these two stand for the tables as it leaves them.
  events: sql`
    table counted
    union all select * from events where id = ${eventId} and not exists (table counted)`,
  tickets: sql`table booked union all table held`,
};

/**
 * The whole of a group's bookings, first come first served, so that the event's row is
 * locked for no round trip. For those who have a ticket, or an event that is full, it writes nothing.
 */
export const bookingStatement = prepared((db) =>
  db
    .with(
      ...Object.entries(STEPS).map(([name, step]) =>
        db.$with(name, {}).as(step),
      ),
    )
    .select({
      userId: sql<string>`asking.user_id`,
      event: eventOutline,
      ticket: tickets,
      isMember: sql<boolean>`${events.members_only} and asking.user_id in (table members)`,
      hasOverdueHolds: sql<boolean>`${tickets.id} is null and exists (table overdue)`,
    })
    .from(events)
    .crossJoin(sql`asking`)
    .leftJoin(tickets, sql`${tickets.user_id} = asking.user_id`)
    .prepare('book_seats'),
);
