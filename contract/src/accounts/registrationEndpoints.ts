import { z } from 'zod';
import { defineEndpoint, emailSchema, idSchema } from '../core';
import {
  codeSchema,
  newAccountSchema,
  newPasswordSchema,
  usernameSchema,
} from './fields';
import { signedInSchema } from './user';

const registrationSchema = z.object({ registration_id: idSchema });

export const register = defineEndpoint({
  method: 'POST',
  path: '/auth/register',
  summary: 'Start a registration, and mail the code that completes it',
  access: 'open',
  body: newAccountSchema.extend({
    email: emailSchema,
    password: newPasswordSchema,
  }),
  reply: registrationSchema,
});

export const resendVerification = defineEndpoint({
  method: 'POST',
  path: '/auth/verify-email/resend',
  summary: 'Mail a new code for a registration',
  access: 'open',
  body: registrationSchema,
});

export const verifyEmail = defineEndpoint({
  method: 'POST',
  path: '/auth/verify-email',
  summary: 'Prove the address, which opens the account and signs in',
  access: 'open',
  body: registrationSchema.extend({
    code: codeSchema,
    /** Another username, when the registered one was taken in the meantime. */
    username: usernameSchema.optional(),
  }),
  reply: signedInSchema,
});
