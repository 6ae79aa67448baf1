import { MINUTE } from '@arengo/contract/time';
import { remindHoldersSweep } from '@arengo/server/eventNotices/remindHolders';
import { callOff, editEvent, twoHoursFrom } from '@arengo/test/events';
import { ok } from '@arengo/test/vitest';
import { expect, test } from 'vitest';
import { bodies, march, marchStack } from './march';

const { stack, publish, holder } = marchStack();

const ALL = ['week_before', 'evening_before', 'two_hours', 'half_hour'];
const [WEEK, EVENING, TWO_HOURS, HALF_HOUR] = [
  march(6, '18:00'),
  march(12, '18:00'),
  march(13, '16:00'),
  march(13, '17:30'),
];
const EACH = [WEEK, EVENING, TWO_HOURS, HALF_HOUR];

/** Stops the clock before and at each instant, and gives one entry for each push, by where it came. */
async function remindedAt(person, instants: string[]) {
  const arrivals = [];
  let seen = (await person.pushes('event_reminder')).length;
  for (const stop of instants.flatMap((at) => [
    Date.parse(at) - 5 * MINUTE,
    at,
  ])) {
    await stack.moveClock(stop);
    const pushes = await person.pushes('event_reminder');
    arrivals.push(...pushes.slice(seen).map(() => stop));
    seen = pushes.length;
  }
  return arrivals;
}
const chooseFor = (ada, reminders) =>
  ok(ada.put(`/tickets/${ada.ticket.id}/reminders`, { reminders }));

test('by default they come the evening before and two hours before', async () => {
  const ada = await holder(await publish());
  expect(await remindedAt(ada, EACH)).toEqual([EVENING, TWO_HOURS]);
  expect((await ada.inbox())[0]).toMatchObject({
    body: 'Town meeting, Thu 13 March, 18:00. Sala Verde, Torino.',
    data: {
      ticket_id: ada.ticket.id,
      reminder_at: new Date(TWO_HOURS).toISOString(),
    },
  });
});

test('usual reminders apply to tickets already booked', async () => {
  const ada = await holder(await publish());
  await chooseFor(ada, []);
  await chooseFor(ada, null);
  await ada.prefer({ usual_reminders: ALL });
  expect(await remindedAt(ada, EACH)).toEqual(EACH);
});

test.each([
  [
    ['half_hour', 'week_before', 'half_hour'],
    [WEEK, HALF_HOUR],
  ],
  [[], []],
])(
  'a ticket’s own choice %j replaces the usual ones',
  async (choice, expected) => {
    const ada = await holder(await publish());
    await chooseFor(ada, choice);
    expect(await remindedAt(ada, EACH)).toEqual(expected);
  },
);

test('one whose time had passed at booking, or when it was chosen, is skipped', async () => {
  const event = await publish();
  await stack.moveClock(march(12, '19:00'));
  const ada = await holder(event);
  await chooseFor(ada, ['evening_before']);
  await stack.moveClock(march(13, '16:30'));
  await chooseFor(ada, ALL);
  expect(await ada.inbox('event_reminder')).toEqual([]);
  expect(await remindedAt(ada, [HALF_HOUR])).toEqual([HALF_HOUR]);
});

test('after downtime only the latest is sent, and after the start none', async () => {
  const ada = await holder(await publish(), { usual_reminders: ALL });
  const tooLate = await holder(
    await publish({ starts_at: march(13, '16:30') }),
  );
  await stack.moveClock(march(13, '17:00'));
  expect(await ada.inbox('event_reminder')).toHaveLength(1);
  expect(await tooLate.inbox('event_reminder')).toEqual([]);
});

test('a push that the gateway held up is dropped once a later reminder is due', async () => {
  const ada = await holder(await publish());
  stack.standIns.push.faults.queueIsFull = true;
  await stack.moveClock(EVENING);
  stack.clock.moveTo(new Date(TWO_HOURS));
  stack.standIns.push.reset();
  await stack.advance(10 * MINUTE);
  expect(await ada.pushes('event_reminder')).toHaveLength(1);
});

test('a push that the gateway held up is dropped once its place is wrong', async () => {
  const event = await publish();
  const ada = await holder(event);
  stack.standIns.push.faults.queueIsFull = true;
  await stack.moveClock(EVENING);
  await editEvent(event, { venue: 'Sala Blu' });
  stack.standIns.push.reset();
  await stack.advance(10 * MINUTE);
  expect(await ada.pushes('event_reminder')).toEqual([]);
  expect(await ada.pushes('event_changed')).toHaveLength(1);
});

test('a postponed event reminds again, at its new times only', async () => {
  const event = await publish();
  const ada = await holder(event);
  expect(await remindedAt(ada, [EVENING])).toEqual([EVENING]);
  await editEvent(event, twoHoursFrom(march(20, '11:00')));
  const anew = [march(19, '18:00'), march(20, '09:00')];
  expect(await remindedAt(ada, [TWO_HOURS, ...anew])).toEqual(anew);
  expect((await ada.inbox())[0].body).toContain('Thu 20 March, 11:00');
});

test('an event brought forward skips the reminders that it jumped over', async () => {
  const event = await publish();
  const ada = await holder(event);
  await stack.moveClock(march(5, '09:00'));
  await editEvent(event, twoHoursFrom(march(5, '20:00')));
  expect(await remindedAt(ada, [march(5, '18:00'), ...EACH])).toEqual([
    march(5, '18:00'),
  ]);
});

test('a reminder waits out a mistaken edit, and is neither wrong nor lost', async () => {
  const event = await publish();
  const ada = await holder(event);
  await stack.moveClock(march(12, '17:59'));
  await editEvent(event, twoHoursFrom(march(13, '08:00')));
  await stack.moveClock(EVENING);
  await editEvent(event, twoHoursFrom(event.starts_at));
  await stack.advance(2 * MINUTE);
  expect(bodies(await ada.inbox('event_reminder'))).toEqual([
    expect.stringContaining('18:00'),
  ]);
});

test.each([
  ['the event is cancelled', (_ada, event) => callOff(event)],
  ['the ticket is cancelled', (ada) => ada.cancel()],
  [
    'the holder has checked in',
    (ada) =>
      stack.query`update tickets set status = 'checked_in' where id = ${ada.ticket.id}`,
  ],
])('none is sent once %s', async (_case, meanwhile) => {
  const event = await publish();
  await holder(event);
  const ada = await holder(event);
  await meanwhile(ada, event);
  expect(await remindedAt(ada, [EVENING, TWO_HOURS])).toEqual([]);
});

test('several workers at once leave one inbox entry', async () => {
  const ada = await holder(await publish());
  const workerAt = (lateBy: number) => ({
    ...stack.context,
    clock: { now: () => new Date(Date.parse(EVENING) + lateBy) },
  });
  stack.clock.moveTo(new Date(EVENING));
  await Promise.all(
    [1, 2, 3, 4].map((lateBy) => remindHoldersSweep.run(workerAt(lateBy))),
  );
  await stack.advance(MINUTE);
  expect(await ada.inbox('event_reminder')).toHaveLength(1);
});
