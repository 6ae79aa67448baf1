import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { signedIn, signedOut } from '../../src/reducers/session.reducer';
import { aUser, renderApp, settle } from '../support/renderApp';

jest.mock('../../src/navigations/areas/more', () => require('./sampleArea'));

const WELCOME = 'Look around first';
const signIn = (app) =>
  act(async () =>
    app.store.dispatch(signedIn({ token: 'token', user: aUser() })),
  );
const press = async (text) => fireEvent.press(await screen.findByText(text));

test('the first launch opens Welcome, and looking around is remembered', async () => {
  const app = await renderApp({ isFirstLaunch: true });
  await press(WELCOME);
  await settle();
  await app.restart();
  await screen.findByText('Nothing published yet');
  expect(screen.queryByText(WELCOME)).toBeNull();
});

test('a link to a private screen opens it after sign-in, and sign-out closes it', async () => {
  const app = await renderApp({ path: 'secret/7' });
  await screen.findByText(WELCOME);
  await signIn(app);
  await screen.findByText('Secret 7');
  expect(
    screen.queryByText(WELCOME, { includeHiddenElements: true }),
  ).toBeNull();

  await act(async () => app.store.dispatch(signedOut({ reason: 'forced' })));
  await screen.findByText('Nothing published yet');
  expect(
    screen.queryByText('Secret 7', { includeHiddenElements: true }),
  ).toBeNull();
});

test('a shared web link opens in the running app', async () => {
  await renderApp({ user: aUser() });
  await screen.findByText('Nothing published yet');
  const listeners = Linking.addEventListener.mock.calls.map(
    ([, listener]) => listener,
  );
  await act(async () =>
    listeners.forEach((listener) =>
      listener({ url: 'http://localhost:4000/app/secret/9' }),
    ),
  );
  await screen.findByText('Secret 9');
});

test('a tap towards a private screen goes through Welcome, and Back returns to the start', async () => {
  const app = await renderApp({ path: 'lobby' });
  await press('Go to the secret');
  await screen.findByText(WELCOME);
  await signIn(app);
  await screen.findByText('Secret 1');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await screen.findByText('Go to the secret');
});

test('a visitor who turns back is not taken there at a later sign-in', async () => {
  const app = await renderApp({ path: 'lobby' });
  await press('Go to the secret');
  await press(WELCOME);
  await press('Count 0');
  await screen.findByText(WELCOME);
  await signIn(app);

  await press('Count 0');
  await screen.findByText('Count 1');
});

test.each([
  [['supporter'], 0],
  [['supporter', 'staff'], 1],
])(
  'More shows rows by the roles that the server gives now (%s)',
  async (roles, rows) => {
    const user = aUser();
    await renderApp({
      user,
      path: 'more',
      replies: { 'GET /me': { ...user, first_name: 'Fresh', roles } },
    });
    await screen.findByText('Fresh Ferraro');
    expect(screen.queryAllByText('Staff room')).toHaveLength(rows);
  },
);
