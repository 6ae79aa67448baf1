import { listReplies, type Reply } from '@arengo/contract/community';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../platform/database/connection';
import { keyset } from '../platform/database/keyset';
import { route, type Sendable } from '../platform/http/route';
import { readThread } from './readThreads';
import { isAuthor, postFields } from './shownFields';
import { posts } from './tables';
import { isListedFor } from './visibility';

export function selectReply(db: Db, id: string): Promise<Sendable<Reply>[]> {
  return db
    .select(postFields)
    .from(posts)
    .leftJoin(users, isAuthor)
    .where(eq(posts.id, id));
}

export const listRepliesRoute = route(
  listReplies,
  async ({ db }, { caller, params, query }) => {
    await readThread(db, caller, params.id);
    const { after, order, limit, page } = keyset(
      query,
      query.from === 'oldest' ? 'asc' : 'desc',
      [posts.created_at, posts.id],
    );
    const replies = await db
      .select(postFields)
      .from(posts)
      .leftJoin(users, isAuthor)
      .where(and(eq(posts.thread_id, params.id), isListedFor(caller), after))
      .orderBy(...order)
      .limit(limit);
    return page(replies, (reply) => [reply.created_at, reply.id]);
  },
);
