import {
  bookingObstacle,
  type BookingObstacle,
  type MovementEvent,
} from '@arengo/contract/events';
import type { Ticket } from '@arengo/contract/tickets';
import { useSeatRequestQuery } from '../../../api/events.api';
import { useCard, type CardState } from '../../../hooks/useCard';
import { useMyTickets } from '../../../hooks/useMyTickets';
import { useUser } from '../../../hooks/useSession';
import { holdsSeat } from '../../../utils/tickets';
import { useTicketClock } from '../useTicketClock';

export interface BookingState {
  now: number;
  /** The one that holds the person's seat. */
  ticket?: Ticket;
  /** The one that the person lost when the event was cancelled. */
  lostTicket?: Ticket;
  /** What keeps someone without a ticket from booking. */
  obstacle?: BookingObstacle;
  membership: CardState;
  isWaitingForSeat: boolean;
}

/** Where the person stands with an event. */
export function useBookingState(
  id: string,
  event: MovementEvent | undefined,
): BookingState {
  const user = useUser();
  const membership = useCard();
  const { tickets, ticketFor } = useMyTickets();
  const held = ticketFor(id);
  const now = useTicketClock(held);
  // The news of a cancellation may reach the event before the ticket.
  const isOff = event?.status === 'cancelled';
  const ticket = held && !isOff && holdsSeat(held, now) ? held : undefined;

  // A visitor, or someone whose card has not loaded, may well be a member.
  const mayBeMember = membership.isMember || !membership.query.currentData;
  const obstacle =
    event && !ticket ? bookingObstacle(event, mayBeMember, now) : undefined;
  const seatRequest = useSeatRequestQuery(
    { params: { id } },
    { skip: !user || obstacle !== 'event_full' },
  );

  return {
    now,
    ticket,
    lostTicket: tickets.find(
      ({ event_id, release_cause }) =>
        event_id === id && release_cause === 'event_cancelled',
    ),
    obstacle,
    membership,
    isWaitingForSeat: seatRequest.currentData?.asked ?? false,
  };
}
