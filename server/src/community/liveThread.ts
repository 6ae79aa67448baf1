import { threadSocket, type Reply } from '@arengo/contract/community';
import { eq } from 'drizzle-orm';
import type { InTransaction } from '../platform/context';
import type { Db } from '../platform/database/connection';
import type { Sendable } from '../platform/http/route';
import { socketRoute } from '../platform/http/socket';
import { selectReply } from './readReplies';
import { readThread } from './readThreads';
import { blocks, posts, type PostRow } from './tables';

interface Change {
  postId: string;
}

interface Lookup {
  reply: Sendable<Reply> | undefined;
  blockedBy: Set<string>;
}

const topicOf = (threadId: string): string => `thread:${threadId}`;

/** Tells the thread's open sockets, on every server, to look at the post again. */
export function announcePost(
  { db, live }: InTransaction,
  { id, thread_id }: Pick<PostRow, 'id' | 'thread_id'>,
): Promise<void> {
  const change: Change = { postId: id };
  return live.publish(db, [topicOf(thread_id ?? id)], change);
}

async function lookUp(db: Db, { postId }: Change): Promise<Lookup> {
  const [reply] = await selectReply(db, postId);
  const blockers = await db
    .select({ id: blocks.user_id })
    .from(posts)
    .innerJoin(blocks, eq(blocks.blocked_id, posts.author_id))
    .where(eq(posts.id, postId));
  return { reply, blockedBy: new Set(blockers.map(({ id }) => id)) };
}

// Every socket is handed the same change, so a thousand readers cost one lookup.
const lookups = new WeakMap<Change, Promise<Lookup>>();

export const threadSocketRoute = socketRoute(
  threadSocket,
  async ({ db }, { caller, params, send, follow }) => {
    follow<Change>(topicOf(params.id), async (change) => {
      if (change.postId === params.id) {
        await readThread(db, caller, params.id);
        return send({ type: 'thread.changed' });
      }
      const lookup = lookups.get(change) ?? lookUp(db, change);
      lookups.set(change, lookup);
      const { reply, blockedBy } = await lookup;
      if (!reply || reply.hidden)
        send({ type: 'reply.hidden', reply_id: change.postId });
      else if (!blockedBy.has(caller.id))
        send({ type: 'reply.created', reply });
    });
    // Checked after following, so that a thread hidden in between is not missed.
    await readThread(db, caller, params.id);
  },
);
