import { HOUR, after } from '@arengo/contract/time';
import type { UserRow } from '@arengo/server/accounts/tables';
import { createCheckout } from '@arengo/server/payments/gateway';
import { payerColumns } from '@arengo/server/payments/payer';
import { payments, type PaymentRow } from '@arengo/server/payments/tables';
import type { Context } from '@arengo/server/platform/context';
import { referenceOf } from '../standIns/payments/ledger';

type PastPayment = Pick<
  PaymentRow,
  'purpose' | 'ref_id' | 'subject' | 'amount_cents'
> & { payer: UserRow; paid_at: Date };

async function payAtStandIn(
  context: Context,
  payment: PaymentRow,
): Promise<void> {
  const { PUBLIC_URL, PAYMENT_GATEWAY_URL } = context.settings;
  await createCheckout(
    context,
    { ...payment, expires_at: after(context.clock.now(), HOUR) },
    { return_url: PUBLIC_URL, language: 'it' },
  );
  // With no webhook, which would wait for the seeding transaction.
  await fetch(`${PAYMENT_GATEWAY_URL}/pay/${payment.id}/succeeded?quietly`, {
    method: 'POST',
    redirect: 'manual',
  });
}

export async function seedPayments(
  context: Context,
  past: PastPayment[],
): Promise<void> {
  if (past.length === 0) return;
  const rows = await context.db
    .insert(payments)
    .values(
      past.map(({ payer, ...payment }, index) => {
        const id = crypto.randomUUID();
        return {
          ...payment,
          ...payerColumns(payer),
          id,
          provider: index % 4 === 3 ? ('wallet' as const) : ('card' as const),
          provider_ref: referenceOf(id),
          status: 'succeeded' as const,
          created_at: payment.paid_at,
        };
      }),
    )
    .returning();

  if (!context.settings.PAYMENT_GATEWAY_URL) return;
  // A ticket can be cancelled, and the gateway refunds only what it took.
  await Promise.all(
    rows
      .filter(({ purpose }) => purpose === 'ticket')
      .map((payment) => payAtStandIn(context, payment)),
  );
}
