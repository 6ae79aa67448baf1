import { bookingObstacle } from '@arengo/contract/events';
import { paymentProblems } from '@arengo/contract/payments';
import { ticketProblems } from '@arengo/contract/tickets';
import { eq, ne } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { notifyAboutTickets } from '../eventNotices/holderNotice';
import { ticketBooked } from '../eventNotices/kinds/ticketBooked';
import { tellOfRelease } from '../eventNotices/kinds/ticketReleased';
import { showEvent } from '../events/showEvent';
import { events } from '../events/tables';
import type { Owed, Purchase } from '../payments/purchase';
import type { InTransaction } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { isOverdue, lockAndExpireHolds } from './expireHolds';
import type { Booking } from './readTickets';
import { standingOf } from './standing';
import { tickets, type TicketRow } from './tables';

function ranOut(ticket: TicketRow, now: Date): boolean {
  return isOverdue(ticket, now) || ticket.release_cause === 'hold_expired';
}

function owedFor({ ticket, event }: Booking, now: Date): Owed {
  if (ranOut(ticket, now)) throw new Refusal(ticketProblems.hold_expired);
  if (ticket.status !== 'pending_payment' || !ticket.hold_expires_at)
    throw new Refusal(paymentProblems.nothing_to_pay);
  return {
    amount_cents: ticket.price_cents,
    subject: event.title,
    until: ticket.hold_expires_at,
  };
}

/** Within its hold a ticket has its seat. After it, the ticket must pass as a new booking would. */
async function secureSeat(
  context: InTransaction,
  { ticket, event }: Booking,
): Promise<boolean> {
  const now = context.clock.now();
  const stillCounted = ticket.status === 'pending_payment';
  if (!ranOut(ticket, now)) return stillCounted;

  const { member, booked } = await standingOf(
    context,
    ticket.user_id,
    event.id,
  );
  const takenByOthers = event.seats_taken - (stillCounted ? 1 : 0);
  const without = showEvent({ ...event, seats_taken: takenByOthers });
  if ((booked && !stillCounted) || bookingObstacle(without, member, now))
    return false;
  await context.db
    .update(events)
    .set({ seats_taken: takenByOthers + 1 })
    .where(eq(events.id, event.id));
  return true;
}

async function issue(
  context: InTransaction,
  booking: Booking,
): Promise<boolean> {
  const { id } = booking.ticket;
  if (!(await secureSeat(context, booking))) {
    await tellOfRelease(context, [id], 'late_payment');
    return false;
  }
  await context.db
    .update(tickets)
    .set({
      status: 'valid',
      booked_at: context.clock.now(),
      hold_expires_at: null,
      release_cause: null,
    })
    .where(eq(tickets.id, id));
  await notifyAboutTickets(context, ticketBooked, eq(tickets.id, id));
  return true;
}

/** A ticket as the payments see it. */
export async function lockTicket(
  context: InTransaction,
  ticketId: string,
): Promise<Purchase | undefined> {
  const { db, clock } = context;
  const itself = eq(tickets.id, ticketId);
  const [seen] = await db.select().from(tickets).where(itself);
  if (!seen) return undefined;
  // A revocation under way would miss a lapsed hold that this payment brings back.
  await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, seen.user_id))
    .for('share');
  // Its own hold is spared, or the payer would hear "released" just before "booked".
  const event = await lockAndExpireHolds(
    context,
    seen.event_id,
    ne(tickets.id, ticketId),
  );
  const [ticket] = await db
    .select()
    .from(tickets)
    .where(itself)
    .for('no key update');
  if (!ticket) return undefined;

  return {
    user_id: ticket.user_id,
    owed: () => owedFor({ ticket, event }, clock.now()),
    deliver: () => issue(context, { ticket, event }),
    async refunded() {
      if (ticket.status === 'cancelled')
        await db.update(tickets).set({ status: 'refunded' }).where(itself);
    },
  };
}
