import { inventTaxCode } from '@arengo/dev/inventTaxCode';
import { MEMBER_DETAILS, join } from '@arengo/test/payments';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { describe, expect, test } from 'vitest';

describe('joining', () => {
  // Half past midnight on 10 June in Rome, and still 9 June in UTC.
  const stack = stackForSuite({ now: '2027-06-09T22:30:00Z' });
  const ask = (person, fields = {}) =>
    person.post('/me/memberships', { ...MEMBER_DETAILS, ...fields });
  const bornOn = (birth_date) => ({
    birth_date,
    tax_code: inventTaxCode(birth_date),
  });

  test('buys the current year, and shows no card until it is paid', async () => {
    const person = await stack.person();
    expect(
      await ok(ask(person, { fee_cents: 1, status: 'active' })),
    ).toMatchObject({
      year: 2027,
      status: 'pending_payment',
      fee_cents: 2000,
      paid_at: null,
    });
    expect(await ok(person.get('/me/card'))).toEqual({ card: null });

    expect(await join(stack, person)).toMatchObject({
      status: 'active',
      expires_at: '2027-12-31',
      card_number: expect.stringMatching(/^\d{7}$/),
      qr_token: expect.stringMatching(/^ARC[0-9A-F]{32}$/),
    });
  });

  test('saves the details, tidied, in the profile', async () => {
    const person = await stack.person();
    await ok(
      ask(person, {
        ...bornOn('1938-01-01'),
        city: '  Forlì ',
        phone: '+39 300 000 0000',
      }),
    );
    expect(await ok(person.get('/me'))).toMatchObject({
      birth_date: '1938-01-01',
      city: 'Forlì',
      phone: '+393000000000',
    });
  });

  test.each([
    ['ZZZTST57C54H501Y', 'ZZZTST57C54H501Y'],
    ['ZZZTST57C54H50MQ', 'ZZZTST57C54H50MQ'],
    ['zzz tst 57c54 h5l1j', 'ZZZTST57C54H5L1J'],
  ])('takes the tax code %s', async (tax_code, kept) => {
    const person = await stack.person();
    await ok(ask(person, { tax_code }));
    expect((await ok(person.get('/me'))).tax_code).toBe(kept);
  });

  test.each([
    [{ tax_code: 'ZZZTST57C54H501A' }, 'tax_code', /last letter/],
    [{ birth_date: '1957-03-15' }, 'tax_code', /date of birth/],
    [{ birth_date: '1957-02-30' }, 'birth_date', /date/],
    [bornOn('2011-06-11'), 'birth_date', /16 or older/],
    [{ city: ' ' }, 'city', /Fill/],
    [{ phone: 'none' }, 'phone', /phone number/],
  ])('refuses %j, and saves nothing', async (fields, field, cause) => {
    const person = await stack.person();
    const { status, body } = await ask(person, fields);
    expect(status).toBe(400);
    expect(body.fields).toEqual({ [field]: expect.stringMatching(cause) });
    expect((await ok(person.get('/me'))).tax_code).toBeNull();
  });

  test('opens on the sixteenth birthday by the movement’s clock', async () => {
    const { status } = await ask(await stack.person(), bornOn('2011-06-10'));
    expect(status).toBe(200);
  });

  test('does not reveal that a tax code is already a member’s', async () => {
    const first = await join(stack, await stack.person());
    const second = await join(stack, await stack.person());
    expect(second.status).toBe('active');
    expect(second.card_number).not.toBe(first.card_number);
  });

  test('asked for many times at once gives one membership', async () => {
    const person = await stack.person();
    const all = await Promise.all(
      Array.from({ length: 8 }, () => ok(ask(person))),
    );
    expect(all).toEqual(Array(8).fill(all[0]));
  });

  test.each([
    [undefined, 'already_member'],
    [2027, 'already_member'],
    [2026, 'year_not_on_offer'],
    [2028, 'year_not_on_offer'],
  ])('again in June, for the year %s, is refused', async (year, code) => {
    const person = await stack.person();
    await join(stack, person);
    expect(await ask(person, { year })).toMatchObject({
      status: 409,
      body: { code },
    });
  });
});

describe('a movement in another time zone', () => {
  // 1 November has begun in Rome and in UTC, but not in Buenos Aires.
  const TIME_ZONE = 'America/Argentina/Buenos_Aires';
  const stack = stackForSuite({
    now: '2027-11-01T02:00:00Z',
    settings: { TIME_ZONE },
  });

  test('opens renewal, and lets a birthday come, at its own midnight', async () => {
    const person = await stack.person();
    const birth_date = '2011-11-01';
    const details = {
      ...MEMBER_DETAILS,
      birth_date,
      tax_code: inventTaxCode(birth_date),
    };
    const state = async () => [
      (await ok(person.get('/membership/offers'))).items.length,
      (await person.post('/me/memberships', details)).status,
    ];

    expect((await ok(person.get('/movement'))).time_zone).toBe(TIME_ZONE);
    expect(await state()).toEqual([1, 400]);
    await stack.moveClock('2027-11-01T03:00:00Z');
    expect(await state()).toEqual([2, 200]);
  });
});

describe('the demo content', () => {
  const stack = stackForSuite({ demoContent: true });

  test('has members, each with a payment in the past', async () => {
    const members = await stack.query`
      select distinct username from users
      join memberships on memberships.user_id = users.id
      join payments on ref_id = memberships.id and payments.paid_at <= ${stack.fromNow(0)}`;
    const usernames = members.map(({ username }) => username);
    expect(usernames.length).toBeGreaterThan(100);
    expect(usernames).toContain('member');
    expect(usernames).not.toContain('supporter');
  });

  test('has paid tickets that the stand-in bank could refund', async () => {
    const paid =
      await stack.query`select id from payments where purpose = 'ticket'`;
    const { ledger } = stack.standIns.payments;
    expect(new Set(paid.map(({ id }) => ledger.find(id)?.status))).toEqual(
      new Set(['paid']),
    );
  });
});
