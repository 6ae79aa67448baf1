import { act, screen } from '@testing-library/react-native';
import { tokenVault } from '../../src/helpers/tokenVault';
import { signedOut } from '../../src/reducers/session.reducer';
import { codeAfterEdit } from '../../src/utils/codeAfterEdit';
import {
  aUser,
  noAnswer,
  renderApp,
  returnToForeground,
  settle,
} from '../support/renderApp';
import { bodiesSent, fill, press, refusedAs } from './steps';

const CODE = 'Six-digit code';
const email = 'giulia@example.org';
const session = { token: 'fresh-token', user: aUser() };

async function awaitCode(replies = {}) {
  const app = await renderApp({
    isFirstLaunch: true,
    now: '2027-03-05T17:00:00Z',
    replies: { 'POST /auth/otp/request': {}, ...replies },
  });
  await press('Email me a code');
  await fill({ Email: ' Giulia@Example.org' });
  await press('Send the code');
  await screen.findByLabelText(CODE);
  return app;
}

async function comeBackAt(app, now) {
  app.server.now = now;
  await returnToForeground();
  await settle();
}

test('a wrong password keeps what was typed, and the right one leads on to the screen that was asked for', async () => {
  const app = await renderApp({
    path: 'settings',
    replies: { 'POST /auth/login': refusedAs('wrong_credentials') },
  });
  await press('Email and password');
  await fill({ 'Email or username': 'Giulia', Password: 'a guess' });
  await press('Sign in');
  await screen.findByText(/don’t match an account/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a guess');

  app.server.replies['POST /auth/login'] = session;
  await press('Sign in');
  await screen.findByRole('heading', { name: 'Settings' });
  expect(await tokenVault.read()).toBe('fresh-token');
});

test('a barred password says how long to wait, and offline nothing can be sent', async () => {
  const app = await renderApp({
    path: 'sign-in',
    replies: { 'POST /auth/login': refusedAs('locked_out', { wait: 840 }) },
  });
  await fill({ 'Email or username': email, Password: 'a guess' });
  await press('Sign in');
  await screen.findByText(/Try again in 14 minutes/);

  await app.goOffline();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('the sixth digit sends the code, which is kept if the server can’t be reached', async () => {
  const app = await awaitCode({ 'POST /auth/otp/verify': noAnswer });
  await fill({ [CODE]: '04821' });
  expect(bodiesSent(app, 'POST /auth/otp/verify')).toEqual([]);

  await fill({ [CODE]: '048213' });
  await screen.findByText(/can’t reach the server/);
  expect(bodiesSent(app, 'POST /auth/otp/verify')).toEqual([
    { email, code: '048213' },
  ]);
  expect(screen.getByLabelText(CODE)).toHaveDisplayValue('048213');
});

test('a wrong code empties the boxes, and its error goes at the next digit', async () => {
  await awaitCode({
    'POST /auth/otp/verify': refusedAs('wrong_code', { field: 'code' }),
  });
  await fill({ [CODE]: '111111' });
  await screen.findByText(/This code is wrong/);
  expect(screen.getByLabelText(CODE)).toHaveDisplayValue('');

  await fill({ [CODE]: '2' });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a lockout counts down, and then a new code can be asked for', async () => {
  const app = await awaitCode({
    'POST /auth/otp/verify': refusedAs('wrong_code', { wait: 900 }),
  });
  await fill({ [CODE]: '111111' });
  await screen.findByText('Try again in 15 minutes.');
  expect(screen.queryByLabelText(CODE)).toBeNull();

  await comeBackAt(app, '2027-03-05T17:11:10Z');
  await screen.findByText('Try again in 4 minutes.');
  await comeBackAt(app, '2027-03-05T17:16:00Z');
  await press('Send a new code');
  await screen.findByText(/You can ask for a new code in/);
  expect(bodiesSent(app, 'POST /auth/otp/request')).toEqual([
    { email },
    { email },
  ]);
});

describe('when the app is closed while a code is awaited', () => {
  async function restartsOnCode(app) {
    await app.restart();
    await settle();
    await settle();
    return screen.queryByLabelText(CODE) !== null;
  }

  test('it opens on the code, until that has been used', async () => {
    const app = await awaitCode({ 'POST /auth/otp/verify': session });
    await app.restart();
    await fill({ [CODE]: '048213' });
    await screen.findByText('Home');
    await act(async () => app.store.dispatch(signedOut({ reason: 'chosen' })));

    expect(await restartsOnCode(app)).toBe(false);
  });

  test('it does not for someone who had gone back', async () => {
    const app = await awaitCode();
    await press('Back');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(/Giulia/);
    expect(await restartsOnCode(app)).toBe(false);
  });

  test('it does not an hour later', async () => {
    const app = await awaitCode();
    await comeBackAt(app, '2027-03-05T18:00:00Z');
    expect(await restartsOnCode(app)).toBe(false);
  });
});

test('a reset code waits for a new password of ten characters', async () => {
  const app = await renderApp({
    path: 'forgot-password',
    replies: {
      'POST /auth/password/forgot': {},
      'POST /auth/password/reset': session,
    },
  });
  await fill({ Email: email });
  await press('Send the code');
  await fill({ [CODE]: '048213', 'New password': '123456789' });
  await press('Save and sign in');
  await screen.findByText('Use at least 10 characters.');

  await fill({ 'New password': '1234567890' });
  await press('Save and sign in');
  await screen.findByText('New password saved');
  expect(bodiesSent(app, 'POST /auth/password/reset')).toEqual([
    { email, code: '048213', password: '1234567890' },
  ]);
});

test('Recover username checks the address, then answers neutrally, in Italian too', async () => {
  await renderApp({
    path: 'recover-username',
    locale: 'it-IT',
    replies: { 'POST /auth/recover-username': {} },
  });
  await fill({ Email: 'giulia' });
  await press('Invia il nome utente');
  await screen.findByText(/Inserisci un indirizzo email/);

  await fill({ Email: email });
  await press('Invia il nome utente');
  expect(await screen.findByText(/Se quell’indirizzo/)).toBeOnTheScreen();
});

test.each([
  ['', '0', '0'],
  ['048', '04', '04'],
  ['048', '048x', '048'],
  ['048213', '0482137', '048213'],
  ['', ' 048 213\n', '048213'],
  ['', '048-213', '048213'],
  ['99', '99048213', '048213'],
  ['', 'Sent at 9:41. Your code: 048213. It lasts 10 minutes.', '048213'],
])('with %j in the boxes, the text %j shows as %j', (before, text, shown) => {
  expect(codeAfterEdit(before, text)).toBe(shown);
});
