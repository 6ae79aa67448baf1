import { z } from 'zod';
import {
  EDITORS,
  MEGABYTE,
  defineEndpoint,
  idParams,
  pageQuery,
  pageSchema,
} from '../core';
import { documentFieldsSchema, documentSchema } from './document';

export const listDocuments = defineEndpoint({
  method: 'GET',
  path: '/documents',
  summary: 'Official documents by type, then latest year first',
  access: 'open',
  query: pageQuery,
  reply: pageSchema(documentSchema),
});

export const getDocument = defineEndpoint({
  method: 'GET',
  path: '/documents/:id',
  summary: 'One document’s details',
  access: 'open',
  params: idParams,
  reply: documentSchema,
});

export const getDocumentFile = defineEndpoint({
  method: 'GET',
  path: '/documents/:id/file',
  summary: 'One document’s PDF',
  access: 'open',
  params: idParams,
  produces: 'application/pdf',
});

export const publishDocument = defineEndpoint({
  method: 'POST',
  path: '/admin/documents',
  summary: 'Publish a PDF',
  access: EDITORS,
  upload: {
    maxBytes: 30 * MEGABYTE,
    types: ['application/pdf'],
    fields: documentFieldsSchema,
  },
  reply: documentSchema,
});

export const updateDocument = defineEndpoint({
  method: 'PATCH',
  path: '/admin/documents/:id',
  summary: 'Change a document’s type, title or year',
  access: EDITORS,
  params: idParams,
  body: documentFieldsSchema.extend({ version: z.int32() }).partial(),
  reply: documentSchema,
});

export const removeDocument = defineEndpoint({
  method: 'DELETE',
  path: '/admin/documents/:id',
  summary: 'Remove a document and its file',
  access: EDITORS,
  params: idParams,
});
