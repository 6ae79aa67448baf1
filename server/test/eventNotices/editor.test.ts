import { DAY, MINUTE } from '@arengo/contract/time';
import { callOff, editEvent, eventFields, holderOf } from '@arengo/test/events';
import { pay } from '@arengo/test/payments';
import { ok } from '@arengo/test/vitest';
import { expect, test } from 'vitest';
import { TOPIC_OFF, kinds, march, marchStack } from './march';

const { stack, publish, holder, listener } = marchStack();

const preview = (event, action: string, fields, headers?) =>
  ok(
    event.editor.post(
      `/admin/events/${event.id}${action}/preview`,
      fields,
      headers,
    ),
  );
const wordingOf = ([{ title, body }]) => ({ title, body });

async function sendingsOf(event) {
  await stack.catchUp();
  return (await ok(event.editor.get(`/admin/events/${event.id}/sendings`)))
    .items;
}
const unreachedBy = (event, sending) =>
  event.editor.get(`/admin/event-sendings/${sending.id}/unreached`);

test('the preview of a new event gives the text that is then sent, and its audience', async () => {
  const ada = await listener();
  await listener({ followed_regions: ['Molise'] });
  await listener(TOPIC_OFF);
  const editor = await stack.person({ roles: ['editor'] });
  const fields = eventFields(stack, { announce: true });
  const previewOf = async (body) =>
    (await ok(editor.post('/admin/events/preview', body))).notice;
  const notice = await previewOf(fields);
  expect(await previewOf({ ...fields, announce: false })).toBeNull();
  expect((await ok(editor.get('/events'))).items).toEqual([]);

  await ok(editor.post('/admin/events', fields));
  expect(notice).toEqual({ ...wordingOf(await ada.pushes()), people: 2 });
});

test('the preview of a change or message saves nothing, and counts those who will get it', async () => {
  const event = await publish();
  const ada = await holder(event);
  await holder(event, TOPIC_OFF);
  await (await holder(event)).cancel();
  const change = await preview(event, '', { venue: 'Sala Blu' });
  const message = await preview(
    event,
    '/messages',
    { body: 'Ciao' },
    { 'accept-language': 'it' },
  );
  expect(message.notice).toEqual({
    title: 'Dagli organizzatori',
    body: 'Town meeting: Ciao',
    people: 1,
  });
  expect(await preview(event, '', { description: 'Soup' })).toEqual({
    notice: null,
  });
  await stack.advance(2 * MINUTE);
  expect(kinds(await ada.pushes())).toEqual(['ticket_booked']);

  await editEvent(event, { venue: 'Sala Blu' });
  expect(
    (await preview(event, '', { venue: 'Sala Verde' })).notice.people,
  ).toBe(0);
  await stack.advance(2 * MINUTE);
  expect(change.notice).toEqual({
    ...wordingOf(await ada.pushes('event_changed')),
    people: 1,
  });
});

test('the preview of a cancellation adds up the refunds', async () => {
  const event = await publish({ price_cents: 1000 });
  await holder(event);
  const early = await holder(event);
  await editEvent(event, { price_cents: 1500 });
  const late = await holder(event);
  for (const payer of [early, late])
    await pay(stack, payer, 'ticket', payer.ticket.id);
  const previewed = await preview(event, '/cancel', { reason: 'Snow.' });
  await callOff(event, 'Snow.');
  expect(previewed).toEqual({
    notice: { ...wordingOf(await late.pushes('event_cancelled')), people: 3 },
    refunds: 2,
    refund_cents: 2500,
  });
});

test('the report counts what became of a change, and names the holders whom nothing reached', async () => {
  const event = await publish();
  await holder(event, { quiet_hours: false });
  const asleep = await holder(event);
  const off = await holder(event, TOPIC_OFF);
  const [noPhone, reader] = [
    await holderOf(stack, event),
    await holderOf(stack, event),
  ];
  await stack.moveClock(march(3, '23:00'));
  stack.standIns.mail.refuseWith = 550;
  await editEvent(event, { venue: 'Sala Rossa' });
  await editEvent(event, { venue: 'Sala Blu' });
  expect(await sendingsOf(event)).toMatchObject([
    { counts: { total: 5, pending: 5, progress: 0 } },
  ]);

  await stack.advance(2 * MINUTE);
  await ok(reader.post('/me/notifications/read'));
  const [sending] = await sendingsOf(event);
  expect(sending).toMatchObject({
    kind: 'event_changed',
    body: expect.stringContaining('Sala Verde, Torino → Sala Blu, Torino'),
    counts: {
      progress: 1,
      handed: 1,
      held: 1,
      topic_off: 1,
      no_device: 2,
      mailed: 0,
    },
  });
  const idsOf = async (sent) =>
    (await ok(unreachedBy(event, sent))).items.map(({ id }) => id);
  expect(await idsOf(sending)).toEqual(
    [asleep, off, noPhone].map(({ user }) => user.id).sort(),
  );

  stack.standIns.mail.refuseWith = undefined;
  await callOff(event);
  expect(await idsOf((await sendingsOf(event))[0])).toEqual([off.user.id]);
});

test('a message gives no reason to see holders’ contacts, and leaves the report with its counts', async () => {
  const event = await publish();
  await holder(event, TOPIC_OFF);
  await ok(
    event.editor.post(`/admin/events/${event.id}/messages`, { body: 'Hello' }),
  );
  const [sending] = await sendingsOf(event);
  expect((await unreachedBy(event, sending)).status).toBe(404);
  await stack.advance(91 * DAY);
  expect(await sendingsOf(event)).toEqual([]);
});
