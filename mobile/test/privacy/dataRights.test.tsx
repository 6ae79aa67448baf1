import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { tokenVault } from '../../src/helpers/tokenVault';
import { press } from '../accounts/steps';
import { anEvent, aTicket, GIVEN_BACK, NOW, UNPAID } from '../events/samples';
import { aCard } from '../membership/samples';
import {
  aMovement,
  aUser,
  page,
  refusal,
  renderApp,
  settle,
} from '../support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const FILE = '{\n  "user": {\n    "last_name": "D’Alò"\n  }\n}';
const user = aUser();
const card = aCard(2027);
const sharedFile = () => new File(shareAsync.mock.lastCall[0]);
const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

const open = (path, replies = {}, options = {}) =>
  renderApp({
    user,
    path,
    now: NOW,
    replies: { 'GET /me/export': FILE, 'DELETE /me': {}, ...replies },
    ...options,
  });

test('the export reaches the share sheet as the server wrote it, and a failed one shares nothing', async () => {
  const app = await open('settings', {
    'GET /me/export': refusal(500, { message: 'Not now.' }),
  });
  await press('Export my data');
  await press('Save or share the file');
  await screen.findByText('Not now.');
  expect(shareAsync).not.toHaveBeenCalled();

  app.server.replies['GET /me/export'] = FILE;
  await press('Save or share the file');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/My-data-2027-03-04\.json$/),
      expect.objectContaining({ mimeType: 'application/json' }),
    ),
  );
  expect(await sharedFile().text()).toBe(FILE);
});

test.each([
  ['settings/export', 'Save or share the file'],
  ['settings/delete', 'Delete my account'],
])('offline, %s says that it needs a connection', async (path, name) => {
  const app = await open(path);
  await screen.findByRole('button', { name, disabled: false });
  await app.goOffline();
  expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.getByText('You need a connection for this.')).toBeOnTheScreen();
});

test('deleting names the card, the refund for unused coming tickets alone, and how long payments stay', async () => {
  const paid = (fields = {}) => anEvent({ price_cents: 1250, ...fields });
  await open('settings/delete', {
    'GET /movement': aMovement({ payment_retention_years: 7 }),
    'GET /me/card': { card },
    'GET /me/tickets': page([
      aTicket(paid()),
      aTicket(paid()),
      aTicket(paid(), UNPAID),
      aTicket(paid(), GIVEN_BACK),
      aTicket(paid(), { status: 'checked_in' }),
      aTicket(paid({ starts_at: '2027-03-04T07:30:00Z' })),
    ]),
  });
  for (const text of [
    'Your card, no. 0048 213',
    'Your 3 tickets for coming events',
    /We refund €25\.00/,
    'Payments, for 7 years',
  ])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('nothing can be deleted before the screen has said what stays', async () => {
  const app = await open('settings/delete', { 'GET /movement': refusal(500) });
  await screen.findByText('This didn’t load');
  expect(
    screen.queryByRole('button', { name: 'Delete my account' }),
  ).toBeNull();

  app.server.replies['GET /movement'] = aMovement();
  await press('Retry');
  await screen.findByRole('button', { name: 'Delete my account' });
});

test('it asks first, and a refusal leaves the person signed in', async () => {
  const app = await open('settings/delete', {
    'DELETE /me': refusal(409, { message: 'This is the only admin.' }),
  });
  await press('Delete my account');
  await press('Keep my account');
  expect(app.server.requestsTo('DELETE /me')).toEqual([]);

  await press('Delete my account');
  await press('Delete for good');
  await screen.findByText('This is the only admin.');
  expect(app.store.getState().session.user).toEqual(user);
});

test('a deleted account leaves no token, card or export on the phone', async () => {
  await open('settings/delete', { 'GET /me/card': { card } });
  await press('Export my data first');
  await press('Save or share the file');
  await press('Back');
  expect(sharedFile().exists).toBe(true);
  expect(await stored()).toContain(card.qr_token);

  await press('Delete my account');
  await press('Delete for good');
  await screen.findByText('Your account has been deleted');
  await settle();
  expect(screen.queryByText('What goes')).toBeNull();
  expect(sharedFile().exists).toBe(false);
  expect(await tokenVault.read()).toBeNull();
  for (const trace of [card.qr_token, user.id, user.last_name])
    expect(await stored()).not.toContain(trace);
});
