import type { RefundReason } from '@arengo/contract/payments';
import { DAY, after } from '@arengo/contract/time';
import { and, eq, lte } from 'drizzle-orm';
import type { Context, InTransaction } from '../platform/context';
import { found } from '../platform/refusal';
import type { Checkout } from './gateway';
import type { Purchase } from './purchase';
import { PURPOSES } from './purposes';
import { mailReceipt } from './receipts';
import { payments, type PaymentRow } from './tables';
import { cancelOpenCheckouts } from './undoPayments';

interface Locked {
  payment: PaymentRow;
  purchase: Purchase | undefined;
  checkout: Checkout;
}

/** Null once the money has bought what it was meant to. */
async function deliver({
  payment,
  purchase,
  checkout,
}: Locked): Promise<RefundReason | null> {
  if (
    checkout.amount_cents !== payment.amount_cents ||
    checkout.currency !== payment.currency
  ) {
    return 'wrong_amount';
  }
  return (await purchase?.deliver(payment.amount_cents)) ? null : 'not_needed';
}

async function recordPaid(
  context: InTransaction,
  locked: Locked,
): Promise<void> {
  const { db, clock, queue } = context;
  const { payment, checkout } = locked;
  if (payment.paid_at) return;
  const refund_reason = await deliver(locked);
  const refundFrom = refund_reason && clock.now();
  await db
    .update(payments)
    .set({
      status: 'succeeded',
      paid_at: clock.now(),
      provider_ref: checkout.reference,
      checkout_url: null,
      refund_reason,
      refund_requested_at: refundFrom,
      check_at: refundFrom,
    })
    .where(eq(payments.id, payment.id));
  if (!refund_reason) await cancelOpenCheckouts(context, [payment.ref_id]);
  await queue.add(db, mailReceipt, { id: payment.id, of: 'payment' });
}

async function recordRefunded(
  { db, clock, queue }: InTransaction,
  { payment, purchase }: Locked,
): Promise<void> {
  if (payment.status === 'refunded') return;
  await db
    .update(payments)
    .set({
      status: 'refunded',
      paid_at: payment.paid_at ?? clock.now(),
      refunded_at: clock.now(),
      checkout_url: null,
      refund_error: null,
      check_at: null,
    })
    .where(eq(payments.id, payment.id));
  const stillHeld = await db.$count(
    payments,
    and(eq(payments.ref_id, payment.ref_id), eq(payments.status, 'succeeded')),
  );
  if (stillHeld === 0) await purchase?.refunded?.();
  await queue.add(db, mailReceipt, { id: payment.id, of: 'refund' });
}

async function recordFailed({ db, clock }: Context, id: string): Promise<void> {
  await db
    .update(payments)
    .set({ status: 'failed', checkout_url: null })
    .where(and(eq(payments.id, id), eq(payments.status, 'created')));
  // Banks do take money after saying no, so a failure is watched for a day more.
  await db
    .update(payments)
    .set({ check_at: null })
    .where(
      and(
        eq(payments.id, id),
        eq(payments.status, 'failed'),
        lte(payments.expires_at, after(clock.now(), -DAY)),
      ),
    );
}

/**
 * Brings a payment in line with what the gateway says of it. Answers come
 * twice and out of order, so a payment only ever moves forward.
 */
export async function recordCheckout(
  context: Context,
  { id, purpose, ref_id }: PaymentRow,
  checkout: Checkout | { status: 'cancelled' },
): Promise<void> {
  switch (checkout.status) {
    case 'open':
    case 'processing':
      return;
    case 'declined':
    case 'cancelled':
      return recordFailed(context, id);
    default:
      return context.db.transaction(async (db) => {
        const inTransaction = { ...context, db };
        const purchase = await PURPOSES[purpose](inTransaction, ref_id);
        const payment = found(
          await db
            .select()
            .from(payments)
            .where(eq(payments.id, id))
            .for('update'),
        );
        const record = checkout.status === 'paid' ? recordPaid : recordRefunded;
        await record(inTransaction, { payment, purchase, checkout });
      });
  }
}
