import { problems } from '@arengo/contract/core';
import {
  getReturnPage,
  paymentProblems,
  startPayment,
} from '@arengo/contract/payments';
import { HOUR, SECOND, after } from '@arengo/contract/time';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context, InTransaction } from '../platform/context';
import { route, type Call } from '../platform/http/route';
import { spend, type RateLimit } from '../platform/rateLimit';
import { Refusal, found } from '../platform/refusal';
import { createCheckout } from './gateway';
import { payerColumns } from './payer';
import { PURPOSES } from './purposes';
import { findPayment } from './readPayments';
import { recordCheckout } from './recordCheckout';
import { payments, type PaymentRow } from './tables';

type Start = Call<typeof startPayment>;

const FIRST_CHECK_MS = 10 * SECOND;

// Room for every card in a wallet, but not for trying out stolen ones.
const NEW_CHECKOUTS: RateLimit = {
  name: 'new checkouts',
  allowed: 30,
  perMs: HOUR,
};

async function findOrAddPayment(
  context: InTransaction,
  { caller, body: { purpose, ref_id, provider } }: Start,
): Promise<PaymentRow> {
  const { db, clock, settings } = context;
  const purchase = await PURPOSES[purpose](context, ref_id);
  if (purchase?.user_id !== caller.id) throw new Refusal(problems.not_found);
  if (!settings.PAYMENT_GATEWAY_URL)
    throw new Refusal(paymentProblems.online_payments_off);
  const { until, ...owed } = await purchase.owed();

  const [open] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.ref_id, ref_id), eq(payments.status, 'created')));
  if (open) return open;

  await spend(context, NEW_CHECKOUTS, caller.id);
  const payer = found(
    await db.select().from(users).where(eq(users.id, caller.id)),
  );
  return found(
    await db
      .insert(payments)
      .values({
        ...payerColumns(payer),
        ...owed,
        purpose,
        ref_id,
        provider,
        status: 'created',
        created_at: clock.now(),
        expires_at: until,
        check_at: after(clock.now(), FIRST_CHECK_MS),
      })
      .returning(),
  );
}

/** The row is committed before the gateway is called, so no checkout exists that we don't watch. */
async function openCheckout(
  context: Context,
  call: Start,
): Promise<PaymentRow> {
  const { body, language } = call;
  const payment = await context.db.transaction((db) =>
    findOrAddPayment({ ...context, db }, call),
  );
  const checkout = await createCheckout(context, payment, {
    return_url: `${context.settings.PUBLIC_URL}${getReturnPage.path}?to=${body.return_to}&language=${language}`,
    language,
  });
  await context.db
    .update(payments)
    .set({ provider_ref: checkout.reference, checkout_url: checkout.url })
    .where(and(eq(payments.id, payment.id), eq(payments.status, 'created')));
  await recordCheckout(context, payment, checkout);
  return findPayment(context, payment.id);
}

export const startPaymentRoute = route(startPayment, async (context, call) => {
  const payment = await openCheckout(context, call);
  // The one that looked open had ended without our hearing of it.
  return payment.status === 'failed' ? openCheckout(context, call) : payment;
});
