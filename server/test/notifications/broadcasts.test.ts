import { MINUTE } from '@arengo/contract/time';
import { ok } from '@arengo/test/vitest';
import { expect, test } from 'vitest';
import { memberships } from '../../src/membership/tables';
import { countAudience } from '../../src/notifications/deliveries';
import { gate, senderForSuite } from './kinds';

const { stack, atTime, personWithPhone, crowd, tell, announce, countsOf } =
  senderForSuite();
const bodies = (items) => items.map(({ body }) => body).sort();

const enrol = ({ user }, status = 'active') =>
  stack.context.db.insert(memberships).values({
    user_id: user.id,
    year: 2027,
    status,
    card_number: user.id,
    qr_token: user.id,
    fee_cents: 100,
    paid_at: stack.clock.now(),
  });

async function announceAndWait(facts) {
  await announce(facts);
  await stack.catchUp();
  await stack.advance(MINUTE);
}

test('push, inbox and preview agree on the audience', async () => {
  const people = {
    anywhere: await personWithPhone(),
    lazio: await personWithPhone({ followed_regions: ['Lazio'] }),
    nowhere: await personWithPhone({ followed_regions: [] }),
    silenced: await personWithPhone({ notif_prefs: { news: false } }),
  };
  await enrol(people.lazio);
  await enrol(people.anywhere, 'revoked');
  const audiences = {
    all: [undefined, 3],
    centre: [{ regions: ['Umbria', 'Lazio'] }, 2],
    members: [{ membersOf: 2027 }, 1],
    north: [{ regions: ['Veneto'] }, 1],
  };
  for (const [body, [audience, size]] of Object.entries(audiences)) {
    expect(await countAudience(stack.context.db, 'news', audience)).toBe(size);
    await announce({ body, audience });
  }
  const expected = {
    anywhere: ['all', 'centre', 'north'],
    lazio: ['all', 'centre', 'members'],
    nowhere: ['all'],
    silenced: [],
  };
  for (const [name, { phone }] of Object.entries(people)) {
    expect(bodies(await phone.pushes()), name).toEqual(expected[name]);
    expect(bodies(await phone.inbox()), name).toEqual(expected[name]);
  }
  expect(await stack.query`select from notices`).toEqual([]);
});

test('the inbox keeps what was sent to the person and gains nothing, whatever they change later', async () => {
  await announceAndWait({ body: 'before joining' });
  const person = await personWithPhone();
  await announceAndWait({ body: 'a north', audience: { regions: ['Veneto'] } });
  await announceAndWait({
    body: 'before being a member',
    audience: { membersOf: 2027 },
  });
  await ok(person.patch('/me', { followed_regions: ['Lazio'] }));
  await announceAndWait({
    body: 'not followed',
    audience: { regions: ['Molise'] },
  });
  await ok(person.patch('/me', { notif_prefs: { news: false } }));
  await announceAndWait({ body: 'topic off' });
  expect(bodies(await person.phone.inbox())).toEqual(['a north']);

  await enrol(person);
  await ok(
    person.patch('/me', {
      notif_prefs: { news: true },
      followed_regions: ['Molise'],
    }),
  );
  await announceAndWait({ body: 'b members', audience: { membersOf: 2027 } });
  expect(bodies(await person.phone.inbox())).toEqual(['a north', 'b members']);
  expect(bodies(await person.phone.pushes())).toEqual(['a north', 'b members']);
});

test('adding it again moves its time until it has gone, and does nothing afterwards', async () => {
  const { phone } = await personWithPhone();
  const subject = await announce({}, { sendAt: atTime('13:00') });
  await announce(subject, { sendAt: atTime('15:00') });
  await stack.moveClock(atTime('14:00'));
  expect(await phone.pushes()).toEqual([]);
  await stack.moveClock(atTime('15:00'));

  const latecomer = await personWithPhone();
  await announce(subject);
  expect(await phone.pushes()).toHaveLength(1);
  expect(await latecomer.phone.inbox()).toEqual([]);
});

test('the morning’s push has the facts of the morning', async () => {
  const { phone } = await personWithPhone();
  await stack.moveClock(atTime('23:00'));
  const subject = await announce({ body: 'At six' });
  await stack.catchUp();
  subject.body = 'At seven';
  await stack.moveClock(atTime('08:00', 1));
  expect(await phone.pushes()).toMatchObject([{ body: 'At seven' }]);
});

test('a personal notice overtakes a large broadcast, whose progress shows', async () => {
  const person = await personWithPhone();
  await crowd(11_999);
  const { push } = stack.standIns;
  const [halfway, rest] = [gate(), gate()];
  push.faults = {
    beforeAnswer: (tokens) =>
      tokens.some((token) => Number(token.split('crowd_')[1]) >= 4500) &&
      (halfway.open(), rest.opened),
  };
  const subject = await announce();
  await halfway.opened;

  await tell([person], { body: 'Cancelled' });
  await expect
    .poll(() => bodies(push.received).includes('Cancelled'))
    .toBe(true);
  const { progress } = await countsOf(subject, { catchUp: false });
  expect(progress).toBeGreaterThan(0);
  expect(progress).toBeLessThan(1);
  expect(push.received.length).toBeLessThan(12_000);

  rest.open();
  expect(await countsOf(subject)).toEqual({
    progress: 1,
    total: 12_000,
    handed: 12_000,
  });
});
