import { z } from 'zod';
import { centsSchema, daySchema, idSchema, instantSchema } from '../core';

export const membershipStatusSchema = z.enum([
  'pending_payment',
  'active',
  'expired',
  'revoked',
]);
export type MembershipStatus = z.infer<typeof membershipStatusSchema>;

export const membershipSchema = z.object({
  id: idSchema,
  user_id: idSchema,
  year: z.int(),
  card_number: z.string(),
  status: membershipStatusSchema,
  qr_token: z.string(),
  fee_cents: centsSchema,
  paid_at: instantSchema.nullable(),
  expires_at: daySchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipYearSchema = z.int().min(2000).max(2199);

export const feeSchema = z.object({
  year: membershipYearSchema,
  fee_cents: centsSchema.min(1),
});
export type Fee = z.infer<typeof feeSchema>;

export const offerSchema = feeSchema.extend({ expires_at: daySchema });
export type Offer = z.infer<typeof offerSchema>;

/** As it is printed on the card: `0048 213`. */
export function spacedCardNumber(cardNumber: string): string {
  return cardNumber.replace(/\d{3}$/, ' $&');
}
