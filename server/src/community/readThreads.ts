import {
  getThread,
  getThreadPicture,
  listThreads,
  type Thread,
} from '@arengo/contract/community';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../platform/database/connection';
import { keyset } from '../platform/database/keyset';
import { sendStoredFile } from '../platform/files/storage';
import type { Caller } from '../platform/http/access';
import { route, type Sendable } from '../platform/http/route';
import { found } from '../platform/refusal';
import { isAuthor, pictureFields, postFields } from './shownFields';
import { blocks, posts } from './tables';
import { isListedFor, isThread, opensFor } from './visibility';

function selectThreads(
  db: Db,
  caller: Caller,
  where: SQL | undefined,
  { order, limit }: { order: SQL[]; limit: number } = { order: [], limit: 1 },
): Promise<Sendable<Thread>[]> {
  const blockedReplies = sql`
    select count(*)::int from ${blocks} join ${posts} reply on reply.author_id = ${blocks.blocked_id}
    where ${blocks.user_id} = ${caller.id} and reply.thread_id = ${posts.id} and not reply.hidden`;
  return db
    .select({
      ...postFields,
      ...pictureFields,
      title: posts.title,
      reply_count: sql<number>`${posts.reply_count} - (${blockedReplies})`,
      last_activity_at: posts.last_activity_at,
    })
    .from(posts)
    .leftJoin(users, isAuthor)
    .where(and(isThread, where))
    .orderBy(...order)
    .limit(limit);
}

export async function readThread(
  db: Db,
  caller: Caller,
  id: string,
): Promise<Sendable<Thread>> {
  return found(
    await selectThreads(db, caller, and(eq(posts.id, id), opensFor(caller))),
  );
}

export const readThreadRoutes = [
  route(listThreads, async ({ db }, { caller, query }) => {
    const feed = keyset(query, 'desc', [posts.last_activity_at, posts.id]);
    const where = and(isListedFor(caller), feed.after);
    return feed.page(await selectThreads(db, caller, where, feed), (thread) => [
      thread.last_activity_at,
      thread.id,
    ]);
  }),

  route(getThread, ({ db }, { caller, params }) =>
    readThread(db, caller, params.id),
  ),

  route(getThreadPicture, async (context, { caller, params, reply }) => {
    const { name } = found(
      await context.db
        .select({ name: sql<string>`${posts.image_path}` })
        .from(posts)
        .where(
          and(
            eq(posts.id, params.id),
            isNotNull(posts.image_path),
            opensFor(caller),
          ),
        ),
    );
    return sendStoredFile(context, reply, { name, mime: 'image/jpeg' });
  }),
];
