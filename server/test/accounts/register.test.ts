import { DAY, MINUTE } from '@arengo/contract/time';
import {
  mailedCode,
  otherThan,
  registered,
  registrationForm,
} from '@arengo/test/accounts';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, onTestFinished, test } from 'vitest';
import { inTurn, verdict } from './answers';

const stack = stackForSuite();
const register = (form, headers?) =>
  stack.visitor.post('/auth/register', form, headers);
const verify = (body) => stack.visitor.post('/auth/verify-email', body);
const login = (login, password) =>
  stack.visitor.post('/auth/login', { login, password });

async function begin(fields = {}) {
  const form = registrationForm(fields);
  const { registration_id } = await ok(register(form));
  const code = await mailedCode(stack, form.email);
  return { form, proof: { registration_id, code } };
}

test('the mailed code opens a supporter’s account, with what was typed tidied', async () => {
  const { proof } = await begin({
    email: '  Niccolo.DAlo@Arengo.TEST ',
    username: ' Nico_57 ',
    first_name: '  Niccolò ',
    last_name: 'D’Alò  ',
    roles: ['admin'],
  });
  const pasted = ` ${proof.code.slice(0, 3)} ${proof.code.slice(3)}\n`;
  const { token, user } = await ok(verify({ ...proof, code: pasted }));

  expect(user).toMatchObject({
    email: 'niccolo.dalo@arengo.test',
    username: 'nico_57',
    first_name: 'Niccolò',
    last_name: 'D’Alò',
    roles: ['supporter'],
    has_password: true,
  });
  expect(user).not.toHaveProperty('password_hash');
  expect(await ok(stack.withToken(token).get('/me'))).toEqual(user);
  expect(await verdict(verify(proof))).toBe('404 registration_ended');
});

test('the code works the moment that its mail arrives, and is the only six-digit run in it', async () => {
  const form = registrationForm({ username: 'n_123456', first_name: '654321' });
  const { received } = stack.standIns.mail;
  const arrival = new Promise<{ subject: string; text: string }>((resolve) => {
    received.push = (mail) => (resolve(mail), 0);
  });
  onTestFinished(() => void delete received.push);

  const { registration_id } = await ok(register(form));
  const { subject, text } = await arrival;
  const runs = `${subject} ${text}`.match(/\d{6,}/g);

  expect(runs).toEqual([expect.stringMatching(/^\d{6}$/)]);
  expect(await verdict(verify({ registration_id, code: runs[0] }))).toBe('200');
});

test.each([
  ['password', '123456789'],
  ['password', '🗳🗳🗳🗳🗳'],
  ['password', 'x'.repeat(257)],
  ['username', 'ab'],
  ['username', 'a'.repeat(21)],
  ['username', 'two words'],
  ['username', 'niccolò'],
  ['username', 'a-b.c'],
  ['username', 'nul\0nul'],
  ['email', 'no-at-sign'],
  ['email', 'a@arengo.test\r\nBcc: b@arengo.test'],
  ['first_name', '   '],
  ['last_name', 'Nul\0'],
  ['privacy_consent', false],
  ['privacy_consent', 'true'],
  ['privacy_consent', undefined],
])('a %s of %j is refused by name', async (field, value) => {
  const { status, body } = await register(registrationForm({ [field]: value }));
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test.each([
  { password: '1234567890' },
  { username: 'a_1' },
  { username: 'z'.repeat(20) },
  { marketing_consent: undefined },
])('%j is enough', async (fields) => {
  expect((await registered(stack, fields)).user.marketing_consent).toBe(false);
});

test('a username is taken in any letter case', async () => {
  const { username } = await registered(stack);
  const { status, body } = await register(
    registrationForm({ username: username.toUpperCase() }),
  );
  expect([status, body.code, Object.keys(body.fields)]).toEqual([
    409,
    'username_taken',
    ['username'],
  ]);
});

test('an unverified registration reserves no username, and its author can pick another with the same code', async () => {
  const { form, proof } = await begin();
  await registered(stack, { username: form.username });

  expect(await verdict(verify(proof))).toBe('409 username_taken');
  const { user } = await ok(verify({ ...proof, username: 'Second_Choice' }));
  expect(user.username).toBe('second_choice');
});

test('a password typed by someone who never proved the address never opens the account', async () => {
  const before = await begin();
  const { email } = before.form;
  expect(await verdict(login(email, before.form.password))).toBe(
    '400 wrong_credentials',
  );

  const owner = await begin({ email });
  const meanwhile = await begin({ email });
  await ok(verify(owner.proof));

  for (const stranger of [before, meanwhile]) {
    expect(await verdict(verify(stranger.proof))).toBe(
      '404 registration_ended',
    );
    expect(await verdict(login(email, stranger.form.password))).toBe(
      '400 wrong_credentials',
    );
  }
  expect(await verdict(login(email, owner.form.password))).toBe('200');
});

test('registering a known address mails its owner, in their language, and changes nothing', async () => {
  const owner = await registered(stack, {}, { 'accept-language': 'it-IT' });
  const { proof } = await begin({ email: owner.email });

  expect((await stack.mailTo(owner.email)).map((mail) => mail.subject)).toEqual(
    ['Conferma la tua email', 'Hai già un account'],
  );
  expect(proof.code).toBeUndefined();
  expect(await ok(owner.get('/me'))).toEqual(owner.user);
  expect(await verdict(login(owner.email, owner.password))).toBe('200');
});

test('an expired code is replaced on request, until the registration lapses after a day', async () => {
  const resend = ({ proof: { registration_id } }) =>
    stack.visitor.post('/auth/verify-email/resend', { registration_id });
  const [prompt, late] = [await begin(), await begin()];

  await stack.advance(10 * MINUTE);
  expect(await verdict(verify(prompt.proof))).toBe('400 wrong_code');
  await ok(resend(prompt));
  const code = await mailedCode(stack, prompt.form.email);
  expect(await verdict(verify({ ...prompt.proof, code }))).toBe('200');

  await stack.advance(DAY);
  expect(await verdict(resend(late))).toBe('404 registration_ended');
});

test('registering again gives no more guesses at the code', async () => {
  const { form, proof } = await begin();
  await inTurn(5, () => verify({ ...proof, code: otherThan(proof.code) }));
  const again = await begin({ email: form.email });
  expect(await verdict(verify(again.proof))).toBe('429 locked_out');
});

test('consents are logged with the time and the notice that were current on the form', async () => {
  const { proof } = await begin({ marketing_consent: true });
  await stack.query`update movement set privacy_notice_version = 2`;
  const { user } = await ok(verify(proof));

  const log = await stack.query`
    select kind, granted, notice_version, at = ${user.privacy_consent_at} as on_time
    from consents where user_id = ${user.id} order by kind`;
  expect(log).toEqual([
    { kind: 'marketing', granted: true, notice_version: 1, on_time: true },
    { kind: 'privacy', granted: true, notice_version: 1, on_time: true },
  ]);
  expect(
    await verdict(register(registrationForm({ privacy_notice_version: 1 }))),
  ).toBe('409 privacy_notice_changed');
});

test('registration is closed while the movement has no privacy notice', async () => {
  await stack.query`update movement set privacy_notice = null`;
  onTestFinished(async () => {
    await stack.query`update movement set privacy_notice = 'A notice'`;
  });
  expect(await verdict(register(registrationForm()))).toBe(
    '409 registration_closed',
  );
});
