import type { Language } from '@arengo/contract/core';
import { paymentProblems } from '@arengo/contract/payments';
import { SECOND } from '@arengo/contract/time';
import { z } from 'zod';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import type { PaymentRow } from './tables';

const TIMEOUT_MS = 8 * SECOND;

const checkoutSchema = z.object({
  reference: z.string().max(200),
  status: z.enum([
    'open',
    'processing',
    'paid',
    'declined',
    'cancelled',
    'refunded',
  ]),
  amount_cents: z.int(),
  currency: z.string(),
  url: z.url({ protocol: /^https?$/ }),
});
export type Checkout = z.infer<typeof checkoutSchema>;

/** Answers a request as "try again shortly". `reason` is for the operator. */
export class GatewayFault extends Refusal {
  constructor(readonly reason: string) {
    super(paymentProblems.gateway_unavailable);
  }
}

type Caller = Pick<Context, 'settings' | 'log'>;

/** Undefined if the gateway knows no such checkout. Every call can be repeated. */
async function call(
  { settings, log }: Caller,
  method: string,
  path: string,
  body?: object,
): Promise<Checkout | undefined> {
  if (!settings.PAYMENT_GATEWAY_URL)
    throw new GatewayFault('No payment gateway is set.');
  const fail = (reason: string, err?: unknown): never => {
    log.warn({ err, reason }, 'payment gateway failed');
    throw new GatewayFault(reason);
  };

  const response = await fetch(
    `${settings.PAYMENT_GATEWAY_URL}/checkouts/${path}`,
    {
      method,
      headers: {
        authorization: `Bearer ${settings.PAYMENT_GATEWAY_KEY}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    },
  ).catch((err: unknown) => fail('The gateway did not answer.', err));
  const answer: unknown = await response.json().catch(() => undefined);

  if (response.status === 404) return undefined;
  if (!response.ok) fail(`The gateway answered ${response.status}.`);
  return (
    checkoutSchema.safeParse(answer).data ??
    fail('The gateway’s answer is not a checkout.')
  );
}

/** The gateway learns neither who pays nor what for. */
export async function createCheckout(
  context: Caller,
  payment: PaymentRow,
  page: { return_url: string; language: Language },
): Promise<Checkout> {
  const checkout = await call(context, 'PUT', payment.id, {
    amount_cents: payment.amount_cents,
    currency: payment.currency,
    method: payment.provider,
    expires_at: payment.expires_at,
    ...page,
  });
  if (!checkout) throw new GatewayFault('The gateway answered 404.');
  return checkout;
}

type Action = (context: Caller, id: string) => Promise<Checkout | undefined>;

export const readCheckout: Action = (context, id) => call(context, 'GET', id);

export const cancelCheckout: Action = (context, id) =>
  call(context, 'POST', `${id}/cancel`);

export const refundCheckout: Action = (context, id) =>
  call(context, 'POST', `${id}/refund`);
