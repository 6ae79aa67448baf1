import { z } from 'zod';

export const DEFAULT_TIME_ZONE = 'Europe/Rome';

/** What the movement says about itself on cards, receipts and consents. */
export const movementSchema = z.object({
  name: z.string(),
  time_zone: z.string(),
  contact_email: z.string().nullable(),
  contact_phone: z.string().nullable(),
  address: z.string().nullable(),
  /** Registration is closed while this is null. */
  privacy_notice: z.string().nullable(),
  privacy_notice_version: z.int(),
  /** False when no payment gateway is set: fees are paid as the instructions say. */
  takes_online_payments: z.boolean(),
  payment_instructions: z.string().nullable(),
  /** Whether a candidacy may hold a criminal record certificate. */
  takes_certificates: z.boolean(),
  /** How long a payment is kept, also after its payer's account is deleted. */
  payment_retention_years: z.int(),
});
export type Movement = z.infer<typeof movementSchema>;
