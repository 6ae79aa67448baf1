import type { Page } from '@arengo/contract/core';
import type {
  DataProvider,
  GetListParams,
  GetListResult,
  RaRecord,
} from 'react-admin';
import { requestJson } from './client';

// react-admin asks for pages by number, always in order; the server pages by cursor.
const cursors = new Map<string, string>();

const unsupported = (): Promise<never> =>
  Promise.reject(
    new Error(
      'Call the endpoint with useRead or useWrite, which the contract types',
    ),
  );

/** A list's resource is its path. */
export const dataProvider: DataProvider = {
  getOne: unsupported,
  getMany: unsupported,
  getManyReference: unsupported,
  create: unsupported,
  update: unsupported,
  updateMany: unsupported,
  delete: unsupported,
  deleteMany: unsupported,
  async getList<Item extends RaRecord>(
    path: string,
    {
      filter,
      pagination: { page, perPage } = { page: 1, perPage: 20 },
    }: GetListParams,
  ): Promise<GetListResult<Item>> {
    const keyOf = (number: number): string =>
      JSON.stringify([path, filter, number]);
    const { items, next_cursor } = await requestJson<Page<Item>>(
      { method: 'GET', path },
      {
        query: { ...filter, limit: perPage, cursor: cursors.get(keyOf(page)) },
      },
    );
    if (next_cursor) cursors.set(keyOf(page + 1), next_cursor);
    return {
      data: items,
      pageInfo: { hasNextPage: next_cursor !== null, hasPreviousPage: false },
    };
  },
};
