import { screen } from '@testing-library/react-native';
import { BackgroundTaskResult, registeredTasks } from 'expo-background-task';
import { system } from 'expo-notifications';
import { keychain } from 'expo-secure-store';
import { press } from '../accounts/steps';
import { anEvent, aTicket, twoHoursFrom } from '../events/samples';
import { aUser, moveAppTo, page, refusal } from '../support/renderApp';
import {
  aNotice,
  openPhone,
  overSocket,
  runBackgroundTask,
  scheduledTimes,
  shownTitles,
} from './phone';

const NOON = '2027-03-04T11:00:00Z';
const NIGHT = '2027-03-04T22:00:00Z';
const MORNING = '2027-03-05T07:00:00Z';

async function onDuty(options = {}) {
  system.permission = 'granted';
  const [notices, ticket] = [[], aTicket()];
  const app = await openPhone(null, { notices, tickets: [ticket], ...options });
  const add = (title, fields = {}) => {
    notices.unshift(aNotice({ title, ...fields }));
    return notices[0];
  };
  return { app, ticket, add };
}

test('a closed app learns of a move: it says so once, and mends its reminders and saved ticket', async () => {
  const { app, ticket, add } = await onDuty();
  Object.assign(ticket.event, twoHoursFrom('2027-03-08T19:00:00Z'), {
    venue: 'Sala Blu',
  });
  const { id } = add('New date', {
    kind: 'event_changed',
    data: { event_id: ticket.event_id },
  });
  expect(await runBackgroundTask(app, NOON)).toBe(BackgroundTaskResult.Success);
  await runBackgroundTask(app);

  expect(system.shown).toMatchObject([
    {
      content: {
        title: 'New date',
        data: { id, kind: 'event_changed', event_id: ticket.event_id },
      },
    },
  ]);
  expect(scheduledTimes()).toEqual(['03-07T17:00', '03-08T17:00']);
  expect([...system.scheduled.values()][0].content.body).toContain(
    'checked Thu 4 March, 12:00',
  );
  await app.goOffline();
  await app.restart(`tickets/${ticket.id}`);
  await screen.findByText(/Sala Blu/);
});

test('it leaves out what is old, read, already seen, a reminder, or on a topic now off', async () => {
  const user = aUser();
  const { app, add } = await onDuty({ user });
  add('Seen in the inbox');
  await press('Notifications');
  await screen.findByText('Seen in the inbox');
  await press('Back');
  await overSocket(app, add('Seen as a toast'));
  add('From before', { created_at: '2027-03-04T07:00:00.000Z' });
  add('Read elsewhere', { read_at: NOON });
  add('Reminder', { kind: 'event_reminder' });
  add('Turned off elsewhere', { topic: 'news' });
  add('First');
  add('Second');
  app.server.replies['GET /me'] = {
    ...user,
    notif_prefs: { ...user.notif_prefs, news: false },
  };
  await runBackgroundTask(app, NOON);
  add('Stale by now');
  await runBackgroundTask(app, '2027-03-09T11:00:00Z');
  expect(shownTitles()).toEqual(['First', 'Second']);
});

test.each([
  [true, ['Urgent']],
  [false, ['Urgent', 'Can wait']],
])(
  'with quiet hours %s, the night brings %j and the morning the rest',
  async (quiet_hours, atNight) => {
    const { app, add } = await onDuty({ user: aUser({ quiet_hours }) });
    add('Urgent', { quiet_hours: 'ignore' });
    add('Can wait');
    await runBackgroundTask(app, NIGHT);
    expect(shownTitles()).toEqual(atNight);
    await runBackgroundTask(app, MORNING);
    expect(shownTitles()).toEqual(['Urgent', 'Can wait']);
  },
);

test.each([
  ['valid', ['New place', 'Later still']],
  ['cancelled', []],
])(
  'of a night’s changes to a ticket now %s, the morning brings %j',
  async (status, expected) => {
    const { app, ticket, add } = await onDuty();
    const change = (title, data) =>
      add(title, {
        kind: 'event_changed',
        data: { ticket_id: ticket.id, ...data },
      });
    change('Later', { now_time: '19:00' });
    change('New place', { now_place: 'Sala Blu' });
    change('Later still', { now_time: '20:00' });
    ticket.status = status;
    await runBackgroundTask(app, MORNING);
    expect(shownTitles()).toEqual(expected);
  },
);

describe('an event change that a newer change partly supersedes', () => {
  const TIME_CHANGE = { was_time: '18:00', now_time: '19:00' };
  const PLACE_CHANGE = { was_place: 'Sala Rossa', now_place: 'Sala Blu' };

  async function showChanges(olderData, newerData, newerReadAt = null) {
    const { app, ticket, add } = await onDuty();
    ticket.event.title = 'Assembly';
    add('Older', {
      kind: 'event_changed',
      body: 'Older body',
      data: { ticket_id: ticket.id, ...olderData },
    });
    add('Newer', {
      kind: 'event_changed',
      body: 'Newer body',
      data: { ticket_id: ticket.id, ...newerData },
      read_at: newerReadAt,
    });
    await runBackgroundTask(app, MORNING);
  }

  const getShownBodies = () => system.shown.map(({ content }) => content.body);

  test('omits the time when the newer change sets another time', async () => {
    await showChanges(PLACE_CHANGE, TIME_CHANGE);

    expect(getShownBodies()).toEqual([
      'Assembly: Sala Rossa → Sala Blu',
      'Newer body',
    ]);
  });

  test('omits the place when the newer change sets another place', async () => {
    await showChanges(
      { ...TIME_CHANGE, ...PLACE_CHANGE },
      { was_place: 'Sala Blu', now_place: 'Sala Verde' },
    );

    expect(getShownBodies()).toEqual(['Assembly: 18:00 → 19:00', 'Newer body']);
  });

  test('is still shown when the newer change is already read', async () => {
    await showChanges(PLACE_CHANGE, TIME_CHANGE, MORNING);

    expect(getShownBodies()).toEqual(['Assembly: Sala Rossa → Sala Blu']);
  });
});

test('it follows the pages to the soonest ticket', async () => {
  const { app, ticket } = await onDuty();
  const later = aTicket(anEvent({ starts_at: '2027-03-20T10:00:00.000Z' }));
  app.server.replies['GET /me/tickets'] = ({ query }) =>
    query.cursor ? page([ticket]) : page([later], 'more');
  await runBackgroundTask(app);
  expect(scheduledTimes()).toHaveLength(4);
});

test.each([
  ['no signal', (app) => app.goOffline()],
  ['a locked keychain', () => (keychain.isLocked = true)],
])('with %s the reminders stand', async (_case, hinder) => {
  const { app } = await onDuty();
  await hinder(app);
  expect(await runBackgroundTask(app)).toBe(BackgroundTaskResult.Failed);
  expect([scheduledTimes().length, registeredTasks.size]).toEqual([2, 1]);
});

test('a session that was ended elsewhere takes the reminders with it', async () => {
  const { app, add } = await onDuty();
  add('Private');
  app.server.replies['GET /me'] = refusal(401);
  await runBackgroundTask(app, NOON);
  expect([scheduledTimes(), shownTitles(), registeredTasks.size]).toEqual([
    [],
    [],
    0,
  ]);
});

test.each([
  ['the system shows it', null, ['New in Piemonte']],
  ['it is left to the push, where there is one', 'token', []],
])(
  'if the socket brings a notice behind another app, %s',
  async (_case, token, expected) => {
    system.token = token;
    const { app } = await onDuty();
    await moveAppTo('background');
    await overSocket(app, aNotice());
    expect(shownTitles()).toEqual(expected);
    expect(screen.queryByText('New in Piemonte')).toBeNull();
  },
);
