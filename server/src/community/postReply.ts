import { communityProblems, postReply } from '@arengo/contract/community';
import { eq } from 'drizzle-orm';
import type { InTransaction } from '../platform/context';
import { route, type Call } from '../platform/http/route';
import { Refusal, found } from '../platform/refusal';
import { announcePost } from './liveThread';
import { lockPost } from './lockPost';
import { spendPost } from './postingRight';
import { selectReply } from './readReplies';
import { tellParticipants } from './replyNotice';
import { posts } from './tables';
import { isThread, opensFor } from './visibility';

async function addReply(
  context: InTransaction,
  id: string,
  { caller, params, body }: Call<typeof postReply>,
): Promise<void> {
  const { db, clock } = context;
  const thread = await lockPost(db, params.id, isThread, opensFor(caller));
  if (thread.hidden) throw new Refusal(communityProblems.thread_hidden);

  // Later than the last reply, even if this server's clock is behind another's.
  const at = new Date(
    Math.max(clock.now().getTime(), thread.last_activity_at.getTime() + 1),
  );
  const reply = {
    ...body,
    id,
    thread_id: thread.id,
    author_id: caller.id,
    created_at: at,
    last_activity_at: at,
  };
  await db.insert(posts).values(reply);
  await db
    .update(posts)
    .set({ last_activity_at: at, reply_count: thread.reply_count + 1 })
    .where(eq(posts.id, thread.id));
  await tellParticipants(context, reply);
  await announcePost(context, reply);
}

export const postReplyRoute = route(postReply, (outer, call) =>
  outer.db.transaction(async (db) => {
    const context = { ...outer, db };
    const id = call.newId();
    if (await spendPost(context, call.caller.id, id))
      await addReply(context, id, call);
    return found(await selectReply(db, id));
  }),
);
