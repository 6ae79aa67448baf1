import {
  DOOR_LIST_LIMIT,
  DOOR_LIST_ROOM,
  getDoorList,
} from '@arengo/contract/door';
import { and, eq, inArray, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../platform/database/connection';
import { keyset } from '../platform/database/keyset';
import { route } from '../platform/http/route';
import { tickets } from '../tickets/tables';
import { countDoor } from './countDoor';
import { openDoorList, readDoorEntries } from './doorEntries';
import { canContinueFrom, unseenAt } from './listVersion';
import { sharedCounts } from './sharedCounts';
import { holderChanges, removedTickets } from './tables';

/** About 60 KB once compressed, which a weak signal can still carry before the request times out. */
const ENTRIES_PER_PAGE = 1000;

function changedTickets(db: Db, eventId: string, since: string): SQLWrapper {
  const ofEvent = eq(tickets.event_id, eventId);
  return db
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(ofEvent, unseenAt(since, tickets.changed_in)))
    .unionAll(
      db
        .select({ id: tickets.id })
        .from(holderChanges)
        .innerJoin(tickets, eq(tickets.user_id, holderChanges.user_id))
        .where(and(ofEvent, unseenAt(since, holderChanges.changed_in))),
    );
}

async function removedTicketIds(
  db: Db,
  eventId: string,
  since: string,
): Promise<string[]> {
  const removed = await db
    .select()
    .from(removedTickets)
    .where(
      and(
        eq(removedTickets.event_id, eventId),
        unseenAt(since, removedTickets.changed_in),
      ),
    );
  return removed.map(({ ticket_id }) => ticket_id);
}

export const getDoorListRoute = route(
  getDoorList,
  async (context, { params, query }) => {
    const { db } = context;
    // The version comes first: whatever commits during the reading is then sent again, not missed.
    const { event, version } = await openDoorList(context, params.id);
    // Every door asks for changes each time the counts move.
    const count = query.since ? sharedCounts : countDoor;
    const { entries, ...counts } = await count(db, event.id);
    if (counts.booked > DOOR_LIST_LIMIT || entries > DOOR_LIST_ROOM) {
      return {
        event,
        counts,
        version: null,
        changes_only: false,
        items: [],
        removed: [],
        next_cursor: null,
      };
    }

    const since =
      query.since && canContinueFrom(query.since, version)
        ? query.since
        : undefined;
    const paging = keyset(
      { cursor: query.cursor, limit: ENTRIES_PER_PAGE },
      'asc',
      [tickets.id],
    );
    const wanted = since
      ? inArray(tickets.id, changedTickets(db, event.id, since))
      : eq(tickets.event_id, event.id);
    const rows = await readDoorEntries(
      db,
      db
        .select({ id: tickets.id })
        .from(tickets)
        .where(and(wanted, paging.after))
        .orderBy(...paging.order)
        .limit(paging.limit),
    );
    return {
      ...paging.page(rows, (entry) => [entry.ticket_id]),
      removed: since ? await removedTicketIds(db, event.id, since) : [],
      changes_only: since !== undefined,
      version,
      event,
      counts,
    };
  },
);
