import type { Page, ParsedInputOf } from '@arengo/contract/core';
import {
  getEditedPost,
  getNewsPost,
  listEditedPosts,
  listNews,
} from '@arengo/contract/news';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { keyset } from '../platform/database/keyset';
import { holdsWords } from '../platform/database/search';
import { route } from '../platform/http/route';
import { found } from '../platform/refusal';
import { newsPosts, type NewsPostRow } from './tables';

export async function findPost(
  { db }: Context,
  id: string,
): Promise<NewsPostRow> {
  return found(await db.select().from(newsPosts).where(eq(newsPosts.id, id)));
}

async function pageOfPosts(
  { db }: Context,
  { query }: ParsedInputOf<typeof listEditedPosts>,
): Promise<Page<NewsPostRow>> {
  const paging = keyset(query, 'desc', [newsPosts.published_at, newsPosts.id]);
  const posts = await db
    .select()
    .from(newsPosts)
    .where(
      and(
        query.category && eq(newsPosts.category, query.category),
        query.q ? holdsWords(newsPosts.search_key, query.q) : undefined,
        paging.after,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(posts, (post) => [post.published_at, post.id]);
}

export const readNewsRoutes = [
  route(listNews, pageOfPosts),
  route(listEditedPosts, pageOfPosts),
  ...[getNewsPost, getEditedPost].map((endpoint) =>
    route(endpoint, (context, { params }) => findPost(context, params.id)),
  ),
];
