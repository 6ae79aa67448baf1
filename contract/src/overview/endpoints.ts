import { z } from 'zod';
import { ADMINS, EDITORS, defineEndpoint, instantSchema } from '../core';

const yearOfMembersSchema = z.object({
  year: z.int(),
  /** The year's members by the end of each month, from January up to today. */
  by_month: z.array(z.int()),
});

const memberCountsSchema = z.object({
  counted_at: instantSchema,
  people: z.int(),
  this_year: yearOfMembersSchema,
  last_year: yearOfMembersSchema,
  /** Those who have already paid for the year to come. */
  next_year: z.int(),
});
export type MemberCounts = z.infer<typeof memberCountsSchema>;

export const getMemberCounts = defineEndpoint({
  method: 'GET',
  path: '/admin/overview/members',
  summary: 'Members month by month, this year and last',
  access: EDITORS,
  reply: memberCountsSchema,
});

const waitingSchema = z.object({
  support_tickets: z.int(),
  failing_refunds: z.int(),
  shared_tax_codes: z.int(),
  reported_posts: z.int(),
  candidacies: z.int(),
});
export type Waiting = z.infer<typeof waitingSchema>;

export const getWaiting = defineEndpoint({
  method: 'GET',
  path: '/admin/overview/waiting',
  summary: 'How much of each kind of work is waiting for someone',
  access: ADMINS,
  reply: waitingSchema,
});
