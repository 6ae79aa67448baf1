import { z } from 'zod';
import { idSchema, instantSchema, lineSchema, proseSchema } from '../core';

export const MAX_TITLE_CHARACTERS = 120;
export const MAX_POST_CHARACTERS = 2000;
export const POSTS_PER_HOUR = 10;
export const REPORTS_TO_HIDE = 3;

export const newReplySchema = z.object({
  body: proseSchema(1, MAX_POST_CHARACTERS),
});
export const newThreadSchema = z.object({
  title: lineSchema(1, MAX_TITLE_CHARACTERS),
  ...newReplySchema.shape,
});
export type NewThread = z.infer<typeof newThreadSchema>;

export const postTypeSchema = z.enum(['thread', 'reply']);
export type PostType = z.infer<typeof postTypeSchema>;

export const postSchema = z.object({
  id: idSchema,
  /** Null, like the name, once the account is deleted. */
  author_id: idSchema.nullable(),
  /** The first name and an initial, as in "Luca B." */
  author_name: z.string().nullable(),
  body: z.string(),
  created_at: instantSchema,
  hidden: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

export const threadSchema = postSchema.extend({
  title: z.string(),
  /** The picture's route, which needs the session like any other. */
  image_path: z.string().nullable(),
  /** Its width over its height. */
  image_ratio: z.number().nullable(),
  reply_count: z.int(),
  last_activity_at: instantSchema,
});
export type Thread = z.infer<typeof threadSchema>;

export const replySchema = postSchema.extend({ thread_id: idSchema });
export type Reply = z.infer<typeof replySchema>;
