import type { Ticket } from '@arengo/contract/tickets';
import { SECOND } from '@arengo/contract/time';
import { useEffect } from 'react';
import { baseApi } from '../../../api/baseApi';
import { receivedAtOf } from '../../../api/receivedAtOf';
import { useTicketQuery } from '../../../api/tickets.api';
import { useIsOnline } from '../../../hooks/useConnection';
import { useIsOnShow } from '../../../hooks/useIsOnShow';
import { useMyTickets } from '../../../hooks/useMyTickets';
import type { ShownQuery } from '../../../hooks/useShownQuery';
import { useAppDispatch } from '../../../hooks/useStore';
import { awaitsRefund } from '../../../utils/tickets';

const POLL_INTERVAL = 4 * SECOND;

function awaitsNews(ticket: Ticket): boolean {
  const { status } = ticket;
  return (
    status === 'pending_payment' || status === 'valid' || awaitsRefund(ticket)
  );
}

/**
 * A ticket from the list that the phone keeps. While it is on show it asks
 * after its payment, check-in or refund, and each answer goes into that list.
 */
export function useTicket(id: string): ShownQuery<Ticket> {
  const mine = useMyTickets();
  const listed = mine.tickets.find((ticket) => ticket.id === id);
  const isOnShow = useIsOnShow();
  const isOnline = useIsOnline();
  const isWatching = isOnShow && isOnline && !!listed && awaitsNews(listed);
  const query = useTicketQuery(
    { params: { id } },
    { pollingInterval: isWatching ? POLL_INTERVAL : 0 },
  );
  // With event notices off, nothing else tells the event's own screen.
  const dispatch = useAppDispatch();
  const isCalledOff = listed?.event.status === 'cancelled';
  useEffect(() => {
    if (isCalledOff) dispatch(baseApi.util.invalidateTags(['Event']));
  }, [dispatch, isCalledOff]);

  // Offline the ticket's own request fails before the saved list has been read.
  if (!listed)
    return { ...query, isFetching: query.isFetching || mine.query.isFetching };

  const fulfilledTimeStamp = Math.max(
    receivedAtOf(query),
    receivedAtOf(mine.query),
  );
  return { ...query, currentData: listed, fulfilledTimeStamp };
}
