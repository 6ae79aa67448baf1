import {
  POSTS_PER_HOUR,
  communityProblems,
  getPostingRight,
} from '@arengo/contract/community';
import { HOUR, after } from '@arengo/contract/time';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context, InTransaction } from '../platform/context';
import { route } from '../platform/http/route';
import { Refusal, found } from '../platform/refusal';
import { postingTimes, posts, suspensions } from './tables';

interface Right {
  suspended: boolean;
  wait_until: Date | null;
  /** The posts of the past hour, oldest first. */
  times: string[];
}

async function readRight(
  { db, clock }: Context,
  userId: string,
): Promise<Right> {
  const person = found(
    await db
      .select({ times: postingTimes.times, suspension: suspensions.user_id })
      .from(users)
      .leftJoin(postingTimes, eq(postingTimes.user_id, users.id))
      .leftJoin(suspensions, eq(suspensions.user_id, users.id))
      .where(eq(users.id, userId)),
  );
  const hourAgo = after(clock.now(), -HOUR).toISOString();
  const times = (person.times ?? []).filter((time) => time > hourAgo);
  const inTheWay = times.at(-POSTS_PER_HOUR);
  return {
    suspended: person.suspension !== null,
    wait_until: inTheWay ? after(new Date(inTheWay), HOUR) : null,
    times,
  };
}

/** Refuses someone who may not post. Gives nothing for a repeat of a post that is already there. */
export async function checkRight(
  context: Context,
  userId: string,
  postId: string,
): Promise<Right | undefined> {
  if (await context.db.$count(posts, eq(posts.id, postId))) return undefined;
  const right = await readRight(context, userId);
  if (right.suspended) throw new Refusal(communityProblems.posting_suspended);
  if (right.wait_until) {
    throw new Refusal(communityProblems.too_many_posts, {
      retryAfterMs: right.wait_until.getTime() - context.clock.now().getTime(),
    });
  }
  return right;
}

/** Uses one of the hour's posts, and says whether the post is still to be made. */
export async function spendPost(
  context: InTransaction,
  userId: string,
  postId: string,
): Promise<boolean> {
  const { db, clock } = context;
  // One person's posts take turns, or parallel ones would all see the same count.
  await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  const right = await checkRight(context, userId, postId);
  if (!right) return false;
  const times = [...right.times, clock.now().toISOString()];
  await db
    .insert(postingTimes)
    .values({ user_id: userId, times })
    .onConflictDoUpdate({ target: postingTimes.user_id, set: { times } });
  return true;
}

export const postingRightRoute = route(getPostingRight, (context, { caller }) =>
  readRight(context, caller.id),
);
