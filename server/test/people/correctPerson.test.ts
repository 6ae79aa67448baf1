import { join } from '@arengo/test/payments';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';

const stack = stackForSuite();
let admin, person, path;

beforeEach(async () => {
  admin = await stack.person({ roles: ['admin'] });
  person = await stack.person();
  path = `/admin/people/${person.user.id}`;
});

test('a correction is tidied, reaches the app, and is found by search', async () => {
  await ok(
    admin.patch(path, {
      last_name: '  Dell’Orto ',
      phone: '0039 300 123-4567',
    }),
  );

  expect(await ok(person.get('/me'))).toMatchObject({
    first_name: 'Ada',
    last_name: 'Dell’Orto',
    phone: '+393001234567',
  });
  expect((await ok(admin.get('/admin/people?q=dellorto'))).items).toMatchObject(
    [{ id: person.user.id }],
  );
});

test('an admin is told if the person changed their details meanwhile', async () => {
  const { version } = await ok(admin.get(path));
  await ok(person.patch('/me', { first_name: 'Adelaide' }));

  expect(
    (await admin.patch(path, { first_name: 'Adele', version })).body.code,
  ).toBe('edited_meanwhile');
  expect((await ok(person.get('/me'))).first_name).toBe('Adelaide');
});

test('sending a correction again is no conflict, and is logged once', async () => {
  const correction = {
    city: 'Asti',
    version: (await ok(admin.get(path))).version,
  };
  await ok(admin.patch(path, correction));
  await ok(admin.patch(path, correction));

  expect(
    await stack.query`select id from audit_entries where subject_id = ${person.user.id}`,
  ).toHaveLength(1);
});

test('the birth date must still agree with the tax code', async () => {
  await join(stack, person);
  const { status, body } = await admin.patch(path, {
    birth_date: '1957-03-15',
  });
  expect([status, Object.keys(body.fields)]).toEqual([400, ['tax_code']]);
});

test('an address can’t be removed, nor taken from another account', async () => {
  for (const email of [null, admin.user.email.toUpperCase()]) {
    const { status, body } = await admin.patch(path, { email });
    expect([status, Object.keys(body.fields)]).toEqual([400, ['email']]);
  }
});

test('a code mailed to the old address opens nothing after a change', async () => {
  await ok(
    stack.visitor.post('/auth/otp/request', { email: person.user.email }),
  );
  const [code] = (await stack.mailTo(person.user.email))[0].text.match(
    /\b\d{6}\b/,
  );
  await ok(admin.patch(path, { email: 'new@example.org' }));

  for (const email of [person.user.email, 'new@example.org'])
    expect(
      (await stack.visitor.post('/auth/otp/verify', { email, code })).status,
    ).toBe(400);
});

test('an unknown person is not found', async () => {
  expect(
    (await admin.patch(`/admin/people/${randomUUID()}`, { city: 'Asti' }))
      .status,
  ).toBe(404);
});
