import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { InTransaction } from '../platform/context';
import { payments } from './tables';

// Both functions only mark rows as due. The sweep calls the gateway, after the commit.

const paysForAnyOf = (refIds: string[]): SQL =>
  sql`${payments.ref_id} = any(${sql.param(refIds)}::uuid[])`;

export async function cancelOpenCheckouts(
  { db, clock }: InTransaction,
  refIds: string[],
): Promise<void> {
  await db
    .update(payments)
    .set({ expires_at: clock.now(), check_at: clock.now() })
    .where(and(paysForAnyOf(refIds), eq(payments.status, 'created')));
}

/**
 * Cancels the open checkouts of these tickets or memberships, which the caller
 * has locked, and refunds what was paid. Returns those that get a refund.
 */
export async function undoPayments(
  context: InTransaction,
  refIds: string[],
): Promise<string[]> {
  if (refIds.length === 0) return [];
  await cancelOpenCheckouts(context, refIds);
  const now = context.clock.now();
  const owedBack = await context.db
    .update(payments)
    .set({
      refund_reason: 'cancelled',
      refund_requested_at: now,
      check_at: now,
    })
    .where(
      and(
        paysForAnyOf(refIds),
        eq(payments.status, 'succeeded'),
        isNull(payments.refund_reason),
      ),
    )
    .returning({ ref_id: payments.ref_id });
  return owedBack.map(({ ref_id }) => ref_id);
}
