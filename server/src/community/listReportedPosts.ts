import {
  listReportedPosts,
  type PostType,
  type ReportedPost,
} from '@arengo/contract/community';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { keyset } from '../platform/database/keyset';
import { route } from '../platform/http/route';
import { isAuthor, pictureFields, postFields } from './shownFields';
import { posts, reports, suspensions } from './tables';
import { isThread } from './visibility';

const thread = alias(posts, 'thread');

/** Who reported is not shown, even to a moderator. */
const reasons = sql<ReportedPost['reasons']>`to_json(array(
  select json_build_object('reason', reason, 'count', count(*)) from ${reports}
  where ${reports.target_id} = ${posts.id} and ${reports.status} = 'open'
  group by reason order by count(*) desc, min(${reports.created_at})))`;

export const listReportedPostsRoute = route(
  listReportedPosts,
  async ({ db }, { query }) => {
    const queue = keyset(query, 'asc', [posts.reported_at, posts.id]);
    const reported = await db
      .select({
        ...postFields,
        ...pictureFields,
        type: sql<PostType>`case when ${isThread} then 'thread' else 'reply' end`,
        title: sql<string>`coalesce(${thread.title}, ${posts.title})`,
        author_suspended: sql<boolean>`${suspensions.user_id} is not null`,
        reported_at: sql`${posts.reported_at}`.mapWith(posts.created_at),
        reasons,
      })
      .from(posts)
      .leftJoin(thread, eq(thread.id, posts.thread_id))
      .leftJoin(users, isAuthor)
      .leftJoin(suspensions, eq(suspensions.user_id, posts.author_id))
      .where(and(isNotNull(posts.reported_at), queue.after))
      .orderBy(...queue.order)
      .limit(queue.limit);
    return queue.page(reported, (post) => [post.reported_at, post.id]);
  },
);
