import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../tables';

export const appleIdentities = pgTable(
  'apple_identities',
  {
    /** Apple's lasting id for the person. Their address may change or be absent. */
    subject: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Kept only to be revoked when the account is deleted. */
    refresh_token: text().notNull(),
  },
  (table) => [index().on(table.user_id)],
);

export const appleNonces = pgTable(
  'apple_nonces',
  {
    nonce_hash: text().primaryKey(),
    expires_at: instant().notNull(),
  },
  (table) => [index().on(table.expires_at)],
);

/** People whom Apple has identified, and who have yet to give a username and their consent. */
export const appleSignUps = pgTable(
  'apple_sign_ups',
  {
    subject: text().primaryKey(),
    token_hash: text().notNull().unique(),
    email: text(),
    refresh_token: text().notNull(),
    expires_at: instant().notNull(),
  },
  (table) => [index().on(table.expires_at)],
);

/** Tokens on their way back to Apple, no longer tied to a person. */
export const appleRevocations = pgTable('apple_revocations', {
  id: uuid().primaryKey().defaultRandom(),
  refresh_token: text().notNull(),
});
