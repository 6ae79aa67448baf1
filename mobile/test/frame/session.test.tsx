import { getMe } from '@arengo/contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { callApi } from '../../src/api/callApi';
import { signedIn, signedOut } from '../../src/reducers/session.reducer';
import {
  aMovement,
  aPost,
  aUser,
  page,
  refusal,
  renderApp,
  returnToForeground,
  settle,
} from '../support/renderApp';

const giulia = aUser();
const marco = aUser({
  username: 'marco',
  first_name: 'Marco',
  last_name: 'Riva',
  email: 'marco@example.org',
});

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function signOut() {
  fireEvent.press(await screen.findByText('Sign out'));
  await act(async () => fireEvent.press(screen.getByLabelText('Sign out')));
}

test('a session outlives a restart, with its token only in the keychain', async () => {
  const app = await renderApp();
  await act(async () =>
    app.store.dispatch(signedIn({ token: 'secret-token', user: giulia })),
  );
  await app.restart('more');

  await screen.findByText('Giulia Ferraro');
  expect(app.server.requestsTo('GET /me').at(-1).headers.Authorization).toBe(
    'Bearer secret-token',
  );
  expect(await everythingStored()).not.toContain('secret-token');
});

test('a 401 signs out, says so, and leaves nothing of the person', async () => {
  await renderApp({
    user: giulia,
    path: 'more',
    replies: { 'GET /me': refusal(401) },
  });
  await screen.findByText('Your session has ended. Sign in again.');
  await screen.findByRole('button', { name: 'Sign in' });
  expect([...keychain.items.values()]).not.toContain('token-of-giulia');
  expect(await everythingStored()).not.toContain('Ferraro');
});

test('nothing that one person loaded shows to the next, even offline', async () => {
  const app = await renderApp({
    user: giulia,
    replies: {
      'GET /news': ({ headers }) =>
        page(
          headers.Authorization
            ? [aPost({ title: `For ${headers.Authorization}` })]
            : [],
        ),
    },
  });
  await screen.findByText('For Bearer token-of-giulia');
  await waitFor(async () =>
    expect(await everythingStored()).toContain('For Bearer'),
  );
  fireEvent.press(screen.getByLabelText('More'));
  await signOut();
  await screen.findByText('You are signed out');
  expect(app.server.requestsTo('POST /auth/logout')).toHaveLength(1);

  await app.goOffline();
  await act(async () =>
    app.store.dispatch(signedIn({ token: 'token-of-marco', user: marco })),
  );
  await screen.findByText('Marco Riva');
  await settle();
  expect(JSON.stringify(app.store.getState())).not.toMatch(/giulia/i);
  expect(await everythingStored()).not.toMatch(/giulia/i);
});

test('saved copies go at sign-out, also those that nothing reloads', async () => {
  const app = await renderApp({
    user: giulia,
    replies: { 'GET /news': page([aPost({ title: 'Private' })]) },
  });
  await waitFor(async () =>
    expect(await everythingStored()).toContain('Private'),
  );
  await app.goOffline();
  await act(async () => app.store.dispatch(signedOut({ reason: 'forced' })));
  await settle();
  expect(screen.queryByText('Private')).toBeNull();
  expect(await everythingStored()).not.toContain('Private');
});

test.each([
  ['reply', giulia],
  ['401', refusal(401)],
])(
  'a late %s for the last person does not touch the next',
  async (_kind, lateAnswer) => {
    const { store, server } = await renderApp({ user: giulia });
    await settle();
    let answer;
    server.replies['GET /me'] = () =>
      new Promise((resolve) => (answer = resolve));
    const late = store.dispatch(callApi(getMe));
    await settle();

    server.replies['GET /me'] = marco;
    await act(async () => store.dispatch(signedOut({ reason: 'chosen' })));
    await act(async () =>
      store.dispatch(signedIn({ token: 'token-of-marco', user: marco })),
    );
    answer(lateAnswer);
    await act(() => expect(late).rejects.toMatchObject({ status: 401 }));
    expect(store.getState().session.user).toEqual(marco);
  },
);

test('a locked keychain is tried again, and signs nobody out', async () => {
  keychain.isLocked = true;
  const { server } = await renderApp({ user: giulia, path: 'more' });
  await screen.findByText('Giulia Ferraro');
  await settle();
  expect(server.requestsTo('GET /me')).toEqual([]);

  keychain.isLocked = false;
  await returnToForeground();
  await waitFor(() =>
    expect(server.requestsTo('GET /me')[0].headers.Authorization).toBe(
      'Bearer token-of-giulia',
    ),
  );
});

test('a token left in the keychain by an earlier install is dropped', async () => {
  keychain.items.set('session-token', 'from-before');
  const { server } = await renderApp({ isFirstLaunch: true, path: 'more' });
  await screen.findByRole('button', { name: 'Sign in' });
  expect(keychain.items.has('session-token')).toBe(false);
  expect(JSON.stringify(server.requests)).not.toContain('from-before');
});

test('a profile restored from a backup without its token is dropped', async () => {
  const app = await renderApp({ user: giulia });
  await settle();
  keychain.items.clear();
  await app.restart('more');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(await everythingStored()).not.toContain('Ferraro');
});

test('a sign-out that the server did not take is shown, and can’t be tried offline', async () => {
  const app = await renderApp({
    user: giulia,
    path: 'more',
    replies: { 'POST /auth/logout': refusal(500, { message: 'Our fault.' }) },
  });
  await signOut();
  await screen.findByText('Our fault.');
  expect(app.store.getState().session.user).toEqual(giulia);

  await app.goOffline();
  await screen.findByText('You need a connection for this.');
  expect(screen.getByLabelText('Sign out')).toBeDisabled();
});

test('what is on screen, and the movement’s details, are loaded again after sign-in', async () => {
  const { store, server } = await renderApp({
    now: '2031-01-01T12:00:00Z',
    replies: { 'GET /news': page([aPost()]) },
  });
  await screen.findByText('News · 2 March 2026');
  server.replies['GET /movement'] = aMovement({
    time_zone: 'Pacific/Honolulu',
  });
  await act(async () =>
    store.dispatch(signedIn({ token: 'token', user: giulia })),
  );
  await screen.findByText('News · 1 March 2026');
});
