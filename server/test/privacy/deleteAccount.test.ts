import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@arengo/contract/time';
import { registered } from '@arengo/test/accounts';
import { openDoors } from '@arengo/test/door';
import {
  callOff,
  holderOf,
  publishEvent,
  seatsLeft,
} from '@arengo/test/events';
import { openCheckout, pay, settle } from '@arengo/test/payments';
import { phoneOf } from '@arengo/test/phone';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { describe, expect, test } from 'vitest';
import { verdict } from '../accounts/answers';
import { payerOn } from '../payments/payer';

const stack = stackForSuite({
  now: '2031-02-03T10:00:00+01:00',
  settings: { PAYMENT_RETENTION_YEARS: '3' },
});

async function leave(person) {
  await ok(person.delete('/me'));
  await stack.catchUp();
}
const atTheBank = ({ id }) => stack.standIns.payments.ledger.find(id).status;
const paidEvent = (fields = {}) =>
  publishEvent(stack, { price_cents: 2500, capacity: 1, ...fields });

async function paidHolderOf(event) {
  const holder = await holderOf(stack, event);
  const payment = await pay(stack, holder, 'ticket', holder.ticket.id);
  return { ...holder, payment };
}

test('the last admin is refused and loses nothing, until there is another', async () => {
  const event = await publishEvent(stack, { capacity: 1 });
  const admin = await holderOf(stack, event, { roles: ['admin'] });
  for (const path of ['/me', `/admin/people/${admin.user.id}`])
    expect(await verdict(admin.delete(path))).toBe('409 last_admin');
  expect(await seatsLeft(event)).toBe(0);
  expect((await ok(admin.get('/admin/audit'))).items).toEqual([]);

  await stack.person({ roles: ['admin'] });
  await ok(admin.delete(`/admin/people/${admin.user.id}`));
  expect(await verdict(admin.get('/me'))).toBe('401 session_invalid');
});

test('every session and socket ends, and the address and username are free again', async () => {
  const person = await registered(stack);
  const { email, username, password } = person;
  const login = () =>
    stack.visitor.post('/auth/login', { login: email, password });
  const tablet = stack.withToken((await ok(login())).token);
  const socket = await tablet.listen('/ws/notifications');
  expect(socket.isOpen()).toBe(true);

  await leave(person);
  await expect.poll(socket.isOpen).toBe(false);
  expect(await socket.closed).toBe(4401);
  expect(await verdict(tablet.get('/me'))).toBe('401 session_invalid');
  expect(await verdict(person.delete('/me'))).toBe('401 session_invalid');
  expect(await verdict(login())).toBe('400 wrong_credentials');
  expect((await registered(stack, { email, username })).user.id).not.toBe(
    person.user.id,
  );
});

test('a coming seat is refunded, and offered to whoever waits for one', async () => {
  const event = await paidEvent();
  const holder = await paidHolderOf(event);
  const waiting = await stack.person();
  const phone = await phoneOf(stack, waiting);
  await ok(waiting.put(`/events/${event.id}/seat-request`));

  await leave(holder);
  expect([atTheBank(holder.payment), await seatsLeft(event)]).toEqual([
    'refunded',
    1,
  ]);
  expect(await phone.pushes('seat_available')).toHaveLength(1);
});

test('a ticket checked in before the start keeps its seat and its money, unless the event is called off', async () => {
  const event = await paidEvent();
  const holder = await paidHolderOf(event);
  const staff = await stack.person({ roles: ['staff'] });
  await ok(
    staff.post(`/events/${event.id}/checkins`, {
      scan_id: randomUUID(),
      qr_token: holder.ticket.qr_token,
    }),
  );

  await leave(holder);
  expect([atTheBank(holder.payment), await seatsLeft(event)]).toEqual([
    'paid',
    0,
  ]);

  await callOff(event);
  await stack.catchUp();
  expect(atTheBank(holder.payment)).toBe('refunded');
});

test('once the event has started, an unused ticket or a hold leaves the count with no refund', async () => {
  const event = await paidEvent({
    capacity: 2,
    starts_at: stack.fromNow(5 * MINUTE),
  });
  const absent = await paidHolderOf(event);
  const paying = await holderOf(stack, event);
  const open = await openCheckout(paying, 'ticket', paying.ticket.id);
  await stack.moveClock(event.starts_at);

  await leave(absent);
  await leave(paying);
  expect([absent.payment, open].map(atTheBank)).toEqual(['paid', 'cancelled']);
  expect(await seatsLeft(event)).toBe(2);
});

test('a door’s list and counts drop the person, and keep the work of a volunteer who left', async () => {
  const { event, marco, sara } = await openDoors(stack);
  const [leaver, guest] = [
    await holderOf(stack, event),
    await holderOf(stack, event),
  ];
  await marco.scan(guest.ticket);
  const { version } = await sara.list();

  await leave(leaver);
  await leave(marco);
  expect(await sara.list({ since: version })).toMatchObject({
    removed: [leaver.ticket.id],
    items: [{ ticket_id: guest.ticket.id, checked_in_by_name: null }],
    counts: { booked: 1, checked_in: 1 },
  });
  expect(await sara.scan(leaver.ticket)).toMatchObject({
    result: 'unknown_code',
    holder_name: null,
  });
  expect((await sara.scan(guest.ticket)).result).toBe('already_checked_in');
});

describe.each(['membership', 'ticket'])(
  'an open payment for a %s',
  (purpose) => {
    async function payingPerson() {
      const person =
        purpose === 'ticket'
          ? await holderOf(stack, await paidEvent())
          : await payerOn(stack);
      return {
        person,
        payment: await openCheckout(person, purpose, person[purpose].id),
      };
    }

    test('is closed at the bank', async () => {
      const { person, payment } = await payingPerson();
      await leave(person);
      expect(atTheBank(payment)).toBe('cancelled');
    });

    test('is refunded if the bank had taken it without saying so', async () => {
      const { person, payment } = await payingPerson();
      await settle(stack, payment, 'succeeded', false);
      await leave(person);
      expect(atTheBank(payment)).toBe('refunded');
    });

    test('is refunded if the bank takes it hours later', async () => {
      const { person, payment } = await payingPerson();
      await settle(stack, payment, 'pending');
      await leave(person);
      await stack.advance(3 * HOUR);
      await settle(stack, payment, 'succeeded', false);
      await stack.advance(HOUR);
      expect(atTheBank(payment)).toBe('refunded');
    });
  },
);

test('an admin’s export and deletion are logged, and the log then names only the admin', async () => {
  const admin = await stack.person({ roles: ['admin'] });
  const { user } = await stack.person();
  const path = `/admin/people/${user.id}`;
  const log = async () => (await ok(admin.get('/admin/audit?limit=2'))).items;
  const actor = { id: admin.user.id };

  expect((await ok(admin.get(`${path}/export`))).user).toEqual(user);
  expect((await log())[0]).toMatchObject({
    action: 'person_exported',
    subject: { id: user.id },
  });
  await ok(admin.delete(path));
  expect(await verdict(admin.delete(path))).toBe('404 not_found');
  expect(await verdict(admin.get(`${path}/export`))).toBe('404 not_found');
  expect(await log()).toMatchObject([
    { action: 'person_deleted', actor, subject: null },
    { action: 'person_exported', actor, subject: null },
  ]);
});

test('a paid fee is not refunded, and its record lasts as long as the app is told', async () => {
  await stack.moveClock('2031-05-01T10:00:00Z');
  const payer = await payerOn(stack);
  const fee = await pay(stack, payer, 'membership', payer.membership.id);
  const record = () =>
    stack.query`select status, payer_name from payments where id = ${fee.id}`;
  await leave(payer);

  expect(await ok(stack.visitor.get('/movement'))).toMatchObject({
    payment_retention_years: 3,
  });
  await stack.moveClock('2034-04-30T10:00:00Z');
  expect(await record()).toEqual([
    { status: 'succeeded', payer_name: 'Ada Prova' },
  ]);
  await stack.moveClock('2034-05-02T10:00:00Z');
  expect(await record()).toEqual([]);
});
