import { SECOND } from '@arengo/contract/time';
import { and, lte, type SQL } from 'drizzle-orm';
import { lockEvent } from '../events/findEvent';
import type { EventRow } from '../events/tables';
import type { Context, InTransaction } from '../platform/context';
import type { Sweep } from '../platform/sweeps';
import { releaseTickets } from './releaseTickets';
import { tickets, type TicketRow } from './tables';
import { isUnpaid } from './ticketStates';

export function isOverdue(ticket: TicketRow, now: Date): boolean {
  return (
    ticket.status === 'pending_payment' &&
    ticket.hold_expires_at !== null &&
    ticket.hold_expires_at <= now
  );
}

function overdueAt(now: Date): SQL | undefined {
  return and(isUnpaid, lte(tickets.hold_expires_at, now));
}

/** Locks the event and gives it with a true count of its seats. `which` narrows the holds that may expire. */
export async function lockAndExpireHolds(
  context: InTransaction,
  eventId: string,
  which?: SQL,
): Promise<EventRow> {
  const event = await lockEvent(context.db, eventId);
  const expired = await releaseTickets(
    context,
    [eventId],
    'hold_expired',
    and(overdueAt(context.clock.now()), which),
  );
  return { ...event, seats_taken: event.seats_taken - expired.length };
}

export async function expireHolds(
  context: Context,
  eventId: string,
): Promise<void> {
  await context.db.transaction((db) =>
    lockAndExpireHolds({ ...context, db }, eventId),
  );
}

export const expireHoldsSweep: Sweep = {
  name: 'expire holds',
  everyMs: 5 * SECOND,
  async run(context) {
    const overdue = await context.db
      .selectDistinct({ eventId: tickets.event_id })
      .from(tickets)
      .where(overdueAt(context.clock.now()));
    for (const { eventId } of overdue) await expireHolds(context, eventId);
    return overdue.length;
  },
};
