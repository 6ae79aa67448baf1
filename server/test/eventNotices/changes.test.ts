import { HOUR, MINUTE } from '@arengo/contract/time';
import { book, callOff, editEvent, twoHoursFrom } from '@arengo/test/events';
import { ok } from '@arengo/test/vitest';
import { expect, test } from 'vitest';
import { TOPIC_OFF, TOPIC_ON, kinds, march, marchStack } from './march';

const { stack, publish, holder, listener } = marchStack();

async function move(event, fields) {
  const moved = await editEvent(event, fields);
  await stack.advance(2 * MINUTE);
  return moved;
}
const placesTold = async (person) =>
  (await person.pushes('event_changed')).map(({ data }) =>
    `${data.was_place} > ${data.now_place}`.replaceAll(', Torino', ''),
  );

test('edits within two minutes make one notice, with old and new', async () => {
  const event = await publish();
  const ada = await holder(event);
  await editEvent(event, twoHoursFrom(march(13, '18:15')));
  await stack.advance(MINUTE);
  await editEvent(event, {
    ...twoHoursFrom(march(13, '18:30')),
    venue: 'Sala Blu',
  });
  expect(await ada.inbox('event_changed')).toEqual([]);

  await stack.advance(MINUTE);
  expect(await ada.inbox('event_changed')).toMatchObject([
    {
      title: 'New time and place',
      body: 'Town meeting: Thu 13 March, 18:00–20:00 → 18:30–20:30. Sala Verde, Torino → Sala Blu, Torino. Your ticket is still valid.',
      data: {
        event_id: event.id,
        ticket_id: ada.ticket.id,
        was_time: '18:00–20:00',
      },
    },
  ]);
  expect(await ada.pushes('event_changed')).toHaveLength(1);
  expect(await ada.mails()).toHaveLength(2);
});

test('a move to another day is told in the holder’s language', async () => {
  const event = await publish();
  const ada = await holder(event, { language: 'it' });
  await move(event, twoHoursFrom(march(14, '18:00')));
  expect(await ada.pushes('event_changed')).toMatchObject([
    {
      title: 'Nuova data',
      body: expect.stringContaining(
        'gio 13 marzo, 18:00–20:00 → ven 14 marzo, 18:00–20:00',
      ),
    },
  ]);
});

test.each([
  ['is', march(3, '12:30'), { venue: 'Sala Blu' }],
  ['was', march(3, '12:30'), twoHoursFrom(march(13, '18:00'))],
  ['comes to be', march(13, '18:00'), twoHoursFrom(march(3, '12:30'))],
])(
  'it goes at once if the event %s under three hours away',
  async (_case, starts_at, edit) => {
    const event = await publish({ starts_at });
    const ada = await holder(event);
    await editEvent(event, edit);
    expect(await ada.pushes('event_changed')).toHaveLength(1);
  },
);

test('A to B and back to A is told only to someone who booked during B', async () => {
  const event = await publish();
  const early = await holder(event);
  await editEvent(event, { venue: 'Sala Blu' });
  const during = await holder(event);
  const undone = await move(event, { venue: 'Sala Verde' });
  expect(await placesTold(early)).toEqual([]);
  expect(await early.mails()).toHaveLength(1);
  expect(await placesTold(during)).toEqual(['Sala Blu > Sala Verde']);
  expect(undone.moved_from).toBeNull();
});

test('each later change is sent too, even back to where it began', async () => {
  const event = await publish();
  const ada = await holder(event);
  for (const venue of ['Sala Blu', 'Sala Verde', 'Sala Blu'])
    await move(event, { venue });
  expect(await placesTold(ada)).toEqual([
    'Sala Verde > Sala Blu',
    'Sala Blu > Sala Verde',
    'Sala Verde > Sala Blu',
  ]);
});

test('a change missed with the topic off does not count as told', async () => {
  const event = await publish();
  const ada = await holder(event, TOPIC_OFF);
  await move(event, { venue: 'Sala Blu' });
  await ada.prefer(TOPIC_ON);
  await move(event, { venue: 'Sala Rossa' });
  expect(await placesTold(ada)).toEqual(['Sala Verde > Sala Rossa']);
});

test('a corrected description, title or capital letter sends nothing', async () => {
  const event = await publish({ venue: 'sala verde' });
  const ada = await holder(event);
  const edited = await move(event, {
    description: 'With soup',
    title: 'Town Meeting',
    venue: 'Sala Verde',
    starts_at: march(13, '18:00'),
  });
  expect(kinds(await ada.inbox())).toEqual(['ticket_booked']);
  expect(edited.moved_from).toBeNull();
});

test('the ticket shows a move only to someone who booked before it, and only they are told', async () => {
  const event = await publish();
  const early = await holder(event);
  await editEvent(event, { venue: 'Sala Blu' });
  const late = await holder(event);
  await stack.advance(HOUR);
  expect(await placesTold(late)).toEqual([]);
  expect(late.ticket.event.moved_from).toBeNull();
  expect((await book(early, event)).event.moved_from.venue).toBe('Sala Verde');
});

test.each([
  ['the topic is turned off', (ada) => ada.prefer(TOPIC_OFF)],
  ['the ticket is cancelled', (ada) => ada.cancel()],
  ['the event is cancelled', (_ada, event) => callOff(event)],
])('it is not sent if meanwhile %s', async (_case, meanwhile) => {
  const event = await publish();
  const ada = await holder(event);
  await editEvent(event, { venue: 'Sala Blu' });
  await meanwhile(ada, event);
  await stack.advance(HOUR);
  expect(await ada.inbox('event_changed')).toEqual([]);
});

test('with the topic off nothing goes by any road, but the ticket and the event show what happened', async () => {
  const ada = await listener(TOPIC_OFF);
  const socket = await ada.listen('/ws/notifications');
  const event = await publish({ announce: true });
  const { id } = await book(ada, event);
  await move(event, { venue: 'Sala Blu' });
  await ok(
    event.editor.post(`/admin/events/${event.id}/messages`, { body: 'Hello' }),
  );
  await stack.moveClock(march(12, '18:00'));
  await callOff(event);

  expect([
    await ada.inbox(),
    await ada.pushes(),
    await ada.mails(),
    socket.messages,
  ]).toEqual([[], [], [], []]);
  const shown = { status: 'cancelled', moved_from: { venue: 'Sala Verde' } };
  expect((await ok(ada.get(`/tickets/${id}`))).event).toMatchObject(shown);
  expect(await ok(ada.get(`/events/${event.id}`))).toMatchObject(shown);
});
