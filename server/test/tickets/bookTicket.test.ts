import { DAY, HOUR } from '@arengo/contract/time';
import {
  book,
  callOff,
  holderOf,
  publishEvent,
  seatsLeft,
} from '@arengo/test/events';
import { join } from '@arengo/test/payments';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const stack = stackForSuite({ now: '2031-02-03T10:00:00+01:00' });

async function refusal(call) {
  const { status, body } = await call;
  return [status, body.code];
}
const bookAsNewcomer = async (event) =>
  (await stack.person()).post(`/events/${event.id}/tickets`);
const cancel = (holder) => holder.post(`/tickets/${holder.ticket.id}/cancel`);

test('the only seat gives a valid ticket, and the next person sees "Event full"', async () => {
  const event = await publishEvent(stack, { capacity: 1 });
  const { ticket, user } = await holderOf(stack, event);
  expect(ticket).toMatchObject({
    status: 'valid',
    user_id: user.id,
    qr_token: expect.stringMatching(/^ART[0-9A-F]{32}$/),
    hold_expires_at: null,
    event: { id: event.id, title: event.title, seats_left: 0 },
  });
  expect(await bookAsNewcomer(event)).toMatchObject({
    status: 409,
    body: { code: 'event_full', message: 'Event full' },
  });
});

test('booking again returns the live ticket, even of a full event', async () => {
  const event = await publishEvent(stack, { capacity: 1 });
  const person = await stack.person();
  const taps = await Promise.all([book(person, event), book(person, event)]);
  expect([taps[1], await book(person, event)]).toEqual([taps[0], taps[0]]);
});

test('booking after a cancellation gives a new token, and the old ticket stays cancelled', async () => {
  const event = await publishEvent(stack, { capacity: 5 });
  const holder = await holderOf(stack, event);
  await ok(cancel(holder));
  const again = await book(holder, event);
  expect(await ok(cancel(holder))).toMatchObject({
    status: 'cancelled',
    release_cause: 'holder_cancelled',
  });
  expect(again.qr_token).not.toBe(holder.ticket.qr_token);
  expect(await seatsLeft(event)).toBe(4);
});

test('a members-only event takes members and refuses supporters', async () => {
  const event = await publishEvent(stack, { members_only: true, capacity: 5 });
  const member = await stack.person();
  await join(stack, member);
  expect(await refusal(bookAsNewcomer(event))).toEqual([403, 'members_only']);
  expect((await book(member, event)).status).toBe('valid');
  expect(await seatsLeft(event)).toBe(4);
});

test.each([
  ['unpaid', 'pending_payment', 2031],
  ['revoked', 'revoked', 2031],
  ['last year’s', 'active', 2030],
  ['next year’s', 'active', 2032],
])('a membership that is %s does not count', async (_case, status, year) => {
  const event = await publishEvent(stack, { members_only: true });
  const person = await stack.person();
  await join(stack, person);
  await stack.query`update memberships set status = ${status}, year = ${year} where user_id = ${person.user.id}`;
  expect(await refusal(person.post(`/events/${event.id}/tickets`))).toEqual([
    403,
    'members_only',
  ]);
});

test('a cancelled or unknown event can’t be booked', async () => {
  const event = await publishEvent(stack);
  await callOff(event);
  expect(await refusal(bookAsNewcomer(event))).toEqual([
    409,
    'event_cancelled',
  ]);
  expect(await refusal(bookAsNewcomer({ id: randomUUID() }))).toEqual([
    404,
    'not_found',
  ]);
});

test('after the start nobody books or cancels', async () => {
  const event = await publishEvent(stack, {
    starts_at: stack.fromNow(HOUR),
    capacity: 5,
  });
  const holder = await holderOf(stack, event);
  await stack.moveClock(event.starts_at);
  expect(await refusal(bookAsNewcomer(event))).toEqual([409, 'event_started']);
  expect(await refusal(cancel(holder))).toEqual([409, 'event_started']);
  expect((await book(holder, event)).status).toBe('valid');
  expect(await seatsLeft(event)).toBe(4);
});

test('a ticket checked in before the start can’t be cancelled, and keeps its seat', async () => {
  const event = await publishEvent(stack, { capacity: 1 });
  const holder = await holderOf(stack, event);
  await stack.query`update tickets set status = 'checked_in' where id = ${holder.ticket.id}`;
  expect(await refusal(cancel(holder))).toEqual([409, 'ticket_used']);
  expect((await book(holder, event)).id).toBe(holder.ticket.id);
  expect(await refusal(bookAsNewcomer(event))).toEqual([409, 'event_full']);
});

test('someone else’s ticket answers 404 and stays as it is', async () => {
  const holder = await holderOf(stack, await publishEvent(stack));
  const other = await stack.person();
  const path = `/tickets/${holder.ticket.id}`;
  const replies = [
    await other.get(path),
    await other.post(`${path}/cancel`),
    await other.put(`${path}/reminders`, { reminders: [] }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await ok(holder.get(path))).toEqual(holder.ticket);
  expect((await ok(other.get('/me/tickets'))).items).toEqual([]);
});

test('My tickets pages from the latest event back', async () => {
  const person = await stack.person();
  for (const days of [2, 3, 1]) {
    const starts_at = stack.fromNow(days * DAY);
    await book(
      person,
      await publishEvent(stack, { title: `${days}`, starts_at }),
    );
  }
  const first = await ok(person.get('/me/tickets?limit=2'));
  const rest = await ok(person.get(`/me/tickets?cursor=${first.next_cursor}`));
  expect(
    [first, rest].map(({ items }) => items.map(({ event }) => event.title)),
  ).toEqual([['3', '2'], ['1']]);
});
