import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../platform/database/columns';

/** Threads and replies share a table, since they are reported, hidden and deleted alike. */
export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for the post that opens a thread. */
    thread_id: uuid().references((): AnyPgColumn => posts.id, {
      onDelete: 'cascade',
    }),
    author_id: uuid().references(() => users.id, { onDelete: 'set null' }),
    body: text().notNull(),
    created_at: instant().notNull(),
    hidden: boolean().notNull().default(false),
    /** Set from the first open report until a moderator decides. */
    reported_at: instant(),

    /** This and what follows mean something only for a thread. */
    title: text().notNull().default(''),
    /** The stored file's name. */
    image_path: text(),
    image_ratio: real(),
    /** Leaves out hidden replies. */
    reply_count: integer().notNull().default(0),
    last_activity_at: instant().notNull(),
  },
  (table) => [
    index()
      .on(table.last_activity_at, table.id)
      .where(sql`${table.thread_id} is null`),
    index()
      .on(table.thread_id, table.created_at, table.id)
      .where(sql`${table.thread_id} is not null`),
    index().on(table.author_id, table.thread_id),
    index()
      .on(table.reported_at, table.id)
      .where(sql`${table.reported_at} is not null`),
  ],
);
export type PostRow = typeof posts.$inferSelect;

/** A person reports a post once for good, so those who were dismissed can't hide it again. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    target_id: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    reporter_id: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: text().notNull(),
    status: text()
      .$type<'open' | 'actioned' | 'dismissed'>()
      .notNull()
      .default('open'),
    created_at: instant().notNull(),
  },
  (table) => [
    unique().on(table.target_id, table.reporter_id),
    index().on(table.reporter_id),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blocked_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    created_at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.blocked_id] }),
    index().on(table.blocked_id),
  ],
);

export const suspensions = pgTable(
  'suspensions',
  {
    user_id: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.created_at, table.user_id)],
);

/** When a person last posted, kept apart from the posts so that deleting one gives nothing back. */
export const postingTimes = pgTable('posting_times', {
  user_id: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  times: jsonb().$type<string[]>().notNull().default([]),
});
