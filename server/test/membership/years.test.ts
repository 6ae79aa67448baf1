import {
  MEMBER_DETAILS,
  join,
  openCheckout,
  settle,
} from '@arengo/test/payments';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

// The clock only moves forward, so each test lives in later years than the last.
const stack = stackForSuite({ now: '2027-06-01T10:00:00Z' });
const offers = async () =>
  (await ok(stack.visitor.get('/membership/offers'))).items;
const ask = (person, year) =>
  person.post('/me/memberships', { ...MEMBER_DETAILS, year });

test('renewal opens at midnight on 1 November, and the new card takes over on 1 January', async () => {
  await stack.moveClock('2027-10-31T23:50:00+01:00');
  const person = await stack.person();
  const first = await join(stack, person);
  expect(await offers()).toHaveLength(1);
  expect((await ask(person, 2028)).body.code).toBe('year_not_on_offer');

  await stack.moveClock('2027-11-01T00:00:00+01:00');
  expect(await offers()).toEqual([
    { year: 2027, fee_cents: 2000, expires_at: '2027-12-31' },
    { year: 2028, fee_cents: 2000, expires_at: '2028-12-31' },
  ]);
  await join(stack, person);
  const { card, renewal } = await ok(person.get('/me/card'));
  expect(card).toEqual(first);
  expect(renewal).toMatchObject({ year: 2028, card_number: card.card_number });

  await stack.moveClock('2028-01-01T00:00:00+01:00');
  expect(await ok(person.get('/me/card'))).toEqual({ card: renewal });
});

test('a card expires when 31 December ends, and keeps its code and its number', async () => {
  await stack.moveClock('2028-12-31T23:50:00+01:00');
  const person = await stack.person();
  const card = await join(stack, person);
  expect(card).toMatchObject({ year: 2028, status: 'active' });

  await stack.moveClock('2029-01-01T00:00:00+01:00');
  expect(await ok(person.get('/me/card'))).toEqual({
    card: { ...card, status: 'expired' },
  });
  expect(await join(stack, person)).toMatchObject({
    year: 2029,
    card_number: card.card_number,
  });
});

test('a newcomer in November may buy the next year alone', async () => {
  await stack.moveClock('2029-11-20T10:00:00Z');
  expect(await join(stack, await stack.person(), { year: 2030 })).toMatchObject(
    { year: 2030, status: 'active', expires_at: '2030-12-31' },
  );
});

test('two years asked for at once share one card number', async () => {
  await stack.moveClock('2029-11-21T10:00:00Z');
  for (let round = 0; round < 10; round += 1) {
    const person = await stack.person();
    const [one, other] = await Promise.all(
      [2029, 2030].map((year) => ok(ask(person, year))),
    );
    expect(one.card_number).toBe(other.card_number);
  }
});

test('money that arrives for a year that has ended goes back', async () => {
  await stack.moveClock('2029-12-31T23:50:00+01:00');
  const person = await stack.person();
  const { id } = await ok(ask(person, 2029));
  const payment = await openCheckout(person, 'membership', id);
  await settle(stack, payment, 'pending');

  await stack.moveClock('2030-01-01T00:05:00+01:00');
  await settle(stack, payment);
  await stack.catchUp();
  expect((await ok(person.get(`/payments/${payment.id}`))).status).toBe(
    'refunded',
  );
  expect(await ok(person.get('/me/card'))).toEqual({ card: null });
});

test('a fee carries forward until a new one is set', async () => {
  await stack.moveClock('2030-11-05T10:00:00Z');
  const admin = await stack.person({ roles: ['admin'] });
  const person = await stack.person();
  const unpaid = await ok(ask(person, 2031));
  await ok(admin.put('/admin/fees/2031', { fee_cents: 3000 }));
  await ok(admin.put('/admin/fees/2031', { fee_cents: 2500 }));
  expect((await offers()).map((offer) => offer.fee_cents)).toEqual([
    2000, 2500,
  ]);
  expect((await ok(admin.get('/admin/fees'))).items).toEqual([
    { year: 2031, fee_cents: 2500 },
    { year: 2020, fee_cents: 2000 },
  ]);
  const path = `/me/memberships/${unpaid.id}`;
  expect((await ok(person.get(path))).fee_cents).toBe(2500);
  expect((await admin.get(path)).status).toBe(404);

  await stack.moveClock('2033-03-01T10:00:00Z');
  expect(await join(stack, await stack.person())).toMatchObject({
    year: 2033,
    fee_cents: 2500,
  });
});

test('nobody can join before a first fee is set', async () => {
  await stack.query`delete from membership_fees`;
  expect(await offers()).toEqual([]);
  const { status, body } = await ask(await stack.person(), undefined);
  expect([status, body.code]).toEqual([409, 'fee_not_set']);
});
