import type { Endpoint, Page } from '@arengo/contract/core';
import {
  defaultSerializeQueryArgs,
  type EndpointBuilder,
  type InfiniteData,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition,
  type SerializeQueryArgs,
  type TagDescription,
} from '@reduxjs/toolkit/query/react';
import type { AppDispatch } from '../reducers/store';
import type { SendOptions } from '../services/HttpTransport';
import type { BaseQuery } from './baseApi';
import type { RequestOf, ResultOf } from './callApi';
import type { Shelf } from './offlineCache';
import type { Tag } from './tags';

type Builder = EndpointBuilder<BaseQuery, Tag, 'api'>;
type Cursor = string | null;
type Tags = readonly TagDescription<Tag>[];

interface Options<Request, Reply> {
  /** Runs after each successful call, to carry its reply into other cached data. */
  onReply?: (reply: Reply, dispatch: AppDispatch, request: Request) => void;
}

interface ReadOptions<Request, Reply> extends Options<Request, Reply> {
  provides?: Tags | ((request: Request) => Tags);
  /** Keeps a copy on the phone, which shows at once and when the server can't be reached. */
  offline?: Shelf;
}

interface WriteOptions<Request, Reply> extends Options<Request, Reply> {
  /** Also after a refusal, which often means that what the screen shows is out of date. */
  invalidates?: Tags | ((request: Request) => Tags);
}

type UploadOf<E extends Endpoint> = Omit<Exclude<RequestOf<E>, void>, 'body'> &
  Pick<SendOptions, 'form' | 'onProgress'>;

function tagsFrom<Request>(
  tags: Tags | ((request: Request) => Tags) = [],
): (reply: unknown, error: unknown, request: Request) => Tags {
  return (_reply, _error, request) =>
    typeof tags === 'function' ? tags(request) : tags;
}

function keyOn<Request>(shelf: Shelf | undefined): SerializeQueryArgs<Request> {
  return (args) => (shelf ? `${shelf}/` : '') + defaultSerializeQueryArgs(args);
}

function afterReply<Request, Reply>({
  onReply,
}: Options<Request, Reply>): (
  request: Request,
  lifecycle: {
    dispatch: AppDispatch;
    queryFulfilled: Promise<{ data: Reply }>;
  },
) => Promise<void> {
  return async (request, { dispatch, queryFulfilled }) => {
    // A failure reaches the caller through the hook's own result.
    const fulfilled = await queryFulfilled.catch(() => null);
    if (fulfilled) onReply?.(fulfilled.data, dispatch, request);
  };
}

export function query<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  options: ReadOptions<RequestOf<E>, ResultOf<E>> = {},
): QueryDefinition<RequestOf<E>, BaseQuery, Tag, ResultOf<E>, 'api'> {
  return build.query<ResultOf<E>, RequestOf<E>>({
    query: (request) => ({ endpoint, request }),
    serializeQueryArgs: keyOn(options.offline),
    providesTags: tagsFrom(options.provides),
    onQueryStarted: afterReply(options),
  });
}

export function pagedQuery<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  options: ReadOptions<RequestOf<E>, InfiniteData<ResultOf<E>, Cursor>> = {},
): InfiniteQueryDefinition<
  RequestOf<E>,
  Cursor,
  BaseQuery,
  Tag,
  ResultOf<E>,
  'api'
> {
  return build.infiniteQuery<ResultOf<E>, RequestOf<E>, Cursor>({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page) => (page as Page<unknown>).next_cursor,
    },
    query: ({ queryArg, pageParam }) => {
      const request = (queryArg ?? {}) as { query?: object };
      const cursor = pageParam ?? undefined;
      return {
        endpoint,
        request: { ...request, query: { ...request.query, cursor } },
      };
    },
    serializeQueryArgs: keyOn(options.offline),
    providesTags: tagsFrom(options.provides),
    onQueryStarted: afterReply(options),
  });
}

export function mutation<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  options: WriteOptions<RequestOf<E>, ResultOf<E>> = {},
): MutationDefinition<RequestOf<E>, BaseQuery, Tag, ResultOf<E>, 'api'> {
  return build.mutation<ResultOf<E>, RequestOf<E>>({
    query: (request) => ({ endpoint, request }),
    invalidatesTags: tagsFrom(options.invalidates),
    onQueryStarted: afterReply(options),
  });
}

export function upload<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  options: WriteOptions<UploadOf<E>, ResultOf<E>> = {},
): MutationDefinition<UploadOf<E>, BaseQuery, Tag, ResultOf<E>, 'api'> {
  return build.mutation<ResultOf<E>, UploadOf<E>>({
    query: ({ form, onProgress, ...request }) => ({
      endpoint,
      request,
      options: { form, onProgress },
    }),
    invalidatesTags: tagsFrom(options.invalidates),
    onQueryStarted: afterReply(options),
  });
}

/** For `initiate`, outside a component: asks again, and holds no subscription. */
export const AFRESH = { forceRefetch: true, subscribe: false };
