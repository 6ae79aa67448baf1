import { MINUTE } from '@arengo/contract/time';
import { mailedCode, otherThan, registered } from '@arengo/test/accounts';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';
import { inTurn, verdict } from './answers';

const NEW_PASSWORD = 'a different one';

const stack = stackForSuite();
const login = (login, password) =>
  stack.visitor.post('/auth/login', { login, password });
const reset = (email, code, password = NEW_PASSWORD) =>
  stack.visitor.post('/auth/password/reset', { email, code, password });

async function resetCode(email) {
  await ok(stack.visitor.post('/auth/password/forgot', { email }));
  return mailedCode(stack, email);
}

test('sign-in takes the address or the username, as people type them', async () => {
  const { email, username, password, user } = await registered(stack);
  for (const typed of [
    ` ${email.toUpperCase()}`,
    `${username.toUpperCase()} `,
    `@${username}`,
  ])
    expect((await ok(login(typed, password))).user.id).toBe(user.id);
});

test('a password keeps its case and spaces, and its accents match however they are encoded', async () => {
  const { email, password } = await registered(stack, {
    password: ' Perché no? Città ',
  });
  expect(await verdict(login(email, password.normalize('NFD')))).toBe('200');
  for (const near of [password.trim(), password.toLowerCase()])
    expect(await verdict(login(email, near))).toBe('400 wrong_credentials');
});

test('ten wrong passwords bar the login for fifteen minutes, and nobody else’s', async () => {
  const { email, password } = await registered(stack);
  const neighbour = await registered(stack);
  await inTurn(10, () => login(email, 'not-the-password'));

  expect(await verdict(login(email, password))).toBe('429 locked_out');
  expect(await verdict(login(neighbour.email, neighbour.password))).toBe('200');
  await stack.advance(15 * MINUTE);
  expect(await verdict(login(email, password))).toBe('200');
});

test('changing the password ends the other sessions, keeps this one, and tells the owner', async () => {
  const person = await registered(stack);
  const bystander = await stack.person();
  const elsewhere = await ok(login(person.email, person.password));
  await ok(
    person.post('/me/password', {
      current_password: person.password,
      new_password: NEW_PASSWORD,
    }),
  );

  expect((await stack.withToken(elsewhere.token).get('/me')).status).toBe(401);
  expect((await person.get('/me')).status).toBe(200);
  expect((await bystander.get('/me')).status).toBe(200);
  expect((await login(person.email, person.password)).status).toBe(400);
  expect((await login(person.email, NEW_PASSWORD)).status).toBe(200);
  expect((await stack.mailTo(person.email)).at(-1).subject).toBe(
    'Your password was changed',
  );
});

test.each([undefined, 'not-the-password'])(
  'a change with %j as the current password is refused under that field, and signs nobody out',
  async (current_password) => {
    const person = await registered(stack);
    const { status, body } = await person.post('/me/password', {
      current_password,
      new_password: NEW_PASSWORD,
    });

    expect([status, Object.keys(body.fields)]).toEqual([
      400,
      ['current_password'],
    ]);
    expect((await person.get('/me')).status).toBe(200);
    expect((await login(person.email, person.password)).status).toBe(200);
  },
);

test('whoever holds an unlocked phone gets ten guesses at the current password', async () => {
  const person = await registered(stack);
  const change = (current_password) =>
    person.post('/me/password', {
      current_password,
      new_password: NEW_PASSWORD,
    });
  await inTurn(10, () => change('not-the-password'));
  expect(await verdict(change(person.password))).toBe('429 locked_out');
});

test('someone with no password sets one without giving any', async () => {
  const person = await stack.person();
  const user = await ok(
    person.post('/me/password', { new_password: NEW_PASSWORD }),
  );

  expect([person.user.has_password, user.has_password]).toEqual([false, true]);
  expect(await verdict(login(user.username, NEW_PASSWORD))).toBe('200');
});

test('a reset signs in, ends every other session, and lifts the bar on the password', async () => {
  const person = await registered(stack);
  await inTurn(10, () => login(person.email, 'forgotten'));
  const code = await resetCode(person.email);

  expect(await verdict(reset(person.email, code, 'too short'))).toBe(
    '400 invalid_input',
  );
  const { token } = await ok(reset(person.email, code));

  expect((await stack.withToken(token).get('/me')).status).toBe(200);
  expect((await person.get('/me')).status).toBe(401);
  expect((await login(person.email, person.password)).status).toBe(400);
  expect((await login(person.email, NEW_PASSWORD)).status).toBe(200);
  expect(await verdict(reset(person.email, code))).toBe('400 wrong_code');
});

test('sign-in codes and reset codes share their five tries', async () => {
  const { email } = (await stack.person()).user;
  const code = await resetCode(email);
  await inTurn(3, () => reset(email, otherThan(code)));
  await inTurn(2, () =>
    stack.visitor.post('/auth/otp/verify', { email, code }),
  );

  expect(await verdict(reset(email, code))).toBe('429 locked_out');
});
