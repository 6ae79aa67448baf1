import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { refusal, returnToForeground } from '../support/renderApp';
import { button, openEvents, press, shownCode } from './openEvents';
import { anEvent, aTicket, GIVEN_BACK, UNPAID } from './samples';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const CANCELLING = 'POST /tickets/:id/cancel';
const REMINDING = 'PUT /tickets/:id/reminders';
const dinner = (fields = {}) => anEvent({ price_cents: 2500, ...fields });

const openTicket = (ticket, replies = {}) =>
  openEvents(`tickets/${ticket.id}`, { tickets: [ticket], replies });

test('it shows the code, the holder, the status and a short reference', async () => {
  const ticket = aTicket(anEvent(), {
    id: '7d1f0c52-3f0a-4c53-9a53-000000a1b2c3',
  });
  await openTicket(ticket);
  expect(await shownCode()).toBe(ticket.qr_token);
  for (const text of ['Town meeting', 'Giulia Ferraro', 'Valid', 'Ref. A1B2C3'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('it notices its own check-in, and can then no longer be cancelled', async () => {
  const ticket = aTicket();
  await openTicket(ticket);
  await button('Cancel ticket');
  Object.assign(ticket, {
    status: 'checked_in',
    checked_in_at: '2027-03-04T07:59:00Z',
  });
  expect(
    await screen.findByText('Checked in today at 08:59'),
  ).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Cancel ticket')).toBeNull();
});

test('once the event has started it still admits, but can’t be cancelled', async () => {
  await openTicket(aTicket(anEvent({ starts_at: '2027-03-04T07:59:00Z' })));
  await screen.findByText('Today 08:59');
  await shownCode();
  expect(screen.queryByText('Cancel ticket')).toBeNull();
});

test.each([
  ['unpaid', aTicket(dinner(), UNPAID), [/^Seat held for 14:/, 'Pay now']],
  [
    'past its hold',
    aTicket(dinner(), {
      ...UNPAID,
      status: 'cancelled',
      release_cause: 'hold_expired',
    }),
    ['Time ran out', 'Book again'],
  ],
  [
    'given back',
    aTicket(dinner(), GIVEN_BACK),
    ['Cancelled', 'Your refund of €25.00 is on its way.'],
  ],
  [
    'for a cancelled event',
    aTicket(dinner({ status: 'cancelled', cancel_reason: 'Flooded hall.' }), {
      status: 'refunded',
      release_cause: 'event_cancelled',
    }),
    [
      'Event cancelled',
      'Flooded hall.',
      'Refunded',
      '€25.00 has been refunded.',
    ],
  ],
  [
    'lost with a membership',
    aTicket(anEvent(), {
      status: 'cancelled',
      release_cause: 'membership_revoked',
    }),
    [/membership was revoked/],
  ],
])(
  'a ticket that is %s says so in place of its code',
  async (_state, ticket, texts) => {
    await openTicket(ticket);
    for (const text of texts)
      expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Entry QR code')).toBeNull();
  },
);

test('a hold ends by the server’s clock, before the server has swept it', async () => {
  const app = await openTicket(aTicket(dinner(), UNPAID));
  await button('Pay now');
  app.server.now = '2027-03-04T08:15:01Z';
  await returnToForeground();
  expect(await screen.findByText('Time ran out')).toBeOnTheScreen();
  expect(screen.queryByText(/Pay now|refund/)).toBeNull();
});

test('a moved event shows what was booked beside what holds now', async () => {
  const moved_from = anEvent({ starts_at: '2027-03-05T17:00:00Z' });
  await openTicket(aTicket(anEvent({ moved_from })));
  for (const text of [
    'Changed',
    'Was: Fri 5 March, 18:00–20:00',
    'Now: Fri 5 March, 18:30–20:30',
  ])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('cancelling asks first, names the refund, shows a failure, and follows the money', async () => {
  const ticket = aTicket(dinner({ price_cents: 3000 }), { price_cents: 2500 });
  const app = await openTicket(ticket, {
    [CANCELLING]: refusal(500, { message: 'We are mending it.' }),
  });
  await press('Cancel ticket');
  expect(screen.getByText('You get €25.00 back')).toBeOnTheScreen();
  await press('Keep my ticket');
  expect(app.server.requestsTo(CANCELLING)).toEqual([]);

  await press('Cancel ticket');
  await press('Yes, cancel it');
  await screen.findByText('We are mending it.');
  app.server.replies[CANCELLING] = () => Object.assign(ticket, GIVEN_BACK);
  await press('Yes, cancel it');
  await screen.findByText('Your refund of €25.00 is on its way.');
  ticket.status = 'refunded';
  expect(
    await screen.findByText('€25.00 has been refunded.'),
  ).toBeOnTheScreen();
});

test('cancelling an unpaid ticket promises no refund', async () => {
  await openTicket(aTicket(dinner(), UNPAID));
  await press('Cancel ticket');
  expect(screen.getByText('Nothing to refund')).toBeOnTheScreen();
});

test('Remind me starts from the usual reminders, and keeps the choice through a failure', async () => {
  const ticket = aTicket();
  const app = await openTicket(ticket, {
    [REMINDING]: refusal(500, { message: 'We are mending it.' }),
  });
  await press('Remind me');
  const choice = (name) => screen.getByRole('checkbox', { name });
  expect(choice(/A week before/)).toBeDisabled();
  expect(choice(/Thu 4 March, 18:00/)).toBeChecked();
  expect(choice(/Fri 5 March, 16:30/)).toBeChecked();

  await press(/2 hours before/, 'checkbox');
  await press(/30 minutes before/, 'checkbox');
  await press('Save');
  await screen.findByText('We are mending it.');
  app.server.replies[REMINDING] = ({ body }) => Object.assign(ticket, body);
  await press('Save');
  await screen.findByText('Reminders saved');
  expect(ticket.reminders).toEqual(['evening_before', 'half_hour']);

  await press('Remind me');
  expect(choice(/30 minutes before/)).toBeChecked();
});

test('someone else’s ticket is not available', async () => {
  await openEvents(`tickets/${aTicket().id}`);
  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
