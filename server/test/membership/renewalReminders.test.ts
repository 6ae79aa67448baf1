import { join } from '@arengo/test/payments';
import { phoneOf } from '@arengo/test/phone';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

const stack = stackForSuite({ now: '2027-10-01T10:00:00Z' });

async function newMember(fields = {}) {
  const person = await stack.person(fields);
  await join(stack, person);
  return person;
}

async function remindersOf(person) {
  const { items } = await ok(person.get('/me/notifications'));
  return items.map(({ topic, title }) => `${topic}: ${title}`).reverse();
}

test('a member is reminded in two successive years, and not after renewing', async () => {
  const member = await newMember();
  const phone = await phoneOf(stack, member);
  await stack.moveClock('2027-10-31T23:00:00+01:00');
  expect(await remindersOf(member)).toEqual([]);

  await stack.moveClock('2027-11-01T09:00:00+01:00');
  await stack.moveClock('2027-11-02T09:00:00+01:00');
  await stack.moveClock('2027-12-15T09:00:00+01:00');
  await join(stack, member);
  await stack.moveClock('2028-11-01T09:00:00+01:00');
  await join(stack, member);
  await stack.moveClock('2028-12-15T09:00:00+01:00');

  expect((await phone.pushes()).map(({ title }) => title)).toEqual([
    'Renewal for 2028 is open',
    'Your card expires on 31 December',
    'Renewal for 2029 is open',
  ]);
});

test('a late run sends one reminder, to members in good standing who want news', async () => {
  await stack.moveClock('2029-10-01T10:00:00Z');
  const admin = await stack.person({ roles: ['admin'] });
  const [member, muted, revoked] = await Promise.all([
    newMember({ language: 'it' }),
    newMember(),
    newMember(),
  ]);
  await ok(muted.patch('/me', { notif_prefs: { news: false } }));
  await ok(admin.post(`/admin/people/${revoked.user.id}/revocation`));

  await stack.moveClock('2029-12-20T10:00:00Z');
  expect(
    await Promise.all([member, muted, revoked, admin].map(remindersOf)),
  ).toEqual([['news: La tua tessera scade il 31 dicembre'], [], [], []]);
});
