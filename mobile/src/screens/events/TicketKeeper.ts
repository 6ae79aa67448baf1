import { useEffect } from 'react';
import { useMyTickets } from '../../hooks/useMyTickets';
import { useNow } from '../../hooks/useNow';
import { endsInUpcoming } from '../../utils/tickets';

/** Keeps every upcoming ticket loaded, and so saved on the phone, whichever screens are opened. */
export function TicketKeeper(): null {
  const { query, tickets } = useMyTickets();
  const now = useNow();
  const lacksSome = query.hasNextPage && endsInUpcoming(tickets, now);
  const mayFetch = !query.isFetching && !query.error;
  const { fetchNextPage } = query;

  useEffect(() => {
    if (lacksSome && mayFetch) fetchNextPage();
  }, [fetchNextPage, lacksSome, mayFetch]);

  return null;
}
