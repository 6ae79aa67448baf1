import { sql } from 'drizzle-orm';
import { tickets } from './tables';

// Spelled out, since a prepared statement can't use a partial index on the strength of a parameter.

/** It takes a seat. */
export const isLive = sql`${tickets.status} in ('pending_payment', 'valid', 'checked_in')`;

/** Its person is a holder, and hears what happens to the event. */
export const isIssued = sql`${tickets.status} in ('valid', 'checked_in')`;

export const isUnpaid = sql`${tickets.status} = 'pending_payment'`;
