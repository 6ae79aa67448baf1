import { screen } from '@testing-library/react-native';
import { requestPermissionsAsync, system } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { bodiesSent, press } from '../accounts/steps';
import { shownCode } from '../events/openEvents';
import { anEvent, aTicket, NOW } from '../events/samples';
import { returnToForeground, settle } from '../support/renderApp';
import { happen, openPhone, scheduledTimes } from './phone';

const BANNER = 'Notifications are off on this phone';
const tokensSent = (app) =>
  bodiesSent(app, 'POST /me/device-tokens').map(({ token }) => token);
const removals = (app) => app.server.requestsTo('DELETE /me/device-tokens');

async function book() {
  const event = anEvent();
  const ticket = aTicket(event, { booked_at: NOW });
  const tickets = [];
  const app = await openPhone(`events/${event.id}`, {
    events: [event],
    tickets,
    replies: { 'POST /events/:id/tickets': () => (tickets[0] = ticket) },
  });
  await press('Book');
  await screen.findByText(/hear if it moves or is cancelled/);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  return app;
}

test('a launch asks nothing, sends no token and removes none', async () => {
  system.token = 'abc';
  const ticket = aTicket();
  const app = await openPhone(`tickets/${ticket.id}`, { tickets: [ticket] });
  await shownCode();
  expect(screen.queryByText('Turn on notifications')).toBeNull();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  expect([tokensSent(app), removals(app), scheduledTimes()]).toEqual([
    [],
    [],
    [],
  ]);
});

test('the first booking explains, then asks, then registers', async () => {
  system.token = 'abc';
  const app = await book();
  await press('Turn on notifications');
  await settle();
  expect(bodiesSent(app, 'POST /me/device-tokens')).toEqual([
    { token: 'abc', platform: Platform.OS },
  ]);
  expect(
    [...system.channels].map(([id, { name }]) => `${id}: ${name}`),
  ).toEqual(
    Platform.select({
      ios: [],
      android: [
        'events: Events',
        'news: News',
        'community: Community',
        'candidacy: Candidacy',
      ],
    }),
  );
  expect(screen.queryByText('Turn on notifications')).toBeNull();
});

test('Not now leaves the system’s question for Settings', async () => {
  const app = await book();
  await press('Not now');
  expect(screen.queryByText('Turn on notifications')).toBeNull();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  await app.restart('settings');
  await press('Turn on notifications');
  await settle();
  expect(system.permission).toBe('granted');
  expect(screen.queryByText(BANNER)).toBeNull();
});

test.each(['settings', 'settings/notifications'])(
  'once denied, %s has a banner until the system’s settings allow them',
  async (path) => {
    system.permission = 'denied';
    await openPhone(path);
    await screen.findByText(BANNER);
    await press('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    system.permission = 'granted';
    await happen(returnToForeground);
    expect(screen.queryByText(BANNER)).toBeNull();
  },
);

describe('with permission', () => {
  beforeEach(
    () => void Object.assign(system, { permission: 'granted', token: 'first' }),
  );

  test('the token is sent at launch and when it changes, but not for the system’s echo', async () => {
    const app = await openPhone(null);
    await happen(() => system.changeToken('second'));
    expect(tokensSent(app)).toEqual(['first', 'second']);
  });

  test('one that could not be sent goes when the signal returns', async () => {
    const app = await openPhone(null);
    await app.goOffline();
    await happen(() => system.changeToken('second'));
    await happen(app.goOnline);
    expect(tokensSent(app).at(-1)).toBe('second');
  });

  test('taking the permission away removes the token, once', async () => {
    const app = await openPhone(null);
    system.permission = 'denied';
    await app.restart();
    await settle();
    await happen(returnToForeground);
    expect(removals(app)).toHaveLength(1);
  });

  test.each([
    ['a build with no push credentials', { token: null }],
    ['Expo Go', { token: null, isExpoGo: true }],
    ['a push network that never answers', { token: new Promise(() => {}) }],
  ])(
    '%s shows no error, and the phone reminds by itself',
    async (_case, state) => {
      Object.assign(system, state);
      const app = await openPhone('settings', { tickets: [aTicket()] });
      expect(scheduledTimes()).toHaveLength(2);
      expect([tokensSent(app), removals(app)]).toEqual([[], []]);
      expect(screen.queryByText(/went wrong|are off/)).toBeNull();
    },
  );
});
