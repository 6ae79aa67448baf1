import { DAY, HOUR, MINUTE } from '@arengo/contract/time';
import { releaseComingTickets } from '@arengo/server/tickets/releaseComingTickets';
import {
  book,
  callOff,
  editEvent,
  holderOf,
  publishEvent,
  seatsLeft,
} from '@arengo/test/events';
import { join, openCheckout, pay, settle } from '@arengo/test/payments';
import { phoneOf } from '@arengo/test/phone';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { describe, expect, test } from 'vitest';

const stack = stackForSuite({ now: '2031-02-03T10:00:00+01:00' });

const paidEvent = (fields = {}) =>
  publishEvent(stack, { price_cents: 2500, capacity: 1, ...fields });
const payFor = (holder) => pay(stack, holder, 'ticket', holder.ticket.id);

async function statusOf(holder, ticket = holder.ticket) {
  await stack.catchUp();
  return (await ok(holder.get(`/tickets/${ticket.id}`))).status;
}
const atTheBank = (payment) => stack.standIns.payments.ledger.find(payment.id);

/** Unlike `advance`, it runs no sweep. */
const letPass = (milliseconds: number) =>
  stack.clock.moveTo(new Date(stack.fromNow(milliseconds)));

/** A checkout that the bank is still processing, and so can't be cancelled. */
async function slowPayment(holder) {
  const payment = await openCheckout(holder, 'ticket', holder.ticket.id);
  await settle(stack, payment, 'pending');
  return payment;
}

test('a ticket is pending until it is paid, at the price when it was booked', async () => {
  const event = await paidEvent();
  const holder = await holderOf(stack, event);
  const phone = await phoneOf(stack, holder);
  await editEvent(event, { price_cents: 9000 });
  expect(await statusOf(holder)).toBe('pending_payment');
  expect(await phone.inbox()).toEqual([]);

  expect((await payFor(holder)).amount_cents).toBe(2500);
  await stack.advance(HOUR);
  expect(await statusOf(holder)).toBe('valid');
  expect(await phone.inbox()).toMatchObject([{ kind: 'ticket_booked' }]);
});

test('a hold keeps its seat for 15 minutes, then lets it go and says so', async () => {
  const event = await paidEvent();
  const holder = await holderOf(stack, event);
  const phone = await phoneOf(stack, holder);
  await stack.advance(14 * MINUTE);
  expect(await seatsLeft(event)).toBe(0);

  await stack.advance(MINUTE);
  expect([await statusOf(holder), await seatsLeft(event)]).toEqual([
    'cancelled',
    1,
  ]);
  expect(await phone.pushes()).toMatchObject([
    { data: { kind: 'ticket_released' } },
  ]);
  const { body } = await holder.post('/payments', {
    purpose: 'ticket',
    ref_id: holder.ticket.id,
    provider: 'card',
  });
  expect(body.code).toBe('hold_expired');
});

describe('an overdue hold that no sweep has met', () => {
  test('does not make the event full', async () => {
    const event = await paidEvent();
    await holderOf(stack, event);
    letPass(15 * MINUTE);
    expect((await holderOf(stack, event)).ticket.event.seats_left).toBe(0);
  });

  test('gives way to a new one for its own person, who is not told of a lost seat', async () => {
    const event = await paidEvent({ capacity: 5 });
    const holder = await holderOf(stack, event);
    letPass(15 * MINUTE);
    const again = await book(holder, event);
    expect(again.id).not.toBe(holder.ticket.id);
    expect(again.event.seats_left).toBe(4);
    await stack.advance(MINUTE);
    expect((await ok(holder.get('/me/notifications'))).items).toEqual([]);
  });

  test('does not stop the capacity from being lowered', async () => {
    const event = await paidEvent({ capacity: 2 });
    await Promise.all([holderOf(stack, event), holderOf(stack, event)]);
    letPass(15 * MINUTE);
    expect((await editEvent(event, { capacity: 1 })).seats_left).toBe(1);
  });

  test('becomes valid when its money lands, and counts once', async () => {
    const event = await paidEvent();
    const holder = await holderOf(stack, event);
    const payment = await slowPayment(holder);
    letPass(15 * MINUTE);
    await settle(stack, payment);
    expect([await statusOf(holder), await seatsLeft(event)]).toEqual([
      'valid',
      0,
    ]);
  });
});

test('a declined payment keeps the hold for another try', async () => {
  const holder = await holderOf(stack, await paidEvent());
  await settle(
    stack,
    await openCheckout(holder, 'ticket', holder.ticket.id),
    'failed',
  );
  expect(await statusOf(holder)).toBe('pending_payment');
  await payFor(holder);
  expect(await statusOf(holder)).toBe('valid');
});

test('with the confirmation lost, the server asks the gateway and issues the ticket', async () => {
  const holder = await holderOf(stack, await paidEvent());
  const payment = await openCheckout(holder, 'ticket', holder.ticket.id);
  await settle(stack, payment, 'succeeded', false);
  await stack.advance(MINUTE);
  expect(await statusOf(holder)).toBe('valid');
});

describe('a payment that lands at minute 16', () => {
  test('makes the ticket valid if the seat is still free', async () => {
    const event = await paidEvent();
    const holder = await holderOf(stack, event);
    const payment = await slowPayment(holder);
    await stack.advance(16 * MINUTE);
    await settle(stack, payment);
    expect([await statusOf(holder), await seatsLeft(event)]).toEqual([
      'valid',
      0,
    ]);
    expect(atTheBank(payment).status).toBe('paid');
  });

  test.each([
    ['the seat has gone', (event) => holderOf(stack, event)],
    ['the event is cancelled', (event) => callOff(event)],
    ['the event has started', (event) => stack.moveClock(event.starts_at)],
    [
      'the event is now for members',
      (event) => editEvent(event, { members_only: true }),
    ],
    [
      'the person has booked again',
      async (event, holder) =>
        book(holder, await editEvent(event, { capacity: 9 })),
    ],
  ])('is refunded, and the person told, if %s', async (_case, meanwhile) => {
    const event = await paidEvent({ starts_at: stack.fromNow(HOUR) });
    const holder = await holderOf(stack, event);
    const phone = await phoneOf(stack, holder);
    const payment = await slowPayment(holder);
    await stack.advance(16 * MINUTE);
    await meanwhile(event, holder);
    const seats = await seatsLeft(event);
    await settle(stack, payment);

    expect(await statusOf(holder)).toBe('refunded');
    expect(atTheBank(payment).status).toBe('refunded');
    expect(await seatsLeft(event)).toBe(seats);
    expect((await phone.inbox('ticket_released'))[0].body).toContain('€25.00');
  });
});

test('money for a hold that its person gave up is refunded, though the seat is free', async () => {
  const holder = await holderOf(stack, await paidEvent());
  const payment = await slowPayment(holder);
  await ok(holder.post(`/tickets/${holder.ticket.id}/cancel`));
  await settle(stack, payment);
  expect(await statusOf(holder)).toBe('refunded');
});

test('a second payment is refunded and the ticket stays valid', async () => {
  const holder = await holderOf(stack, await paidEvent());
  const declined = await openCheckout(holder, 'ticket', holder.ticket.id);
  await settle(stack, declined, 'failed');
  const paid = await payFor(holder);
  await settle(stack, declined);
  expect(await statusOf(holder)).toBe('valid');
  expect([paid, declined].map((payment) => atTheBank(payment).status)).toEqual([
    'paid',
    'refunded',
  ]);
});

test('cancelling a paid ticket refunds it in full', async () => {
  const event = await paidEvent();
  const holder = await holderOf(stack, event);
  const payment = await payFor(holder);
  await ok(holder.post(`/tickets/${holder.ticket.id}/cancel`));
  expect([await statusOf(holder), await seatsLeft(event)]).toEqual([
    'refunded',
    1,
  ]);
  expect(atTheBank(payment)).toMatchObject({
    status: 'refunded',
    amount_cents: 2500,
  });
});

test('cancelling the event refunds every paid ticket and closes open checkouts', async () => {
  const event = await paidEvent({ capacity: 3 });
  const holders = await Promise.all(
    [1, 2, 3].map(() => holderOf(stack, event)),
  );
  const [paid, inside, unpaid] = holders;
  await payFor(paid);
  await payFor(inside);
  await stack.query`update tickets set status = 'checked_in' where id = ${inside.ticket.id}`;
  const open = await openCheckout(unpaid, 'ticket', unpaid.ticket.id);
  await callOff(event);
  await stack.catchUp();
  expect(await Promise.all(holders.map((holder) => statusOf(holder)))).toEqual([
    'refunded',
    'refunded',
    'cancelled',
  ]);
  expect(atTheBank(open).status).toBe('cancelled');
});

test.each([
  ['membership_revoked', ['refunded', 'valid', 'checked_in', 'valid']],
  ['account_deleted', ['refunded', 'refunded', 'checked_in', 'valid']],
] as const)(
  '%s releases only the unused tickets that it should',
  async (cause, expected) => {
    const member = await stack.person();
    await join(stack, member);
    const held = [];
    for (const [members_only, away] of [
      [true, DAY],
      [false, DAY],
      [true, DAY],
      [true, HOUR],
    ] as const) {
      const ticket = await book(
        member,
        await paidEvent({ members_only, starts_at: stack.fromNow(away) }),
      );
      await pay(stack, member, 'ticket', ticket.id);
      held.push(ticket);
    }
    await stack.query`update tickets set status = 'checked_in' where id = ${held[2].id}`;
    await stack.advance(HOUR);

    await stack.context.db.transaction((db) =>
      releaseComingTickets({ ...stack.context, db }, member.user.id, cause),
    );
    await stack.catchUp();
    expect(
      await Promise.all(held.map((ticket) => statusOf(member, ticket))),
    ).toEqual(expected);
    for (const [index, { event_id }] of held.entries())
      expect(
        await stack.query`select seats_taken from events where id = ${event_id}`,
      ).toEqual([{ seats_taken: expected[index] === 'refunded' ? 0 : 1 }]);
  },
);
