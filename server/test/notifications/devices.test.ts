import { DAY } from '@arengo/contract/time';
import { ok } from '@arengo/test/vitest';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, describe, expect, test } from 'vitest';
import { APP_SESSION, startSession } from '../../src/accounts/sessions';
import { kinds, senderForSuite } from './kinds';

const register = (person, token, platform = 'ios') =>
  person.post('/me/device-tokens', { token, platform });
const ownerFor = async (person) =>
  (await ok(person.get('/me/notifications/status'))).reminder_owner;

describe('with a gateway', () => {
  const { stack, atTime, personWithPhone, tell } = senderForSuite();

  async function tokensPushedFor(person) {
    stack.standIns.push.reset();
    await tell([person]);
    await stack.catchUp();
    return (await ok(stack.visitor.get('/dev/push'))).items
      .map(({ token }) => token)
      .sort();
  }

  test('each phone’s reminders have one owner', async () => {
    const person = await stack.person();
    const secondPhone = stack.withToken(
      await startSession(
        stack.context.db,
        person.user.id,
        APP_SESSION,
        stack.clock.now(),
      ),
    );
    expect(await ownerFor(person)).toBe('phone');
    expect(await ok(register(person, 'first'))).toEqual({
      unread: 0,
      reminder_owner: 'server',
    });
    expect(await ownerFor(secondPhone)).toBe('phone');
    await ok(register(secondPhone, 'second'));
    expect(await tokensPushedFor(person)).toEqual(['first', 'second']);

    expect((await ok(person.delete('/me/device-tokens'))).reminder_owner).toBe(
      'phone',
    );
    expect(await tokensPushedFor(person)).toEqual(['second']);
  });

  test('a refreshed token replaces the old one, and a repeated one changes nothing', async () => {
    const person = await stack.person();
    await Promise.all(
      ['one', 'two', 'three', 'four'].map((token) =>
        ok(register(person, token)),
      ),
    );
    expect(await tokensPushedFor(person)).toHaveLength(1);
    await Promise.all(
      [' new\n', 'new'].map((token) => ok(register(person, token))),
    );
    expect(await tokensPushedFor(person)).toEqual(['new']);
  });

  test('a phone gets nothing more for A once B signs in on it, even if A’s sign-out never arrived', async () => {
    const [a, b] = [await stack.person(), await stack.person()];
    await ok(register(a, 'shared'));
    await ok(register(b, 'shared'));
    expect(await tokensPushedFor(a)).toEqual([]);
    await ok(a.post('/auth/logout'));
    expect(await tokensPushedFor(b)).toEqual(['shared']);
  });

  test('a token goes when its session runs out', async () => {
    const person = await stack.person();
    await ok(register(person, 'forgotten'));
    await stack.advance(400 * DAY);
    expect(await tokensPushedFor(person)).toEqual([]);
  });

  test.each([
    ['token', '', 'ios'],
    ['token', 'with\0nul', 'ios'],
    ['token', 'x'.repeat(5000), 'ios'],
    ['platform', 'fine', 'windows'],
  ])('a bad %s is refused by name (%#)', async (field, token, platform) => {
    const { status, body } = await register(
      await stack.person(),
      token,
      platform,
    );
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  describe('a test notice', () => {
    test('goes at night too, on a topic that is on, and once for one key', async () => {
      const person = await personWithPhone({
        language: 'it',
        notif_prefs: { events: false },
      });
      await stack.moveClock(atTime('23:00'));
      for (let tries = 0; tries < 2; tries += 1)
        await ok(
          person.post('/me/notifications/test', {}, { 'idempotency-key': 'k' }),
        );
      expect(await person.phone.pushes()).toMatchObject([
        {
          title: 'Le notifiche funzionano',
          data: { kind: 'test', topic: 'news' },
        },
      ]);
    });

    test('is refused with every topic off', async () => {
      const person = await personWithPhone({
        notif_prefs: {
          events: false,
          news: false,
          community: false,
          candidacy: false,
        },
      });
      expect((await person.post('/me/notifications/test')).body.code).toBe(
        'all_topics_off',
      );
    });

    test('is refused the sixth time in a row', async () => {
      const person = await stack.person();
      for (let sent = 0; sent < 5; sent += 1)
        await ok(person.post('/me/notifications/test'));
      expect((await person.post('/me/notifications/test')).status).toBe(429);
    });
  });
});

describe.each([
  ['no gateway', { PUSH_GATEWAY_URL: '' }],
  ['no iOS bundle id', { IOS_BUNDLE_ID: '', APPLE_TEAM_ID: '' }],
])('with %s', (_name, settings) => {
  const { stack, personWithPhone, tell, announce, countsOf } =
    senderForSuite(settings);

  test('the phone owns its reminders, and inbox and e-mail still work', async () => {
    const person = await personWithPhone({ platform: 'ios' });
    expect(await ownerFor(person)).toBe('phone');
    const mailed = await tell([person], {}, { kind: kinds.mailed });
    expect(await countsOf(mailed)).toEqual({
      progress: 1,
      total: 1,
      no_device: 1,
      mailed: 1,
    });
    expect(await countsOf(await announce())).toEqual({
      progress: 1,
      total: 1,
      no_device: 1,
    });
    expect(await person.phone.inbox()).toHaveLength(2);
    expect(stack.standIns.push.requestTimes).toEqual([]);
  });
});

describe('with an SMTP server that never answers', async () => {
  const connections = [];
  const silent = createServer((connection) =>
    connections.push(connection),
  ).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const { stack, personWithPhone, tell } = senderForSuite({
    SMTP_URL: `smtp://127.0.0.1:${silent.address().port}`,
  });
  afterAll(() => {
    silent.close();
    for (const connection of connections) connection.destroy();
  });

  test('pushes go while the e-mail before them is still stuck', async () => {
    const person = await personWithPhone();
    await tell([person], {}, { kind: kinds.mailed });
    await expect.poll(() => connections.length).toBeGreaterThan(0);
    await tell([person], {}, { kind: kinds.mailed });
    await expect.poll(() => stack.standIns.push.received).toHaveLength(2);
    expect(await stack.query`select mail from notices`).toEqual([
      { mail: 'pending' },
      { mail: 'pending' },
    ]);
  });
});
