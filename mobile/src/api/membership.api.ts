import {
  getCard,
  getMembership,
  listOffers,
  requestMembership,
} from '@arengo/contract/membership';
import { baseApi } from './baseApi';
import { mutation, query } from './definitions';

const membershipApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    card: query(build, getCard, { offline: 'essential', provides: ['Card'] }),
    membership: query(build, getMembership, { provides: ['Card'] }),
    offers: query(build, listOffers, {
      offline: 'browsed',
      provides: ['Card'],
    }),
    requestMembership: mutation(build, requestMembership, {
      invalidates: ['Me', 'Card'],
    }),
  }),
});

export const {
  useCardQuery,
  useMembershipQuery,
  useOffersQuery,
  useRequestMembershipMutation,
} = membershipApi;
