import {
  bookTicket,
  cancelTicket,
  getTicket,
  listMyTickets,
  setTicketReminders,
  type Ticket,
} from '@arengo/contract/tickets';
import { current } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { AppDispatch } from '../reducers/store';
import { baseApi } from './baseApi';
import { mutation, pagedQuery, query } from './definitions';

/** The argument of the one list of tickets, which every screen reads and the phone keeps. */
export const MY_TICKETS = { query: { limit: 100 } };

/** Puts a ticket in that list at once, since the signal may not last for a reload. */
function keepInList(ticket: Ticket, dispatch: AppDispatch): void {
  dispatch(
    ticketsApi.util.updateQueryData('myTickets', MY_TICKETS, ({ pages }) => {
      const listed = pages
        .flatMap((page) => page.items)
        .find(({ id }) => id === ticket.id);
      // With its unchanged parts shared, a poll that brings nothing new saves nothing.
      if (listed)
        Object.assign(
          listed,
          copyWithStructuralSharing(current(listed), ticket),
        );
      else pages[0]?.items.unshift(ticket);
    }),
  );
}

export const ticketsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    myTickets: pagedQuery(build, listMyTickets, {
      offline: 'essential',
      provides: ['Ticket'],
    }),
    ticket: query(build, getTicket, {
      provides: ['Ticket'],
      onReply: keepInList,
    }),
    bookTicket: mutation(build, bookTicket, {
      invalidates: ['Card', 'Event', 'Ticket'],
      onReply: keepInList,
    }),
    cancelTicket: mutation(build, cancelTicket, {
      invalidates: ['Event', 'Ticket'],
      onReply: keepInList,
    }),
    setTicketReminders: mutation(build, setTicketReminders, {
      invalidates: ['Ticket'],
      onReply: keepInList,
    }),
  }),
});

export const {
  useBookTicketMutation,
  useCancelTicketMutation,
  useMyTicketsInfiniteQuery,
  useSetTicketRemindersMutation,
  useTicketQuery,
} = ticketsApi;

export const selectMyTickets =
  ticketsApi.endpoints.myTickets.select(MY_TICKETS);
