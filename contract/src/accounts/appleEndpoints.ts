import { z } from 'zod';
import { defineEndpoint } from '../core';
import { newAccountSchema } from './fields';
import { signedInSchema } from './user';

export const getSignInMethods = defineEndpoint({
  method: 'GET',
  path: '/auth/methods',
  summary: 'Which of the optional ways to sign in are set up',
  access: 'open',
  reply: z.object({ apple: z.boolean() }),
});

export const createAppleNonce = defineEndpoint({
  method: 'POST',
  path: '/auth/apple/nonce',
  summary: 'A nonce for one Sign in with Apple',
  access: 'open',
  reply: z.object({ nonce: z.string() }),
});

const appleSignUpSchema = z.object({ sign_up_token: z.string().max(200) });

export const signInWithApple = defineEndpoint({
  method: 'POST',
  path: '/auth/apple',
  summary:
    'Sign in with Apple’s identity token. A newcomer gets a token to register with',
  access: 'open',
  body: z.object({
    identity_token: z.string().min(1).max(8000),
    authorization_code: z.string().min(1).max(1000),
  }),
  reply: z.union([signedInSchema, appleSignUpSchema]),
});

export const registerWithApple = defineEndpoint({
  method: 'POST',
  path: '/auth/apple/register',
  summary: 'Open the account of someone whom Apple has just identified',
  access: 'open',
  body: newAccountSchema.extend(appleSignUpSchema.shape),
  reply: signedInSchema,
});
