import { screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { tokenVault } from '../../src/helpers/tokenVault';
import { aUser, renderApp, settle } from '../support/renderApp';
import { bodiesSent, fill, press, refusedAs } from './steps';

jest.mock('expo-apple-authentication', () => {
  const native = require('react-native');
  return {
    ...jest.requireActual('expo-apple-authentication'),
    isAvailableAsync: async () => native.Platform.OS === 'ios',
    signInAsync: jest.fn(async () => ({
      identityToken: 'identity',
      authorizationCode: 'authorization',
      fullName: { givenName: 'Giulia', familyName: 'Ferraro' },
    })),
    AppleAuthenticationButton: ({ onPress }) => (
      <native.Pressable role="button" aria-label="Apple" onPress={onPress} />
    ),
  };
});

const session = { token: 'fresh-token', user: aUser() };

const openWelcome = (replies = {}) =>
  renderApp({
    isFirstLaunch: true,
    replies: {
      'GET /auth/methods': { apple: true },
      'POST /auth/apple/nonce': { nonce: 'from-the-server' },
      ...replies,
    },
  });

async function expectNoButton() {
  await screen.findByRole('button', { name: 'Email and password' });
  await settle();
  expect(screen.queryByRole('button', { name: 'Apple' })).toBeNull();
}

if (Platform.OS === 'android') {
  test('Android has no Apple button', async () => {
    await openWelcome();
    await expectNoButton();
  });
} else {
  test('there is no button unless the server is set up for it', async () => {
    await openWelcome({ 'GET /auth/methods': { apple: false } });
    await expectNoButton();
  });

  test('the server’s nonce goes to Apple, and Apple’s proof to the server', async () => {
    const app = await openWelcome({ 'POST /auth/apple': session });
    await press('Apple');
    await screen.findByText('Home');

    expect(signInAsync.mock.calls[0][0].nonce).toBe('from-the-server');
    expect(bodiesSent(app, 'POST /auth/apple')).toEqual([
      { identity_token: 'identity', authorization_code: 'authorization' },
    ]);
    expect(await tokenVault.read()).toBe('fresh-token');
  });

  test('a newcomer finds their name filled in, and adds a username and their consent', async () => {
    const app = await openWelcome({
      'POST /auth/apple': { sign_up_token: 'half-way' },
      'POST /auth/apple/register': session,
    });
    await press('Apple');
    await fill({ Username: 'giulia' });
    await press(/political opinions/, 'checkbox');
    await press('Create my account');

    await screen.findByText('Your account is ready, Giulia');
    expect(bodiesSent(app, 'POST /auth/apple/register')).toEqual([
      {
        sign_up_token: 'half-way',
        first_name: 'Giulia',
        last_name: 'Ferraro',
        username: 'giulia',
        privacy_consent: true,
        marketing_consent: false,
        privacy_notice_version: 1,
      },
    ]);
  });

  test('closing Apple’s sheet is no error, and a refusal is shown', async () => {
    const app = await openWelcome({
      'POST /auth/apple': refusedAs('apple_unreachable'),
    });
    signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
    await press('Apple');
    expect(signInAsync).toHaveBeenCalled();
    expect(bodiesSent(app, 'POST /auth/apple')).toEqual([]);
    expect(screen.queryByText(/went wrong/)).toBeNull();

    await press('Apple');
    await screen.findByText(/Apple is not answering/);
  });
}
