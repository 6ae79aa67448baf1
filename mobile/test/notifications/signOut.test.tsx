import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { registeredTasks } from 'expo-background-task';
import {
  scheduleNotificationAsync,
  system,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { storage } from '../../src/helpers/storage';
import { PROFILE_KEY } from '../../src/reducers/restoreSession';
import { signedOut } from '../../src/reducers/session.reducer';
import { press } from '../accounts/steps';
import { aTicket } from '../events/samples';
import {
  aUser,
  moveAppTo,
  returnToForeground,
  settle,
} from '../support/renderApp';
import {
  aNotice,
  happen,
  openPhone,
  overSocket,
  pushOf,
  signIn,
  socketOf,
} from './phone';

const traces = () => [
  system.scheduled.size,
  system.shown.length,
  registeredTasks.size,
];
const signOut = (app) => app.store.dispatch(signedOut({ reason: 'chosen' }));

async function inUse() {
  system.permission = 'granted';
  const notice = aNotice({ title: 'For Giulia' });
  const app = await openPhone(null, {
    notices: [notice],
    tickets: [aTicket()],
  });
  await moveAppTo('background');
  await overSocket(app, notice);
  await happen(returnToForeground);
  expect(traces()).toEqual([2, 1, 1]);
  return { app, notice };
}

test.each([
  ['chosen', signOut],
  ['forced', (app) => socketOf(app).onRefused(401)],
])(
  'after a %s sign-out nothing of A’s is left, arrives or shows to B',
  async (_reason, leave) => {
    const { app, notice } = await inUse();
    await happen(() => leave(app));
    await happen(() =>
      system.deliver(pushOf(aNotice({ title: 'For Giulia' }))),
    );
    expect(traces()).toEqual([0, 0, 0]);
    expect(unregisterForNotificationsAsync).toHaveBeenCalled();
    expect(socketOf(app)).toBeUndefined();
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toContain(notice.id);

    await app.goOffline();
    await signIn(app, aUser({ username: 'bruno' }));
    await press('Notifications');
    await screen.findByText('No connection');
    expect(screen.queryByText('For Giulia')).toBeNull();
    expect(traces()).toEqual([0, 0, 0]);
  },
);

test('B’s session registers the phone anew', async () => {
  Object.assign(system, { permission: 'granted', token: 'abc' });
  const app = await openPhone(null);
  await happen(() => signOut(app));
  await signIn(app, aUser({ username: 'bruno' }));
  expect(
    app.server
      .requestsTo('POST /me/device-tokens')
      .map(({ headers }) => headers.Authorization),
  ).toEqual([
    'Bearer token-of-giulia',
    `Bearer ${app.store.getState().session.token}`,
  ]);
});

test('a reminder or toast that was under way does not outlive the sign-out', async () => {
  const { app } = await inUse();
  const schedule = scheduleNotificationAsync.getMockImplementation();
  let proceed;
  scheduleNotificationAsync.mockImplementationOnce((request) =>
    new Promise((resolve) => (proceed = resolve)).then(() => schedule(request)),
  );
  await happen(returnToForeground);
  await overSocket(app, aNotice({ title: 'Late' }));
  await happen(() => signOut(app));
  await happen(proceed);
  expect(traces()).toEqual([0, 0, 0]);
  expect(screen.queryByText('Late')).toBeNull();
});

test('a launch finishes a sign-out that was cut short', async () => {
  const { app } = await inUse();
  await app.quit();
  await storage.remove(PROFILE_KEY);
  await app.restart();
  await settle();
  expect(traces()).toEqual([0, 0, 0]);
});
