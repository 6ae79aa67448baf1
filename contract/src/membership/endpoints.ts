import { z } from 'zod';
import { defineEndpoint } from '../core';
import { membershipSchema } from './membership';

export const getCard = defineEndpoint({
  method: 'GET',
  path: '/me/card',
  summary: 'The membership that the Card tab shows, if any',
  reply: z.object({ card: membershipSchema.nullable() }),
});
