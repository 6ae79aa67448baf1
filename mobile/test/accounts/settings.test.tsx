import { screen } from '@testing-library/react-native';
import {
  aMovement,
  aUser,
  refusal,
  renderApp,
  settle,
} from '../support/renderApp';
import { bodiesSent, fill, press, refusedAs } from './steps';

const MARKETING = /Campaigns and fundraising/;

test('the marketing switch moves only once the server has recorded it', async () => {
  const user = aUser({ marketing_consent: true });
  const app = await renderApp({
    user,
    path: 'settings',
    replies: { 'PATCH /me': refusal(500, { message: 'Not saved.' }) },
  });
  await press(MARKETING, 'switch');
  await screen.findByText('Not saved.');
  expect(screen.getByRole('switch', { name: MARKETING })).toBeChecked();

  app.server.replies['PATCH /me'] = ({ body }) => ({ ...user, ...body });
  await press(MARKETING, 'switch');
  await screen.findByRole('switch', { name: MARKETING, checked: false });
});

test('the notice and the contacts open with no connection', async () => {
  const app = await renderApp({ user: aUser(), path: 'settings' });
  await screen.findByText('info@example.org');
  await settle();
  await app.goOffline();
  await app.restart('settings');

  await screen.findByRole('switch', { name: MARKETING, disabled: true });
  await press('Privacy notice');
  expect(await screen.findByText('How we use your data.')).toBeOnTheScreen();
  expect(screen.getByText('info@example.org')).toBeOnTheScreen();
});

test('a notice that fails to load can be retried', async () => {
  const app = await renderApp({
    path: 'privacy',
    replies: { 'GET /movement': refusal(500) },
  });
  await screen.findByText('This didn’t load');
  app.server.replies['GET /movement'] = aMovement();
  await press('Retry');
  expect(await screen.findByText('How we use your data.')).toBeOnTheScreen();
});

test('a new password waits for a connection, and is kept meanwhile', async () => {
  const app = await renderApp({ user: aUser(), path: 'settings/password' });
  await fill({ 'New password': 'ten or more' });
  await app.goOffline();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await app.goOnline();
  await screen.findByRole('button', { name: 'Save', disabled: false });
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'ten or more',
  );
});

test('the profile shows the birth date as that day in any zone, and a taken username under its field', async () => {
  await renderApp({
    user: aUser({ birth_date: '1938-01-01' }),
    path: 'settings/profile',
    replies: {
      'PATCH /me': refusedAs('username_taken', { field: 'username' }),
    },
  });
  await screen.findByText('1 January 1938');
  await fill({ Username: 'luca' });
  await press('Save');

  await screen.findByText(/This username is taken/);
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('luca');
});

test('someone with no password sets one, and can then change it', async () => {
  const user = aUser({ has_password: false });
  let has_password = false;
  const app = await renderApp({
    user,
    path: 'settings',
    replies: {
      'GET /me': () => ({ ...user, has_password }),
      'POST /me/password': () => void (has_password = true),
    },
  });
  await press('Set a password');
  await fill({ 'New password': 'ten or more' });
  expect(screen.queryByLabelText('Current password')).toBeNull();
  await press('Save');

  await press('Change password');
  await fill({ 'New password': 'eleven or more' });
  await press('Save');
  await screen.findByText('Fill this in.');
  expect(bodiesSent(app, 'POST /me/password')).toEqual([
    { new_password: 'ten or more' },
  ]);
});
