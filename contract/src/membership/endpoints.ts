import { z } from 'zod';
import {
  daySchema,
  defineEndpoint,
  idParams,
  pageSchema,
  saying,
} from '../core';
import { citySchema, phoneSchema } from './contactDetails';
import { identityFault, taxCodeSchema } from './identity';
import {
  membershipSchema,
  membershipYearSchema,
  offerSchema,
} from './membership';

export const listOffers = defineEndpoint({
  method: 'GET',
  path: '/membership/offers',
  summary: 'The years that can be bought today, with their fees',
  access: 'open',
  reply: pageSchema(offerSchema),
});

export const memberDetailsSchema = z.object({
  birth_date: daySchema,
  city: citySchema,
  tax_code: taxCodeSchema,
  phone: phoneSchema,
});

/** The same with the rules that depend on the day, for a form. */
export function memberDetailsOn(today: string): typeof memberDetailsSchema {
  return memberDetailsSchema.superRefine((details, check) => {
    const fault = identityFault(details, today);
    if (fault)
      check.addIssue({
        code: 'custom',
        path: [fault.field],
        ...saying(fault.text),
      });
  });
}

export const requestMembership = defineEndpoint({
  method: 'POST',
  path: '/me/memberships',
  summary: 'Confirm personal details and get the membership to pay for',
  body: memberDetailsSchema.extend({
    /** Left out, it is the first year on offer that the person does not hold. */
    year: membershipYearSchema.nullish(),
  }),
  reply: membershipSchema,
});

export const getMembership = defineEndpoint({
  method: 'GET',
  path: '/me/memberships/:id',
  summary: 'One of the person’s memberships, paid or not',
  params: idParams,
  reply: membershipSchema,
});

export const getCard = defineEndpoint({
  method: 'GET',
  path: '/me/card',
  summary: 'The membership that the Card tab shows, if any',
  reply: z.object({
    card: membershipSchema.nullable(),
    /** The following year's card, once paid, which takes over on 1 January even offline. */
    renewal: membershipSchema.optional(),
  }),
});
