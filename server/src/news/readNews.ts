import { getNewsPost, listNews } from '@arengo/contract/news';
import { and, eq, lte } from 'drizzle-orm';
import { keyset } from '../platform/database/keyset';
import { route } from '../platform/http/route';
import { found } from '../platform/refusal';
import { newsPosts } from './tables';

export const listNewsRoute = route(
  listNews,
  async ({ db, clock }, { query }) => {
    const paging = keyset(query, 'desc', [
      newsPosts.published_at,
      newsPosts.id,
    ]);
    const posts = await db
      .select()
      .from(newsPosts)
      .where(
        and(
          lte(newsPosts.published_at, clock.now()),
          query.category && eq(newsPosts.category, query.category),
          paging.after,
        ),
      )
      .orderBy(...paging.order)
      .limit(paging.limit);
    return paging.page(posts, (post) => [post.published_at, post.id]);
  },
);

export const getNewsPostRoute = route(
  getNewsPost,
  async ({ db, clock }, { params }) =>
    found(
      await db
        .select()
        .from(newsPosts)
        .where(
          and(
            eq(newsPosts.id, params.id),
            lte(newsPosts.published_at, clock.now()),
          ),
        ),
    ),
);
