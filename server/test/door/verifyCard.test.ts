import { openDoors } from '@arengo/test/door';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { beforeAll, expect, test } from 'vitest';

// Already 2031 in Rome, and still 2030 in UTC.
const stack = stackForSuite({ now: '2030-12-31T23:10:00Z' });
let doors;
beforeAll(async () => {
  doors = await openDoors(stack);
});
const verify = async ({ qr_token }) =>
  (await ok(doors.marco.post('/cards/verify', { qr_token }))).card;

test.each([
  [{ year: 2031 }, { status: 'active', expires_at: '2031-12-31' }],
  [{ year: 2032 }, { status: 'coming' }],
  [{ year: 2030 }, { status: 'expired' }],
  [{ year: 2031, status: 'revoked' }, { status: 'revoked' }],
])('a card of %o is %o, and checks nobody in', async (fields, expected) => {
  const ticket = await doors.ticket();
  expect(await verify(await doors.card(ticket.user_id, fields))).toMatchObject({
    ...expected,
    holder_name: 'Giulia Ferraro',
  });
  expect((await doors.stored(ticket)).status).toBe('valid');
});

test('an unpaid membership, a ticket and stray text are no card', async () => {
  const ticket = await doors.ticket();
  const unpaid = await doors.card(ticket.user_id, {
    status: 'pending_payment',
  });
  for (const code of [unpaid, ticket, { qr_token: 'a\0b' }])
    expect(await verify(code)).toBeNull();
});
