import { eq, inArray, sql } from 'drizzle-orm';
import { events } from '../events/tables';
import type { InTransaction } from '../platform/context';
import { releaseComingTickets } from './releaseComingTickets';
import { tickets } from './tables';

/**
 * For a deleted account. Once an event has started, an unused ticket leaves the
 * count with no refund. A used one keeps its seat, since its holder is inside.
 */
export async function removeTicketsOf(
  context: InTransaction,
  userId: string,
): Promise<void> {
  const { db } = context;
  await releaseComingTickets(context, userId, 'account_deleted');
  const removed = await db
    .delete(tickets)
    .where(eq(tickets.user_id, userId))
    .returning();
  const missedEvents = removed
    .filter(({ status }) => status === 'valid' || status === 'pending_payment')
    .map(({ event_id }) => event_id);
  await db
    .update(events)
    .set({ seats_taken: sql`${events.seats_taken} - 1` })
    .where(inArray(events.id, missedEvents));
}
