import type { MembershipStatus } from '@arengo/contract/membership';
import {
  date,
  index,
  integer,
  pgSequence,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../platform/database/columns';

export const cardNumbers = pgSequence('card_numbers', { startWith: 1001 });

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    year: integer().notNull(),
    /** The same in every year of one person. */
    card_number: text().notNull(),
    /** Expiry is not stored: it follows from the year, to the second. */
    status: text().$type<Exclude<MembershipStatus, 'expired'>>().notNull(),
    qr_token: text().notNull().unique(),
    fee_cents: integer().notNull(),
    paid_at: instant(),
  },
  (table) => [
    unique().on(table.user_id, table.year),
    unique().on(table.year, table.card_number),
    index().on(table.card_number),
    index().on(table.year, table.status, table.card_number),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;

/** A fee holds from its year until the next row's. */
export const membershipFees = pgTable('membership_fees', {
  year: integer().primaryKey(),
  fee_cents: integer().notNull(),
});

/** The days whose renewal reminders have been queued. */
export const renewalRounds = pgTable('renewal_rounds', {
  day: date().primaryKey(),
});
