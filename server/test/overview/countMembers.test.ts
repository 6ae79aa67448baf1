import { HOUR } from '@arengo/contract/time';
import { MEMBER_DETAILS, join } from '@arengo/test/payments';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

const stack = stackForSuite({ now: '2027-02-10T10:00:00Z' });
const counts = async () =>
  ok(
    (await stack.person({ roles: ['editor'] })).get('/admin/overview/members'),
  );

test('members are counted by the end of each month in the movement’s zone', async () => {
  const admin = await stack.person({ roles: ['admin'] });
  const [faithful, revoked, unpaid] = [
    await stack.person(),
    await stack.person(),
    await stack.person(),
  ];
  await join(stack, faithful);
  await join(stack, revoked);
  await ok(admin.post(`/admin/people/${revoked.user.id}/revocation`));
  await ok(unpaid.post('/me/memberships', MEMBER_DETAILS));

  // Already May in Rome.
  await stack.moveClock('2027-04-30T22:10:00Z');
  await join(stack, await stack.person());
  await stack.moveClock('2027-11-05T10:00:00Z');
  await join(stack, faithful, { year: 2028 });
  expect(await counts()).toMatchObject({
    people: 6,
    this_year: { year: 2027, by_month: [0, 1, 1, 1, 2, 2, 2, 2, 2, 2, 2] },
    next_year: 1,
  });

  await stack.moveClock('2027-12-31T23:10:00Z');
  expect(await counts()).toMatchObject({
    last_year: { year: 2027, by_month: [0, 1, 1, 1, 2, 2, 2, 2, 2, 2, 2, 2] },
    this_year: { year: 2028, by_month: [1] },
    next_year: 0,
  });
});

test('a large movement is counted again only after a while', async () => {
  await stack.advance(HOUR);
  await stack.query`alter table users alter column seq restart with 500000`;
  const first = await counts();
  expect(await counts()).toEqual(first);

  await stack.advance(HOUR);
  expect((await counts()).people).toBe(first.people + 2);
});
