import { ok, onPostgres, stackForSuite } from '@arengo/test/vitest';
import { beforeEach, expect, test } from 'vitest';

const stack = stackForSuite();
const newAdmin = () => stack.person({ roles: ['admin'] });
const change = (admin, person, roles) =>
  admin.patch(`/admin/people/${person.user.id}/roles`, roles);

beforeEach(
  async () => void (await stack.query`update users set roles = '{supporter}'`),
);

test('a role counts from the next request, and roles not named stay', async () => {
  const admin = await newAdmin();
  const person = await stack.person({ roles: ['staff'] });

  expect((await ok(change(admin, person, { editor: true }))).roles).toEqual([
    'supporter',
    'staff',
    'editor',
  ]);
  expect((await person.get('/admin/events')).status).toBe(200);

  await ok(change(admin, person, { editor: false }));
  expect((await person.get('/admin/events')).status).toBe(403);
});

test.each([{ supporter: false }, { king: true }, { admin: 'yes' }])(
  '%j is refused',
  async (roles) => {
    const admin = await newAdmin();
    expect((await change(admin, admin, roles)).status).toBe(400);
  },
);

test('the last admin stays until there is another', async () => {
  const admin = await newAdmin();
  expect(await change(admin, admin, { admin: false })).toMatchObject({
    status: 409,
    body: { code: 'last_admin' },
  });

  await ok(change(admin, await stack.person(), { admin: true }));
  expect((await ok(change(admin, admin, { admin: false }))).roles).toEqual([
    'supporter',
  ]);
});

test.runIf(onPostgres)(
  'of admins who all step down at once, one remains',
  async () => {
    for (let round = 0; round < 5; round++) {
      await stack.query`update users set roles = '{supporter}'`;
      const admins = await Promise.all(Array.from({ length: 6 }, newAdmin));
      const replies = await Promise.all(
        admins.map((admin) => change(admin, admin, { admin: false })),
      );

      expect(replies.map(({ status }) => status).sort()).toEqual([
        200, 200, 200, 200, 200, 409,
      ]);
      expect(
        await stack.query`select id from users where 'admin' = any(roles)`,
      ).toHaveLength(1);
    }
  },
);
