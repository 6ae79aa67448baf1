import { getEvent, listEvents } from '@arengo/contract/events';
import {
  getSeatRequest,
  requestSeat,
  withdrawSeatRequest,
} from '@arengo/contract/tickets';
import { baseApi } from './baseApi';
import { mutation, pagedQuery, query } from './definitions';

export const eventsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    events: pagedQuery(build, listEvents, {
      offline: 'browsed',
      provides: ['Event'],
    }),
    event: query(build, getEvent, { offline: 'browsed', provides: ['Event'] }),
    seatRequest: query(build, getSeatRequest, {
      offline: 'browsed',
      provides: ['Event'],
    }),
    requestSeat: mutation(build, requestSeat, { invalidates: ['Event'] }),
    withdrawSeatRequest: mutation(build, withdrawSeatRequest, {
      invalidates: ['Event'],
    }),
  }),
});

export const {
  useEventQuery,
  useEventsInfiniteQuery,
  useRequestSeatMutation,
  useSeatRequestQuery,
  useWithdrawSeatRequestMutation,
} = eventsApi;
