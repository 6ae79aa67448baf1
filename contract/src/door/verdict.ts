import { z } from 'zod';
import type { QrKind } from '../core';
import type { MovementEvent } from '../events';
import type { TicketStatus } from '../tickets';

export const verdictSchema = z.enum([
  'admitted',
  'already_checked_in',
  'cancelled',
  'not_paid',
  'wrong_event',
  'unknown_code',
  'no_ticket',
  'event_cancelled',
]);
export type Verdict = z.infer<typeof verdictSchema>;

/** How a person was identified at the door. */
export type ScanMethod = QrKind | 'name';

/** What a code or a name led to, in the database or in a phone's saved list. */
export interface DoorFacts {
  event: Pick<MovementEvent, 'id' | 'status'>;
  ticket?: { event_id: string; status: TicketStatus };
  isKnownCard?: boolean;
}

const BY_TICKET_STATUS: Record<TicketStatus, Verdict> = {
  valid: 'admitted',
  checked_in: 'already_checked_in',
  pending_payment: 'not_paid',
  cancelled: 'cancelled',
  refunded: 'cancelled',
};

export function judge({ event, ticket, isKnownCard }: DoorFacts): Verdict {
  if (event.status === 'cancelled') return 'event_cancelled';
  if (!ticket) return isKnownCard ? 'no_ticket' : 'unknown_code';
  if (ticket.event_id !== event.id) return 'wrong_event';
  return BY_TICKET_STATUS[ticket.status];
}

/** A code that a saved list lacks may be a later booking, so only the server can call it unknown. */
export function judgeOffline(facts: DoorFacts): Verdict | 'unverified' {
  const verdict = judge(facts);
  return verdict === 'unknown_code' ? 'unverified' : verdict;
}
