import { screen } from '@testing-library/react-native';
import { system } from 'expo-notifications';
import Toast from 'react-native-toast-message';
import { bodiesSent, press } from '../accounts/steps';
import { button } from '../events/openEvents';
import { anEvent, aTicket } from '../events/samples';
import { page, refusal } from '../support/renderApp';
import {
  aNotice,
  happen,
  openPhone,
  overSocket,
  pushOf,
  socketOf,
} from './phone';

const toasts = jest.spyOn(Toast, 'show');

test('the bell counts the unread, and a notice opens its event and becomes read', async () => {
  const event = anEvent();
  const notices = [
    aNotice({ data: { event_id: event.id } }),
    aNotice({ title: 'Monday’s', created_at: '2027-03-01T10:00:00.000Z' }),
    aNotice({
      title: 'Old',
      created_at: '2027-02-10T10:00:00.000Z',
      read_at: '2027-02-11T10:00:00.000Z',
    }),
  ];
  await openPhone(null, { notices, events: [event] });
  await press('Notifications, 2 unread');
  for (const text of ['Today', '09:05', 'Earlier', 'Mon', '10 Feb'])
    expect(await screen.findByText(text)).toBeOnTheScreen();

  await press(/^Unread. New in Piemonte/);
  await screen.findByText('We hear three proposals.');
  await press('Back');
  await button(/^New in Piemonte/);
  await press('Back');
  await button('Notifications, 1 unread');
});

test('Mark all as read spares one that the list has not shown', async () => {
  const notices = [aNotice()];
  const app = await openPhone('notifications', { notices });
  await button(/^Unread/);
  notices.unshift(
    aNotice({ title: 'Later', created_at: '2027-03-04T08:06:00.000Z' }),
  );
  await press('Mark all as read');
  await button(/^Unread. Later/);
  await button(/^New in Piemonte/);
  expect(bodiesSent(app, 'POST /me/notifications/read')).toEqual([
    { until: '2027-03-04T08:05:00.000Z' },
  ]);
});

test('a change shows the old struck out beside the new, and says so aloud', async () => {
  const change = aNotice({
    kind: 'event_changed',
    body: 'A → B tour: Fri 5 March, 18:00 → 18:30. Sala Verde → Sala Blu. Still valid.',
    data: {
      was_time: '18:00',
      now_time: '18:30',
      was_place: 'Sala Verde',
      now_place: 'Sala Blu',
    },
  });
  await openPhone('notifications', { notices: [change] });
  await button(
    /A → B tour: Fri 5 March, was 18:00, now 18:30. was Sala Verde, now Sala Blu. Still valid.$/,
  );
  for (const old of ['18:00', 'Sala Verde'])
    expect(screen.getByText(old)).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  expect(screen.getByText('18:30')).not.toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

test('the inbox pages', async () => {
  const pages = {
    first: page([aNotice()], 'next'),
    next: page([aNotice({ title: 'Second page' })]),
  };
  await openPhone('notifications', {
    replies: {
      'GET /me/notifications': ({ query }) => pages[query.cursor ?? 'first'],
    },
  });
  await press('Load more');
  await screen.findByText('Second page');
  expect(screen.getByText('New in Piemonte')).toBeOnTheScreen();
});

test('it can be read after a restart with no signal, though it was never opened', async () => {
  const app = await openPhone(null, { notices: [aNotice()] });
  await app.goOffline();
  await app.restart();
  await press('Notifications, 1 unread');
  expect(await screen.findByText('Open day in Cuneo.')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(await button('Mark all as read')).toBeDisabled();
});

test('a failure offers Retry, and an empty inbox the next step', async () => {
  const app = await openPhone('notifications', {
    replies: { 'GET /me/notifications': refusal(500) },
  });
  app.server.replies['GET /me/notifications'] = page([]);
  await press('Retry');
  await press('Find an event');
  await screen.findByText('Nothing planned yet');
});

describe('with the app open', () => {
  const roads = {
    socket: overSocket,
    push: (_app, notice) => happen(() => system.deliver(pushOf(notice))),
  };

  test.each([
    ['socket', 'push'],
    ['push', 'socket'],
  ])(
    'a notice by %s refreshes the ticket and makes one toast, though it comes by %s too',
    async (first, second) => {
      const ticket = aTicket();
      const app = await openPhone(`tickets/${ticket.id}`, {
        tickets: [ticket],
      });
      await screen.findByText(/Sala Verde/);

      ticket.event.venue = 'Sala Blu';
      const notice = aNotice({ kind: 'event_changed', title: 'New place' });
      await roads[first](app, notice);
      expect(screen.getByText('New place')).toBeOnTheScreen();
      expect(screen.getByText(/Sala Blu/)).toBeOnTheScreen();

      await roads[second](app, notice);
      await app.restart();
      await roads.push(app, notice);
      expect(toasts).toHaveBeenCalledTimes(1);
      expect(system.shown).toEqual([]);
    },
  );

  test('no toast covers the ticket that was just booked, or follows it', async () => {
    const ticket = aTicket();
    const app = await openPhone(`tickets/${ticket.id}`, { tickets: [ticket] });
    const booked = aNotice({
      kind: 'ticket_booked',
      data: { ticket_id: ticket.id },
    });
    await overSocket(app, booked);
    await overSocket(
      app,
      aNotice({
        kind: 'ticket_booked',
        title: 'Another',
        data: { ticket_id: 'other' },
      }),
    );
    await press('Back');
    await roads.push(app, booked);
    expect(toasts.mock.calls).toMatchObject([[{ text1: 'Another' }]]);
  });

  test('a toast opens what it is about', async () => {
    const event = anEvent();
    const app = await openPhone(null, { events: [event] });
    await overSocket(app, aNotice({ data: { event_id: event.id } }));
    await press(/New in Piemonte/);
    await screen.findByText('We hear three proposals.');
  });

  test('what came while the socket was down shows once it is back', async () => {
    const notices = [];
    const app = await openPhone(null, { notices });
    notices.push(aNotice());
    await happen(() => socketOf(app).onReady());
    await button('Notifications, 1 unread');
  });
});
