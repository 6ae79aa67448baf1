import { HOUR, MINUTE } from '@arengo/contract/time';
import { mailedCode, otherThan } from '@arengo/test/accounts';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';
import { inTurn, verdict } from './answers';

const stack = stackForSuite();
const ask = (email) => stack.visitor.post('/auth/otp/request', { email });
const enter = (email, code) =>
  stack.visitor.post('/auth/otp/verify', { email, code });

async function newCode(email) {
  await ok(ask(email));
  return mailedCode(stack, email);
}

async function personWithCode(fields = {}) {
  const { user } = await stack.person(fields);
  return { user, email: user.email, code: await newCode(user.email) };
}

test('a code signs its owner in, once', async () => {
  const { user, email, code } = await personWithCode();
  const { token } = await ok(enter(` ${email.toUpperCase()} `, code));

  expect((await ok(stack.withToken(token).get('/me'))).id).toBe(user.id);
  expect(await verdict(enter(email, code))).toBe('400 wrong_code');
});

test('a code lasts ten minutes', async () => {
  const slow = await personWithCode();
  const quick = await personWithCode();
  await stack.advance(9 * MINUTE);
  expect(await verdict(enter(quick.email, quick.code))).toBe('200');
  stack.clock.moveTo(new Date(stack.fromNow(MINUTE)));
  expect(await verdict(enter(slow.email, slow.code))).toBe('400 wrong_code');
});

test('a new code replaces the last', async () => {
  const { email, code: first } = await personWithCode();
  let latest = first;
  while (latest === first) latest = await newCode(email);

  expect(await verdict(enter(email, first))).toBe('400 wrong_code');
  expect(await verdict(enter(email, latest))).toBe('200');
});

test('a code serves only its own address and purpose', async () => {
  const { email, code } = await personWithCode();
  const { user: other } = await stack.person();
  const reset = stack.visitor.post('/auth/password/reset', {
    email,
    code,
    password: 'a-new-password',
  });

  expect(await verdict(reset)).toBe('400 wrong_code');
  expect(await verdict(enter(other.email, code))).toBe('400 wrong_code');
});

test('five wrong codes bar even the right one for fifteen minutes, however often it is tried', async () => {
  const { email, code } = await personWithCode();
  const minutesToWait = ({ headers }) =>
    Math.ceil(Number(headers.get('retry-after')) / 60);

  await inTurn(3, () => enter(email, otherThan(code)));
  const fourth = await enter(email, otherThan(code));
  await stack.advance(5 * MINUTE);
  const fifth = await enter(email, otherThan(code));
  const sixth = await enter(email, code);
  expect(
    [fourth, fifth, sixth].map((reply) => [reply.status, minutesToWait(reply)]),
  ).toEqual([
    [400, 0],
    [400, 15],
    [429, 15],
  ]);

  await stack.advance(13 * MINUTE);
  const fresh = await newCode(email);
  const stillBarred = await enter(email, fresh);
  expect([stillBarred.status, minutesToWait(stillBarred)]).toEqual([429, 2]);

  stack.clock.moveTo(new Date(stack.fromNow(2 * MINUTE)));
  expect(await verdict(enter(email, fresh))).toBe('200');
});

test('a new code does not reset the count of failures', async () => {
  const { email, code } = await personWithCode();
  await inTurn(3, () => enter(email, otherThan(code)));
  const second = await newCode(email);

  expect(await inTurn(3, () => enter(email, otherThan(second)))).toEqual([
    '400 wrong_code',
    '400 wrong_code',
    '429 locked_out',
  ]);
});

test('the fifth try may be the right one, and clears the count', async () => {
  const { email, code } = await personWithCode();
  await inTurn(4, () => enter(email, otherThan(code)));

  expect(await verdict(enter(email, code))).toBe('200');
  expect(await verdict(enter(email, await newCode(email)))).toBe('200');
});

test('something that is no code at all costs no try', async () => {
  const { email, code } = await personWithCode();
  expect(new Set(await inTurn(6, () => enter(email, '12345')))).toEqual(
    new Set(['400 invalid_input']),
  );
  expect(await verdict(enter(email, code))).toBe('200');
});

test('mail is in the person’s stored language, whatever the request’s', async () => {
  const { user, email } = await personWithCode({ language: 'it' });
  await ok(stack.visitor.post('/auth/recover-username', { email }));
  const mails = await stack.mailTo(email);

  expect(mails.map((mail) => mail.subject)).toEqual([
    'Il tuo codice di accesso',
    'Il tuo nome utente',
  ]);
  expect(mails[1].text).toContain(`Nome utente: ${user.username}`);
});

test('nobody can fill a mailbox: twelve mails an hour', async () => {
  const { email } = (await stack.person()).user;
  const answers = await inTurn(13, () => ask(email));
  expect(answers.slice(-2)).toEqual(['200', '429 too_many_requests']);

  await stack.advance(HOUR);
  expect(await verdict(ask(email))).toBe('200');
});

test('a hall behind one router signs in, and a flood from it is refused', async () => {
  await stack.advance(HOUR);
  await enter('first@arengo.test', '000000');
  await stack.query`update rate_limits set used = 9999`;

  expect(await verdict(ask('second@arengo.test'))).toBe('200');
  const disguised = stack.visitor.post(
    '/auth/otp/request',
    { email: 'third@arengo.test' },
    { 'x-forwarded-for': '192.0.2.1' },
  );
  expect(await verdict(disguised)).toBe('429 too_many_requests');
  await stack.advance(15 * MINUTE);
  expect(await verdict(ask('third@arengo.test'))).toBe('200');
});
