import {
  mailedCode,
  otherThan,
  registered,
  registrationForm,
} from '@arengo/test/accounts';
import { clientFor, ok, onPostgres, stackForSuite } from '@arengo/test/vitest';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { tally, verdict } from './answers';

describe.runIf(onPostgres)('at once, through two servers', () => {
  const stack = stackForSuite();
  let servers;
  beforeAll(async () => {
    servers = [stack.visitor, clientFor((await stack.startSecondServer()).url)];
  });
  const together = (path, bodies) =>
    tally(bodies.map((body, index) => servers[index % 2].post(path, body)));

  async function signInProof() {
    const { email } = (await stack.person()).user;
    await ok(stack.visitor.post('/auth/otp/request', { email }));
    return { email, code: await mailedCode(stack, email) };
  }

  async function registrationProof(fields) {
    const form = registrationForm(fields);
    const begun = await ok(stack.visitor.post('/auth/register', form));
    return { ...begun, code: await mailedCode(stack, form.email) };
  }

  test('forty guesses get five tries', async () => {
    const { email, code } = await signInProof();
    const guesses = Array(40).fill({ email, code: otherThan(code) });
    expect(await together('/auth/otp/verify', guesses)).toEqual({
      '400 wrong_code': 5,
      '429 locked_out': 35,
    });
  });

  test('one code makes one session', async () => {
    const copies = Array(4).fill(await signInProof());
    expect(await together('/auth/otp/verify', copies)).toEqual({
      200: 1,
      '400 wrong_code': 3,
    });
  });

  test.each([
    [{ username: 'contested' }, '409 username_taken'],
    [{ email: 'contested@arengo.test' }, '404 registration_ended'],
  ])(
    'registrations that share %j open one account',
    async (shared, refusal) => {
      const proofs = [];
      while (proofs.length < 4) proofs.push(await registrationProof(shared));
      expect(await together('/auth/verify-email', proofs)).toEqual({
        200: 1,
        [refusal]: 3,
      });
    },
  );

  test('a sign-in that checked the old password gets no session once it has changed', async () => {
    const { user, email, password } = await registered(stack);
    let signIn;
    await stack.context.db.transaction(async (change) => {
      await change.execute(
        sql`update users set password_hash = 'another' where id = ${user.id}`,
      );
      signIn = stack.visitor.post('/auth/login', { login: email, password });
      await expect
        .poll(
          () =>
            stack.query`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        )
        .not.toEqual([]);
    });
    expect(await verdict(signIn)).toBe('400 wrong_credentials');
  });
});
