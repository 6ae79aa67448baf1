import { HOUR, MINUTE } from '@arengo/contract/time';
import { registrationForm } from '@arengo/test/accounts';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { UnsecuredJWT, decodeJwt, generateKeyPair } from 'jose';
import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { unlinkApple } from '../../src/accounts/apple/revoke';
import { tally, verdict } from './answers';

const REFUSED = '400 apple_token_refused';

describe('with Apple set up', () => {
  const stack = stackForSuite();
  const send = (credential) => stack.visitor.post('/auth/apple', credential);
  const newNonce = async () =>
    (await ok(stack.visitor.post('/auth/apple/nonce'))).nonce;
  const authorize = async (claims = {}, key?) =>
    stack.standIns.apple.authorize(
      { sub: randomUUID(), nonce: await newNonce(), ...claims },
      key,
    );
  const signIn = async (claims = {}) => ok(send(await authorize(claims)));
  const register = (signUp, fields = {}) =>
    stack.visitor.post('/auth/apple/register', {
      ...registrationForm(fields),
      ...signUp,
    });

  test('the server says that it is', async () => {
    expect(await ok(stack.visitor.get('/auth/methods'))).toEqual({
      apple: true,
    });
  });

  test('a newcomer has no account until they give a username and their consent', async () => {
    const email = 'k2x9@privaterelay.arengo.test';
    const signUp = await signIn({ email, email_verified: 'true' });
    const taken = (await stack.person()).user.username;

    expect(Object.keys(signUp)).toEqual(['sign_up_token']);
    expect(await verdict(register(signUp, { privacy_consent: false }))).toBe(
      '400 invalid_input',
    );
    expect(await verdict(register(signUp, { username: taken }))).toBe(
      '409 username_taken',
    );
    expect(
      await stack.query`select 1 from users where email = ${email}`,
    ).toEqual([]);

    const { user } = await ok(register(signUp));
    expect(user).toMatchObject({ email, has_password: false });
    expect(
      await stack.query`select 1 from consents where user_id = ${user.id}`,
    ).toHaveLength(2);
    expect(await verdict(register(signUp))).toBe('404 registration_ended');
  });

  test('the account is found by Apple’s id, whatever address later tokens carry', async () => {
    const sub = randomUUID();
    const { user } = await ok(register(await signIn({ sub })));
    const { email } = (await stack.person()).user;
    const again = await signIn({ sub, email, email_verified: true });

    expect(user.email).toBeNull();
    expect(again.user).toEqual(user);
    expect(await ok(stack.withToken(again.token).get('/me'))).toEqual(user);
  });

  test.each([true, 'true'])(
    'an address verified as %j opens the account that has it',
    async (email_verified) => {
      const { user } = await stack.person();
      const sub = randomUUID();
      const email = user.email.toUpperCase();

      expect((await signIn({ sub, email, email_verified })).user).toEqual(user);
      expect((await signIn({ sub })).user).toEqual(user);
    },
  );

  test.each([false, 'false', undefined])(
    'an address verified as %j neither opens an account nor is kept',
    async (email_verified) => {
      const { email } = (await stack.person()).user;
      const signUp = await signIn({ email, email_verified });

      expect(signUp).not.toHaveProperty('token');
      expect((await ok(register(signUp))).user.email).toBeNull();
    },
  );

  test.each([
    ['another audience', { aud: 'org.example.other' }],
    ['another issuer', { iss: 'https://issuer.arengo.test' }],
    ['a nonce that was never issued', { nonce: 'made-up' }],
    ['no nonce', { nonce: undefined }],
    ['a past expiry', { exp: 1_600_000_000 }],
    ['no expiry', { exp: undefined }],
  ])('a token with %s is refused', async (_fault, claims) => {
    expect(await verdict(send(await authorize(claims)))).toBe(REFUSED);
  });

  test('a token signed with another key, with none, or that is no token is refused', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    const forged = await authorize({}, privateKey);
    const unsigned = new UnsecuredJWT(decodeJwt(forged.identity_token));

    for (const identity_token of [
      forged.identity_token,
      unsigned.encode(),
      'nonsense',
    ])
      expect(await verdict(send({ ...forged, identity_token }))).toBe(REFUSED);
  });

  test('a token is used once, even with a fresh authorization code', async () => {
    const claims = { sub: randomUUID(), nonce: await newNonce() };
    const { identity_token } = await authorize(claims);
    const copies = await Promise.all([1, 2, 3].map(() => authorize(claims)));

    expect(
      await tally(copies.map((copy) => send({ ...copy, identity_token }))),
    ).toEqual({ 200: 1, [REFUSED]: 2 });
  });

  test('an old nonce is refused', async () => {
    const nonce = await newNonce();
    stack.clock.moveTo(new Date(stack.fromNow(15 * MINUTE)));
    expect(await verdict(send(await authorize({ nonce })))).toBe(REFUSED);
  });

  test('an authorization code that is unknown, or someone else’s, is refused', async () => {
    const theirs = (await authorize()).authorization_code;
    for (const authorization_code of ['unknown', theirs]) {
      const credential = { ...(await authorize()), authorization_code };
      expect(await verdict(send(credential))).toBe(REFUSED);
    }
  });

  test('while Apple is down the person is told so, and the log holds no token', async () => {
    const credential = await authorize();
    stack.standIns.apple.isDown = true;
    onTestFinished(() => void (stack.standIns.apple.isDown = false));

    expect(await verdict(send(credential))).toBe('503 apple_unreachable');
    for (const secret of Object.values(credential))
      expect(stack.logLines.join()).not.toContain(secret);
  });

  test('unlinking revokes the token, once Apple answers again', async () => {
    const { apple } = stack.standIns;
    const sub = randomUUID();
    const { user } = await ok(register(await signIn({ sub })));

    apple.isDown = true;
    await stack.context.db.transaction((db) =>
      unlinkApple({ ...stack.context, db }, user.id),
    );
    await expect
      .poll(() => stack.logLines.join())
      .toContain('revoke-apple-token');
    apple.isDown = false;

    await expect.poll(() => apple.revokedSubjects).toContain(sub);
    await stack.catchUp();
    expect(await stack.query`select 1 from apple_revocations`).toEqual([]);
    expect(await signIn({ sub })).not.toHaveProperty('token');
  });

  test('an abandoned sign-up lapses and is revoked, and one finished at the second try is not', async () => {
    const [gaveUp, cameBack] = [randomUUID(), randomUUID()];
    const abandoned = await signIn({ sub: gaveUp });
    await signIn({ sub: cameBack });
    await ok(register(await signIn({ sub: cameBack })));
    await stack.advance(HOUR);

    expect(await verdict(register(abandoned))).toBe('404 registration_ended');
    expect(stack.standIns.apple.revokedSubjects).toContain(gaveUp);
    expect(stack.standIns.apple.revokedSubjects).not.toContain(cameBack);
  });
});

describe('before Apple’s keys were ever fetched', () => {
  const stack = stackForSuite();

  test('a failure to get them is not blamed on the token', async () => {
    const { apple } = stack.standIns;
    const { nonce } = await ok(stack.visitor.post('/auth/apple/nonce'));
    const credential = await apple.authorize({ sub: randomUUID(), nonce });
    const send = () => verdict(stack.visitor.post('/auth/apple', credential));

    apple.isDown = true;
    expect(await send()).toBe('503 apple_unreachable');
    apple.isDown = false;
    expect(await send()).toBe('200');
  });
});

describe('with Apple not set up', () => {
  const stack = stackForSuite({ settings: { APPLE_TEAM_ID: '' } });

  test('the server says so, and refuses', async () => {
    const credential = { identity_token: 'a', authorization_code: 'b' };
    expect(await ok(stack.visitor.get('/auth/methods'))).toEqual({
      apple: false,
    });
    for (const path of ['/auth/apple', '/auth/apple/nonce']) {
      expect(await verdict(stack.visitor.post(path, credential))).toBe(
        '409 apple_not_set_up',
      );
    }
  });
});
