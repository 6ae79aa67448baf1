import { z } from 'zod';
import { nameSchema } from '../accounts';
import {
  ADMINS,
  daySchema,
  defineEndpoint,
  defineProblems,
  emailSchema,
  idParams,
  lineSchema,
  pageQuery,
  pageSchema,
} from '../core';
import { citySchema, phoneSchema, taxCodeSchema } from '../membership';
import { grantedRoleSchema, listedPersonSchema, personSchema } from './person';

export const peopleProblems = defineProblems({
  last_admin: {
    status: 409,
    en: 'This is the only admin. Make someone else an admin first.',
    it: 'È l’unico amministratore. Prima nominane un altro.',
  },
});

export const listPeople = defineEndpoint({
  method: 'GET',
  path: '/admin/people',
  summary: 'People by name, e-mail address, card number or tax code',
  access: ADMINS,
  query: pageQuery.extend({
    show: z.enum(['everyone', 'team', 'shared_tax_code']).default('everyone'),
    q: lineSchema(0, 254).optional(),
  }),
  reply: pageSchema(listedPersonSchema),
});

export const getPerson = defineEndpoint({
  method: 'GET',
  path: '/admin/people/:id',
  summary: 'One person, with their memberships',
  access: ADMINS,
  params: idParams,
  reply: personSchema,
});

export const correctionSchema = z.object({
  first_name: nameSchema,
  last_name: nameSchema,
  email: emailSchema.nullable(),
  phone: phoneSchema.nullable(),
  birth_date: daySchema.nullable(),
  city: citySchema.nullable(),
  tax_code: taxCodeSchema.nullable(),
});

export const correctPerson = defineEndpoint({
  method: 'PATCH',
  path: '/admin/people/:id',
  summary: 'Correct a person’s details at their request',
  access: ADMINS,
  params: idParams,
  body: correctionSchema.extend({ version: z.int32() }).partial(),
  reply: personSchema,
});

export const changeRoles = defineEndpoint({
  method: 'PATCH',
  path: '/admin/people/:id/roles',
  summary: 'Grant (true) or take away (false) the roles named, and no others',
  access: ADMINS,
  params: idParams,
  body: z.partialRecord(grantedRoleSchema, z.boolean()),
  reply: personSchema,
});
