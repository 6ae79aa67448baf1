import { defineEndpoint } from '../core';
import { movementSchema } from './movement';

export const getMovement = defineEndpoint({
  method: 'GET',
  path: '/movement',
  summary: 'The movement’s name, time zone, contacts and privacy notice',
  access: 'open',
  reply: movementSchema,
});
