import { bookingObstacle, eventProblems } from '@arengo/contract/events';
import { HOLD_MINUTES, bookTicket } from '@arengo/contract/tickets';
import { MINUTE, after } from '@arengo/contract/time';
import { showEvent } from '../events/showEvent';
import { currentYear } from '../membership/isMember';
import type { Context } from '../platform/context';
import { route } from '../platform/http/route';
import { Refusal, found } from '../platform/refusal';
import { newQrToken } from '../platform/tokens';
import { bookingStatement } from './bookingStatement';
import { expireHolds, isOverdue } from './expireHolds';
import { showTicket, type Booking } from './readTickets';
import { ONE_LIVE_TICKET } from './tables';

/** Undefined if what it read had been overtaken, so that another try will see more. */
async function tryBooking(
  context: Context,
  eventId: string,
  userId: string,
): Promise<Booking | undefined> {
  const now = context.clock.now();
  const { event, ticket, isMember, hasOverdueHolds } = found(
    await bookingStatement(context.db).execute({
      eventId,
      userId,
      year: currentYear(context),
      now: now.toISOString(),
      holdUntil: after(now, HOLD_MINUTES * MINUTE).toISOString(),
      qrToken: newQrToken('ticket'),
    }),
  );
  if (ticket && !isOverdue(ticket, now)) return { ticket, event };

  const obstacle = bookingObstacle(showEvent(event), isMember, now);
  if (ticket || (obstacle === 'event_full' && hasOverdueHolds))
    await expireHolds(context, eventId);
  else if (obstacle) throw new Refusal(eventProblems[obstacle]);
  return undefined;
}

async function book(
  context: Context,
  eventId: string,
  userId: string,
): Promise<Booking> {
  const booking = await tryBooking(context, eventId, userId).catch(
    (thrown: { cause?: { constraint?: string } }) => {
      if (thrown.cause?.constraint !== ONE_LIVE_TICKET) throw thrown;
    },
  );
  return booking ?? book(context, eventId, userId);
}

// The second tap of two shares the first's answer. Left to run, it would queue
// for the event, break the unique index and cost the pool a connection.
const underWay = new Map<string, Promise<Booking>>();

export const bookTicketRoute = route(
  bookTicket,
  async (context, { caller, params }) => {
    const key = caller.id + params.id;
    const booking =
      underWay.get(key) ??
      book(context, params.id, caller.id).finally(() => underWay.delete(key));
    underWay.set(key, booking);
    return showTicket(await booking);
  },
);
