import type { Ticket } from '@arengo/contract/tickets';
import { MINUTE, SECOND } from '@arengo/contract/time';
import { useNow } from '../../hooks/useNow';

/** The time, to the second while the ticket's hold is running out. */
export function useTicketClock(ticket: Ticket | undefined): number {
  return useNow(ticket?.status === 'pending_payment' ? SECOND : MINUTE);
}
