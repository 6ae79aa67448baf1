import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

const stack = stackForSuite({ now: '2027-03-10T10:00:00Z' });

test('the log says who did what to whom, and keeps nothing of a deleted person', async () => {
  const admin = await stack.person({ roles: ['admin'], first_name: 'Anna' });
  const { user } = await stack.person({ roles: ['staff'], first_name: 'Ugo' });
  await ok(
    admin.patch(`/admin/people/${user.id}/roles`, {
      staff: false,
      editor: true,
    }),
  );
  await ok(admin.patch(`/admin/people/${user.id}/roles`, { editor: true }));
  await ok(
    admin.patch(`/admin/people/${user.id}`, {
      city: 'Asti',
      first_name: 'Ugo',
    }),
  );
  await ok(admin.get('/admin/memberships.csv'));

  const actor = { id: admin.user.id, first_name: 'Anna' };
  const subject = { id: user.id, first_name: 'Ugo' };
  const first = await ok(admin.get('/admin/audit?limit=2'));
  const second = await ok(
    admin.get(`/admin/audit?cursor=${first.next_cursor}`),
  );
  expect([...first.items, ...second.items]).toMatchObject([
    {
      action: 'list_exported',
      actor,
      subject: null,
      details: { list: 'members', year: 2027 },
    },
    {
      action: 'person_corrected',
      actor,
      subject,
      details: { fields: ['city'] },
    },
    {
      action: 'roles_changed',
      actor,
      subject,
      details: { granted: ['editor'], removed: ['staff'] },
    },
  ]);

  await stack.query`delete from users where id = ${user.id}`;
  const { items } = await ok(admin.get('/admin/audit'));
  expect(items).toHaveLength(3);
  expect(JSON.stringify(items)).not.toMatch(/Ugo|Asti/);
});
