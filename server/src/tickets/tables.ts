import type { Reminder } from '@arengo/contract/accounts';
import type { TicketStatus } from '@arengo/contract/tickets';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { events } from '../events/tables';
import { instant } from '../platform/database/columns';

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
  },
  (table) => [
    uniqueIndex('tickets_one_live_per_person')
      .on(table.event_id, table.user_id)
      .where(
        sql`${table.status} in ('pending_payment', 'valid', 'checked_in')`,
      ),
    index().on(table.user_id),
    index()
      .on(table.hold_expires_at)
      .where(sql`${table.status} = 'pending_payment'`),
  ],
);
export type TicketRow = typeof tickets.$inferSelect;
