import type { Context } from '../platform/context';
import { auditEntries } from './tables';

/** Call it with the transaction of the act that it records. */
export async function recordAudit(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  entry: Omit<typeof auditEntries.$inferInsert, 'at'>,
): Promise<void> {
  await db.insert(auditEntries).values({ ...entry, at: clock.now() });
}
