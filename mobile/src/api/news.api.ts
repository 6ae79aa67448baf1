import { getNewsPost, listNews } from '@arengo/contract/news';
import { baseApi } from './baseApi';
import { pagedQuery, query } from './definitions';

export const newsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    news: pagedQuery(build, listNews, {
      offline: 'browsed',
      provides: ['News'],
    }),
    newsPost: query(build, getNewsPost, { offline: 'browsed' }),
  }),
});

export const { useNewsInfiniteQuery, useNewsPostQuery } = newsApi;
