import { HOLD_MINUTES } from '@arengo/contract/tickets';
import { MINUTE, after } from '@arengo/contract/time';
import type { EventOutline } from '../events/showEvent';
import { currentYear } from '../membership/isMember';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { newQrToken } from '../platform/tokens';
import { bookingStatement } from './bookingStatement';
import type { TicketRow } from './tables';

export const LARGEST_GROUP = 100;

interface Attempt {
  userId: string;
  event: EventOutline;
  ticket: TicketRow | null;
  isMember: boolean;
  hasOverdueHolds: boolean;
}

interface Group {
  userIds: Set<string>;
  hasStarted: boolean;
  attempts: Promise<Attempt[]>;
}

const lastGroupByEvent = new Map<string, Group>();

function attemptFor(
  context: Context,
  eventId: string,
  userIds: string[],
): Promise<Attempt[]> {
  const now = context.clock.now();
  return bookingStatement(context.db).execute({
    eventId,
    userIds,
    qrTokens: userIds.map(() => newQrToken('ticket')),
    year: currentYear(context),
    now: now.toISOString(),
    holdUntil: after(now, HOLD_MINUTES * MINUTE).toISOString(),
  });
}

function groupToJoin(context: Context, eventId: string): Group {
  const last = lastGroupByEvent.get(eventId);
  if (last && !last.hasStarted && last.userIds.size < LARGEST_GROUP)
    return last;
  const group: Group = {
    userIds: new Set(),
    hasStarted: false,
    attempts: Promise.allSettled([last?.attempts])
      .then(() => {
        group.hasStarted = true;
        return attemptFor(context, eventId, [...group.userIds]);
      })
      .finally(() => {
        if (lastGroupByEvent.get(eventId) === group)
          lastGroupByEvent.delete(eventId);
      }),
  };
  lastGroupByEvent.set(eventId, group);
  return group;
}

/**
 * Those who arrive while an event's statement runs go together in the next. A rush
 * then pays for one commit a group, and takes one connection from the other routes.
 */
export async function attemptBooking(
  context: Context,
  eventId: string,
  userId: string,
): Promise<Attempt> {
  const group = groupToJoin(context, eventId);
  group.userIds.add(userId);
  const attempts = await group.attempts.catch((thrown: unknown) => {
    if (group.userIds.size === 1) throw thrown;
    // The fault may be someone else's, such as an account that has just been deleted.
    return attemptFor(context, eventId, [userId]);
  });
  return found(attempts.filter((attempt) => attempt.userId === userId));
}
