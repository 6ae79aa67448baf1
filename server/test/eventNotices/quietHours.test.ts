import { MINUTE } from '@arengo/contract/time';
import { book, callOff, editEvent, twoHoursFrom } from '@arengo/test/events';
import { ok } from '@arengo/test/vitest';
import { expect, test } from 'vitest';
import { TOPIC_OFF, bodies, kinds, march, marchStack } from './march';

const { stack, publish, holder, listener } = marchStack();

const NIGHT = march(3, '23:00');
const MORNING = march(4, '08:00');
const NO_ANNOUNCEMENTS = { followed_regions: [], usual_reminders: [] };

async function changeAndWriteAtNight(event) {
  await stack.moveClock(NIGHT);
  await ok(
    event.editor.post(`/admin/events/${event.id}/messages`, { body: 'Hello' }),
  );
  await stack.catchUp();
  await editEvent(event, { venue: 'Sala Blu' });
  await stack.advance(2 * MINUTE);
}
const pushedSinceBooking = async (ada) =>
  kinds(await ada.pushes())
    .slice(1)
    .sort();
const BOTH = ['event_changed', 'event_message'];

test('changes and messages about an event over a day away reach the inbox, and the phone at eight', async () => {
  const event = await publish();
  const ada = await holder(event, NO_ANNOUNCEMENTS);
  const owl = await holder(event, { quiet_hours: false });
  await changeAndWriteAtNight(event);
  expect(kinds(await ada.inbox())).toEqual([...BOTH, 'ticket_booked']);
  expect(await pushedSinceBooking(owl)).toEqual(BOTH);

  await stack.moveClock(march(4, '07:55'));
  expect(await pushedSinceBooking(ada)).toEqual([]);
  await stack.moveClock(MORNING);
  expect(await pushedSinceBooking(ada)).toEqual(BOTH);
});

test('about an event within a day they don’t wait', async () => {
  const event = await publish({ starts_at: march(4, '21:00') });
  const ada = await holder(event, NO_ANNOUNCEMENTS);
  await changeAndWriteAtNight(event);
  expect(await pushedSinceBooking(ada)).toEqual(BOTH);
});

test('nor does the postponement of tomorrow’s event', async () => {
  const event = await publish({ starts_at: march(4, '07:00') });
  const ada = await holder(event, NO_ANNOUNCEMENTS);
  await stack.moveClock(NIGHT);
  await editEvent(event, twoHoursFrom(march(20, '07:00')));
  await stack.advance(2 * MINUTE);
  expect(await pushedSinceBooking(ada)).toEqual(['event_changed']);
});

test.each([
  ['the topic is off', (ada) => ada.prefer(TOPIC_OFF), []],
  ['the ticket is cancelled', (ada) => ada.cancel(), []],
  [
    'the event is cancelled',
    (_ada, event) => callOff(event),
    ['event_cancelled'],
  ],
])(
  'held pushes are dropped if by morning %s',
  async (_case, meanwhile, expected) => {
    const event = await publish();
    const ada = await holder(event);
    await changeAndWriteAtNight(event);
    await meanwhile(ada, event);
    await stack.moveClock(MORNING);
    expect(await pushedSinceBooking(ada)).toEqual(expected);
  },
);

test('of a night’s changes, the morning brings those that still hold', async () => {
  const event = await publish();
  const ada = await holder(event);
  await stack.moveClock(NIGHT);
  for (const edit of [
    { venue: 'Sala Blu' },
    { venue: 'Sala Rossa' },
    twoHoursFrom(march(13, '19:00')),
  ]) {
    await editEvent(event, edit);
    await stack.advance(5 * MINUTE);
  }
  await stack.moveClock(MORNING);
  const pushes = await ada.pushes('event_changed');
  expect(
    pushes.map(({ data }) => data.now_place ?? data.now_time).sort(),
  ).toEqual(['19:00–21:00', 'Sala Rossa, Torino']);
});

test('a change made, undone and made again in one night is pushed once', async () => {
  const event = await publish();
  const ada = await holder(event);
  await stack.moveClock(NIGHT);
  for (const venue of ['Sala Blu', 'Sala Verde', 'Sala Blu']) {
    await editEvent(event, { venue });
    await stack.advance(5 * MINUTE);
  }
  await stack.moveClock(MORNING);
  expect(bodies(await ada.pushes('event_changed'))).toEqual([
    expect.stringContaining('Sala Verde, Torino → Sala Blu'),
  ]);
});

const A_DAY_LATER = twoHoursFrom(march(14, '18:00'));

test.each([
  [
    'names no time that has changed since',
    [{ venue: 'Sala Blu' }, A_DAY_LATER],
    'Sala Verde',
  ],
  [
    'still tells of a new date after its place was corrected',
    [{ ...A_DAY_LATER, venue: 'Sala Bul' }, { venue: 'Sala Blu' }],
    'Sala Bul',
  ],
])('a held change %s', async (_case, edits, oldVenue) => {
  const event = await publish();
  const ada = await holder(event);
  await stack.moveClock(NIGHT);
  for (const edit of edits) {
    await editEvent(event, edit);
    await stack.advance(5 * MINUTE);
  }
  await stack.moveClock(MORNING);
  expect(bodies(await ada.pushes('event_changed')).sort()).toEqual([
    expect.stringContaining(
      `Fri 14 March, 18:00. ${oldVenue}, Torino → Sala Blu`,
    ),
    expect.stringContaining('→ Fri 14 March, 18:00–20:00. Sala Blu, Torino.'),
  ]);
});

test('no other kind waits', async () => {
  const paid = await publish({ price_cents: 500 });
  const full = await publish({ capacity: 1, starts_at: march(4, '02:00') });
  const other = await holder(full);
  const ada = await listener();
  await stack.moveClock(NIGHT);
  for (const step of [
    () => ok(ada.put(`/events/${full.id}/seat-request`)),
    () => other.cancel(),
    () => book(ada, full),
    () => book(ada, paid),
    () => stack.advance(15 * MINUTE),
    () => stack.moveClock(march(4, '00:00')),
    () => callOff(full),
  ]) {
    await step();
    await stack.catchUp();
  }
  expect(kinds(await ada.pushes())).toEqual([
    'seat_available',
    'ticket_booked',
    'ticket_released',
    'event_reminder',
    'event_cancelled',
  ]);
});

test('a new event waits for the morning, and is not pushed if it is cancelled by then', async () => {
  const ada = await listener();
  await stack.moveClock(NIGHT);
  const kept = await publish({ announce: true });
  const dropped = await publish({ announce: true });
  expect([(await ada.inbox()).length, await ada.pushes()]).toEqual([2, []]);
  await callOff(dropped);
  await stack.moveClock(MORNING);
  expect(await ada.pushes()).toMatchObject([{ data: { event_id: kept.id } }]);
});
