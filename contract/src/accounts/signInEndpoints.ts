import { z } from 'zod';
import { defineEndpoint, emailSchema, idSchema } from '../core';
import {
  codeSchema,
  currentPasswordSchema,
  loginSchema,
  newPasswordSchema,
} from './fields';
import { signedInSchema } from './user';

export const addressSchema = z.object({ email: emailSchema });
const credentialsSchema = z.object({
  login: loginSchema,
  password: currentPasswordSchema,
});

export const signInWithPassword = defineEndpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in with an e-mail address or username, and the password',
  access: 'open',
  body: credentialsSchema,
  reply: signedInSchema,
});

export const requestSignInCode = defineEndpoint({
  method: 'POST',
  path: '/auth/otp/request',
  summary: 'Mail a sign-in code, if the address has an account',
  access: 'open',
  body: addressSchema,
});

export const signInWithCode = defineEndpoint({
  method: 'POST',
  path: '/auth/otp/verify',
  summary: 'Sign in with a mailed code',
  access: 'open',
  body: addressSchema.extend({ code: codeSchema }),
  reply: signedInSchema,
});

export const requestPasswordReset = defineEndpoint({
  method: 'POST',
  path: '/auth/password/forgot',
  summary: 'Mail a code for a new password, if the address has an account',
  access: 'open',
  body: addressSchema,
});

export const resetPassword = defineEndpoint({
  method: 'POST',
  path: '/auth/password/reset',
  summary: 'Set a new password with a mailed code, and end every other session',
  access: 'open',
  body: addressSchema.extend({ code: codeSchema, password: newPasswordSchema }),
  reply: signedInSchema,
});

export const recoverUsername = defineEndpoint({
  method: 'POST',
  path: '/auth/recover-username',
  summary: 'Mail the username, if the address has an account',
  access: 'open',
  body: addressSchema,
});

const officeChallengeSchema = z.object({ challenge_id: idSchema });

export const startOfficeSignIn = defineEndpoint({
  method: 'POST',
  path: '/auth/office/login',
  summary: 'Check an editor’s or admin’s password, and mail them a code',
  access: 'open',
  body: credentialsSchema,
  reply: officeChallengeSchema,
});

export const finishOfficeSignIn = defineEndpoint({
  method: 'POST',
  path: '/auth/office/verify',
  summary: 'Exchange the mailed code for a back-office session of one day',
  access: 'open',
  body: officeChallengeSchema.extend({ code: codeSchema }),
  reply: signedInSchema,
});

export const signOut = defineEndpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End this session',
});
