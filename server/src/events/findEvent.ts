import { eq } from 'drizzle-orm';
import type { Db, Tx } from '../platform/database/connection';
import { found } from '../platform/refusal';
import { events, type EventRow } from './tables';

export async function findEvent(db: Db, id: string): Promise<EventRow> {
  return found(await db.select().from(events).where(eq(events.id, id)));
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
