import { z } from 'zod';
import {
  MEGABYTE,
  defineEndpoint,
  defineSocket,
  idParams,
  idSchema,
  instantSchema,
  pageQuery,
  pageSchema,
} from '../core';
import {
  newReplySchema,
  newThreadSchema,
  replySchema,
  threadSchema,
} from './post';

export const listThreads = defineEndpoint({
  method: 'GET',
  path: '/threads',
  summary: 'Threads, newest activity first',
  query: pageQuery,
  reply: pageSchema(threadSchema),
});

export const getThread = defineEndpoint({
  method: 'GET',
  path: '/threads/:id',
  summary: 'One thread',
  params: idParams,
  reply: threadSchema,
});

export const getThreadPicture = defineEndpoint({
  method: 'GET',
  path: '/threads/:id/picture',
  summary: 'A thread’s picture',
  params: idParams,
  produces: 'image/jpeg',
});

export const startThread = defineEndpoint({
  method: 'POST',
  path: '/threads',
  summary: 'Start a thread',
  body: newThreadSchema,
  reply: threadSchema,
});

export const startThreadWithPicture = defineEndpoint({
  method: 'POST',
  path: '/threads/with-picture',
  summary: 'Start a thread that has a picture',
  upload: {
    maxBytes: 10 * MEGABYTE,
    types: ['image/jpeg', 'image/png'],
    fields: newThreadSchema,
  },
  reply: threadSchema,
});

export const deleteThread = defineEndpoint({
  method: 'DELETE',
  path: '/threads/:id',
  summary: 'Delete your own thread, with its replies',
  params: idParams,
});

export const markThreadRead = defineEndpoint({
  method: 'POST',
  path: '/threads/:id/read',
  summary: 'Mark a thread’s notice as read, so that the next reply sends one',
  params: idParams,
});

export const listReplies = defineEndpoint({
  method: 'GET',
  path: '/threads/:id/replies',
  summary: 'A thread’s replies, starting from either end',
  params: idParams,
  query: pageQuery.extend({
    from: z.enum(['oldest', 'newest']).default('oldest'),
  }),
  reply: pageSchema(replySchema),
});

export const postReply = defineEndpoint({
  method: 'POST',
  path: '/threads/:id/replies',
  summary: 'Reply in a thread',
  params: idParams,
  body: newReplySchema,
  reply: replySchema,
});

export const deleteReply = defineEndpoint({
  method: 'DELETE',
  path: '/replies/:id',
  summary: 'Delete your own reply',
  params: idParams,
});

const postingRightSchema = z.object({
  suspended: z.boolean(),
  /** Set while the hour's posts are used up. */
  wait_until: instantSchema.nullable(),
});
export type PostingRight = z.infer<typeof postingRightSchema>;

export const getPostingRight = defineEndpoint({
  method: 'GET',
  path: '/me/posting',
  summary: 'Whether you may post now',
  reply: postingRightSchema,
});

export const threadSocket = defineSocket({
  path: '/ws/threads/:id',
  params: idParams,
  message: z.discriminatedUnion('type', [
    /** Also for a reply that a moderator has restored. */
    z.object({ type: z.literal('reply.created'), reply: replySchema }),
    /** Also for one that its author has deleted. */
    z.object({ type: z.literal('reply.hidden'), reply_id: idSchema }),
    /** Hidden or restored. For those who may no longer read it the socket closes. */
    z.object({ type: z.literal('thread.changed') }),
  ]),
});
