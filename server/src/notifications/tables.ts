import type { NotifPrefs, Topic } from '@arengo/contract/accounts';
import type { Localized, Region } from '@arengo/contract/core';
import type { DevicePlatform, Notice } from '@arengo/contract/notifications';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { sessions, users } from '../accounts/tables';
import { instant } from '../platform/database/columns';
import type { Wording } from './kinds';
import type { PushState, Tally } from './push/pushState';

export const deviceTokens = pgTable(
  'device_tokens',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    token: text().notNull().unique(),
    platform: text().$type<DevicePlatform>().notNull(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** A copy of the person's `seq`, so that the devices of a broadcast's range lie together in an index. */
    user_seq: integer().notNull(),
    session_id: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [
    index().on(table.user_id),
    index().on(table.user_seq),
    index().on(table.session_id),
  ],
);

/** One person's notice, from the moment it is caused until it leaves their inbox. */
export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().notNull(),
    topic: text().$type<Topic>().notNull(),
    subject_id: uuid().notNull(),
    /** Null once the same notice may be added again. */
    key: text().default(''),
    sending_id: uuid(),
    details: jsonb(),
    state: text()
      .$type<'waiting' | 'sent' | 'dropped'>()
      .notNull()
      .default('waiting'),
    /** When it is due, and afterwards when it was sent or dropped. */
    send_at: instant().notNull(),

    title: text().notNull().default(''),
    body: text().notNull().default(''),
    data: jsonb().$type<Notice['data']>().notNull().default({}),
    quiet_hours: text()
      .$type<Notice['quiet_hours']>()
      .notNull()
      .default('wait'),
    stale_at: instant(),
    read_at: instant(),

    push: text().$type<PushState>().notNull().default('pending'),
    push_due_at: instant(),
    push_failures: integer().notNull().default(0),
    /** The phones that a retry leaves out. */
    reached_devices: integer().array().notNull().default([]),

    mail: text().$type<'pending' | 'retrying' | 'sent' | 'failed'>(),
    mail_due_at: instant(),
    mail_failures: integer().notNull().default(0),
  },
  (table) => [
    unique('notices_once').on(
      table.user_id,
      table.kind,
      table.subject_id,
      table.key,
    ),
    index()
      .on(table.kind, table.send_at)
      .where(sql`${table.state} = 'waiting'`),
    index()
      .on(table.kind, table.push_due_at)
      .where(sql`${table.push_due_at} is not null`),
    index()
      .on(table.kind, table.mail_due_at)
      .where(sql`${table.mail_due_at} is not null`),
    index()
      .on(table.user_id, table.send_at, table.id)
      .where(sql`${table.state} = 'sent'`),
    index()
      .on(table.sending_id)
      .where(sql`${table.sending_id} is not null`),
    index()
      .on(table.send_at)
      .where(sql`${table.state} <> 'waiting'`),
    index('notices_about_threads')
      .on(table.subject_id)
      .where(sql`${table.topic} = 'community'`),
  ],
);
export type NoticeRow = typeof notices.$inferSelect;

export const broadcasts = pgTable(
  'broadcasts',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text().notNull(),
    topic: text().$type<Topic>().notNull(),
    subject_id: uuid().notNull(),
    due_at: instant().notNull(),
    /** This and what follows are set at the moment of sending. */
    sent_at: instant(),
    regions: text().array().$type<Region[]>(),
    members_of: integer(),
    quiet_hours: text()
      .$type<Notice['quiet_hours']>()
      .notNull()
      .default('wait'),
    wording: jsonb().$type<Localized<Wording>>(),
    data: jsonb().$type<Notice['data']>().notNull().default({}),
  },
  (table) => [
    unique().on(table.subject_id, table.kind),
    index().on(table.sent_at, table.id),
  ],
);
export type BroadcastRow = typeof broadcasts.$inferSelect;

/** The work, and then the counts, of a broadcast for the people from `first_seq` on. */
export const broadcastRanges = pgTable(
  'broadcast_ranges',
  {
    broadcast_id: uuid()
      .notNull()
      .references(() => broadcasts.id, { onDelete: 'cascade' }),
    first_seq: integer().notNull(),
    due_at: instant(),
    failures: integer().notNull().default(0),
    /** The `seq` of those whose push is held or to be retried. Null before the first pass. */
    remaining: integer().array(),
    reached_devices: integer().array().notNull().default([]),
    tally: jsonb().$type<Tally>().notNull().default({}),
  },
  (table) => [
    primaryKey({ columns: [table.broadcast_id, table.first_seq] }),
    index()
      .on(table.due_at)
      .where(sql`${table.due_at} is not null`),
  ],
);
export type RangeRow = typeof broadcastRanges.$inferSelect;

export const broadcastReads = pgTable(
  'broadcast_reads',
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    broadcast_id: uuid()
      .notNull()
      .references(() => broadcasts.id, { onDelete: 'cascade' }),
    read_at: instant().notNull(),
    /** From Mark all read: it stands for every broadcast sent up to then. */
    covers_until: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.broadcast_id] }),
    index().on(table.broadcast_id),
  ],
);

/** What a person had chosen until they changed it, by which the inbox judges older broadcasts. */
export const pastPreferences = pgTable(
  'past_preferences',
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    until: instant().notNull(),
    notif_prefs: jsonb().$type<NotifPrefs>().notNull(),
    followed_regions: text().array().$type<Region[]>(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.until] }),
    index().on(table.until),
  ],
);
