import { regionSchema } from '@arengo/contract/core';
import { DAY, HOUR } from '@arengo/contract/time';
import {
  callOff,
  editEvent,
  eventFields,
  holderOf,
  publishEvent,
  twoHoursFrom,
} from '@arengo/test/events';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { describe, expect, test } from 'vitest';

const stack = stackForSuite();

/** How the edit is refused, having checked that its preview is refused alike. */
async function refusalOf(event, fields) {
  const path = `/admin/events/${event.id}`;
  const preview = await event.editor.post(`${path}/preview`, fields);
  const { status, body } = await event.editor.patch(path, fields);
  expect(preview.body).toEqual(body);
  return [status, ...Object.keys(body.fields ?? { [body.code]: true })];
}

test('publishing again after a lost reply makes one event and one announcement', async () => {
  const editor = await stack.person({ roles: ['editor'] });
  const fields = eventFields(stack, { announce: undefined });
  const publish = () =>
    ok(editor.post('/admin/events', fields, { 'idempotency-key': 'k' }));
  const [first, second] = await Promise.all([publish(), publish()]);
  expect(second).toEqual(first);
  expect(first).toMatchObject({ price_cents: 0, capacity: null, version: 1 });
  const { items } = await ok(editor.get(`/admin/events/${first.id}/sendings`));
  expect(items).toMatchObject([{ kind: 'event_new' }]);
});

test('an edit changes only the fields that it names', async () => {
  const event = await publishEvent(stack, {
    capacity: 5,
    price_cents: 100,
    description: 'Soup',
  });
  const { editor, ...before } = event;
  expect(
    await editEvent(event, {
      title: ' New  name ',
      seats_taken: 3,
      status: 'cancelled',
    }),
  ).toEqual({
    ...before,
    title: 'New name',
    version: 2,
  });
  expect((await editEvent(event, { capacity: null })).seats_left).toBeNull();
});

test('an edit from an old version is refused, unless it is a repeat or only bookings came between', async () => {
  const event = await publishEvent(stack);
  await holderOf(stack, event);
  const edit = { venue: 'Sala Blu', version: event.version };
  const saved = await editEvent(event, edit);
  expect(await editEvent(event, edit)).toEqual(saved);
  expect(await refusalOf(event, { ...edit, venue: 'Sala Rossa' })).toEqual([
    409,
    'edited_meanwhile',
  ]);
});

test('capacity can come down to the seats taken and no further', async () => {
  const event = await publishEvent(stack);
  await Promise.all([holderOf(stack, event), holderOf(stack, event)]);
  expect(await refusalOf(event, { capacity: 1 })).toEqual([400, 'capacity']);
  expect((await editEvent(event, { capacity: 2 })).seats_left).toBe(0);
});

test('an event must end after it starts, and can’t be moved into the past', async () => {
  const event = await publishEvent(stack);
  const backwards = eventFields(stack, { ends_at: stack.fromNow(DAY) });
  expect(
    (await event.editor.post('/admin/events', backwards)).body.fields,
  ).toHaveProperty('ends_at');
  expect(await refusalOf(event, { starts_at: event.ends_at })).toEqual([
    400,
    'ends_at',
  ]);
  expect(await refusalOf(event, twoHoursFrom(stack.fromNow(-DAY)))).toEqual([
    400,
    'starts_at',
  ]);
});

test('an event is in one of Italy’s twenty regions, by its Italian name, or abroad', async () => {
  const event = await publishEvent(stack, { region: 'Estero' });
  expect(new Set(regionSchema.options).size).toBe(21);
  expect(await refusalOf(event, { region: 'Piedmont' })).toEqual([
    400,
    'region',
  ]);
});

test('a cancelled event keeps its first reason and takes no edit or message', async () => {
  const event = await publishEvent(stack);
  await callOff(event, 'Snow');
  expect(await callOff(event, 'Rain')).toMatchObject({
    status: 'cancelled',
    cancel_reason: 'Snow',
  });
  expect(await refusalOf(event, { title: 'Back on' })).toEqual([
    409,
    'event_cancelled',
  ]);
  const message = await event.editor.post(
    `/admin/events/${event.id}/messages`,
    { body: 'Hello' },
  );
  expect(message.body.code).toBe('event_cancelled');
});

test('an event that is over can’t be cancelled, which would refund those who came', async () => {
  const { id, editor, ends_at } = await publishEvent(stack, {
    starts_at: stack.fromNow(HOUR),
  });
  await stack.moveClock(ends_at);
  expect((await editor.post(`/admin/events/${id}/cancel`)).body.code).toBe(
    'event_ended',
  );
});

describe('with no payment gateway', () => {
  const bare = stackForSuite({ settings: { PAYMENT_GATEWAY_URL: '' } });

  test('a price is refused with the reason', async () => {
    const event = await publishEvent(bare);
    const { body } = await event.editor.post(
      '/admin/events',
      eventFields(bare, { price_cents: 500 }),
    );
    expect(body.fields.price_cents).toContain('payment gateway');
    expect(await refusalOf(event, { price_cents: 500 })).toEqual([
      409,
      'price_cents',
    ]);
  });
});
