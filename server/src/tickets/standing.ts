import { sql } from 'drizzle-orm';
import { currentYear, isMember } from '../membership/isMember';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { hasLiveTicket } from './ticketStates';

type Standing = Record<'member' | 'booked', boolean>;

/** Whether the person is a member today, and has a live ticket for the event. */
export async function standingOf(
  context: Context,
  userId: string,
  eventId: string,
): Promise<Standing> {
  const { rows } = await context.db.execute<Standing>(
    sql`select ${isMember(userId, currentYear(context))} as member, ${hasLiveTicket(userId, eventId)} as booked`,
  );
  return found(rows);
}
