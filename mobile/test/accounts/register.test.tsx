import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { aMovement, aUser, renderApp } from '../support/renderApp';
import { bodiesSent, fill, press, refusedAs } from './steps';

const CONSENT = /political opinions/;
const registration_id = randomUUID();

async function fillInForm(replies = {}) {
  const app = await renderApp({
    path: 'register',
    replies: { 'POST /auth/register': { registration_id }, ...replies },
  });
  await fill({
    'First name': 'Giulia ',
    'Last name': 'Ferraro',
    Username: 'Giulia',
    Email: 'Giulia@example.org',
    Password: 'ten or more',
  });
  return app;
}

test('both consents start unticked, and only the privacy one is needed', async () => {
  const app = await fillInForm();
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
  await press('Create my account');
  await screen.findByText(/without this consent/);

  await press(CONSENT, 'checkbox');
  await press('Create my account');
  await screen.findByText(/We have written to giulia@example.org/);
  expect(bodiesSent(app, 'POST /auth/register')).toEqual([
    {
      first_name: 'Giulia',
      last_name: 'Ferraro',
      username: 'giulia',
      email: 'giulia@example.org',
      password: 'ten or more',
      privacy_consent: true,
      marketing_consent: false,
      privacy_notice_version: 1,
    },
  ]);
});

test('a notice that changed meanwhile has to be agreed to afresh', async () => {
  const app = await fillInForm({
    'POST /auth/register': refusedAs('privacy_notice_changed'),
  });
  await press(CONSENT, 'checkbox');
  app.server.replies['GET /movement'] = aMovement({
    privacy_notice: 'The second notice.',
    privacy_notice_version: 2,
  });
  await press('Create my account');

  await screen.findByText(/has just changed/);
  await waitFor(() =>
    expect(screen.getByRole('checkbox', { name: CONSENT })).not.toBeChecked(),
  );
  await press('Read the privacy notice', 'link');
  await screen.findByText('The second notice.');
});

test('a username lost while the code was on its way is changed on the spot', async () => {
  const app = await fillInForm({
    'POST /auth/verify-email': ({ body }) =>
      body.username
        ? { token: 'fresh-token', user: aUser() }
        : refusedAs('username_taken', { field: 'username' }),
  });
  await press(CONSENT, 'checkbox');
  await press('Create my account');
  await fill({ 'Six-digit code': '048213' });
  await screen.findByText(/This username is taken/);

  await fill({ Username: 'giulia_f' });
  await press('Confirm my email');
  await screen.findByText('Your account is ready, Giulia');
  expect(bodiesSent(app, 'POST /auth/verify-email').at(-1)).toEqual({
    registration_id,
    code: '048213',
    username: 'giulia_f',
  });
});

test('leaving a filled-in form asks first', async () => {
  await fillInForm();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Ferraro');
});

test('there is no form until the movement has a privacy notice', async () => {
  await renderApp({
    path: 'register',
    replies: { 'GET /movement': aMovement({ privacy_notice: null }) },
  });
  await screen.findByText('Not open yet');
  expect(screen.queryByLabelText('Email')).toBeNull();
});
