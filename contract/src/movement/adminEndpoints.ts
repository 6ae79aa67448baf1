import { z } from 'zod';
import {
  ADMINS,
  defineEndpoint,
  emailSchema,
  lineSchema,
  proseSchema,
} from '../core';
import { movementSchema } from './movement';

export const movementFieldsSchema = z.object({
  name: lineSchema(1, 60),
  contact_email: emailSchema.nullable(),
  contact_phone: lineSchema(1, 40).nullable(),
  address: lineSchema(1, 200).nullable(),
  payment_instructions: proseSchema(1, 2000).nullable(),
  privacy_notice: proseSchema(1, 50_000).nullable(),
});

const editedMovementSchema = movementSchema.extend({
  /** Rises with each edit. Sent back with a change, it detects another admin's. */
  version: z.int(),
});
export type EditedMovement = z.infer<typeof editedMovementSchema>;

export const getEditedMovement = defineEndpoint({
  method: 'GET',
  path: '/admin/movement',
  summary: 'The movement’s details, for editing',
  access: ADMINS,
  reply: editedMovementSchema,
});

export const updateMovement = defineEndpoint({
  method: 'PATCH',
  path: '/admin/movement',
  summary:
    'Change the movement’s details; a changed privacy notice gets the next version',
  access: ADMINS,
  body: movementFieldsSchema.extend({ version: z.int32() }).partial(),
  reply: editedMovementSchema,
});
