import type { Ticket } from '@arengo/contract/tickets';
import { useMemo } from 'react';
import { MY_TICKETS, useMyTicketsInfiniteQuery } from '../api/tickets.api';
import type { PagedQuery } from '../components/data/PagedList';
import { itemsOf } from '../utils/itemsOf';
import { holdsSeat } from '../utils/tickets';
import { useNow } from './useNow';
import { useUser } from './useSession';

interface MyTickets {
  query: PagedQuery<Ticket>;
  tickets: Ticket[];
  /** The ticket that holds the person's seat at an event. */
  ticketFor(eventId: string): Ticket | undefined;
}

/** The person's tickets, also offline. A visitor has none. */
export function useMyTickets(): MyTickets {
  const query = useMyTicketsInfiniteQuery(MY_TICKETS, { skip: !useUser() });
  const now = useNow();
  const list = query.currentData;
  const tickets = useMemo(() => itemsOf(list), [list]);
  return {
    query,
    tickets,
    ticketFor: (eventId) =>
      tickets.find(
        (ticket) => ticket.event_id === eventId && holdsSeat(ticket, now),
      ),
  };
}
