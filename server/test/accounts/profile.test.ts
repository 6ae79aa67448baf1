import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

const stack = stackForSuite();

test('the profile is tidied and saved, and a blank city or phone is erased', async () => {
  const person = await stack.person();
  await ok(
    person.patch('/me', {
      first_name: ' Maria  Chiara ',
      last_name: 'Dell’Acqua',
      username: 'MC_Acqua',
      city: ' Forlì ',
      phone: '+39 300 000 0000',
      language: 'it',
    }),
  );
  expect(await ok(person.get('/me'))).toEqual({
    ...person.user,
    first_name: 'Maria Chiara',
    last_name: 'Dell’Acqua',
    username: 'mc_acqua',
    city: 'Forlì',
    phone: '+393000000000',
    language: 'it',
  });
  expect(await ok(person.patch('/me', {}))).toMatchObject({ city: 'Forlì' });
  expect(
    await ok(person.patch('/me', { city: '  ', phone: null })),
  ).toMatchObject({ city: null, phone: null });
});

test('changing one preference leaves the others', async () => {
  const person = await stack.person();
  await ok(person.patch('/me', { notif_prefs: { news: false } }));
  const user = await ok(
    person.patch('/me', {
      notif_prefs: { community: false },
      followed_regions: ['Lazio', 'Estero', 'Lazio'],
      usual_reminders: ['half_hour', 'half_hour'],
    }),
  );

  expect(user).toMatchObject({
    notif_prefs: {
      events: true,
      news: false,
      community: false,
      candidacy: true,
    },
    followed_regions: ['Lazio', 'Estero'],
    usual_reminders: ['half_hour'],
    quiet_hours: true,
  });
});

test('roles, the address and the identity given at joining can’t be edited', async () => {
  const person = await stack.person();
  const user = await ok(
    person.patch('/me', {
      roles: ['admin'],
      email: 'other@arengo.test',
      password_hash: 'x',
      birth_date: '2020-01-01',
      tax_code: 'ZZZTST57C54H501Y',
    }),
  );
  expect(user).toEqual(person.user);
});

test('a taken username is refused, and nothing else of the change is saved', async () => {
  const [person, other] = [await stack.person(), await stack.person()];
  const { status, body } = await person.patch('/me', {
    username: other.user.username.toUpperCase(),
    marketing_consent: true,
  });

  expect([status, Object.keys(body.fields)]).toEqual([409, ['username']]);
  expect(
    await ok(person.patch('/me', { username: person.user.username })),
  ).toEqual(person.user);
});

test('giving and withdrawing the marketing consent are each logged once', async () => {
  const person = await stack.person();
  for (const marketing_consent of [false, true, true, false, false]) {
    const user = await ok(person.patch('/me', { marketing_consent }));
    expect(user.marketing_consent).toBe(marketing_consent);
  }

  expect(
    await stack.query`select kind, granted, notice_version from consents where user_id = ${person.user.id} order by at`,
  ).toEqual([
    { kind: 'marketing', granted: true, notice_version: 1 },
    { kind: 'marketing', granted: false, notice_version: 1 },
  ]);
});
