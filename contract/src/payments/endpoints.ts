import { z } from 'zod';
import {
  ADMINS,
  defineEndpoint,
  idParams,
  idSchema,
  languageSchema,
  pageSchema,
} from '../core';
import {
  onlineProviderSchema,
  paymentPurposeSchema,
  paymentSchema,
} from './payment';

/** What the page after the checkout leads back to: the installed app or its web build. */
const returnToSchema = z.enum(['app', 'web']).default('web');

export const startPayment = defineEndpoint({
  method: 'POST',
  path: '/payments',
  summary: 'Open a checkout for a ticket or membership, or resume the open one',
  body: z.object({
    purpose: paymentPurposeSchema,
    ref_id: idSchema,
    provider: onlineProviderSchema,
    return_to: returnToSchema,
  }),
  reply: paymentSchema,
});

export const getPayment = defineEndpoint({
  method: 'GET',
  path: '/payments/:id',
  summary: 'One of the person’s payments',
  params: idParams,
  reply: paymentSchema,
});

export const listOpenPayments = defineEndpoint({
  method: 'GET',
  path: '/me/open-payments',
  summary: 'The person’s payments that have no outcome yet',
  reply: pageSchema(paymentSchema),
});

export const abandonPayment = defineEndpoint({
  method: 'POST',
  path: '/payments/:id/cancel',
  summary: 'Give up an open checkout, so as to pay another way',
  params: idParams,
  reply: paymentSchema,
});

export const getReturnPage = defineEndpoint({
  method: 'GET',
  path: '/payments/return',
  summary: 'The page that a checkout ends on',
  access: 'open',
  query: z.object({
    to: returnToSchema,
    language: languageSchema.optional(),
  }),
  produces: 'text/html; charset=utf-8',
});

export const retryRefund = defineEndpoint({
  method: 'POST',
  path: '/admin/payments/:id/retry-refund',
  summary: 'Try an owed refund again now',
  access: ADMINS,
  params: idParams,
  reply: paymentSchema.extend({ refund_error: z.string().nullable() }),
});
