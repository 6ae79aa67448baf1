import type { Endpoint } from '@arengo/contract/core';
import {
  createApi,
  type BaseQueryApi,
  type BaseQueryFn,
} from '@reduxjs/toolkit/query/react';
import type { RootState } from '../reducers/store';
import type { SendOptions } from '../services/HttpTransport';
import { isApiError, type ApiError } from './apiError';
import { callApi, type RequestOf } from './callApi';
import { offlineCache, shelfOf } from './offlineCache';
import { TAGS } from './tags';

interface Call {
  endpoint: Endpoint;
  request: object | void;
  options?: SendOptions;
}
export type BaseQuery = BaseQueryFn<Call, unknown, ApiError>;

/** Shows the copy saved on the phone while a query that has no data yet is under way. */
async function showSavedCopy({
  queryCacheKey = '',
  dispatch,
  getState,
}: BaseQueryApi): Promise<void> {
  const entryNow = (): RootState['api']['queries'][string] =>
    (getState() as RootState).api.queries[queryCacheKey];
  const entry = entryNow();
  if (!shelfOf(queryCacheKey) || !entry || entry.data !== undefined) return;

  const copy = await offlineCache.read(queryCacheKey);
  if (!copy || entryNow() !== entry) return;
  dispatch(
    baseApi.util.upsertQueryEntries(
      // Endpoints are injected later, so the base API's type knows none by name.
      [
        {
          endpointName: entry.endpointName,
          arg: entry.originalArgs,
          value: copy.data,
        } as never,
      ],
      { keepRequestState: true },
    ),
  );
}

const baseQuery: BaseQuery = async ({ endpoint, request, options }, api) => {
  const shown = showSavedCopy(api);
  try {
    return {
      data: await api.dispatch(
        callApi(endpoint, request as RequestOf<Endpoint>, {
          ...options,
          signal: api.signal,
        }),
      ),
    };
  } catch (error) {
    if (!isApiError(error)) throw error;
    // Offline, the failure comes first, and an error would flash before the copy.
    await shown;
    return { error };
  }
};

export const baseApi = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
