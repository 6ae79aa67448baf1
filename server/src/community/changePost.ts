import { eq, sql } from 'drizzle-orm';
import { notices } from '../notifications/tables';
import type { InTransaction } from '../platform/context';
import { discardFiles } from '../platform/files/storage';
import { announcePost } from './liveThread';
import { withdrawEmptyNotices } from './replyNotice';
import { posts, type PostRow } from './tables';

/** Brings the count, the notices and the open screens in line with a post that came or went. */
async function followChange(
  context: InTransaction,
  before: PostRow,
  isShown: boolean,
): Promise<void> {
  const gained = Number(isShown) - Number(!before.hidden);
  if (before.thread_id) {
    await context.db
      .update(posts)
      .set({ reply_count: sql`${posts.reply_count} + ${gained}` })
      .where(eq(posts.id, before.thread_id));
  }
  await withdrawEmptyNotices(
    context,
    eq(notices.subject_id, before.thread_id ?? before.id),
  );
  await announcePost(context, before);
}

/** Like `removePost`, it takes a post from `lockPost`. */
export async function setHidden(
  context: InTransaction,
  post: PostRow,
  hidden: boolean,
): Promise<void> {
  if (post.hidden === hidden) return;
  await context.db.update(posts).set({ hidden }).where(eq(posts.id, post.id));
  await followChange(context, post, !hidden);
}

export async function removePost(
  context: InTransaction,
  post: PostRow,
): Promise<void> {
  await context.db.delete(posts).where(eq(posts.id, post.id));
  await discardFiles(context, [post.image_path]);
  await followChange(context, post, false);
}
