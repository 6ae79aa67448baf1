import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { tickets } from './tables';

// Spelled out, since a prepared statement can't use a partial index on the strength of a parameter.

/** It takes a seat. */
export const isLive = sql`${tickets.status} in ('pending_payment', 'valid', 'checked_in')`;

/** Its person is a holder, and hears what happens to the event. */
export const isIssued = sql`${tickets.status} in ('valid', 'checked_in')`;

export const isUnpaid = sql`${tickets.status} = 'pending_payment'`;

/** One parameter, however many tickets there are. */
export function isAmong(ticketIds: string[]): SQL {
  return sql`${tickets.id} = any(${sql.param(ticketIds)}::uuid[])`;
}

/** Takes ids, or columns of tables other than `tickets`. */
export function hasLiveTicket(
  userId: string | SQLWrapper,
  eventId: string | SQLWrapper,
): SQL<boolean> {
  return sql`exists (select from ${tickets} where ${tickets.user_id} = ${userId} and ${tickets.event_id} = ${eventId} and ${isLive})`;
}
