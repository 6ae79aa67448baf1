import type { NotifPrefs, Reminder } from '@arengo/contract/accounts';
import type { Language, Region, Role } from '@arengo/contract/core';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

/** Only people who proved their address. Deleting an account deletes its row. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** A dense number, by which broadcasts are cut into ranges. */
  seq: integer().generatedAlwaysAsIdentity().unique(),
  email: text().unique(),
  username: text().notNull().unique(),
  password_hash: text(),
  first_name: text().notNull(),
  last_name: text().notNull(),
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
});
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
