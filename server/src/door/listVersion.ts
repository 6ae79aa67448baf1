import { gte, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/*
 * Transactions commit out of order, so no counter or time can say what a phone
 * has seen. A list's version is the database's snapshot instead: the first
 * transaction not yet begun, then those still open, joined by dots.
 */

export const CURRENT_VERSION = sql<string>`array_to_string(
  array[pg_snapshot_xmax(pg_current_snapshot())] || array(select pg_snapshot_xip(pg_current_snapshot())), '.')`;

/** False for a version from the future, as phones hold after a database is restored. */
export function canContinueFrom(since: string, current: string): boolean {
  return parseInt(since) <= parseInt(current);
}

/** A condition: this transaction had not committed when the phone read its list. */
export function unseenAt(since: string, changedIn: PgColumn): SQL {
  const [firstUnbegun, ...open] = since.split('.').map(Number);
  return sql`(${gte(changedIn, firstUnbegun)} or ${inArray(changedIn, open)})`;
}
