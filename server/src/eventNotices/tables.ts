import type { Localized } from '@arengo/contract/core';
import type { EventSending, TimeAndPlace } from '@arengo/contract/events';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { events } from '../events/tables';
import type { Wording } from '../notifications/kinds';
import { instant } from '../platform/database/columns';
import { tickets } from '../tickets/tables';

/** The event before the first edit of a run, to which a last edit that undoes the others returns it. */
export interface BeforeEdits {
  plan: TimeAndPlace;
  moved_from: TimeAndPlace | null;
  reminded_until: string;
}

/** A notice that an editor caused, as a whole. Each person's own is in `notices`. */
export const eventSendings = pgTable(
  'event_sendings',
  {
    id: uuid().primaryKey().defaultRandom(),
    event_id: uuid()
      .notNull()
      .references(() => events.id),
    kind: text().$type<EventSending['kind']>().notNull(),
    wording: jsonb().$type<Localized<Wording>>().notNull(),
    before_edits: jsonb().$type<BeforeEdits>(),
    created_at: instant().notNull(),
    send_at: instant().notNull(),
  },
  (table) => [index().on(table.event_id, table.created_at, table.id)],
);

/**
 * The time and place in the last change that a holder was sent. It is kept off
 * the ticket so that sending never waits for a ticket, nor a scan for sending.
 */
export const toldChanges = pgTable('told_changes', {
  ticket_id: uuid()
    .primaryKey()
    .references(() => tickets.id, { onDelete: 'cascade' }),
  plan: jsonb().$type<TimeAndPlace>().notNull(),
});
