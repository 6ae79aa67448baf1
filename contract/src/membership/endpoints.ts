import { z } from 'zod';
import { daySchema, defineEndpoint, pageSchema } from '../core';
import { citySchema, phoneSchema } from './contactDetails';
import { taxCodeSchema } from './identity';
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
