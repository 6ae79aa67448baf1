import { z } from 'zod';
import { reminderSchema } from '../accounts';
import { centsSchema, idSchema, instantSchema } from '../core';
import { eventSchema } from '../events';

export const ticketStatusSchema = z.enum([
  'pending_payment',
  'valid',
  'checked_in',
  'cancelled',
  'refunded',
]);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

/** A ticket in one of these takes a seat, and a person has at most one per event. */
export const LIVE_TICKET_STATUSES: TicketStatus[] = [
  'pending_payment',
  'valid',
  'checked_in',
];

/** How long an unpaid ticket keeps its seat. */
export const HOLD_MINUTES = 15;

export const releaseCauseSchema = z.enum([
  'holder_cancelled',
  'hold_expired',
  'event_cancelled',
  'membership_revoked',
  'account_deleted',
]);
export type ReleaseCause = z.infer<typeof releaseCauseSchema>;

export const ticketSchema = z.object({
  id: idSchema,
  event_id: idSchema,
  user_id: idSchema,
  status: ticketStatusSchema,
  qr_token: z.string(),
  /** The price when it was booked. */
  price_cents: centsSchema,
  /** When an unpaid ticket gives up its seat. */
  hold_expires_at: instantSchema.nullable(),
  checked_in_at: instantSchema.nullable(),
  checked_in_by: idSchema.nullable(),
  /** Null means the holder's usual reminders. */
  reminders: z.array(reminderSchema).nullable(),
  /** When it became valid. */
  booked_at: instantSchema.nullable(),
  /** Why it is cancelled or refunded. */
  release_cause: releaseCauseSchema.nullable(),
  /**
   * Travels with the ticket, so that the ticket opens offline by itself. Here
   * `moved_from` is what the holder booked, if that has changed since.
   */
  event: eventSchema.omit({ description: true }),
});
export type Ticket = z.infer<typeof ticketSchema>;

/** Tells namesakes apart at the door. It is no secret and admits nobody. */
export function ticketReference(ticketId: string): string {
  return ticketId.slice(-6).toUpperCase();
}
