import { getMe, updateMe, type User } from '@arengo/contract/accounts';
import { profileReceived } from '../reducers/session.reducer';
import type { AppDispatch } from '../reducers/store';
import { baseApi } from './baseApi';
import { mutation, query } from './definitions';

function onReply(user: User, dispatch: AppDispatch): void {
  dispatch(profileReceived(user));
}

export const profileApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    me: query(build, getMe, { provides: ['Me'], onReply }),
    updateMe: mutation(build, updateMe, { onReply }),
  }),
});

export const { useMeQuery, useUpdateMeMutation } = profileApi;
