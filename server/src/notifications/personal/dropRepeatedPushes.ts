import { and, eq, inArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database/connection';
import { notices } from '../tables';

const later = alias(notices, 'later');

/** A push that still waits gives way to one of these new notices that says the same. */
export async function dropRepeatedPushes(
  db: Db,
  newIds: string[],
): Promise<void> {
  await db
    .update(notices)
    .set({ push: 'unneeded', push_due_at: null })
    .from(later)
    .where(
      and(
        inArray(later.id, newIds),
        inArray(notices.push, ['held', 'retrying']),
        eq(notices.user_id, later.user_id),
        eq(notices.kind, later.kind),
        eq(notices.subject_id, later.subject_id),
        eq(notices.data, later.data),
      ),
    );
}
