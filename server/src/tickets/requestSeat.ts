import { bookingObstacle, eventProblems } from '@arengo/contract/events';
import {
  getSeatRequest,
  requestSeat,
  ticketProblems,
  withdrawSeatRequest,
} from '@arengo/contract/tickets';
import { HOUR } from '@arengo/contract/time';
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { lockEvent } from '../events/findEvent';
import { showEvent } from '../events/showEvent';
import { events } from '../events/tables';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import type { Sweep } from '../platform/sweeps';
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

  route(requestSeat, (context, { caller, params }) =>
    context.db.transaction(async (db) => {
      // A seat that is freed meanwhile waits, and so finds this request.
      const event = showEvent(await lockEvent(db, params.id, 'share'));
      const { member, booked } = await standingOf(
        { ...context, db },
        caller.id,
        event.id,
      );
      if (booked) throw new Refusal(ticketProblems.already_booked);
      const obstacle = bookingObstacle(event, member, context.clock.now());
      if (obstacle !== 'event_full')
        throw new Refusal(eventProblems[obstacle ?? 'event_not_full']);
      await db
        .insert(seatRequests)
        .values({ event_id: event.id, user_id: caller.id })
        .onConflictDoNothing();
      return { asked: true };
    }),
  ),

  route(withdrawSeatRequest, async ({ db }, { caller, params }) => {
    await db.delete(seatRequests).where(requestOf(caller.id, params.id));
    return { asked: false };
  }),
];

export const forgetSeatRequestsSweep: Sweep = {
  name: 'forget seat requests',
  everyMs: HOUR,
  async run({ db, clock }) {
    const ended = db
      .select({ id: events.id })
      .from(events)
      .where(lte(events.ends_at, clock.now()));
    await db.delete(seatRequests).where(inArray(seatRequests.event_id, ended));
  },
};
