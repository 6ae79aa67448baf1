import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@arengo/contract/core';
import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { invalidField } from '../refusal';

type KeyPart = Date | string | number;

export interface Keyset {
  /** The rows past the cursor, for the query's `where`. */
  after: SQL | undefined;
  order: SQL[];
  /** One more than a page, to learn whether another follows. */
  limit: number;
  page<Row>(rows: Row[], keyOf: (row: Row) => KeyPart[]): Page<Row>;
}

function partSchema(column: PgColumn): z.ZodType {
  if (column.dataType === 'date')
    return instantSchema.transform((iso) => new Date(iso).toISOString());
  if (column.columnType === 'PgUUID') return idSchema;
  if (column.columnType === 'PgInteger') return z.int32();
  return column.dataType === 'number'
    ? z.int()
    : z.string().refine((text) => !text.includes('\0'));
}

function readCursor(cursor: string, columns: PgColumn[]): unknown[] {
  try {
    const parts = JSON.parse(
      Buffer.from(cursor, 'base64url').toString(),
    ) as unknown[];
    return columns.map((column, index) =>
      partSchema(column).parse(parts[index]),
    );
  } catch {
    throw invalidField('cursor', {
      en: 'This is not a cursor of this list.',
      it: 'Questo cursore non appartiene all’elenco.',
    });
  }
}

/** Pages by position, so that a late page costs what the first does. End `columns` with a unique one. */
export function keyset(
  query: PageQuery,
  direction: 'asc' | 'desc',
  columns: PgColumn[],
): Keyset {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    after: query.cursor
      ? sql`${columns} ${beyond} ${readCursor(query.cursor, columns)}`
      : undefined,
    order: columns.map((column) =>
      direction === 'asc' ? asc(column) : desc(column),
    ),
    limit: query.limit + 1,
    page(rows, keyOf) {
      const items = rows.slice(0, query.limit);
      const last = rows.length > query.limit ? items.at(-1) : undefined;
      return {
        items,
        next_cursor: last
          ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url')
          : null,
      };
    },
  };
}
