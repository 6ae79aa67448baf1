import { z } from 'zod';
import { ADMINS, defineEndpoint, idParams, pageSchema } from '../core';
import { memberDetailsSchema } from './endpoints';
import {
  feeSchema,
  membershipSchema,
  membershipYearSchema,
} from './membership';

export const listFees = defineEndpoint({
  method: 'GET',
  path: '/admin/fees',
  summary: 'The fees that were set, latest year first',
  access: ADMINS,
  reply: pageSchema(feeSchema),
});

export const setFee = defineEndpoint({
  method: 'PUT',
  path: '/admin/fees/:year',
  summary: 'Set the fee from this year on',
  access: ADMINS,
  params: z.object({
    year: z.coerce.number<number>().pipe(membershipYearSchema),
  }),
  body: feeSchema.pick({ fee_cents: true }).extend({
    /** The year's own fee as this admin saw it, or null for none. It detects another admin's change. */
    replaces_cents: feeSchema.shape.fee_cents.nullish(),
  }),
  reply: feeSchema,
});

export const recordDeskFee = defineEndpoint({
  method: 'POST',
  path: '/admin/people/:id/memberships',
  summary: 'Record a fee that was paid at the desk or by transfer',
  access: ADMINS,
  params: idParams,
  // Details are needed only where the person has not given them.
  body: memberDetailsSchema.partial().extend({ year: membershipYearSchema }),
  reply: membershipSchema,
});

export const revokeMembership = defineEndpoint({
  method: 'POST',
  path: '/admin/people/:id/revocation',
  summary: 'Revoke a person’s membership and their members-only tickets',
  access: ADMINS,
  params: idParams,
});

export const liftRevocation = defineEndpoint({
  method: 'DELETE',
  path: '/admin/people/:id/revocation',
  summary: 'Give a revoked member their membership back',
  access: ADMINS,
  params: idParams,
});
