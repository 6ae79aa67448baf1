import type { DoorCounts } from '@arengo/contract/door';
import { and, count, eq, sql } from 'drizzle-orm';
import { events } from '../events/tables';
import type { Db } from '../platform/database/connection';
import { found } from '../platform/refusal';
import { tickets } from '../tickets/tables';
import { isIssued } from '../tickets/ticketStates';
import { IS_CONFLICT, scans } from './tables';

/** Counted on demand: a running total would be one row for every door to queue on. */
export async function countDoor(
  db: Db,
  eventId: string,
): Promise<DoorCounts & { entries: number }> {
  return found(
    await db
      .select({
        entries: count(tickets.status),
        checked_in: sql<number>`count(*) filter (where ${tickets.status} = 'checked_in')::int`,
        booked: sql<number>`count(*) filter (where ${isIssued})::int`,
        capacity: events.capacity,
        conflicts: db.$count(
          scans,
          and(eq(scans.event_id, eventId), IS_CONFLICT),
        ),
      })
      .from(events)
      .leftJoin(tickets, eq(tickets.event_id, events.id))
      .where(eq(events.id, eventId))
      .groupBy(events.id),
  );
}
