import type { MembershipStatus } from '@arengo/contract/membership';
import { integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../platform/database/columns';

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    year: integer().notNull(),
    card_number: text().notNull(),
    /** Expiry is not stored: it follows from the year, to the second. */
    status: text().$type<Exclude<MembershipStatus, 'expired'>>().notNull(),
    qr_token: text().notNull().unique(),
    fee_cents: integer().notNull(),
    paid_at: instant(),
  },
  (table) => [unique().on(table.user_id, table.year)],
);
export type MembershipRow = typeof memberships.$inferSelect;
