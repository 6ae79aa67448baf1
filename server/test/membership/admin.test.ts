import { book, publishEvent } from '@arengo/test/events';
import {
  MEMBER_DETAILS,
  join,
  openCheckout,
  pay,
  settle,
} from '@arengo/test/payments';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { describe, expect, test } from 'vitest';

const asAdmin = async (stack, method, person, what, body?) =>
  (await stack.person({ roles: ['admin'] })).call(
    method,
    `/admin/people/${person.user.id}/${what}`,
    body,
  );
const auditOf = async (stack, person) =>
  (
    await stack.query`select action from audit_entries where subject_id = ${person.user.id} order by id`
  ).map(({ action }) => action);
const statusAt = async (person, path) => (await ok(person.get(path))).status;

describe('a revocation', () => {
  const stack = stackForSuite({ now: '2027-11-10T10:00:00Z' });
  const revoke = (person) => asAdmin(stack, 'POST', person, 'revocation');

  test('takes both years and bars rejoining until it is lifted', async () => {
    const person = await stack.person();
    await join(stack, person);
    await join(stack, person, { year: 2028 });
    const before = await ok(person.get('/me/card'));

    await ok(revoke(person));
    await ok(revoke(person));
    expect(await ok(person.get('/me/card'))).toEqual({
      card: { ...before.card, status: 'revoked' },
    });
    const { body } = await person.post('/me/memberships', MEMBER_DETAILS);
    expect(body.code).toBe('membership_revoked');

    await ok(asAdmin(stack, 'DELETE', person, 'revocation'));
    expect(await ok(person.get('/me/card'))).toEqual(before);
    expect(await auditOf(stack, person)).toEqual([
      'membership_revoked',
      'revocation_lifted',
    ]);
  });

  test('refunds tickets for members-only events, and leaves the others', async () => {
    const person = await stack.person();
    await join(stack, person);
    const reserved = await book(
      person,
      await publishEvent(stack, { members_only: true, price_cents: 1000 }),
    );
    const payment = await pay(stack, person, 'ticket', reserved.id);
    const openToAll = await book(person, await publishEvent(stack));

    await ok(revoke(person));
    await stack.catchUp();
    expect(await statusAt(person, `/tickets/${reserved.id}`)).toBe('refunded');
    expect(await statusAt(person, `/payments/${payment.id}`)).toBe('refunded');
    expect(await statusAt(person, `/tickets/${openToAll.id}`)).toBe('valid');
  });

  test('is not undone by a renewal that the bank was processing', async () => {
    const person = await stack.person();
    await join(stack, person);
    const renewal = await ok(person.post('/me/memberships', MEMBER_DETAILS));
    const payment = await openCheckout(person, 'membership', renewal.id);
    await settle(stack, payment, 'pending');

    await ok(revoke(person));
    await settle(stack, payment);
    await stack.catchUp();
    expect((await ok(person.get('/me/card'))).card.status).toBe('revoked');
    expect(await statusAt(person, `/payments/${payment.id}`)).toBe('refunded');
    await expect(
      openCheckout(person, 'membership', renewal.id),
    ).rejects.toThrow('membership_revoked');
  });

  test('bars a lapsed member too, but needs a membership', async () => {
    const lapsed = await stack.person();
    await join(stack, lapsed);
    await stack.moveClock('2028-03-01T10:00:00Z');
    await ok(revoke(lapsed));
    const { body } = await lapsed.post('/me/memberships', MEMBER_DETAILS);
    expect(body.code).toBe('membership_revoked');
    expect((await revoke(await stack.person())).body.code).toBe(
      'never_a_member',
    );
  });
});

describe('with no gateway', () => {
  const stack = stackForSuite({
    now: '2027-06-01T10:00:00Z',
    settings: { PAYMENT_GATEWAY_URL: '' },
  });
  const recordFee = (person, fields = {}) =>
    asAdmin(stack, 'POST', person, 'memberships', { year: 2027, ...fields });

  test('the person asks in the app, and an admin records the fee, once', async () => {
    const person = await stack.person();
    const { id } = await ok(person.post('/me/memberships', MEMBER_DETAILS));
    await expect(openCheckout(person, 'membership', id)).rejects.toThrow(
      'online_payments_off',
    );

    const answers = await Promise.all([recordFee(person), recordFee(person)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await ok(person.get('/me/card'))).card).toMatchObject({
      id,
      status: 'active',
    });
    expect(await stack.mailTo(person.user.email)).toMatchObject([
      { text: expect.stringContaining('Paid by: Desk or transfer') },
    ]);
    expect(await auditOf(stack, person)).toEqual(['fee_recorded']);
  });

  test('someone who never filled in the form gives their details at the desk', async () => {
    const person = await stack.person();
    const { body } = await recordFee(person);
    expect(Object.keys(body.fields).sort()).toEqual(
      Object.keys(MEMBER_DETAILS).sort(),
    );
    expect((await ok(recordFee(person, MEMBER_DETAILS))).status).toBe('active');
  });
});
