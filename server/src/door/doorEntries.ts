import {
  doorClosesAt,
  doorHash,
  doorProblems,
  type DoorEntry,
} from '@arengo/contract/door';
import { eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { events, type EventRow } from '../events/tables';
import { memberships } from '../membership/tables';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/connection';
import { Refusal, found } from '../platform/refusal';
import { tickets } from '../tickets/tables';
import { CURRENT_VERSION } from './listVersion';
import { FULL_NAME, scannerNameOf } from './names';
import { IS_CARD } from './presented';

type EntryRow = Omit<DoorEntry, 'checked_in_at'> & {
  checked_in_at: Date | null;
};

/** Who came is nobody's business at the door once the event is over. */
export async function openDoorList(
  { db, clock }: Context,
  eventId: string,
): Promise<{ event: EventRow; version: string }> {
  const list = found(
    await db
      .select({ event: events, version: CURRENT_VERSION })
      .from(events)
      .where(eq(events.id, eventId)),
  );
  if (doorClosesAt(list.event) <= clock.now())
    throw new Refusal(doorProblems.door_closed);
  return list;
}

/** The entries of the tickets whose ids a query gives, in the order of those ids. */
export async function readDoorEntries(
  db: Db,
  ticketIds: SQLWrapper,
): Promise<EntryRow[]> {
  const rows = await db
    .select({
      ticket_id: tickets.id,
      event_id: tickets.event_id,
      name: FULL_NAME,
      status: tickets.status,
      // Someone who has renewed carries this year's card and the next.
      tokens: sql<string[]>`${tickets.qr_token} || array(
        select ${memberships.qr_token} from ${memberships}
        where ${memberships.user_id} = ${tickets.user_id} and ${IS_CARD}
        order by ${memberships.year} desc limit 2)`,
      checked_in_at: tickets.checked_in_at,
      checked_in_by_name: scannerNameOf(tickets.checked_in_by),
    })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.user_id))
    .where(inArray(tickets.id, ticketIds))
    .orderBy(tickets.id);
  return rows.map(({ tokens, event_id, ...entry }) => ({
    ...entry,
    hashes: tokens.map((token) => doorHash(event_id, token)),
  }));
}
