import type { ReleaseCause } from '@arengo/contract/tickets';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { offerFreeSeats } from '../eventNotices/kinds/seatAvailable';
import { tellOfRelease } from '../eventNotices/kinds/ticketReleased';
import { events } from '../events/tables';
import { undoPayments } from '../payments/undoPayments';
import type { InTransaction } from '../platform/context';
import { tickets } from './tables';
import { isLive } from './ticketStates';

/**
 * Cancels the live tickets of locked events, or those that match `which`,
 * frees their seats and refunds them. Returns the ids of those it changed.
 */
export async function releaseTickets(
  context: InTransaction,
  eventIds: string[],
  cause: ReleaseCause,
  which?: SQL,
): Promise<string[]> {
  const released = await context.db
    .update(tickets)
    .set({ status: 'cancelled', release_cause: cause })
    .where(and(inArray(tickets.event_id, eventIds), isLive, which))
    .returning({
      id: tickets.id,
      event_id: tickets.event_id,
      price_cents: tickets.price_cents,
    });
  if (released.length === 0) return [];

  const seats = sql.param(released.map(({ event_id }) => event_id));
  await context.db
    .update(events)
    .set({ seats_taken: sql`${events.seats_taken} - freed.count` })
    .from(
      sql`(select id, count(*) from unnest(${seats}::uuid[]) id group by id) freed`,
    )
    .where(eq(events.id, sql`freed.id`));
  await undoPayments(
    context,
    released.filter((ticket) => ticket.price_cents > 0).map(({ id }) => id),
  );
  const ids = released.map(({ id }) => id);
  if (cause === 'hold_expired' || cause === 'membership_revoked')
    await tellOfRelease(context, ids, cause);
  if (cause !== 'event_cancelled') await offerFreeSeats(context, eventIds);
  return ids;
}
