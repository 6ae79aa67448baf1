import {
  listConflicts,
  searchDoorList,
  verifyCard,
} from '@arengo/contract/door';
import { baseApi } from './baseApi';
import { mutation, pagedQuery, query } from './definitions';

export const {
  useConflictsInfiniteQuery,
  useDoorSearchQuery,
  useVerifyCardMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    conflicts: pagedQuery(build, listConflicts),
    doorSearch: query(build, searchDoorList),
    verifyCard: mutation(build, verifyCard),
  }),
});
