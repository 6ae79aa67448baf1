import { and, eq, exists } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { currentYear, isMember } from '../membership/isMember';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { tickets } from './tables';
import { isLive } from './ticketStates';

/** Whether the person is a member today, and has a live ticket for the event. */
export async function standingOf(
  context: Context,
  userId: string,
  event: { id: string },
): Promise<{ member: boolean; booked: boolean }> {
  const { db } = context;
  const liveTicket = db
    .select({ id: tickets.id })
    .from(tickets)
    .where(
      and(eq(tickets.event_id, event.id), eq(tickets.user_id, userId), isLive),
    );
  return found(
    await db
      .select({
        member: isMember(userId, currentYear(context)),
        booked: exists(liveTicket).mapWith(Boolean),
      })
      .from(users)
      .where(eq(users.id, userId)),
  );
}
