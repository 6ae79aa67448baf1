import { HOUR, MINUTE } from '@arengo/contract/time';
import { ok, onPostgres } from '@arengo/test/vitest';
import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { reachedByNothing } from '../../src/notifications/deliveries';
import { insertNotices } from '../../src/notifications/notify';
import { gate, kinds, senderForSuite } from './kinds';

const {
  stack,
  atTime,
  personWithPhone,
  crowd,
  newSubject,
  add,
  tell,
  countsOf,
} = senderForSuite();
const MAILED = { kind: kinds.mailed };

describe('adding a notice', () => {
  test('a second time does nothing, unless the key differs', async () => {
    const person = await personWithPhone();
    const subject = await tell([person], {}, MAILED);
    await add([person], subject, MAILED);
    await stack.catchUp();
    await add([person], subject, MAILED);
    expect(await person.phone.inbox()).toHaveLength(1);
    expect(await person.phone.pushes()).toHaveLength(1);
    expect(await stack.mailTo(person.user.email)).toHaveLength(1);

    await add([person], subject, { ...MAILED, key: 'another' });
    expect(await person.phone.inbox()).toHaveLength(2);
  });

  test('in a transaction that rolls back sends nothing', async () => {
    const person = await personWithPhone();
    await expect(
      stack.context.db.transaction(async (db) => {
        await tell([person], {}, { context: { ...stack.context, db } });
        db.rollback();
      }),
    ).rejects.toThrow('Rollback');
    expect(await person.phone.inbox()).toEqual([]);
  });

  test('inside a larger statement gives each person their own details', async () => {
    const person = await personWithPhone();
    const whileComposing = vi.fn();
    const added = insertNotices(kinds.plain, {
      from: sql`moved`,
      userId: sql`moved.id`,
      subjectId: newSubject({ whileComposing }).id,
      details: sql`jsonb_build_object('city', moved.city)`,
      sendAt: stack.clock.now(),
    });
    await stack.query`with moved as (update users set city = 'Bari' returning *), told as (${added}) select`;
    expect(await person.phone.inbox()).toHaveLength(1);
    expect(whileComposing.mock.lastCall[1]).toMatchObject([
      { userId: person.user.id, details: { city: 'Bari' } },
    ]);
  });

  test('merges into one that still waits, at the earlier time, and repeats once that has gone', async () => {
    const person = await personWithPhone();
    const kind = kinds.merging;
    const subject = await tell([person], {}, { kind, sendAt: atTime('14:00') });
    await add([person], subject, { kind, sendAt: atTime('13:00') });
    await add([person], subject, { kind, sendAt: atTime('15:00') });
    await stack.moveClock(atTime('13:00'));
    expect(await person.phone.pushes()).toHaveLength(1);
    await stack.moveClock(atTime('16:00'));
    expect(await person.phone.pushes()).toHaveLength(1);
    await add([person], subject, { kind });
    expect(await person.phone.pushes()).toHaveLength(2);
  });

  test.runIf(onPostgres)(
    'while the one before it is being composed is not lost',
    async () => {
      const person = await personWithPhone();
      const [composing, finish] = [gate(), gate()];
      const whileComposing = () => (composing.open(), finish.opened);
      const subject = await tell(
        [person],
        { whileComposing },
        { kind: kinds.merging },
      );
      await composing.opened;
      const second = add([person], subject, { kind: kinds.merging });
      const isBlocked = expect
        .poll(
          () =>
            stack.query`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        )
        .toHaveLength(1);
      await isBlocked.finally(finish.open);
      await second;
      expect(await person.phone.inbox()).toHaveLength(2);
    },
  );

  test('about a busy subject leaves one unread, and another once that is read', async () => {
    const person = await personWithPhone();
    const subject = newSubject({});
    for (let reply = 0; reply < 3; reply += 1) {
      await add([person], subject, { kind: kinds.busy });
      expect(await person.phone.pushes()).toHaveLength(1);
    }
    await ok(person.post('/me/notifications/read', {}));
    await add([person], subject, { kind: kinds.busy });
    expect(await person.phone.pushes()).toHaveLength(2);
  });
});

test('a notice that can’t be composed undoes what its kind wrote, and holds back no other for good', async () => {
  const person = await personWithPhone();
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const broken = await tell([person], {
    body: 'Broken',
    async whileComposing({ db }) {
      await db.execute(sql`update users set city = 'Told'`);
      throw new Error('A fault in the kind');
    },
  });
  await tell([person], { body: 'Sound' }, { kind: kinds.other });
  expect(await person.phone.pushes()).toMatchObject([{ body: 'Sound' }]);
  expect((await ok(person.get('/me'))).city).toBeNull();

  broken.whileComposing = undefined;
  await stack.advance(2 * MINUTE);
  expect(await person.phone.pushes()).toHaveLength(2);
  vi.restoreAllMocks();
});

test('a notice overtakes a mass of another kind', async () => {
  await crowd(2500);
  await tell('everyone');
  const hang = gate();
  stack.standIns.push.faults = { beforeAnswer: () => hang.opened };
  const person = await personWithPhone();
  await tell([person], {}, { kind: kinds.other });
  await expect
    .poll(() => stack.query`select from notices where state = 'waiting'`)
    .toHaveLength(0);
  hang.open();
  await stack.catchUp();
  const tokens = stack.standIns.push.received.map(({ token }) => token);
  expect(tokens.slice(0, 1001)).toContain(person.phone.token);
});

describe('its e-mail', () => {
  test('is in the person’s language, with its attachment, and does not wait for the morning', async () => {
    const person = await personWithPhone({ language: 'it' });
    await stack.moveClock(atTime('23:00'));
    const subject = await tell([person], {}, MAILED);
    expect(await stack.mailTo(person.user.email)).toMatchObject([
      {
        subject: 'Ciao',
        html: expect.stringContaining('lang="it"'),
        attachments: [{ filename: 'note.txt' }],
      },
    ]);
    expect(await countsOf(subject)).toEqual({
      progress: 1,
      total: 1,
      held: 1,
      mailed: 1,
    });
  });

  test.each([
    ['is retried after a passing refusal', 451, () => {}, 1],
    ['is not retried after a bounce', 550, () => {}, 0],
    [
      'is not retried once the topic is off',
      451,
      (person) => ok(person.patch('/me', { notif_prefs: { news: false } })),
      0,
    ],
    [
      'is not retried once untrue',
      451,
      (_person, subject) => (subject.untrue = true),
      0,
    ],
    [
      'is not retried once stale',
      451,
      () => stack.clock.moveTo(atTime('18:00')),
      0,
    ],
  ])('%s', async (_case, status, meanwhile, expected) => {
    const person = await stack.person();
    stack.standIns.mail.refuseWith = status;
    const subject = await tell([person], { staleAt: atTime('18:00') }, MAILED);
    await stack.catchUp();
    await meanwhile(person, subject);
    stack.standIns.mail.refuseWith = undefined;
    await stack.advance(HOUR);
    expect(await stack.mailTo(person.user.email)).toHaveLength(expected);
  });
});

test('the editor learns whom nothing reached', async () => {
  const [, , reader, unlisted, silenced] = [
    await personWithPhone({ first_name: 'Pushed' }),
    await stack.person({ first_name: 'Mailed' }),
    await stack.person(),
    await stack.person(),
    await personWithPhone({ notif_prefs: { news: false } }),
  ];
  await stack.query`update users set email = null where first_name <> 'Mailed'`;
  const subject = await tell('everyone', {}, MAILED);
  await stack.catchUp();
  await ok(reader.post('/me/notifications/read', {}));
  expect(
    await stack.query`select id from users where ${reachedByNothing(subject.id)} order by seq`,
  ).toEqual([{ id: unlisted.user.id }, { id: silenced.user.id }]);
});
