import type { NotifPrefs, Reminder } from '@arengo/contract/accounts';
import type { Language, Region, Role } from '@arengo/contract/core';
import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { foldedName } from '../platform/database/search';

/** Whatever the database's language, an index on it finds a prefix as one stretch. */
const byteOrderedText = customType<{ data: string }>({
  dataType: () => 'text COLLATE "C"',
});

const nameKey = (one: SQL, other: SQL): SQL =>
  sql`${foldedName(one)} || ' ' || ${foldedName(other)}`;

/** Only people who proved their address. Deleting an account deletes its row. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A dense number, by which broadcasts are cut into ranges. */
    seq: integer().generatedAlwaysAsIdentity().unique(),
    email: byteOrderedText().unique(),
    username: text().notNull().unique(),
    password_hash: text(),
    has_password: boolean()
      .notNull()
      .generatedAlwaysAs(sql`password_hash is not null`),
    first_name: text().notNull(),
    last_name: text().notNull(),
    /** The name folded for searching, once in each order. */
    last_name_key: byteOrderedText()
      .notNull()
      .generatedAlwaysAs(nameKey(sql`last_name`, sql`first_name`)),
    first_name_key: byteOrderedText()
      .notNull()
      .generatedAlwaysAs(nameKey(sql`first_name`, sql`last_name`)),
    phone: text(),
    birth_date: date(),
    city: text(),
    tax_code: text(),
    roles: text().array().$type<Role[]>().notNull().default(['supporter']),
    language: text().$type<Language>().notNull().default('en'),
    privacy_consent_at: instant().notNull(),
    marketing_consent: boolean().notNull().default(false),
    notif_prefs: jsonb()
      .$type<NotifPrefs>()
      .notNull()
      .default({ events: true, news: true, community: true, candidacy: true }),
    followed_regions: text().array().$type<Region[]>(),
    usual_reminders: text()
      .array()
      .$type<Reminder[]>()
      .notNull()
      .default(['evening_before', 'two_hours']),
    quiet_hours: boolean().notNull().default(true),
    created_at: instant().notNull(),
  },
  (table) => [
    index().on(table.last_name_key, table.id),
    index().on(table.first_name_key, table.id),
    index('users_on_team')
      .on(table.last_name_key, table.id)
      .where(sql`${table.roles} <> '{supporter}'`),
    index().on(table.tax_code),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    token_hash: text().notNull().unique(),
    opens_office: boolean().notNull(),
    renews_with_use: boolean().notNull(),
    created_at: instant().notNull(),
    expires_at: instant().notNull(),
  },
  (table) => [index().on(table.user_id), index().on(table.expires_at)],
);

/** Every consent given or withdrawn, with the privacy notice in force at the time. */
export const consents = pgTable(
  'consents',
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<'privacy' | 'marketing'>().notNull(),
    granted: boolean().notNull(),
    notice_version: integer().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.user_id)],
);

/** A filled-in form whose address is not proved yet. It reserves neither address nor username. */
export const registrations = pgTable(
  'registrations',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    username: text().notNull(),
    password_hash: text().notNull(),
    first_name: text().notNull(),
    last_name: text().notNull(),
    language: text().$type<Language>().notNull(),
    marketing_consent: boolean().notNull(),
    notice_version: integer().notNull(),
    privacy_consent_at: instant().notNull(),
    expires_at: instant().notNull(),
  },
  (table) => [index().on(table.email), index().on(table.expires_at)],
);
export type RegistrationRow = typeof registrations.$inferSelect;

export type CodePurpose = 'verify' | 'sign_in' | 'reset' | 'office';

/** A code asked for an unknown address has a row too, with no owner. */
export const mailedCodes = pgTable(
  'mailed_codes',
  {
    id: uuid().primaryKey(),
    /** A hash of what the code is for, by which a new code replaces the last. */
    slot: text().notNull().unique(),
    purpose: text().$type<CodePurpose>().notNull(),
    user_id: uuid().references(() => users.id, { onDelete: 'cascade' }),
    registration_id: uuid().references(() => registrations.id, {
      onDelete: 'cascade',
    }),
    /** Null until the job that mails the code has drawn it. */
    code_hash: text(),
    expires_at: instant().notNull(),
  },
  (table) => [
    index().on(table.user_id),
    index().on(table.registration_id),
    index().on(table.expires_at),
  ],
);
export type MailedCodeRow = typeof mailedCodes.$inferSelect;

/** Guesses at a password or code since the last right one. */
export const guessCounts = pgTable(
  'guess_counts',
  {
    key: text().primaryKey(),
    guesses: integer().notNull(),
    expires_at: instant().notNull(),
  },
  (table) => [index().on(table.expires_at)],
);
