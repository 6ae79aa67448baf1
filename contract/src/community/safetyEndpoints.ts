import { z } from 'zod';
import {
  defineEndpoint,
  idParams,
  idSchema,
  instantSchema,
  lineSchema,
  pageQuery,
  pageSchema,
} from '../core';
import { postTypeSchema } from './post';

/** Sent as codes, so that a moderator reads them in their own language. */
export const usualReasonSchema = z.enum([
  'spam',
  'abuse',
  'private_details',
  'misleading',
]);

export const MAX_REASON_CHARACTERS = 500;
/** A usual reason, or the reporter's own words. */
export const reasonSchema = lineSchema(1, MAX_REASON_CHARACTERS);

export const reportPost = defineEndpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Report a post to the moderators',
  body: z.object({
    target_type: postTypeSchema,
    target_id: idSchema,
    reason: reasonSchema,
  }),
});

export const listedPersonSchema = z.object({
  id: idSchema,
  name: z.string(),
  since: instantSchema,
});
export type ListedPerson = z.infer<typeof listedPersonSchema>;

export const listBlocked = defineEndpoint({
  method: 'GET',
  path: '/me/blocks',
  summary: 'The people whom you have blocked',
  query: pageQuery,
  reply: pageSchema(listedPersonSchema),
});

export const blockPerson = defineEndpoint({
  method: 'PUT',
  path: '/me/blocks/:id',
  summary: 'Stop seeing a person’s posts and hearing of their replies',
  params: idParams,
});

export const unblockPerson = defineEndpoint({
  method: 'DELETE',
  path: '/me/blocks/:id',
  summary: 'See a blocked person’s posts again',
  params: idParams,
});
