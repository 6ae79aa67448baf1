import {
  mailedCode,
  otherThan,
  registered,
  registrationForm,
} from '@arengo/test/accounts';
import { ok, stackForSuite } from '@arengo/test/vitest';
import * as argon2 from '@node-rs/argon2';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { inTurn, verdict } from './answers';

vi.mock('@node-rs/argon2', { spy: true });

const stack = stackForSuite();
const post = (path, body) => stack.visitor.post(path, body);

async function repeat(times, call) {
  const replies = [];
  while (replies.length < times) replies.push(await call());
  return replies;
}

/** What a stranger can try with an address, given also the username that may go with it. */
const PROBES = {
  'password sign-in': (email) =>
    repeat(11, () => post('/auth/login', { login: email, password: 'guess' })),
  'code sign-in': async (email) => {
    const asked = await post('/auth/otp/request', { email });
    const code = otherThan(await mailedCode(stack, email));
    return [
      asked,
      ...(await repeat(6, () => post('/auth/otp/verify', { email, code }))),
    ];
  },
  'password reset': async (email) => {
    const asked = await post('/auth/password/forgot', { email });
    const code = otherThan(await mailedCode(stack, email));
    const body = { email, code, password: 'a-new-password' };
    return [
      asked,
      ...(await repeat(6, () => post('/auth/password/reset', body))),
    ];
  },
  'username recovery': (email) =>
    repeat(13, () => post('/auth/recover-username', { email })),
  registration: async (email) => {
    const begun = await post('/auth/register', registrationForm({ email }));
    const resent = await post('/auth/verify-email/resend', begun.body);
    const code = otherThan(await mailedCode(stack, email));
    const guess = () => post('/auth/verify-email', { ...begun.body, code });
    return [begun, resent, ...(await repeat(6, guess))];
  },
  'registration with a taken username': async (email, username) => [
    await post('/auth/register', registrationForm({ email, username })),
  ],
  'registering one username twice': async (email) => {
    const form = registrationForm({ email });
    const { username } = form;
    return [
      await post('/auth/register', form),
      await post('/auth/register', registrationForm({ username })),
    ];
  },
  'a lockout of the username': async (email, username) => {
    await repeat(10, () =>
      post('/auth/login', { login: username, password: 'guess' }),
    );
    return [await post('/auth/login', { login: email, password: 'guess' })];
  },
  'office sign-in': async (email) => [
    await post('/auth/office/login', { login: email, password: 'guess' }),
  ],
};

test.each(Object.entries(PROBES))(
  '%s answers alike whether or not the address has an account',
  async (_name, probe) => {
    const person = await stack.person();
    await ok(person.post('/me/password', { new_password: 'their-own-secret' }));
    const seenFor = async (email) =>
      (await probe(email, person.user.username)).map(
        ({ status, headers, body }) => ({
          status,
          headers: [...headers.keys()],
          body: JSON.stringify(body).replace(/[\da-f-]{36}/, 'an id'),
        }),
      );

    expect(await seenFor(person.user.email)).toEqual(
      await seenFor(registrationForm().email),
    );
  },
);

async function countArgon2Calls(path, body) {
  vi.clearAllMocks();
  await post(path, body);
  return argon2.hash.mock.calls.length + argon2.verify.mock.calls.length;
}

test('a failed password login makes one Argon2 call, whether or not the account exists', async () => {
  const { email } = await registered(stack);

  for (const login of [email, registrationForm().email])
    expect(
      await countArgon2Calls('/auth/login', { login, password: 'incorrect' }),
    ).toBe(1);
});

test('a failed code verification makes one Argon2 call, whether or not the account exists', async () => {
  const account = await registered(stack);
  await ok(post('/auth/otp/request', { email: account.email }));
  const code = otherThan(await mailedCode(stack, account.email));

  for (const email of [account.email, registrationForm().email])
    expect(await countArgon2Calls('/auth/otp/verify', { email, code })).toBe(1);
});

test('no mail goes to an address that has no account', async () => {
  const { email } = registrationForm();
  for (const path of ['recover-username', 'otp/request', 'password/forgot'])
    expect(await verdict(post(`/auth/${path}`, { email }))).toBe('200');
  expect(await stack.mailTo(email)).toEqual([]);
});

test('rows and jobs hold no code, password or token, and jobs and logs no address, even when mail fails', async () => {
  const { email, password, token, user } = await registered(stack);
  const firstCode = await mailedCode(stack, email);
  await inTurn(2, () => post('/auth/login', { login: email, password: 'no' }));

  stack.standIns.mail.refuseWith = 451;
  await ok(post('/auth/otp/request', { email }));
  await expect.poll(() => stack.logLines.join()).toContain('job failed');
  stack.standIns.mail.refuseWith = undefined;
  await expect.poll(() => stack.mailTo(email)).toHaveLength(2);
  const code = await mailedCode(stack, email);

  const dump = async (schema) => {
    const tables = await stack.query`
      select tablename from pg_tables where schemaname = ${schema}`;
    let text = '';
    for (const { tablename } of tables) {
      const table = sql.raw(`${schema}."${tablename}"`);
      text += JSON.stringify(await stack.query`select t::text from ${table} t`);
    }
    return text;
  };
  const secret = new RegExp(
    `${password}|${token}|(?<![\\w.])(${firstCode}|${code})(?!\\w)`,
  );
  const [rows, jobs] = [await dump('public'), await dump('pgboss')];
  const logs = stack.logLines.join();

  expect(rows).toContain(email);
  expect(jobs).toContain('codeId');
  expect(rows + jobs + logs).not.toMatch(secret);
  expect(jobs + logs).not.toContain('@arengo.test');
  expect(
    await stack.query`select password_hash from users where id = ${user.id}`,
  ).toEqual([{ password_hash: expect.stringMatching(/^\$argon2id\$/) }]);
  expect(await verdict(post('/auth/otp/verify', { email, code }))).toBe('200');
});
