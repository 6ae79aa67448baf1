import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Milliseconds, as a Date holds, so that a value read back compares equal. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
