import { listDocuments } from '@arengo/contract/documents';
import { baseApi } from './baseApi';
import { pagedQuery } from './definitions';

const documentsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    documents: pagedQuery(build, listDocuments, {
      offline: 'browsed',
      provides: ['Document'],
    }),
  }),
});

export const { useDocumentsInfiniteQuery } = documentsApi;
