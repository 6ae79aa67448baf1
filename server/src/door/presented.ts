import { qrKindOf } from '@arengo/contract/core';
import type { QueuedScan, ScanMethod } from '@arengo/contract/door';
import { DAY, after } from '@arengo/contract/time';
import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { memberships } from '../membership/tables';
import { sha256 } from '../platform/tokens';
import { tickets } from '../tickets/tables';
import { isLive } from '../tickets/ticketStates';

const OLDEST_BELIEVED_MS = 30 * DAY;

/** What someone presented at a door, ready to be looked up and recorded. */
export interface Presented {
  id: string;
  event_id: string;
  method: ScanMethod;
  /** The token, or the ticket's id for a name. Empty for a code that is not Arengo's. */
  key: string;
  fingerprint: string;
  scanned_at: Date;
  scanned_by: string;
}

export function readPresented(
  scan: QueuedScan,
  eventId: string,
  staffId: string,
  now: Date,
): Presented {
  const given = scan.qr_token || (scan.ticket_id ?? '');
  const method = scan.qr_token ? qrKindOf(given) : 'name';
  const claimed = scan.scanned_at ? new Date(scan.scanned_at) : now;
  const isBelievable =
    claimed <= now && claimed > after(now, -OLDEST_BELIEVED_MS);
  return {
    id: scan.scan_id,
    event_id: eventId,
    method: method ?? 'ticket',
    key: method ? given : '',
    fingerprint: sha256(eventId + given),
    scanned_at: isBelievable ? claimed : now,
    scanned_by: staffId,
  };
}

/** A membership is a card from the moment it is paid, and still names its holder once expired or revoked. */
export const IS_CARD = sql`${memberships.status} <> 'pending_payment'`;

/** A condition that holds for one ticket at most. A card leads to its holder's live ticket before a cancelled one. */
export function isPresentedTicket(
  method: ScanMethod,
  key: string | Placeholder,
  eventId: string | Placeholder,
): SQL {
  if (method === 'ticket') return eq(tickets.qr_token, key);
  if (method === 'name') return eq(tickets.id, key);
  // "is true" makes the planner start from the person's few tickets, never from the event's thousands.
  return sql`${tickets.id} = (
    select ${tickets.id} from ${memberships} join ${tickets} using (user_id)
    where ${memberships.qr_token} = ${key} and ${IS_CARD} and (${tickets.event_id} = ${eventId}) is true
    order by ${isLive} desc limit 1)`;
}
