import { screen } from '@testing-library/react-native';
import { page, settle } from '../support/renderApp';
import { button, openEvents, press, shownCode } from './openEvents';
import { anEvent, aTicket, GIVEN_BACK } from './samples';

async function restartOffline(app, path: string) {
  await settle();
  await app.goOffline();
  await app.restart(path);
}

test('a ticket that was never opened, on the list’s second page, opens after a restart', async () => {
  const later = aTicket(
    anEvent({ title: 'Later', starts_at: '2027-05-01T10:00:00Z' }),
  );
  const soonest = aTicket();
  const app = await openEvents('home', {
    replies: {
      'GET /me/tickets': ({ query }) =>
        query.cursor ? page([soonest]) : page([later], 'more'),
    },
  });
  await screen.findByText('Town meeting');

  await restartOffline(app, `tickets/${soonest.id}`);
  expect(await shownCode()).toBe(soonest.qr_token);
  expect(
    await screen.findByText(/^Offline · saved today at 09:0/),
  ).toBeOnTheScreen();
  expect(await button('Cancel ticket')).toBeDisabled();
  expect(screen.getByText(/These need a connection/)).toBeOnTheScreen();
});

/** The reply to a write, after which the signal is gone. */
function lastWords(app, reply) {
  return () => {
    app.server.setReachable(false);
    return reply;
  };
}

test('a ticket is kept even if the signal goes right after booking', async () => {
  const event = anEvent();
  const ticket = aTicket(event);
  const app = await openEvents(`events/${event.id}`, { events: [event] });
  app.server.replies['POST /events/:id/tickets'] = lastWords(app, ticket);
  await press('Book');
  await shownCode();

  await restartOffline(app, 'home');
  await press(/Your next event/);
  expect(await shownCode()).toBe(ticket.qr_token);
});

test('a cancelled ticket does not come back as valid', async () => {
  const ticket = aTicket();
  const app = await openEvents(`tickets/${ticket.id}`, { tickets: [ticket] });
  app.server.replies['POST /tickets/:id/cancel'] = lastWords(app, {
    ...ticket,
    ...GIVEN_BACK,
  });
  await press('Cancel ticket');
  await press('Yes, cancel it');
  await screen.findByText('Ticket cancelled');

  await restartOffline(app, `tickets/${ticket.id}`);
  expect(await screen.findByText('Ticket cancelled')).toBeOnTheScreen();
});

test('a saved list drops what has ended, and opens the rest with booking disabled', async () => {
  const over = anEvent({
    title: 'Breakfast',
    starts_at: '2027-03-04T05:00:00Z',
  });
  const app = await openEvents('events', { events: [over, anEvent()] });
  await screen.findByText('Town meeting');

  await restartOffline(app, 'events');
  await screen.findByText('Town meeting');
  expect(screen.queryByText('Breakfast')).toBeNull();
  await press(/Town meeting/);
  expect(await screen.findByText('We hear three proposals.')).toBeOnTheScreen();
  expect(
    await screen.findByText(/^Offline · saved today at 09:0/),
  ).toBeOnTheScreen();
  expect(await button('Book')).toBeDisabled();
});
