import { useEffect } from 'react';
import { useMyTickets } from '../../hooks/useMyTickets';
import { useNow } from '../../hooks/useNow';
import { hasEnded } from '../../utils/events';

/** Keeps every upcoming ticket loaded, and so saved on the phone, whichever screens are opened. */
export function TicketKeeper(): null {
  const { query, tickets } = useMyTickets();
  const now = useNow();
  // The list starts from the latest event, so the soonest may be on a further page.
  const last = tickets.at(-1);
  const lacksSome = query.hasNextPage && !!last && !hasEnded(last.event, now);
  const mayFetch = !query.isFetching && !query.error;
  const { fetchNextPage } = query;

  useEffect(() => {
    if (lacksSome && mayFetch) fetchNextPage();
  }, [fetchNextPage, lacksSome, mayFetch]);

  return null;
}
