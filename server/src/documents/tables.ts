import type { DocumentType } from '@arengo/contract/documents';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    type: text().$type<DocumentType>().notNull(),
    /** The higher comes first, so that one index read backwards gives the whole list's order. */
    type_rank: integer()
      .notNull()
      .generatedAlwaysAs(
        sql`case type when 'statute' then 3 when 'financial_statement' then 2 else 1 end`,
      ),
    title: text().notNull(),
    year: integer().notNull(),
    stored_name: text().notNull(),
    size_bytes: integer().notNull(),
    published_at: instant().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [
    index().on(table.type_rank, table.year, table.published_at, table.id),
  ],
);
export type DocumentRow = typeof documents.$inferSelect;
