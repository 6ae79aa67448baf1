import { defineEndpoint, idParams, pageQuery, pageSchema } from '../core';
import { newsCategorySchema, newsPostSchema } from './newsPost';

export const listNews = defineEndpoint({
  method: 'GET',
  path: '/news',
  summary: 'Published posts, newest first',
  access: 'open',
  query: pageQuery.extend({ category: newsCategorySchema.optional() }),
  reply: pageSchema(newsPostSchema),
});

export const getNewsPost = defineEndpoint({
  method: 'GET',
  path: '/news/:id',
  summary: 'One published post',
  access: 'open',
  params: idParams,
  reply: newsPostSchema,
});

export const getNewsPicture = defineEndpoint({
  method: 'GET',
  path: '/news/pictures/:id',
  summary: 'A post’s picture',
  access: 'open',
  params: idParams,
  produces: 'image/jpeg',
});
