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
