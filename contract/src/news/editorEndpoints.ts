import { z } from 'zod';
import {
  EDITORS,
  MEGABYTE,
  defineEndpoint,
  idParams,
  idSchema,
  lineSchema,
  pageSchema,
  proseSchema,
} from '../core';
import { eventSendingSchema, noticePreviewSchema } from '../events';
import { listNews } from './endpoints';
import { newsCategorySchema, newsPostSchema } from './newsPost';

export const postFieldsSchema = z.object({
  category: newsCategorySchema,
  title: lineSchema(1, 140),
  body: proseSchema(1, 30_000),
  picture_id: idSchema.nullable(),
  /** Once true it stays so: its notification can't be called back or sent again. */
  important: z.boolean(),
});
export type PostValues = z.infer<typeof postFieldsSchema>;

export const editedPostSchema = newsPostSchema.extend({
  ...postFieldsSchema.pick({ picture_id: true, important: true }).shape,
  /** Rises with each edit. Sent back with a change, it detects another editor's. */
  version: z.int(),
});
export type EditedPost = z.infer<typeof editedPostSchema>;

export const listEditedPosts = defineEndpoint({
  method: 'GET',
  path: '/admin/news',
  summary: 'Posts, newest first, by category or title',
  access: EDITORS,
  query: listNews.query.extend({ q: lineSchema(0, 140).optional() }),
  reply: pageSchema(editedPostSchema),
});

export const getEditedPost = defineEndpoint({
  method: 'GET',
  path: '/admin/news/:id',
  summary: 'One post, for editing',
  access: EDITORS,
  params: idParams,
  reply: editedPostSchema,
});

export const uploadNewsPicture = defineEndpoint({
  method: 'POST',
  path: '/admin/news/pictures',
  summary: 'Store a picture for a post, scaled down and with no location data',
  access: EDITORS,
  upload: {
    maxBytes: 20 * MEGABYTE,
    types: ['image/jpeg', 'image/png', 'image/webp'],
  },
  reply: z.object({ id: idSchema }),
});

export const createPost = defineEndpoint({
  method: 'POST',
  path: '/admin/news',
  summary: 'Publish a post',
  access: EDITORS,
  body: postFieldsSchema.partial({ picture_id: true, important: true }),
  reply: editedPostSchema,
});

export const updatePost = defineEndpoint({
  method: 'PATCH',
  path: '/admin/news/:id',
  summary: 'Change a post, or flag it as important',
  access: EDITORS,
  params: idParams,
  body: postFieldsSchema.extend({ version: z.int32() }).partial(),
  reply: editedPostSchema,
});

export const deletePost = defineEndpoint({
  method: 'DELETE',
  path: '/admin/news/:id',
  summary: 'Delete a post, with its picture and its notification',
  access: EDITORS,
  params: idParams,
});

export const previewPostNotice = defineEndpoint({
  method: 'POST',
  path: '/admin/news/preview',
  summary: 'What flagging this post as important would send',
  access: EDITORS,
  body: postFieldsSchema.pick({ title: true, body: true }),
  reply: noticePreviewSchema,
});

export const getPostSending = defineEndpoint({
  method: 'GET',
  path: '/admin/news/:id/sending',
  summary: 'An important post’s notification, with its counts',
  access: EDITORS,
  params: idParams,
  reply: z.object({
    /** Null if there was none, or it is too old to be kept. */
    sending: eventSendingSchema
      .pick({ send_at: true, counts: true })
      .nullable(),
  }),
});
