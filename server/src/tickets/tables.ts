import type { Reminder } from '@arengo/contract/accounts';
import type { TimeAndPlace } from '@arengo/contract/events';
import type { ReleaseCause, TicketStatus } from '@arengo/contract/tickets';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { events } from '../events/tables';
import { instant } from '../platform/database/columns';

export const ONE_LIVE_TICKET = 'tickets_one_live_per_person';

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    event_id: uuid()
      .notNull()
      .references(() => events.id),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: text().$type<TicketStatus>().notNull(),
    qr_token: text().notNull().unique(),
    price_cents: integer().notNull().default(0),
    hold_expires_at: instant(),
    checked_in_at: instant(),
    checked_in_by: uuid().references(() => users.id, { onDelete: 'set null' }),
    reminders: text().array().$type<Reminder[]>(),
    booked_at: instant(),
    /** The event's time and place at booking. It is written when the event first moves afterwards. */
    booked_for: jsonb().$type<TimeAndPlace>(),
    release_cause: text().$type<ReleaseCause>(),
    /** The transaction that last changed its status, by which a door list gets only what is new. */
    changed_in: bigint({ mode: 'number' })
      .notNull()
      .default(sql`pg_current_xact_id()::text::bigint`),
  },
  (table) => [
    uniqueIndex(ONE_LIVE_TICKET)
      .on(table.event_id, table.user_id)
      .where(
        sql`${table.status} in ('pending_payment', 'valid', 'checked_in')`,
      ),
    index().on(table.user_id, table.event_id),
    index().on(table.event_id, table.id),
    index().on(table.event_id, table.changed_in),
    index()
      .on(table.checked_in_by)
      .where(sql`${table.checked_in_by} is not null`),
    index()
      .on(table.event_id, table.hold_expires_at)
      .where(sql`${table.status} = 'pending_payment'`),
  ],
);
export type TicketRow = typeof tickets.$inferSelect;

/** Someone who asked to be told when a full event has a seat again. */
export const seatRequests = pgTable(
  'seat_requests',
  {
    event_id: uuid()
      .notNull()
      .references(() => events.id),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.event_id, table.user_id] }),
    index().on(table.user_id),
  ],
);
