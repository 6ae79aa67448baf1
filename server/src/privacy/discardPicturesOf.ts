import { and, eq, isNotNull } from 'drizzle-orm';
import { posts } from '../community/tables';
import type { InTransaction } from '../platform/context';
import { discardFiles } from '../platform/files/storage';

/** A post's words stay in the discussion, but its picture may show who wrote it. */
export async function discardPicturesOf(
  context: InTransaction,
  userId: string,
): Promise<void> {
  const { db } = context;
  const illustrated = and(
    eq(posts.author_id, userId),
    isNotNull(posts.image_path),
  );
  const pictures = await db
    .select({ name: posts.image_path })
    .from(posts)
    .where(illustrated);
  await discardFiles(
    context,
    pictures.map(({ name }) => name),
  );
  await db
    .update(posts)
    .set({ image_path: null, image_ratio: null })
    .where(illustrated);
}
