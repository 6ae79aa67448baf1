import { z } from 'zod';
import { idSchema, instantSchema } from '../core';

export const newsCategorySchema = z.enum([
  'news',
  'statement',
  'speech',
  'position',
]);
export type NewsCategory = z.infer<typeof newsCategorySchema>;

export const newsPostSchema = z.object({
  id: idSchema,
  category: newsCategorySchema,
  title: z.string(),
  body: z.string(),
  image_url: z.string().nullable(),
  published_at: instantSchema,
});
export type NewsPost = z.infer<typeof newsPostSchema>;
