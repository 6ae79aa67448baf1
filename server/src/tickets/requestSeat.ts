import { bookingObstacle, eventProblems } from '@arengo/contract/events';
import {
  getSeatRequest,
  requestSeat,
  ticketProblems,
  withdrawSeatRequest,
} from '@arengo/contract/tickets';
import { and, eq, type SQL } from 'drizzle-orm';
import { findEvent } from '../events/findEvent';
import { showEvent } from '../events/showEvent';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { standingOf } from './standing';
import { seatRequests } from './tables';

function requestOf(userId: string, eventId: string): SQL | undefined {
  return and(
    eq(seatRequests.user_id, userId),
    eq(seatRequests.event_id, eventId),
  );
}

export const seatRequestRoutes = [
  route(getSeatRequest, async ({ db }, { caller, params }) => ({
    asked: (await db.$count(seatRequests, requestOf(caller.id, params.id))) > 0,
  })),

  route(requestSeat, async (context, { caller, params }) => {
    const { db, clock } = context;
    const event = showEvent(await findEvent(db, params.id));
    const { member, booked } = await standingOf(context, caller.id, event);
    if (booked) throw new Refusal(ticketProblems.already_booked);
    const obstacle = bookingObstacle(event, member, clock.now());
    if (obstacle !== 'event_full')
      throw new Refusal(eventProblems[obstacle ?? 'event_not_full']);
    await db
      .insert(seatRequests)
      .values({ event_id: event.id, user_id: caller.id })
      .onConflictDoNothing();
    return { asked: true };
  }),

  route(withdrawSeatRequest, async ({ db }, { caller, params }) => {
    await db.delete(seatRequests).where(requestOf(caller.id, params.id));
    return { asked: false };
  }),
];
