import { z } from 'zod';
import {
  defineEndpoint,
  idParams,
  idSchema,
  pageQuery,
  pageSchema,
  type Access,
} from '../core';
import { postTypeSchema, threadSchema } from './post';
import { listedPersonSchema } from './safetyEndpoints';

export const MODERATORS = ['moderator'] as const satisfies Access;

/** A reply has its thread's title. */
const reportedPostSchema = threadSchema
  .omit({ reply_count: true, last_activity_at: true })
  .extend({
    type: postTypeSchema,
    thread_id: idSchema,
    author_suspended: z.boolean(),
    reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
  });
export type ReportedPost = z.infer<typeof reportedPostSchema>;

export const listReportedPosts = defineEndpoint({
  method: 'GET',
  path: '/moderation/posts',
  summary: 'Reported posts that await a decision, longest wait first',
  access: MODERATORS,
  query: pageQuery,
  reply: pageSchema(reportedPostSchema),
});

export const decideOnPost = defineEndpoint({
  method: 'POST',
  path: '/moderation/posts/:id',
  summary: 'Hide a reported post, or dismiss its reports and restore it',
  access: MODERATORS,
  params: idParams,
  body: z.object({ decision: z.enum(['hide', 'dismiss']) }),
});

export const listSuspended = defineEndpoint({
  method: 'GET',
  path: '/moderation/suspensions',
  summary: 'The people who are suspended from posting',
  access: MODERATORS,
  query: pageQuery,
  reply: pageSchema(listedPersonSchema.extend({ username: z.string() })),
});

export const suspendPerson = defineEndpoint({
  method: 'PUT',
  path: '/moderation/suspensions/:id',
  summary: 'Suspend a person from posting',
  access: MODERATORS,
  params: idParams,
});

export const liftSuspension = defineEndpoint({
  method: 'DELETE',
  path: '/moderation/suspensions/:id',
  summary: 'Let a suspended person post again',
  access: MODERATORS,
  params: idParams,
});
