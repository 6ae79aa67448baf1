import { DAY, HOUR } from '@arengo/contract/time';
import { holderOf, publishEvent } from '@arengo/test/events';
import { pay, settle } from '@arengo/test/payments';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { afterEach, expect, test } from 'vitest';
import { refundNeedsAttention } from '../../src/payments/refunds';
import { payerOn } from './payer';

const stack = stackForSuite({ now: '2027-03-01T10:00:00Z' });
const gateway = () => stack.standIns.payments;
afterEach(() => void (gateway().faults = {}));

const needingAttention = () =>
  stack.query`select id, refund_error from payments where ${refundNeedsAttention}`;
const recordOf = async ({ id }) =>
  (
    await stack.query`select status, user_id, payer_name, payer_tax_code from payments where id = ${id}`
  )[0];
const deleteAccount = (person) => ok(person.delete('/me'));

async function cancelPaidTicket(refundFault) {
  const event = await publishEvent(stack, { price_cents: 1250 });
  const holder = await holderOf(stack, event);
  const payment = await pay(stack, holder, 'ticket', holder.ticket.id);
  gateway().faults = { refund: refundFault };
  await ok(holder.post(`/tickets/${holder.ticket.id}/cancel`));
  await stack.catchUp();
  return { holder, payment };
}

test.each([
  ['refuse', 'The gateway answered 500.'],
  ['lose_reply', 'The gateway did not answer.'],
])(
  'a refund that meets "%s" is shown to the admin and retried until it works',
  async (fault, refund_error) => {
    const { holder, payment } = await cancelPaidTicket(fault);
    await stack.advance(40 * DAY);
    expect(await needingAttention()).toEqual([
      { id: payment.id, refund_error },
    ]);

    gateway().faults = {};
    await stack.advance(HOUR);
    expect(await needingAttention()).toEqual([]);
    expect((await recordOf(payment)).status).toBe('refunded');
    const mail = await stack.mailTo(holder.user.email);
    expect(
      mail.filter(({ subject }) => subject === 'Refund receipt'),
    ).toMatchObject([
      { text: expect.stringContaining('Ticket: Town meeting\nAmount: €12.50') },
    ]);
  },
);

test('an admin can retry an owed refund at once, but can’t refund what is not owed', async () => {
  const admin = await stack.person({ roles: ['admin'] });
  const retry = ({ id }) =>
    ok(admin.post(`/admin/payments/${id}/retry-refund`));
  const { payment } = await cancelPaidTicket('refuse');
  expect((await retry(payment)).refund_error).toMatch(/500/);
  gateway().faults = {};
  expect(await retry(payment)).toMatchObject({
    status: 'refunded',
    refund_error: null,
  });

  const payer = await payerOn(stack);
  const fee = await pay(stack, payer, 'membership', payer.membership.id);
  expect((await retry(fee)).status).toBe('succeeded');
});

test('a refund that the operator made at the bank is recorded', async () => {
  const payer = await payerOn(stack);
  const fee = await pay(stack, payer, 'membership', payer.membership.id);
  const { ledger } = gateway();
  ledger.save({ ...ledger.find(fee.id), status: 'refunded' });
  await settle(stack, fee);
  expect(await payer.statusOf(fee)).toBe('refunded');
});

test('a fee paid at the desk and online at the same moment is kept once', async () => {
  const admin = await stack.person({ roles: ['admin'] });
  for (let round = 0; round < 10; round += 1) {
    const { user, membership, start } = await payerOn(stack);
    const payment = await ok(start());
    await Promise.all([
      settle(stack, payment),
      admin.post(`/admin/people/${user.id}/memberships`, {
        year: membership.year,
      }),
    ]);
    await stack.catchUp();
    expect(
      await stack.query`select from payments where user_id = ${user.id} and status = 'succeeded'`,
    ).toHaveLength(1);
  }
});

test('money that arrives after its payer’s account is gone goes back', async () => {
  const payer = await payerOn(stack);
  const payment = await ok(payer.start());
  await deleteAccount(payer);
  await settle(stack, payment);
  await stack.catchUp();
  expect(gateway().ledger.find(payment.id).status).toBe('refunded');
});

test('a payment outlives the account for ten years, and longer while a refund is owed', async () => {
  await stack.moveClock('2028-05-01T10:00:00Z');
  const payer = await payerOn(stack);
  const fee = await pay(stack, payer, 'membership', payer.membership.id);
  await deleteAccount(payer);
  const { payment: owed } = await cancelPaidTicket('refuse');

  await stack.moveClock('2038-04-30T10:00:00Z');
  expect(await recordOf(fee)).toEqual({
    status: 'succeeded',
    user_id: null,
    payer_name: 'Ada Prova',
    payer_tax_code: 'ZZZTST57C54H501Y',
  });
  await stack.moveClock('2038-05-02T10:00:00Z');
  expect(await recordOf(fee)).toBeUndefined();
  expect((await recordOf(owed)).status).toBe('succeeded');
});
