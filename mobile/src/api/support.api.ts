import {
  addSupportMessage,
  closeSupportTicket,
  getSupportTicket,
  listSupportTickets,
  openSupportTicket,
  type SupportTicket,
} from '@arengo/contract/support';
import type { AppDispatch } from '../reducers/store';
import { baseApi } from './baseApi';
import { mutation, pagedQuery, query } from './definitions';

function showAtOnce(value: SupportTicket, dispatch: AppDispatch): void {
  const arg = { params: { id: value.id } };
  dispatch(
    supportApi.util.upsertQueryEntries([
      { endpointName: 'supportTicket', arg, value },
    ]),
  );
}

const READ = { offline: 'browsed', provides: ['Support'] } as const;
const WRITE = { invalidates: ['Support'], onReply: showAtOnce } as const;

const supportApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    supportTickets: pagedQuery(build, listSupportTickets, READ),
    supportTicket: query(build, getSupportTicket, READ),
    openSupportTicket: mutation(build, openSupportTicket, WRITE),
    addSupportMessage: mutation(build, addSupportMessage, WRITE),
    closeSupportTicket: mutation(build, closeSupportTicket, WRITE),
  }),
});

export const {
  useAddSupportMessageMutation,
  useCloseSupportTicketMutation,
  useOpenSupportTicketMutation,
  useSupportTicketQuery,
  useSupportTicketsInfiniteQuery,
} = supportApi;
