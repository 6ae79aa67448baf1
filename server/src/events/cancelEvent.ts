import { cancelEvent, eventProblems } from '@arengo/contract/events';
import { eq } from 'drizzle-orm';
import { removedTickets } from '../door/tables';
import { tellOfCancellation } from '../eventNotices/kinds/eventCancelled';
import { undoPayments } from '../payments/undoPayments';
import type { Context, InTransaction } from '../platform/context';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { releaseTickets } from '../tickets/releaseTickets';
import { checkNotCancelled } from './checkEvent';
import { lockEvent } from './findEvent';
import { saveEvent } from './saveEvent';
import { showEvent } from './showEvent';
import type { EventRow } from './tables';

/** The event as cancelling would leave it, or a refusal. */
export function applyCancellation(
  { clock }: Context,
  event: EventRow,
  reason?: string,
): EventRow {
  checkNotCancelled(event);
  if (event.ends_at <= clock.now())
    throw new Refusal(eventProblems.event_ended);
  return {
    ...event,
    status: 'cancelled',
    cancel_reason: reason || null,
    seats_taken: 0,
    version: event.version + 1,
  };
}

/** Someone who came in and then deleted their account has paid too. */
async function refundDeletedHolders(
  context: InTransaction,
  eventId: string,
): Promise<void> {
  const removed = await context.db
    .select()
    .from(removedTickets)
    .where(eq(removedTickets.event_id, eventId));
  await undoPayments(
    context,
    removed.map(({ ticket_id }) => ticket_id),
  );
}

export const cancelEventRoute = route(cancelEvent, (outer, { params, body }) =>
  outer.db.transaction(async (db) => {
    const context = { ...outer, db };
    const event = await lockEvent(db, params.id);
    if (event.status === 'cancelled') return showEvent(event);

    const cancelled = applyCancellation(context, event, body.reason);
    const released = await releaseTickets(
      context,
      [event.id],
      'event_cancelled',
    );
    await refundDeletedHolders(context, event.id);
    await saveEvent(db, cancelled);
    await tellOfCancellation(context, cancelled, released);
    return showEvent(cancelled);
  }),
);
