import type { PostType } from '@arengo/contract/community';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../platform/database/connection';
import { found } from '../platform/refusal';
import { posts, type PostRow } from './tables';
import { isThread } from './visibility';

export const isOfType = (type: PostType): SQL =>
  type === 'thread' ? isThread : not(isThread);

/** Every change in a thread takes its turn on the thread's row. A post that fails `conditions` is a 404. */
export async function lockPost(
  tx: Tx,
  id: string,
  ...conditions: SQL[]
): Promise<PostRow> {
  await tx.execute(sql`
    select from ${posts}
    where id = (select coalesce(thread_id, id) from ${posts} where id = ${id})
    for no key update`);
  return found(
    await tx
      .select()
      .from(posts)
      .where(and(eq(posts.id, id), ...conditions)),
  );
}
