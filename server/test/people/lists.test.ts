import { holderOf, publishEvent } from '@arengo/test/events';
import { MEMBER_DETAILS, join, pay } from '@arengo/test/payments';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';

const stack = stackForSuite({ now: '2027-03-10T10:00:00Z' });
let admin;
const column = async (path, name) =>
  (await ok(admin.get(path))).items.map((item) => item[name]);

beforeAll(async () => void (admin = await stack.person({ roles: ['admin'] })));

test('attendees come by last name, page by page, without their entry codes or addresses', async () => {
  const event = await publishEvent(stack);
  await holderOf(stack, await publishEvent(stack), { last_name: 'Elsewhere' });
  for (const last_name of ['Zanin', 'Àlvaro', 'de Luca'])
    await holderOf(stack, event, { last_name });
  const gone = await holderOf(stack, event, { last_name: 'Bianchi' });
  await ok(gone.post(`/tickets/${gone.ticket.id}/cancel`));
  const path = `/admin/events/${event.id}/attendees`;

  const first = await ok(event.editor.get(`${path}?limit=2`));
  expect(first.items.map((one) => one.last_name)).toEqual([
    'Àlvaro',
    'de Luca',
  ]);
  expect(JSON.stringify(first)).not.toMatch(/qr_token|@/);
  expect(
    await column(`${path}?cursor=${first.next_cursor}`, 'last_name'),
  ).toEqual(['Zanin']);
  expect(await column(`${path}?show=cancelled`, 'last_name')).toEqual([
    'Bianchi',
  ]);
  expect(await column(`${path}?show=checked_in`, 'last_name')).toEqual([]);
  expect(await column(`${path}?q=ada+alva`, 'last_name')).toEqual(['Àlvaro']);
  expect(
    (await admin.get(`/admin/events/${randomUUID()}/attendees`)).status,
  ).toBe(404);
});

test('memberships are listed by year and state', async () => {
  const [paid, unpaid, revoked] = await Promise.all(
    ['Paid', 'Unpaid', 'Revoked'].map((last_name) =>
      stack.person({ last_name }),
    ),
  );
  const card = await join(stack, paid);
  await join(stack, revoked);
  await ok(unpaid.post('/me/memberships', MEMBER_DETAILS));
  await ok(admin.post(`/admin/people/${revoked.user.id}/revocation`));

  expect((await ok(admin.get('/admin/memberships'))).items).toMatchObject([
    { id: card.id, user_id: paid.user.id, last_name: 'Paid' },
  ]);
  expect(await column('/admin/memberships?show=unpaid', 'last_name')).toEqual([
    'Unpaid',
  ]);
  expect(
    await column('/admin/memberships?show=revoked&year=2027', 'last_name'),
  ).toEqual(['Revoked']);
  expect(await column('/admin/memberships?year=2026', 'last_name')).toEqual([]);
});

test('a refund that fails waits for an admin until it goes through', async () => {
  const holder = await holderOf(
    stack,
    await publishEvent(stack, { price_cents: 1250 }),
  );
  const payment = await pay(stack, holder, 'ticket', holder.ticket.id);
  const failing = async () => ({
    listed: await column('/admin/payments?show=refund_failing', 'id'),
    counted: (await ok(admin.get('/admin/overview/waiting'))).failing_refunds,
  });
  expect(
    await column(`/admin/payments?user_id=${holder.user.id}`, 'id'),
  ).toEqual([payment.id]);
  expect((await column('/admin/payments', 'id'))[0]).toBe(payment.id);

  stack.standIns.payments.faults = { refund: 'refuse' };
  await ok(holder.post(`/tickets/${holder.ticket.id}/cancel`));
  await stack.catchUp();
  expect(await failing()).toEqual({ listed: [payment.id], counted: 1 });

  stack.standIns.payments.faults = {};
  await ok(admin.post(`/admin/payments/${payment.id}/retry-refund`));
  expect(await failing()).toEqual({ listed: [], counted: 0 });
  expect(await column('/admin/payments?show=refunded', 'id')).toEqual([
    payment.id,
  ]);
});
