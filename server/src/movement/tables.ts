import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, written when an admin first saves the movement's details. */
export const movement = pgTable(
  'movement',
  {
    only_row: boolean().primaryKey().default(true),
    name: text().notNull(),
    contact_email: text(),
    contact_phone: text(),
    address: text(),
    privacy_notice: text(),
    privacy_notice_version: integer().notNull().default(0),
    payment_instructions: text(),
    version: integer().notNull().default(1),
  },
  (table) => [check('movement_has_one_row', sql`${table.only_row}`)],
);
