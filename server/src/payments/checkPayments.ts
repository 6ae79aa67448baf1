import { SECOND } from '@arengo/contract/time';
import { inArray, lte, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Sweep } from '../platform/sweeps';
import { GatewayFault, cancelCheckout, readCheckout } from './gateway';
import { recordCheckout } from './recordCheckout';
import { isRefundOwed, sendRefund } from './refunds';
import { payments, type PaymentRow } from './tables';

const CHECKS_AT_ONCE = 8;

/** Takes whichever step at the gateway the payment is waiting for, and records the answer. */
export async function checkPayment(
  context: Context,
  payment: PaymentRow,
): Promise<void> {
  if (isRefundOwed(payment)) return sendRefund(context, payment);
  const { id, status, paid_at, expires_at } = payment;
  const lapsed = !paid_at && !!expires_at && expires_at <= context.clock.now();
  const ask = lapsed && status === 'created' ? cancelCheckout : readCheckout;
  const checkout = await ask(context, id);
  // A checkout that the gateway never heard of may still be on its way there.
  if (checkout || lapsed)
    await recordCheckout(context, payment, checkout ?? { status: 'cancelled' });
}

/** Finds the confirmations that never came, cancels lapsed checkouts, and sends and retries refunds. */
export const checkDuePayments: Sweep = {
  name: 'check payments',
  everyMs: SECOND,
  async run(context) {
    const { db, clock, log } = context;
    const now = clock.now();
    const nowInSql = sql`${now.toISOString()}::timestamptz`;
    const waited = sql`${nowInSql} - coalesce(${payments.refund_requested_at}, ${payments.created_at})`;
    const claimed = db
      .$with('claimed')
      .as(
        db
          .select({ id: payments.id })
          .from(payments)
          .where(lte(payments.check_at, now))
          .orderBy(payments.check_at)
          .limit(CHECKS_AT_ONCE)
          .for('update', { skipLocked: true }),
      );
    // Setting the next check first claims the row, and is the retry if this one fails.
    const due = await db
      .with(claimed)
      .update(payments)
      .set({
        check_at: sql`${nowInSql} + least(greatest((${waited}) / 4, '10 seconds'), '1 hour')`,
      })
      .where(inArray(payments.id, db.select().from(claimed)))
      .returning();

    await Promise.all(
      due.map((payment) =>
        checkPayment(context, payment).catch((err: unknown) => {
          if (!(err instanceof GatewayFault))
            log.error({ err, payment: payment.id }, 'payment check failed');
        }),
      ),
    );
    return due.length;
  },
};
