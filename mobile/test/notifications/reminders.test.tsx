import { DAY, HOUR, SECOND } from '@arengo/contract/time';
import { registeredTasks } from 'expo-background-task';
import { system } from 'expo-notifications';
import Toast from 'react-native-toast-message';
import { offlineCache } from '../../src/api/offlineCache';
import { press } from '../accounts/steps';
import { shownCode } from '../events/openEvents';
import {
  anEvent,
  aTicket,
  GIVEN_BACK,
  NOW,
  twoHoursFrom,
} from '../events/samples';
import {
  moveAppTo,
  refusal,
  returnToForeground,
  settle,
} from '../support/renderApp';
import {
  aNotice,
  happen,
  openPhone,
  overSocket,
  scheduledTimes,
} from './phone';

const USUAL = ['03-04T17:00', '03-05T15:30'];
const toasts = jest.spyOn(Toast, 'show');
const nextScheduled = () => [...system.scheduled.values()][0];

async function holding(options = {}) {
  system.permission = 'granted';
  const ticket = aTicket();
  const reminder = aNotice({
    kind: 'event_reminder',
    data: { ticket_id: ticket.id, reminder_at: '2027-03-04T17:00:00.000Z' },
  });
  const notices = [];
  const app = await openPhone(options.path, {
    tickets: [ticket],
    notices,
    ...options,
  });
  return { app, ticket, reminder, notices };
}

test('the phone schedules by the server’s clock, and says when it last checked', async () => {
  await holding();
  expect(scheduledTimes()).toEqual(USUAL);
  const { content, trigger } = nextScheduled();
  expect(content).toMatchObject({
    title: 'Reminder',
    body: 'Town meeting, Fri 5 March, 18:30. Sala Verde, Torino. Last checked Thu 4 March, 09:00.',
  });
  expect(trigger.channelId).toBe('events');
  expect(Math.round((trigger.date - Date.now()) / HOUR)).toBe(9);
});

test('it hands them over when the server can push, and takes them back when it can’t', async () => {
  const { app } = await holding();
  expect(registeredTasks.size).toBe(1);
  await happen(() => system.changeToken('abc'));
  expect([scheduledTimes(), registeredTasks.size]).toEqual([[], 0]);

  app.server.replies['GET /me/notifications/status'] = {
    unread: 0,
    reminder_owner: 'phone',
  };
  await happen(returnToForeground);
  expect([scheduledTimes(), registeredTasks.size]).toEqual([USUAL, 1]);
});

test('only the nearest 60 are scheduled, and one that has passed takes no place', async () => {
  const tickets = Array.from({ length: 35 }, (_, day) =>
    aTicket(
      anEvent({
        starts_at: new Date(
          Date.parse(NOW) + day * DAY + 9 * HOUR,
        ).toISOString(),
      }),
    ),
  ).reverse();
  await holding({ tickets });
  const times = scheduledTimes();
  expect([times.length, times[0], times.at(-1)]).toEqual([
    60,
    '03-04T15:00',
    '04-02T16:00',
  ]);
});

test('they move with the event as soon as its notice arrives', async () => {
  const { app, ticket } = await holding();
  Object.assign(ticket.event, twoHoursFrom('2027-03-08T19:00:00Z'), {
    venue: 'Sala Blu',
  });
  await overSocket(app, aNotice({ kind: 'event_changed' }));
  expect(scheduledTimes()).toEqual(['03-07T17:00', '03-08T17:00']);
  expect(nextScheduled().content.body).toContain(
    'Mon 8 March, 20:00. Sala Blu',
  );
});

test.each([
  ['is given back', GIVEN_BACK, []],
  ['is checked in', { status: 'checked_in' }, []],
  ['gets reminders of its own', { reminders: ['half_hour'] }, ['03-05T17:00']],
])('a sync follows a ticket that %s', async (_case, change, expected) => {
  const { ticket } = await holding();
  Object.assign(ticket, change);
  await happen(returnToForeground);
  expect(scheduledTimes()).toEqual(expected);
});

test('they go when the topic is turned off, and return with it', async () => {
  await holding({ path: 'settings/notifications' });
  await press(/^Events/, 'switch');
  await press('Turn them all off');
  expect(scheduledTimes()).toEqual([]);
  await press(/^Events/, 'switch');
  expect(scheduledTimes()).toEqual(USUAL);
});

test('a launch with no signal keeps them, and claims no later check', async () => {
  const { app } = await holding();
  await app.goOffline();
  const { now } = Date;
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => now() + 3 * HOUR);
  await app.restart();
  await settle();
  clock.mockRestore();
  expect(scheduledTimes()).toEqual(USUAL);
  expect(nextScheduled().content.body).toContain('checked Thu 4 March, 09:00');
});

test('so does one that can’t read the tickets', async () => {
  const { app } = await holding();
  await offlineCache.clear();
  app.server.replies['GET /me/tickets'] = refusal(500);
  await app.restart();
  await settle();
  expect(scheduledTimes()).toEqual(USUAL);
});

test('a sync neither drops one that the system is late with, nor repeats it once shown', async () => {
  const { app } = await holding();
  app.server.now = Date.parse('2027-03-04T17:00:00Z') + 90 * SECOND;
  await happen(returnToForeground);
  expect(scheduledTimes()).toEqual(USUAL);

  await moveAppTo('background');
  await system.deliver(nextScheduled());
  await happen(returnToForeground);
  expect(scheduledTimes()).toEqual(USUAL.slice(1));
});

test('the phone’s reminder and the inbox’s copy of it make one toast', async () => {
  const { app, reminder } = await holding();
  await happen(() => system.deliver(nextScheduled()));
  await overSocket(app, reminder);
  expect(toasts).toHaveBeenCalledTimes(1);
});

test('if the inbox’s copy shows first, the phone withdraws its own', async () => {
  const { app, reminder } = await holding();
  await overSocket(app, reminder);
  expect(scheduledTimes()).toEqual(USUAL.slice(1));
});

test('a tap on the phone’s reminder opens the ticket, and reads the inbox’s copy', async () => {
  const { ticket, reminder, notices } = await holding();
  notices.push(reminder);
  await happen(() => system.tap(nextScheduled()));
  expect(await shownCode()).toBe(ticket.qr_token);
  expect(reminder.read_at).not.toBeNull();
});
