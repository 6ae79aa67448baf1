import { eq } from 'drizzle-orm';
import type { Tx } from '../platform/database/connection';
import { events, type EventRow } from './tables';

/** Writes back an event that this transaction has locked. */
export async function saveEvent(
  tx: Tx,
  { search_key: _generated, ...event }: EventRow,
): Promise<void> {
  await tx.update(events).set(event).where(eq(events.id, event.id));
}
