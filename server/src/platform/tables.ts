import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './database/columns';

export const rateLimits = pgTable(
  'rate_limits',
  {
    key: text().primaryKey(),
    used: integer().notNull(),
    resets_at: instant().notNull(),
  },
  (table) => [index().on(table.resets_at)],
);

/** Files that no record owns: uploads not yet claimed, and those of deleted records. */
export const looseFiles = pgTable('loose_files', {
  name: text().primaryKey(),
  remove_at: instant().notNull(),
});
