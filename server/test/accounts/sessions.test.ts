import { DAY, HOUR } from '@arengo/contract/time';
import {
  mailedCode,
  otherThan,
  registered,
  registrationForm,
} from '@arengo/test/accounts';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { describe, expect, test } from 'vitest';
import { inTurn, verdict } from './answers';

const stack = stackForSuite();
const post = (path, body?) => stack.visitor.post(path, body);
const statusOf = async (client, path = '/me') =>
  (await client.get(path)).status;
/** No sweep runs, so it is the request itself that must notice the time. */
const letPass = (milliseconds) =>
  stack.clock.moveTo(new Date(stack.fromNow(milliseconds)));

test('an app session lasts thirteen months from its last use', async () => {
  const [regular, absent] = [await registered(stack), await registered(stack)];
  letPass(395 * DAY);
  expect(await statusOf(regular)).toBe(200);
  letPass(3 * DAY);
  expect(await statusOf(absent)).toBe(401);
  letPass(390 * DAY);
  expect(await statusOf(regular)).toBe(200);
});

test('signing out ends that session alone', async () => {
  const person = await registered(stack);
  const { token } = await ok(
    post('/auth/login', { login: person.email, password: person.password }),
  );
  await ok(person.post('/auth/logout'));

  expect(await statusOf(person)).toBe(401);
  expect(await statusOf(stack.withToken(token))).toBe(200);
});

test('sessions, codes, counts and registrations are removed once they have lapsed', async () => {
  const rowsLeft = async () =>
    Object.values(
      (
        await stack.query`select
          exists(select from sessions) as sessions,
          exists(select from registrations) as registrations,
          exists(select from mailed_codes) as codes,
          exists(select from guess_counts) as counts,
          exists(select from apple_nonces) as nonces`
      )[0],
    );
  const { email } = await registered(stack);
  await ok(post('/auth/register', registrationForm()));
  await ok(post('/auth/otp/request', { email }));
  await post('/auth/login', { login: email, password: 'a guess' });
  await ok(post('/auth/apple/nonce'));

  await stack.catchUp();
  expect(await rowsLeft()).toEqual([true, true, true, true, true]);
  await stack.advance(HOUR);
  expect(await rowsLeft()).toEqual([true, true, false, false, false]);
  await stack.advance(400 * DAY);
  expect(await rowsLeft()).not.toContain(true);
});

describe('the back office', () => {
  async function withRole(role) {
    const person = await registered(stack);
    await stack.query`update users set roles = array[${role}] where id = ${person.user.id}`;
    return person;
  }
  const start = ({ username, password }) =>
    post('/auth/office/login', { login: username, password });
  const finish = (proof) => post('/auth/office/verify', proof);
  const challenge = async (person) => ({
    ...(await ok(start(person))),
    code: await mailedCode(stack, person.email),
  });

  test.each(['editor', 'admin'])(
    'opens to an %s’s password and code, for one day, and not to their app session',
    async (role) => {
      const person = await withRole(role);
      const proof = await challenge(person);
      const office = stack.withToken((await ok(finish(proof))).token);

      expect(await verdict(finish(proof))).toBe('400 wrong_code');
      expect(await statusOf(person, '/admin/events')).toBe(403);
      letPass(23 * HOUR);
      expect(await statusOf(office, '/admin/events')).toBe(200);
      letPass(HOUR);
      expect(await statusOf(office)).toBe(401);
    },
  );

  test.each(['supporter', 'staff', 'reviewer', 'moderator'])(
    'is closed to a %s',
    async (role) => {
      expect(await verdict(start(await withRole(role)))).toBe(
        '403 office_role_needed',
      );
    },
  );

  test('is closed to someone who loses the role, or whose password changes, between the two steps', async () => {
    const [demoted, robbed] = [
      await withRole('editor'),
      await withRole('admin'),
    ];
    const proofs = [await challenge(demoted), await challenge(robbed)];
    await stack.query`update users set roles = '{supporter}' where id = ${demoted.user.id}`;
    await ok(
      robbed.post('/me/password', {
        current_password: robbed.password,
        new_password: 'a different one',
      }),
    );

    expect(await verdict(finish(proofs[0]))).toBe('403 office_role_needed');
    expect(await verdict(finish(proofs[1]))).toBe('400 wrong_code');
  });

  test('allows five wrong codes, which a stranger can’t use up', async () => {
    const person = await withRole('admin');
    await inTurn(5, () =>
      post('/auth/otp/verify', { email: person.email, code: '000000' }),
    );
    const proof = await challenge(person);

    expect(
      await inTurn(5, () => finish({ ...proof, code: otherThan(proof.code) })),
    ).toEqual(Array(5).fill('400 wrong_code'));
    expect(await verdict(finish(await challenge(person)))).toBe(
      '429 locked_out',
    );
  });
});
