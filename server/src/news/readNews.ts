import type { Page, ParsedInputOf } from '@arengo/contract/core';
import {
  getEditedPost,
  getNewsPost,
  listEditedPosts,
  listNews,
} from '@arengo/contract/news';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { keyset } from '../platform/database/keyset';
import { buildPageCondition } from '../platform/database/search';
import { route } from '../platform/http/route';
import { found } from '../platform/refusal';
import { newsPosts, type NewsPostRow } from './tables';

export async function findPost(
  { db }: Context,
  id: string,
): Promise<NewsPostRow> {
  return found(await db.select().from(newsPosts).where(eq(newsPosts.id, id)));
}

async function selectPostPage(
  { db }: Context,
  { query }: ParsedInputOf<typeof listEditedPosts>,
): Promise<Page<NewsPostRow>> {
  const paging = keyset(query, 'desc', [newsPosts.published_at, newsPosts.id]);
  const posts = await db
    .select()
    .from(newsPosts)
    .where(
      buildPageCondition(
        newsPosts,
        query.q,
        [query.category && eq(newsPosts.category, query.category)],
        paging,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(posts, (post) => [post.published_at, post.id]);
}

export const readNewsRoutes = [
  route(listNews, selectPostPage),
  route(listEditedPosts, selectPostPage),
  ...[getNewsPost, getEditedPost].map((endpoint) =>
    route(endpoint, (context, { params }) => findPost(context, params.id)),
  ),
];
