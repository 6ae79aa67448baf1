import type { ScanMethod, Shown, Verdict } from '@arengo/contract/door';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../platform/database/columns';
import { tickets } from '../tickets/tables';

export const IS_CONFLICT = sql`shown in ('admitted', 'unverified') and result <> 'admitted' and undone_at is null`;

export const scans = pgTable(
  'scans',
  {
    id: uuid().primaryKey(),
    /** No foreign key: checking it would make every door lock the event's row. */
    event_id: uuid().notNull(),
    ticket_id: uuid().references(() => tickets.id, { onDelete: 'set null' }),
    /** Whose card it was, when there is no ticket to say so. */
    card_holder_id: uuid().references(() => users.id, { onDelete: 'set null' }),
    method: text().$type<ScanMethod>().notNull(),
    /** A hash of what was scanned and where, which tells a repeat from a reused id. */
    fingerprint: text().notNull(),
    result: text().$type<Verdict>().notNull(),
    /** Null when the phone showed the server's answer. */
    shown: text().$type<Shown>(),
    scanned_at: instant().notNull(),
    scanned_by: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The check-in that this scan ran into. A later undo leaves it here. */
    earlier_at: instant(),
    earlier_by: uuid().references(() => users.id, { onDelete: 'set null' }),
    undone_at: instant(),
  },
  (table) => [
    index('scans_conflicts')
      .on(table.event_id, table.scanned_at, table.id)
      .where(IS_CONFLICT),
    index().on(table.ticket_id),
    index().on(table.scanned_by),
    index()
      .on(table.card_holder_id)
      .where(sql`card_holder_id is not null`),
    index()
      .on(table.earlier_by)
      .where(sql`earlier_by is not null`),
  ],
);

// Triggers fill these two and `tickets.changed_in`, so that no writer can
// forget the door lists: see migrations/0001_routines.sql.

/** The transaction that last changed a person's name or cards. */
export const holderChanges = pgTable(
  'holder_changes',
  {
    user_id: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    changed_in: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.changed_in)],
);

export const removedTickets = pgTable(
  'removed_tickets',
  {
    ticket_id: uuid().primaryKey(),
    event_id: uuid().notNull(),
    changed_in: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.event_id, table.changed_in)],
);
