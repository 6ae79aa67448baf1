import { idParams, problems } from '@arengo/contract/core';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import type { Route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { checkPayment } from './checkPayments';
import { payments } from './tables';

const hintSchema = z.object({ data: idParams });

function signedPaymentId(
  { body, headers }: FastifyRequest,
  secret: string | undefined,
): string {
  if (!secret) throw new Refusal(problems.not_found);
  try {
    return hintSchema.parse(
      new Webhook(secret).verify(
        String(body),
        headers as Record<string, string>,
      ),
    ).data.id;
  } catch {
    throw new Refusal(problems.unreadable_request);
  }
}

/** Even a signed message only says which checkout to read. */
export const webhookRoute: Route = (http, context) =>
  void http.register(async (scope) => {
    // The signature is over the bytes as they were sent.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      '*',
      { parseAs: 'string' },
      (_request, body, done) => done(null, body),
    );
    scope.post(
      '/payments/webhook',
      {
        config: { access: 'open' },
        schema: {
          summary: 'The gateway’s signed word that a checkout has changed',
          tags: ['payments'],
        },
      },
      async (request) => {
        const id = signedPaymentId(
          request,
          context.settings.PAYMENT_WEBHOOK_SECRET,
        );
        const [payment] = await context.db
          .select()
          .from(payments)
          .where(eq(payments.id, id));
        if (payment) await checkPayment(context, payment);
        return {};
      },
    );
  });
