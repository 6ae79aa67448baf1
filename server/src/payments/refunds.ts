import { retryRefund } from '@arengo/contract/payments';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { route } from '../platform/http/route';
import { GatewayFault, refundCheckout } from './gateway';
import { findPayment } from './readPayments';
import { recordCheckout } from './recordCheckout';
import { payments, type PaymentRow } from './tables';

/** A condition: the money is owed back, and the last attempt to send it failed. */
export const refundNeedsAttention = sql<boolean>`(${payments.status} = 'succeeded' and ${payments.refund_reason} is not null and ${payments.refund_error} is not null)`;

export function isRefundOwed({ status, refund_reason }: PaymentRow): boolean {
  return status === 'succeeded' && refund_reason !== null;
}

/** A failure is noted for the admin, and the refund stays owed. */
export async function sendRefund(
  context: Context,
  payment: PaymentRow,
): Promise<void> {
  try {
    const checkout = await refundCheckout(context, payment.id);
    if (checkout?.status !== 'refunded') {
      throw new GatewayFault(
        checkout
          ? `The gateway still shows it as ${checkout.status}.`
          : 'The gateway does not know this payment.',
      );
    }
    await recordCheckout(context, payment, checkout);
  } catch (thrown) {
    if (!(thrown instanceof GatewayFault)) throw thrown;
    await context.db
      .update(payments)
      .set({ refund_error: thrown.reason })
      .where(
        and(eq(payments.id, payment.id), eq(payments.status, 'succeeded')),
      );
  }
}

export const retryRefundRoute = route(
  retryRefund,
  async (context, { params }) => {
    const payment = await findPayment(context, params.id);
    if (isRefundOwed(payment)) await sendRefund(context, payment);
    return findPayment(context, params.id);
  },
);
