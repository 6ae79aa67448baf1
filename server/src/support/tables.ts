import type {
  SupportMessage,
  SupportStatus,
  SupportTopic,
} from '@arengo/contract/support';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../platform/database/columns';

export const supportTickets = pgTable(
  'support_tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    topic: text().$type<SupportTopic>().notNull(),
    status: text().$type<SupportStatus>().notNull().default('open'),
    created_at: instant().notNull(),
    last_message_at: instant().notNull(),
  },
  (table) => [
    index().on(table.user_id, table.last_message_at, table.id),
    index().on(table.status, table.created_at, table.id),
  ],
);
export type SupportTicketRow = typeof supportTickets.$inferSelect;

/** The team speaks as one, so a reply does not record who wrote it. */
export const supportMessages = pgTable(
  'support_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Their order, which the clocks of two servers could not give. */
    seq: integer().generatedAlwaysAsIdentity(),
    ticket_id: uuid()
      .notNull()
      .references(() => supportTickets.id, { onDelete: 'cascade' }),
    author_role: text().$type<SupportMessage['author_role']>().notNull(),
    body: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.ticket_id, table.seq)],
);
export type SupportMessageRow = typeof supportMessages.$inferSelect;
