import {
  fillPath,
  type Endpoint,
  type InputOf,
  type Page,
  type ReplyOf,
} from '@arengo/contract/core';
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { useInfiniteGetList } from 'react-admin';
import { call } from './client';
import { queryClient } from './queryClient';

const PAGE_SIZE = 30;

export function useRead<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: Omit<UseQueryOptions<ReplyOf<E>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<ReplyOf<E>> {
  return useQuery({
    queryKey: [endpoint.path, input],
    queryFn: () => call(endpoint, input),
    ...options,
  });
}

export interface PagedList<Item> {
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  error: Error | null;
  isFetching: boolean;
  hasMore: boolean;
  loadMore(): void;
  retry(): void;
}

type ItemOf<E extends Endpoint> =
  ReplyOf<E> extends Page<infer Item> ? Item : never;

export function usePagedList<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  refreshEveryMs?: (items: ItemOf<E>[]) => number,
): PagedList<ItemOf<E>> {
  const { params, query }: { params?: unknown; query?: unknown } = input;
  const itemsOf = (pages: { data: ItemOf<E>[] }[]): ItemOf<E>[] =>
    pages.flatMap((page) => page.data);
  const list = useInfiniteGetList(
    fillPath(endpoint.path, params),
    { filter: query, pagination: { page: 1, perPage: PAGE_SIZE } },
    {
      refetchInterval: ({ state }) =>
        refreshEveryMs?.(itemsOf(state.data?.pages ?? [])),
    },
  );
  return {
    items: list.data && itemsOf(list.data.pages),
    error: list.error,
    isFetching: list.isFetching,
    hasMore: list.hasNextPage,
    loadMore: () => void list.fetchNextPage(),
    retry: () => void list.refetch(),
  };
}

type UploadOf<E> = E extends { upload: unknown }
  ? { file: File; body?: object }
  : unknown;

type Write = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> & UploadOf<E>,
) => Promise<ReplyOf<E>>;

const namingFiles = (_key: string, value: unknown): unknown =>
  value instanceof File ? [value.name, value.size, value.lastModified] : value;

/**
 * Writes, then refreshes whatever is on show. Trying the same input again keeps
 * its Idempotency-Key, so a lost reply makes no second record. With `oneRecord`
 * a changed input keeps it too.
 */
export function useWrite({ oneRecord = false } = {}): Write {
  const lastTry = useRef<{ content: string; key: string }>(undefined);
  return async (endpoint, input) => {
    const content = oneRecord ? '' : JSON.stringify(input, namingFiles);
    if (lastTry.current?.content !== content) {
      lastTry.current = {
        content,
        key: crypto.getRandomValues(new Uint32Array(4)).join('-'),
      };
    }
    const reply = await call(endpoint, input, {
      idempotencyKey: lastTry.current.key,
    });
    lastTry.current = undefined;
    void queryClient.invalidateQueries();
    return reply;
  };
}
