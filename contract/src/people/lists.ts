import { z } from 'zod';
import {
  ADMINS,
  EDITORS,
  defineEndpoint,
  idParams,
  idSchema,
  lineSchema,
  pageQuery,
  pageSchema,
} from '../core';
import { membershipYearSchema } from '../membership';
import { paymentSchema } from '../payments';
import { ticketSchema } from '../tickets';
import { heldMembershipSchema, namedPersonSchema } from './person';

const { id: _id, ...names } = namedPersonSchema.shape;

export const attendeeSchema = ticketSchema
  .pick({
    id: true,
    user_id: true,
    status: true,
    booked_at: true,
    checked_in_at: true,
  })
  .extend(names);
export type Attendee = z.infer<typeof attendeeSchema>;

export const attendeeFilter = z.object({
  show: z.enum(['booked', 'checked_in', 'cancelled']).default('booked'),
  q: lineSchema(0, 140).optional(),
});

export const listAttendees = defineEndpoint({
  method: 'GET',
  path: '/admin/events/:id/attendees',
  summary: 'An event’s tickets, by the holder’s last name',
  access: EDITORS,
  params: idParams,
  query: pageQuery.extend(attendeeFilter.shape),
  reply: pageSchema(attendeeSchema),
});

export const listedMembershipSchema = heldMembershipSchema.extend(names);
export type ListedMembership = z.infer<typeof listedMembershipSchema>;

export const membershipFilter = z.object({
  /** Left out, the current one. */
  year: z.coerce.number<number>().pipe(membershipYearSchema).optional(),
  show: z.enum(['paid', 'unpaid', 'revoked']).default('paid'),
});

export const listMemberships = defineEndpoint({
  method: 'GET',
  path: '/admin/memberships',
  summary: 'One year’s memberships, newest card first',
  access: ADMINS,
  query: pageQuery.extend(membershipFilter.shape),
  reply: pageSchema(listedMembershipSchema),
});

export const listedPaymentSchema = paymentSchema
  .omit({ checkout_url: true })
  .extend({
    payer_name: z.string(),
    /** Why the last attempt to refund it failed. */
    refund_error: z.string().nullable(),
  });
export type ListedPayment = z.infer<typeof listedPaymentSchema>;

export const paymentFilter = z.object({
  show: z
    .enum(['all', 'succeeded', 'refunded', 'failed', 'refund_failing'])
    .default('all'),
  user_id: idSchema.optional(),
});

export const listPayments = defineEndpoint({
  method: 'GET',
  path: '/admin/payments',
  summary: 'Payments, newest first',
  access: ADMINS,
  query: pageQuery.extend(paymentFilter.shape),
  reply: pageSchema(listedPaymentSchema),
});
