import { bookingObstacle, eventProblems } from '@arengo/contract/events';
import { bookTicket } from '@arengo/contract/tickets';
import { showEvent } from '../events/showEvent';
import type { Context } from '../platform/context';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { attemptBooking } from './bookingLine';
import { expireHolds, isOverdue } from './expireHolds';
import { showTicket, type Booking } from './readTickets';
import { ONE_LIVE_TICKET } from './tables';

/** Undefined if what it read had been overtaken, so that another try will see more. */
async function tryBooking(
  context: Context,
  eventId: string,
  userId: string,
): Promise<Booking | undefined> {
  const { event, ticket, isMember, hasOverdueHolds } = await attemptBooking(
    context,
    eventId,
    userId,
  );
  const now = context.clock.now();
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

export const bookTicketRoute = route(
  bookTicket,
  async (context, { caller, params }) =>
    showTicket(await book(context, params.id, caller.id)),
);
