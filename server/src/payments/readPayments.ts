import { getPayment, listOpenPayments } from '@arengo/contract/payments';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/access';
import { route } from '../platform/http/route';
import { found } from '../platform/refusal';
import { payments, type PaymentRow } from './tables';

/** Given a payer, anyone else's payment is not found. */
export async function findPayment(
  { db }: Context,
  id: string,
  payer?: Caller,
): Promise<PaymentRow> {
  return found(
    await db
      .select()
      .from(payments)
      .where(and(eq(payments.id, id), payer && eq(payments.user_id, payer.id))),
  );
}

export const getPaymentRoute = route(
  getPayment,
  (context, { params, caller }) => findPayment(context, params.id, caller),
);

export const listOpenPaymentsRoute = route(
  listOpenPayments,
  async ({ db }, { caller }) => ({
    items: await db
      .select()
      .from(payments)
      .where(
        and(eq(payments.user_id, caller.id), eq(payments.status, 'created')),
      )
      .orderBy(desc(payments.created_at)),
    next_cursor: null,
  }),
);
