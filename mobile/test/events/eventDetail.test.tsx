import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { aCard } from '../membership/samples';
import { aUser, refusal, settle } from '../support/renderApp';
import { button, openEvents, press, shownCode } from './openEvents';
import { anEvent, aTicket, UNPAID } from './samples';

const BOOKING = 'POST /events/:id/tickets';

const openEvent = (event, options = {}) =>
  openEvents(`events/${event.id}`, { events: [event], ...options });

test('it gives the facts in the movement’s time, and shares a link to itself', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const event = anEvent({ price_cents: 1000, seats_left: 38 });
  await openEvent(event, { user: null });
  for (const fact of [
    'Friday 5 March',
    '18:30 – 20:30',
    'Sala Verde',
    'Torino, Piemonte',
    '38 of 1,200 seats left',
    'We hear three proposals.',
    '€10.00',
  ])
    expect(await screen.findByText(fact)).toBeOnTheScreen();

  await press('Share');
  expect(share.mock.calls[0][0].message).toContain(`/app/events/${event.id}`);
});

const members = { members_only: true };
const calledOff = { status: 'cancelled', cancel_reason: 'Flooded hall.' };

test.each([
  [
    'members only, to a visitor',
    members,
    { user: null },
    /need this year’s/,
    'Book',
  ],
  [
    'members only, with no card',
    members,
    {},
    /Join the movement/,
    'Join to book',
  ],
  [
    'members only, with a card',
    members,
    { card: aCard(2027) },
    /2027 card lets you/,
    'Book',
  ],
  [
    'members only, with last year’s card',
    members,
    { card: aCard(2026) },
    /2026 card has expired/,
    'Join to book',
  ],
  ['full', { seats_left: 0 }, {}, 'Event full', 'Tell me when a seat is free'],
  [
    'started',
    { starts_at: '2027-03-04T07:59:00Z' },
    {},
    /has started/,
    'See other events',
  ],
  [
    'ended',
    { starts_at: '2027-03-04T05:00:00Z' },
    {},
    'This event is over',
    'See other events',
  ],
  ['cancelled', calledOff, {}, 'Flooded hall.', 'See other events'],
  [
    'several days long',
    { ends_at: '2027-03-07T12:00:00Z' },
    {},
    'From 18:30 until Sun 7 March, 13:00',
    'Book',
  ],
  [
    'next year',
    { starts_at: '2028-01-10T10:00:00Z' },
    {},
    'Monday 10 January 2028',
    'Book',
  ],
  [
    'moved',
    { moved_from: anEvent({ venue: 'Old Hall' }) },
    {},
    'Was: Old Hall, Torino',
    'Book',
  ],
])('an event that is %s', async (_state, fields, options, text, action) => {
  await openEvent(anEvent(fields), options);
  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(await button(action)).toBeEnabled();
});

test('a revoked member is not invited to join', async () => {
  await openEvent(anEvent(members), {
    card: aCard(2027, { status: 'revoked' }),
  });
  await screen.findByText(/has been revoked/);
  expect(await button('Book')).toBeDisabled();
});

test('a cancelled event tells its holder of the refund', async () => {
  const event = anEvent({ ...calledOff, price_cents: 2500 });
  const lost = { status: 'refunded', release_cause: 'event_cancelled' };
  await openEvent(event, { tickets: [aTicket(event, lost)] });
  expect(
    await screen.findByText('€25.00 has been refunded.'),
  ).toBeOnTheScreen();
});

test('a double tap books once and opens the ticket, and Back finds the event booked', async () => {
  const event = anEvent();
  const ticket = aTicket(event);
  const tickets = [];
  const app = await openEvent(event, {
    tickets,
    replies: { [BOOKING]: () => (tickets[0] = ticket) },
  });
  const book = await button('Book');
  fireEvent.press(book);
  fireEvent.press(book);
  expect(await shownCode()).toBe(ticket.qr_token);
  expect(app.server.requestsTo(BOOKING)).toHaveLength(1);

  await press('Back');
  expect(await button('Show ticket')).toBeOnTheScreen();
});

test('a paid booking goes to Payment, and can be resumed while the seat is held', async () => {
  const event = anEvent({ price_cents: 1000 });
  const tickets = [];
  await openEvent(event, {
    tickets,
    replies: { [BOOKING]: () => (tickets[0] = aTicket(event, UNPAID)) },
  });
  await press('Book');
  await button('Pay €10.00');
  await press('Back');
  expect(await screen.findByText(/^Seat held for 14:/)).toBeOnTheScreen();
  await press('Pay now');
  expect(await button('Pay €10.00')).toBeOnTheScreen();
});

test('whoever loses the last seat can wait for the next, and stop waiting', async () => {
  const event = anEvent({ seats_left: 1 });
  const request = { asked: false };
  await openEvent(event, {
    replies: {
      [BOOKING]: () => {
        event.seats_left = 0;
        return refusal(409, { code: 'event_full', message: 'Event full' });
      },
      'GET /events/:id/seat-request': request,
      'PUT /events/:id/seat-request': () =>
        Object.assign(request, { asked: true }),
      'DELETE /events/:id/seat-request': () =>
        Object.assign(request, { asked: false }),
    },
  });
  await press('Book');
  await press('Tell me when a seat is free');
  expect(await screen.findByText(/^We’ll tell you/)).toBeOnTheScreen();
  await press('Stop waiting for a seat');
  expect(await button('Tell me when a seat is free')).toBeOnTheScreen();
});

test('someone waiting with event notifications off is warned, and can turn them on', async () => {
  const app = await openEvent(anEvent({ seats_left: 0 }), {
    user: aUser({ notif_prefs: { ...aUser().notif_prefs, events: false } }),
    replies: { 'GET /events/:id/seat-request': { asked: true } },
  });
  await press('Turn them on');
  await settle();
  expect(app.server.requestsTo('PATCH /me').at(-1).body).toEqual({
    notif_prefs: { events: true },
  });
  expect(screen.queryByText('Event notifications are off')).toBeNull();
});

test('a booking that answers after the person has left does not pull them back', async () => {
  const event = anEvent();
  let answer;
  await openEvent(event, {
    replies: { [BOOKING]: () => new Promise((resolve) => (answer = resolve)) },
  });
  await press('Book');
  await press('Back');
  answer(aTicket(event));
  await settle();
  expect(screen.queryByRole('heading', { name: 'Ticket' })).toBeNull();
});
