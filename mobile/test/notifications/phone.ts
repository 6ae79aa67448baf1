import { act } from '@testing-library/react-native';
import { registeredTasks } from 'expo-background-task';
import { system } from 'expo-notifications';
import { definedTasks } from 'expo-task-manager';
import { randomUUID } from 'node:crypto';
import { baseApi } from '../../src/api/baseApi';
import { backgroundTask } from '../../src/helpers/backgroundTask';
import { checkInBackground } from '../../src/notices/checkInBackground';
import { signedIn } from '../../src/reducers/session.reducer';
import { createRuntime } from '../../src/reducers/store';
import { createServices } from '../../src/services/createServices';
import { openEvents } from '../events/openEvents';
import { moveAppTo, page, settle } from '../support/renderApp';

export const aNotice = (fields = {}) => ({
  id: randomUUID(),
  kind: 'event_new',
  topic: 'events',
  title: 'New in Piemonte',
  body: 'Open day in Cuneo.',
  data: {},
  quiet_hours: 'wait',
  created_at: '2027-03-04T08:05:00.000Z',
  read_at: null,
  ...fields,
});

/** A notice as the system hands over its push. */
export const pushOf = ({ id, kind, topic, title, body, data }) => ({
  identifier: id,
  content: { title, body, data: { ...data, id, kind, topic } },
});

/** The app on a server with this inbox, which owns the reminders for as long as it has a token. */
export async function openPhone(
  path,
  { notices = [], replies = {}, ...options } = {},
) {
  let hasToken = false;
  const status = () => ({
    unread: notices.filter(({ read_at }) => !read_at).length,
    reminder_owner: hasToken ? 'server' : 'phone',
  });
  const thenStatus = (change) => (request) => {
    change(request);
    return status();
  };
  const markRead = (which) =>
    notices
      .filter(which)
      .forEach((notice) => (notice.read_at ??= notice.created_at));
  const app = await openEvents(path, {
    ...options,
    replies: {
      'GET /me/notifications': () => page(notices),
      'GET /me/notifications/status': status,
      'POST /me/notifications/:id/read': thenStatus((request) =>
        markRead(({ id }) => request.path.includes(id)),
      ),
      'POST /me/notifications/read': thenStatus(({ body }) =>
        markRead(({ created_at }) => created_at <= body.until),
      ),
      'POST /me/device-tokens': thenStatus(() => (hasToken = true)),
      'DELETE /me/device-tokens': thenStatus(() => (hasToken = false)),
      ...replies,
    },
  });
  await settle();
  await settle();
  return app;
}

/** Does something from outside the app, and lets the app answer. */
export async function happen(event) {
  await act(async () => void (await event()));
  await settle();
  await settle();
}

export const socketOf = (app) => app.server.socketsAt('/ws/notifications')[0];

export const overSocket = (app, notice) =>
  happen(() => socketOf(app).onMessage({ type: 'notice.created', notice }));

export const signIn = (app, user) =>
  happen(() => app.store.dispatch(signedIn({ user, token: randomUUID() })));

export const shownTitles = () =>
  system.shown.map(({ content }) => content.title);

export const scheduledTimes = () =>
  [...system.scheduled.values()]
    .map(({ content }) => content.data.reminder_at.slice(5, 16))
    .sort();

/** Closes the app, and runs its registered task as the system would: afresh, with no screen. */
export async function runBackgroundTask(app, now = app.server.now) {
  await app.quit();
  await moveAppTo('background');
  app.server.now = now;
  const { store } = createRuntime((call) => ({
    ...createServices(call),
    http: app.server.http,
  }));
  backgroundTask.define(() => store.dispatch(checkInBackground()));
  const [name] = registeredTasks;
  const result = await definedTasks.get(name)();
  await settle();
  store.dispatch(baseApi.util.resetApiState());
  return result;
}
