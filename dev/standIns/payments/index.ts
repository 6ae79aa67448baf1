import { defineEndpoint, idParams, problems } from '@arengo/contract/core';
import { SECOND } from '@arengo/contract/time';
import { route } from '@arengo/server/platform/http/route';
import { Refusal } from '@arengo/server/platform/refusal';
import { newSecret } from '@arengo/server/platform/tokens';
import Fastify from 'fastify';
import { randomBytes } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { z } from 'zod';
import type { StandIn, StandInOptions } from '../standIn';
import { serveApi, type Faults } from './api';
import { canSettle, checkoutPage } from './checkoutPage';
import { openLedger, type Entry, type Ledger } from './ledger';
import { signedWebhook } from './webhook';

const outcomeSchema = z.enum(['succeeded', 'failed', 'pending']);
type Outcome = z.infer<typeof outcomeSchema>;

const STATUS_AFTER: Record<Outcome, Entry['status']> = {
  succeeded: 'paid',
  failed: 'declined',
  pending: 'processing',
};

const settleCheckout = defineEndpoint({
  method: 'POST',
  path: '/dev/payments/:id',
  summary: 'Settle a checkout, even one that has closed, as a slow bank would',
  access: 'open',
  params: idParams,
  body: z.object({ outcome: outcomeSchema, notify: z.boolean().default(true) }),
});

export interface PaymentStandIn extends StandIn {
  ledger: Ledger;
  faults: Faults;
}

export async function startPaymentStandIn({
  host,
  publicUrl,
  localUrl,
  dataDir,
  clock,
}: StandInOptions): Promise<PaymentStandIn> {
  const key = newSecret();
  const webhookSecret = `whsec_${randomBytes(24).toString('base64')}`;
  const ledger = openLedger(path.join(dataDir, 'checkouts.jsonl'), clock);
  const http = Fastify({ forceCloseConnections: true });
  const port = (): number => (http.server.address() as AddressInfo).port;

  async function sendWebhook(id: string): Promise<void> {
    await fetch(`${localUrl}/payments/webhook`, {
      method: 'POST',
      ...signedWebhook(id, webhookSecret),
      signal: AbortSignal.timeout(30 * SECOND),
    })
      .then((response) => response.text())
      // A server that is down finds out by polling.
      .catch(() => {});
  }

  async function settle(
    entry: Entry,
    outcome: Outcome,
    notify: boolean,
  ): Promise<void> {
    // Money that was taken goes back only by a refund.
    if (entry.status !== 'paid' && entry.status !== 'refunded')
      ledger.save({ ...entry, status: STATUS_AFTER[outcome] });
    if (notify) await sendWebhook(entry.id);
  }

  serveApi(http, {
    key,
    ledger,
    faults: () => standIn.faults,
    pageUrl: (id) =>
      `http://${new URL(publicUrl).hostname}:${port()}/pay/${id}`,
  });
  http.addContentTypeParser(
    'application/x-www-form-urlencoded',
    (_request, _body, done) => done(null),
  );
  http.get<{ Params: { id: string } }>('/pay/:id', ({ params }, reply) => {
    const entry = ledger.find(params.id);
    if (!entry) return reply.callNotFound();
    return reply.type('text/html; charset=utf-8').send(checkoutPage(entry));
  });
  for (const outcome of outcomeSchema.options) {
    http.post<{ Params: { id: string }; Querystring: { quietly?: string } }>(
      `/pay/:id/${outcome}`,
      async ({ params, query }, reply) => {
        const entry = ledger.find(params.id);
        if (!entry) return reply.callNotFound();
        if (!canSettle(entry)) return reply.redirect(`/pay/${entry.id}`, 303);
        await settle(entry, outcome, query.quietly === undefined);
        return reply.redirect(entry.return_url, 303);
      },
    );
  }
  await http.listen({ host, port: 0 });

  const standIn: PaymentStandIn = {
    ledger,
    faults: {},
    settings: {
      PAYMENT_GATEWAY_URL: `http://127.0.0.1:${port()}`,
      PAYMENT_GATEWAY_KEY: key,
      PAYMENT_WEBHOOK_SECRET: webhookSecret,
    },
    routes: [
      route(settleCheckout, async (_context, { params, body }) => {
        const entry = ledger.find(params.id);
        if (!entry) throw new Refusal(problems.not_found);
        await settle(entry, body.outcome, body.notify);
      }),
    ],
    reset() {
      ledger.clear();
      standIn.faults = {};
    },
    stop: () => http.close(),
  };
  return standIn;
}
