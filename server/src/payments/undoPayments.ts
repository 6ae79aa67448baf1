import { and, eq, isNull, sql } from 'drizzle-orm';
import type { InTransaction } from './purchase';
import { payments } from './tables';

/**
 * Cancels the open checkouts of these tickets or memberships, which the caller
 * has locked, and refunds what was paid. Returns those that get a refund.
 */
export async function undoPayments(
  { db, clock }: InTransaction,
  refIds: string[],
): Promise<string[]> {
  if (refIds.length === 0) return [];
  const now = clock.now();
  const theirs = sql`${payments.ref_id} = any(${sql.param(refIds)}::uuid[])`;
  await db
    .update(payments)
    .set({ expires_at: now, check_at: now })
    .where(and(theirs, eq(payments.status, 'created')));
  const owedBack = await db
    .update(payments)
    .set({
      refund_reason: 'cancelled',
      refund_requested_at: now,
      check_at: now,
    })
    .where(
      and(
        theirs,
        eq(payments.status, 'succeeded'),
        isNull(payments.refund_reason),
      ),
    )
    .returning({ ref_id: payments.ref_id });
  return owedBack.map(({ ref_id }) => ref_id);
}
