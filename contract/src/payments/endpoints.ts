import { z } from 'zod';
import { defineEndpoint, idParams, idSchema } from '../core';
import {
  onlineProviderSchema,
  paymentPurposeSchema,
  paymentSchema,
} from './payment';

export const startPayment = defineEndpoint({
  method: 'POST',
  path: '/payments',
  summary: 'Open a checkout for a ticket or membership, or resume the open one',
  body: z.object({
    purpose: paymentPurposeSchema,
    ref_id: idSchema,
    provider: onlineProviderSchema,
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
