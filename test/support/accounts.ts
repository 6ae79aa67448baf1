import { randomBytes } from 'node:crypto';
import { ok } from './client';
import type { TestStack } from './stack';

/** A filled-in registration form, with an address, username and password of its own. */
export function registrationForm(fields = {}) {
  const username = `new_${randomBytes(6).toString('hex')}`;
  return {
    email: `${username}@arengo.test`,
    password: randomBytes(12).toString('hex'),
    first_name: 'Nadia',
    last_name: 'Testa',
    username,
    privacy_consent: true,
    marketing_consent: false,
    ...fields,
  };
}

/** The code in the latest mail to this address, if it has one. */
export async function mailedCode(stack: TestStack, email: string) {
  return (await stack.mailTo(email)).at(-1)?.text.match(/\b\d{6}\b/)?.[0];
}

export const otherThan = (code?: string) =>
  code === '000000' ? '000001' : '000000';

/** Registers and verifies as the app does. Gives a client, with the form's fields, `user` and `token`. */
export async function registered(stack: TestStack, fields = {}, headers = {}) {
  const form = registrationForm(fields);
  const { registration_id } = await ok(
    stack.visitor.post('/auth/register', form, headers),
  );
  const code = await mailedCode(stack, form.email);
  const { token, user } = await ok(
    stack.visitor.post('/auth/verify-email', { registration_id, code }),
  );
  return { ...form, ...stack.withToken(token), token, user };
}
