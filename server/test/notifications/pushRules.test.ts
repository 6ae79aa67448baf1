import { DAY, HOUR, MINUTE, SECOND } from '@arengo/contract/time';
import { phoneOf } from '@arengo/test/phone';
import { ok } from '@arengo/test/vitest';
import { describe, expect, test } from 'vitest';
import { gate, senderForSuite } from './kinds';

const { stack, atTime, personWithPhone, crowd, tell, announce, countsOf } =
  senderForSuite();
const fail = (faults) => (stack.standIns.push.faults = faults);
const NEWS_OFF = { notif_prefs: { news: false } };

describe.each([
  ['a personal notice', (facts?, fields?) => tell('everyone', facts, fields)],
  ['a broadcast', announce],
])('%s', (_name, send) => {
  test.each(['ios', 'android'])(
    'reaches %s and the inbox in the person’s language',
    async (platform) => {
      const { phone } = await personWithPhone({ platform, language: 'it' });
      const english = await personWithPhone({ platform });
      await send({ body: 'Tra <poco> & "qui"', data: { post_id: 'p1' } });

      const [entry, ...others] = await phone.inbox();
      expect(others).toEqual([]);
      const text = { title: 'Ciao', body: 'Tra <poco> & "qui"' };
      expect(entry).toMatchObject({
        ...text,
        topic: 'news',
        data: { post_id: 'p1' },
        read_at: null,
      });
      expect(await phone.pushes()).toMatchObject([
        {
          ...text,
          platform,
          collapse_id: entry.id,
          data: {
            id: entry.id,
            kind: entry.kind,
            topic: 'news',
            post_id: 'p1',
          },
          ...(platform === 'android' && { channel: 'news' }),
        },
      ]);
      expect(await english.phone.pushes()).toMatchObject([{ title: 'Hello' }]);
    },
  );

  test('waits for its time, and then reads the topic and the facts again', async () => {
    const [stays, leaves] = [await personWithPhone(), await personWithPhone()];
    await stack.person();
    const subject = await send({ body: 'Old' }, { sendAt: atTime('13:00') });
    expect(await stays.phone.inbox()).toEqual([]);
    expect((await countsOf(subject)).progress).toBeUndefined();

    subject.body = 'New';
    await ok(leaves.patch('/me', NEWS_OFF));
    await stack.moveClock(atTime('13:00'));
    expect(await stays.phone.pushes()).toMatchObject([{ body: 'New' }]);
    expect([
      ...(await leaves.phone.pushes()),
      ...(await leaves.phone.inbox()),
    ]).toEqual([]);
    expect(await countsOf(subject)).toEqual({
      progress: 1,
      total: 3,
      handed: 1,
      topic_off: 1,
      no_device: 1,
    });
  });

  test('is dropped if it is no longer true when due', async () => {
    const { phone } = await personWithPhone();
    const subject = await send({ untrue: true });
    expect([...(await phone.pushes()), ...(await phone.inbox())]).toEqual([]);
    expect(await countsOf(subject)).toEqual({ progress: 1 });
  });

  describe('in quiet hours', () => {
    test('is in the inbox at once and pushed at eight, once to each', async () => {
      const sleeper = await personWithPhone();
      const owl = await personWithPhone({ quiet_hours: false });
      await stack.moveClock(atTime('22:00'));
      const subject = await send();
      expect(await sleeper.phone.inbox()).toHaveLength(1);
      expect(await owl.phone.pushes()).toHaveLength(1);
      expect(await countsOf(subject)).toEqual({
        progress: 1,
        total: 2,
        handed: 1,
        held: 1,
      });

      await ok(owl.patch('/me', { quiet_hours: true }));
      await stack.moveClock(atTime('07:55', 1));
      expect(await sleeper.phone.pushes()).toEqual([]);
      await stack.moveClock(atTime('08:00'));
      expect(await sleeper.phone.pushes()).toHaveLength(1);
      expect(await owl.phone.pushes()).toHaveLength(1);
      expect(await countsOf(subject)).toEqual({
        progress: 1,
        total: 2,
        handed: 2,
      });
    });

    test('goes at once if its kind says so', async () => {
      const { phone } = await personWithPhone();
      await stack.moveClock(atTime('23:00'));
      await send({ quietHours: 'ignore' });
      expect(await phone.pushes()).toHaveLength(1);
    });

    test.each([
      [
        'its topic was turned off',
        'topic_off',
        (person) => ok(person.patch('/me', NEWS_OFF)),
      ],
      [
        'it stopped being true',
        'unneeded',
        (_person, subject) => (subject.untrue = true),
      ],
      [
        'it was read in the app',
        'unneeded',
        (person) => ok(person.post('/me/notifications/read', {})),
      ],
      [
        'the person signed out',
        'no_device',
        (person) => ok(person.post('/auth/logout')),
      ],
    ])(
      'is not pushed in the morning if %s',
      async (_case, state, overnight) => {
        const person = await personWithPhone();
        await stack.moveClock(atTime('23:00'));
        const subject = await send();
        await stack.catchUp();
        await overnight(person, subject);
        await stack.moveClock(atTime('08:00', 1));
        expect(await person.phone.pushes()).toEqual([]);
        expect(await countsOf(subject)).toEqual({
          progress: 1,
          total: 1,
          [state]: 1,
        });
      },
    );

    test('a retry that falls in the night waits too', async () => {
      const { phone } = await personWithPhone();
      fail({ queueIsFull: true });
      await send();
      await stack.catchUp();
      await stack.moveClock(atTime('22:30'));
      fail({});
      await stack.moveClock(atTime('23:30'));
      expect(await phone.pushes()).toEqual([]);
      await stack.moveClock(atTime('08:00', 1));
      expect(await phone.pushes()).toHaveLength(1);
    });
  });

  describe('when the gateway fails', () => {
    test('is retried with growing delays, and goes once', async () => {
      const { phone } = await personWithPhone();
      fail({ queueIsFull: true });
      const subject = await send();
      expect(await countsOf(subject)).toEqual({
        progress: 1,
        total: 1,
        retrying: 1,
      });
      for (let minute = 0; minute < 25; minute += 1)
        await stack.advance(MINUTE);
      const [earlier, later, last] = stack.standIns.push.requestTimes.slice(-3);
      expect(last - later).toBeGreaterThan(later - earlier + MINUTE);

      fail({});
      await stack.advance(HOUR);
      await stack.advance(HOUR);
      expect(await phone.pushes()).toHaveLength(1);
      expect(await phone.inbox()).toHaveLength(1);
      expect(await countsOf(subject)).toEqual({
        progress: 1,
        total: 1,
        handed: 1,
      });
    });

    test('is given up once stale', async () => {
      const { phone } = await personWithPhone();
      fail({ queueIsFull: true });
      const subject = await send({ staleAt: atTime('13:00') });
      await stack.catchUp();
      stack.clock.moveTo(atTime('13:00'));
      fail({});
      expect(await phone.pushes()).toEqual([]);
      expect(await countsOf(subject)).toEqual({
        progress: 1,
        total: 1,
        failed: 1,
      });
    });

    test.each([
      'TooManyRequests',
      'InternalServerError',
      'ServiceUnavailable',
      'Shutdown',
      'read tcp: connection reset',
    ])('%s is retried for that phone alone', async (error) => {
      const person = await personWithPhone();
      const tablet = await phoneOf(stack, person, 'ios');
      fail({ tokenErrors: { [tablet.token]: error } });
      const subject = await send();
      expect(await tablet.pushes()).toEqual([]);
      fail({});
      await stack.advance(HOUR);
      expect(await tablet.pushes()).toHaveLength(1);
      expect(await person.phone.pushes()).toHaveLength(1);
      expect(await countsOf(subject)).toEqual({
        progress: 1,
        total: 1,
        handed: 1,
      });
    });

    test('dead tokens are removed, and a refused one is kept and reported', async () => {
      const errors = [
        'Unregistered',
        'Requested entity was not found.',
        'BadDeviceToken',
      ];
      const people = await Promise.all(errors.map(() => personWithPhone()));
      const tokens = people.map(({ phone }) => phone.token);
      fail({
        tokenErrors: Object.fromEntries(
          tokens.map((token, index) => [token, errors[index]]),
        ),
      });
      expect(await countsOf(await send())).toEqual({
        progress: 1,
        total: 3,
        no_device: 2,
        failed: 1,
      });
      expect(await stack.query`select token from device_tokens`).toEqual([
        { token: tokens[2] },
      ]);
      expect(stack.logLines.join()).toContain('BadDeviceToken');
    });

    test('a platform that the gateway has turned off counts as failed', async () => {
      await personWithPhone({ platform: 'ios' });
      await personWithPhone();
      fail({ platformOff: 'ios' });
      expect(await countsOf(await send())).toEqual({
        progress: 1,
        total: 2,
        handed: 1,
        failed: 1,
      });
    });
  });

  test('stays within the gateway’s limits for a crowd', async () => {
    await crowd(2101);
    expect(await countsOf(await send())).toEqual({
      progress: 1,
      total: 2101,
      handed: 2101,
    });
    const tokens = stack.standIns.push.received.map(({ token }) => token);
    expect([tokens.length, new Set(tokens).size]).toEqual([2101, 2101]);
  });

  test.each(['🗳️', '<', '"\\'])(
    'a long text of %s is cut to fit a push, and whole in the inbox',
    async (piece) => {
      const people = [
        await personWithPhone({ platform: 'ios' }),
        await personWithPhone(),
      ];
      const body = piece.repeat(2000);
      await send({
        body,
        data: { place: '"🏛️"'.repeat(100) },
        staleAt: new Date(stack.fromNow(200 * DAY)),
      });
      for (const { phone } of people) {
        const [push] = await phone.pushes();
        expect(
          push.body.startsWith(piece.repeat(100)) && push.body.endsWith('…'),
        ).toBe(true);
        expect(push.body.isWellFormed()).toBe(true);
        expect(await phone.inbox()).toMatchObject([{ body }]);
      }
    },
  );
});

test('the log never quotes a token', async () => {
  const { phone } = await personWithPhone({ platform: 'ios' });
  fail({
    tokenErrors: {
      [phone.token]: `Post "https://push.test/3/device/${phone.token}": timeout`,
    },
  });
  await countsOf(await tell('everyone'));
  expect(stack.logLines.join()).toContain('timeout');
  expect(stack.logLines.join()).not.toContain(phone.token);
});

test('a gateway that hangs holds up no inbox, and is given up on and tried again', async () => {
  const person = await personWithPhone();
  const hang = gate();
  fail({ beforeAnswer: () => hang.opened });
  const first = await tell('everyone');
  await expect.poll(() => stack.standIns.push.received).toHaveLength(1);
  fail({});

  await tell('everyone', { body: 'Second' });
  await expect
    .poll(async () => (await ok(person.get('/me/notifications'))).items)
    .toHaveLength(2);
  await stack.catchUp();
  await stack.advance(10 * SECOND);
  const repeated = (await person.phone.pushes()).filter(
    ({ body }) => body === first.body,
  );
  expect(repeated).toHaveLength(2);
  expect(repeated[0].collapse_id).toBe(repeated[1].collapse_id);
  hang.open();
});
