import { eq, sql } from 'drizzle-orm';
import type { Db, Tx } from '../platform/database/connection';
import { prepared } from '../platform/database/prepared';
import { found } from '../platform/refusal';
import { events, type EventRow } from './tables';

const selectEventById = prepared((db) =>
  db
    .select()
    .from(events)
    .where(eq(events.id, sql.placeholder('id')))
    .prepare('event_by_id'),
);

export async function findEvent(db: Db, id: string): Promise<EventRow> {
  return found(await selectEventById(db).execute({ id }));
}

/** Bookings wait until the transaction ends. Rows that merely refer to the event, such as scans, don't. */
export async function lockEvent(
  tx: Tx,
  id: string,
  strength: 'no key update' | 'share' = 'no key update',
): Promise<EventRow> {
  return found(
    await tx.select().from(events).where(eq(events.id, id)).for(strength),
  );
}
