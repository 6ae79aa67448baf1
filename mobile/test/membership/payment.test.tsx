import { screen, waitFor } from '@testing-library/react-native';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { localPayments } from '../../../dev/app/localPayments';
import {
  aMovement,
  aUser,
  page,
  refusal,
  renderApp,
} from '../support/renderApp';
import { aCard, aPayment, NO_CARD_YET, press, UNPAID } from './samples';

const WAITING = 'Waiting for confirmation';
const FAILED = 'The payment didn’t go through';

const openPayment = (replies = {}, options = {}) =>
  renderApp({
    user: aUser(),
    path: `pay/membership/${UNPAID.id}`,
    now: '2027-06-01T10:00:00Z',
    replies: {
      ...NO_CARD_YET,
      'POST /payments': aPayment(),
      'GET /payments/:id': aPayment(),
      ...replies,
    },
    ...options,
  });

const confirm = ({ server }) =>
  Object.assign(server.replies, {
    'GET /payments/:id': aPayment({ status: 'succeeded' }),
    'GET /me/open-payments': page([]),
    'GET /me/card': { card: aCard(2027) },
  });

test('the checkout opens in the browser sheet, and the card follows the server’s confirmation', async () => {
  const app = await openPayment();
  await press(/Wallet/, 'radio');
  await press('Pay €20.00');
  await screen.findByText(WAITING);
  expect(app.server.requestsTo('POST /payments')).toMatchObject([
    { body: { ref_id: UNPAID.id, provider: 'wallet', return_to: 'app' } },
  ]);
  expect(openBrowserAsync.mock.lastCall[0]).toBe(aPayment().checkout_url);
  expect(dismissBrowser).not.toHaveBeenCalled();

  confirm(app);
  await screen.findByText('No. 0048 213');
  expect(dismissBrowser).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test.each([
  { status: 'failed' },
  { status: 'succeeded', refund_reason: 'wrong_amount' },
])(
  'a payment that ends as %j is shown, and can be tried again',
  async (end) => {
    const app = await openPayment({ 'GET /payments/payment-1': aPayment(end) });
    await press('Pay €20.00');
    await screen.findByText(FAILED);

    app.server.replies['POST /payments'] = aPayment({ id: 'payment-2' });
    await press('Try again');
    await screen.findByText(WAITING);
    confirm(app);
    await screen.findByText('No. 0048 213');
  },
);

test('a lost signal is not a declined payment', async () => {
  const app = await openPayment();
  await press('Pay €20.00');
  await screen.findByText(WAITING);
  await app.goOffline();
  await screen.findAllByText('You need a connection for this.');
  expect(screen.getByText(WAITING)).toBeOnTheScreen();

  confirm(app);
  await app.goOnline();
  await screen.findByText('No. 0048 213');
});

test('after a restart the open payment is resumed, and can be given up unless the bank has it', async () => {
  const { server } = await openPayment(
    {
      'GET /me/open-payments': page([aPayment()]),
      'POST /payments/:id/cancel': refusal(409, { message: 'Too late.' }),
    },
    { path: 'card' },
  );
  await press('Resume payment');
  await press('Pay another way');
  await screen.findByText('Too late.');

  server.replies['POST /payments/:id/cancel'] = aPayment({ status: 'failed' });
  server.replies['GET /payments/:id'] = aPayment({ status: 'failed' });
  await press('Pay another way');
  await screen.findByRole('button', { name: 'Pay €20.00' });
  expect(screen.queryByText(FAILED)).toBeNull();
  expect(server.requestsTo('POST /payments')).toEqual([]);
});

test('the Card tab turns into the card when a payment left pending is confirmed', async () => {
  const app = await openPayment(
    { 'GET /me/open-payments': page([aPayment()]) },
    { path: 'card' },
  );
  await screen.findByText('A payment is under way');
  confirm(app);
  await screen.findByText('No. 0048 213');
  await waitFor(() => expect(screen.queryByText('Resume payment')).toBeNull());
});

test('a gateway that is down is named, and no sheet opens', async () => {
  await openPayment({
    'POST /payments': refusal(503, { message: 'The bank is not answering.' }),
  });
  await press('Pay €20.00');
  await screen.findByText('The bank is not answering.');
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test('with no gateway the movement’s instructions take the methods’ place', async () => {
  await openPayment({
    'GET /movement': aMovement({
      takes_online_payments: false,
      payment_instructions: 'Come by on Tuesdays.',
    }),
  });
  await screen.findByText('Come by on Tuesdays.');
  expect(screen.queryByText('Pay €20.00')).toBeNull();
});

test.each([
  ['succeeded', 'Payment received'],
  ['failed', FAILED],
  ['created', WAITING],
])('the local service can play "%s"', async (outcome, shown) => {
  const { server } = await openPayment(
    {},
    { services: { payments: localPayments(outcome) } },
  );
  await press('Pay €20.00');
  await screen.findAllByText(shown);
  expect(server.requestsTo('POST /payments')).toEqual([]);
});
