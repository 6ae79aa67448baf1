import { screen, userEvent } from '@testing-library/react-native';
import { aUser, page, refusal, settle } from '../support/renderApp';
import { button, openEvents, press, shownCode } from './openEvents';
import { anEvent, aTicket, GIVEN_BACK, UNPAID } from './samples';

const on = (day: string, title: string, fields = {}) =>
  anEvent({ title, starts_at: `${day}:00:00Z`, ...fields });

const textsMatching = (pattern: RegExp) =>
  screen.getAllByText(pattern).map((text) => text.props.children);

test('events fall under headings by the movement’s calendar, whose week ends on Sunday', async () => {
  const events = [
    on('2027-03-04T19', 'Event A'),
    on('2027-03-07T22', 'Event B'),
    on('2027-03-07T23', 'Event C'),
    on('2027-03-31T22', 'Event D'),
    on('2028-03-10T10', 'Event E'),
  ];
  await openEvents('events', { events, user: null });
  expect(await button(/Event C/)).toHaveTextContent(/Mar8.*Mon 00:00 · Torino/);
  expect(textsMatching(/^Event .$|Today|week|March|April/)).toEqual([
    ...['Today', 'Event A', 'This week', 'Event B'],
    ...['Later in March', 'Event C', 'April', 'Event D'],
    ...['March 2028', 'Event E'],
  ]);
});

test('each card carries the badges that matter to this person', async () => {
  const moved_from = anEvent({ venue: 'Old Hall' });
  const cases = [
    [{}, null, 'Free'],
    [
      { members_only: true, price_cents: 1000, seats_left: 38 },
      null,
      'Members€10.0038 seats left',
    ],
    [{ seats_left: 1 }, null, 'Free1 seat left'],
    [{ seats_left: 0 }, null, 'Full'],
    [{ seats_left: 0 }, {}, 'Booked'],
    [{ price_cents: 1000 }, UNPAID, 'Awaiting payment'],
    [{}, GIVEN_BACK, 'Free'],
    [{ moved_from }, null, 'ChangedFree'],
    [{ moved_from }, {}, 'BookedChanged'],
    [{ moved_from }, { event: anEvent() }, 'Booked'],
    [{ moved_from, status: 'cancelled' }, null, 'Cancelled'],
    [{ starts_at: '2027-03-04T07:30:00Z' }, null, 'Started'],
  ];
  // A list draws only its first ten rows until it is laid out.
  for (const batch of [cases.slice(0, 6), cases.slice(6)]) {
    const events = batch.map(([fields]) => anEvent(fields));
    events.forEach((event) => (event.title = event.id));
    const tickets = batch.flatMap(([, ticket], index) =>
      ticket ? aTicket(events[index], ticket) : [],
    );
    await openEvents('events', { events, tickets });
    await settle();
    for (const [index, [, , badges]] of batch.entries())
      expect(await button(new RegExp(events[index].id))).toHaveTextContent(
        new RegExp(`Torino${badges}$`),
      );
  }
});

test('filters reach the server together, and an empty result offers to clear them', async () => {
  const app = await openEvents('events', {
    replies: {
      'GET /events': ({ query }) => page(query.region ? [] : [anEvent()]),
    },
  });
  for (const [shown, choice] of [
    ['All types', 'Rally'],
    ['All regions', 'Calabria'],
  ]) {
    await userEvent.press(await screen.findByText(shown));
    await userEvent.press(await screen.findByText(choice));
  }
  await screen.findByText('No events match');
  expect(app.server.requestsTo('GET /events').at(-1).query).toEqual({
    type: 'rally',
    region: 'Calabria',
  });

  await press('Show all events');
  expect(await screen.findByText('Town meeting')).toBeOnTheScreen();
  expect(screen.getByText('All regions')).toBeOnTheScreen();
});

test('a list that fails to load can be retried', async () => {
  const app = await openEvents('events', {
    replies: { 'GET /events': refusal(500, { message: 'We are mending it.' }) },
  });
  await screen.findByText('We are mending it.');
  app.server.replies['GET /events'] = page([]);
  await press('Retry');
  expect(await screen.findByText('Nothing planned yet')).toBeOnTheScreen();
});

test('My tickets keeps a cancelled event among the coming ones, then given-back and past tickets', async () => {
  const tickets = [
    aTicket(on('2027-04-01T10', 'Event C')),
    aTicket(on('2027-03-20T10', 'Event B', { status: 'cancelled' }), {
      status: 'cancelled',
      release_cause: 'event_cancelled',
    }),
    aTicket(on('2027-03-10T10', 'Event D'), GIVEN_BACK),
    aTicket(on('2027-03-04T07', 'Event A')),
    aTicket(on('2027-02-10T10', 'Event E'), { status: 'checked_in' }),
    aTicket(on('2026-02-10T10', 'Event F')),
  ];
  await openEvents('events', { tickets });
  await press('My tickets', 'tab');
  expect(await button(/Event B/)).toHaveTextContent(/Event cancelled$/);
  expect(await button(/Event F/)).toHaveTextContent(/2026.*Event over$/);
  expect(textsMatching(/^(Event .|Coming up|Past)$/)).toEqual([
    ...['Coming up', 'Event A', 'Event B', 'Event C', 'Event D'],
    ...['Past', 'Event E', 'Event F'],
  ]);
});

test('My tickets invites a visitor to sign in, and a newcomer to find an event', async () => {
  await openEvents('events?view=tickets', { user: null });
  expect(await button('Sign in')).toBeOnTheScreen();

  await openEvents('events?view=tickets', { events: [anEvent()] });
  await press('Find an event');
  expect(screen.getByRole('tab', { name: 'Upcoming' })).toBeSelected();
});

test('Home leads to the soonest ticket that admits', async () => {
  const next = aTicket(anEvent());
  const tickets = [
    aTicket(on('2027-04-01T10', 'Later')),
    next,
    aTicket(on('2027-03-04T19', 'Unpaid'), UNPAID),
    aTicket(on('2027-03-04T18', 'Given back'), GIVEN_BACK),
    aTicket(on('2027-03-01T10', 'Over')),
  ];
  await openEvents('home', { tickets });
  await press(/Your next event · tomorrow 18:30/);
  expect(await shownCode()).toBe(next.qr_token);
});

test('the list speaks Italian', async () => {
  await openEvents('events', {
    user: aUser({ language: 'it' }),
    locale: 'it-IT',
    events: [on('2027-04-03T08', 'Cena', { price_cents: 2500, seats_left: 3 })],
  });
  expect(await button(/Cena/)).toHaveTextContent(
    /Incontro localeCenaSab 10:00 · Torino25,00\s€3 posti liberi/,
  );
  expect(screen.getByText('Aprile')).toBeOnTheScreen();
});
