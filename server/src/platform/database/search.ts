import {
  IGNORED_IN_NAMES,
  STROKED_LETTERS,
  searchWords,
} from '@arengo/contract/door';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Keyset } from './keyset';

/** The contract's `foldName`, in SQL: without accents, apostrophes and case. */
export function foldedName(name: SQLWrapper): SQL {
  const constant = (text: string): SQL => sql`${text}`.inlineParams();
  return sql`lower(translate(regexp_replace(normalize(${name}, NFD), ${constant(IGNORED_IN_NAMES)}, '', 'g'), ${constant(STROKED_LETTERS.from)}, ${constant(STROKED_LETTERS.to)}))`;
}

/** Builds a condition that is true when `foldedText` contains every word of `searchText`, in any order. */
export function buildSearchCondition(
  foldedText: SQLWrapper,
  searchText: string,
): SQL {
  const wordConditions = searchWords(searchText).map(
    (word) => sql`strpos(${foldedText}, ${word}) > 0`,
  );
  return and(...wordConditions) ?? sql`false`;
}

/**
 * Builds the WHERE condition for one page of `table`. With `searchText`, a subquery selects the
 * page's ids: it runs as an index-only scan, so rows that don't match are never fetched.
 */
export function buildPageCondition(
  table: PgTable & Record<'id' | 'search_key', PgColumn>,
  searchText: string | undefined,
  filters: (SQL | undefined)[],
  { after, order, limit }: Keyset,
): SQL | undefined {
  if (!searchText) return and(...filters, after);
  const searchCondition = buildSearchCondition(table.search_key, searchText);
  return sql`${table.id} in (
    select ${table.id} from ${table}
    where ${and(...filters, after, searchCondition)}
    order by ${sql.join(order, sql`, `)} limit ${limit})`;
}
