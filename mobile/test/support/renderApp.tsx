import { act, render } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { baseApi } from '../../src/api/baseApi';
import { Gate } from '../../src/Gate';
import { storage } from '../../src/helpers/storage';
import { tokenVault } from '../../src/helpers/tokenVault';
import { Providers } from '../../src/Providers';
import { PROFILE_KEY, WELCOME_KEY } from '../../src/reducers/restoreSession';
import { createRuntime } from '../../src/reducers/store';
import { createServices } from '../../src/services/createServices';
import { aMovement } from './samples';
import { page, scriptedServer } from './scriptedServer';

export * from './samples';
export * from './scriptedServer';

/** Lets pending replies, saves and renders finish. */
export const settle = () =>
  act(() => new Promise((resolve) => setTimeout(resolve, 20)));

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export async function moveAppTo(state) {
  AppState.currentState = state;
  await act(async () =>
    [...appStateListeners].forEach((listener) => listener(state)),
  );
}

export async function returnToForeground() {
  await moveAppTo('background');
  await moveAppTo('active');
}

let quit = async () => {};
afterEach(() => quit());

/** Launches the whole app, with its real store and navigation, against a scripted server. */
export async function renderApp({
  user = null,
  path = null,
  replies = {},
  services = {},
  now = undefined,
  locale = 'en-GB',
  isFirstLaunch = false,
} = {}) {
  let profile = user;
  const server = scriptedServer(
    {
      'GET /health': {},
      'GET /movement': aMovement(),
      'GET /news': page([]),
      'GET /me': () => profile,
      'GET /me/notifications': page([]),
      'GET /me/notifications/status': { unread: 0, reminder_owner: 'phone' },
      'PATCH /me': ({ body }) =>
        (profile = {
          ...profile,
          ...body,
          notif_prefs: { ...profile.notif_prefs, ...body.notif_prefs },
        }),
      'POST /auth/logout': {},
      ...replies,
    },
    now,
  );

  getLocales.mockReturnValue([{ languageTag: locale }]);
  if (!isFirstLaunch) await storage.write(WELCOME_KEY, true);
  if (user) {
    await storage.write(PROFILE_KEY, user);
    await tokenVault.write(`token-of-${user.username}`);
  }

  const app = {
    server,
    store: null,

    /** Starts afresh at a link's path, with only what the phone has stored. */
    async restart(at = null) {
      await quit();
      AppState.currentState = 'active';
      getInitialURL.mockResolvedValue(at && `arengo://${at}`);
      const { http, realtime } = server;
      const runtime = createRuntime((call) => ({
        ...createServices(call),
        http,
        realtime,
        ...services,
      }));
      const { store } = runtime;
      app.store = store;
      store.subscribe(() => {
        const signedIn = store.getState().session.user;
        if (signedIn && signedIn.id !== profile?.id) profile = signedIn;
      });
      const { unmount } = render(
        <Providers runtime={runtime}>
          <Gate />
        </Providers>,
      );
      quit = async () => {
        quit = async () => {};
        await act(async () => unmount());
        // Stops the cache's timers.
        store.dispatch(baseApi.util.resetApiState());
      };
      await act(async () => {});
    },

    quit: () => quit(),
    goOffline: () => act(async () => server.setReachable(false)),
    goOnline: () => act(async () => server.setReachable(true)),
  };
  await app.restart(path);
  return app;
}
