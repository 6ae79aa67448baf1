import type { Region } from '@arengo/contract/core';
import type {
  EventType,
  MovementEvent,
  TimeAndPlace,
} from '@arengo/contract/events';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { foldedName } from '../platform/database/search';

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    type: text().$type<EventType>().notNull(),
    description: text().notNull().default(''),
    venue: text().notNull(),
    city: text().notNull(),
    search_key: text()
      .notNull()
      .generatedAlwaysAs(foldedName(sql`title || ' ' || city`)),
    region: text().$type<Region>().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    starts_at: instant().notNull(),
    ends_at: instant().notNull(),
    capacity: integer(),
    /** Its live tickets, and used ones of accounts since deleted. Lock the event before its tickets. */
    seats_taken: integer().notNull().default(0),
    price_cents: integer().notNull().default(0),
    members_only: boolean().notNull().default(false),
    status: text()
      .$type<MovementEvent['status']>()
      .notNull()
      .default('published'),
    cancel_reason: text(),
    moved_from: jsonb().$type<TimeAndPlace>(),
    /** Reminder times up to here have been dealt with. */
    reminded_until: instant()
      .notNull()
      .default(sql`'epoch'`),
    version: integer().notNull().default(1),
  },
  (table) => [
    // Includes ends_at and search_key, so that list queries filter on them without heap fetches.
    index().on(table.starts_at, table.id, table.ends_at, table.search_key),
    index().on(table.ends_at),
    check(
      'events_within_capacity',
      sql`${table.seats_taken} >= 0 and (${table.capacity} is null or ${table.seats_taken} <= ${table.capacity})`,
    ),
    check('events_end_after_start', sql`${table.ends_at} > ${table.starts_at}`),
  ],
);
export type EventRow = typeof events.$inferSelect;
export type NewEvent = typeof events.$inferInsert & { id: string };
