import { eq, inArray } from 'drizzle-orm';
import type { InTransaction } from '../platform/context';
import { discardFiles } from '../platform/files/storage';
import { attachments, candidacies } from './tables';

/** For a deleted account. Lock the person's row first, so that no upload slips in afterwards. */
export async function discardAttachmentsOf(
  context: InTransaction,
  userId: string,
): Promise<void> {
  const { db } = context;
  const own = db
    .select({ id: candidacies.id })
    .from(candidacies)
    .where(eq(candidacies.user_id, userId));
  const removed = await db
    .delete(attachments)
    .where(inArray(attachments.candidacy_id, own))
    .returning();
  await discardFiles(
    context,
    removed.map(({ stored_name }) => stored_name),
  );
}
