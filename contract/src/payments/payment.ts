import { z } from 'zod';
import { centsSchema, idSchema, instantSchema } from '../core';

export const CURRENCY = 'EUR';

export const paymentPurposeSchema = z.enum(['membership', 'ticket']);
export type PaymentPurpose = z.infer<typeof paymentPurposeSchema>;

export const onlineProviderSchema = z.enum(['card', 'wallet']);
export type OnlineProvider = z.infer<typeof onlineProviderSchema>;

export const paymentStatusSchema = z.enum([
  'created',
  'succeeded',
  'failed',
  'refunded',
]);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

/** What it paid for was cancelled; it came too late or twice; or the gateway took another sum. */
export const refundReasonSchema = z.enum([
  'cancelled',
  'not_needed',
  'wrong_amount',
]);
export type RefundReason = z.infer<typeof refundReasonSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  /** Null once the payer has deleted their account. */
  user_id: idSchema.nullable(),
  purpose: paymentPurposeSchema,
  ref_id: idSchema,
  /** The event's title, or the membership's year. */
  subject: z.string(),
  /** `desk` is a fee that an admin recorded. */
  provider: z.enum([...onlineProviderSchema.options, 'desk']),
  provider_ref: z.string(),
  amount_cents: centsSchema,
  currency: z.literal(CURRENCY),
  status: paymentStatusSchema,
  created_at: instantSchema,
  /** Where to pay, while the payment is open. */
  checkout_url: z.string().nullable(),
  /** Set from the moment that the money is owed back. */
  refund_reason: refundReasonSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;
