import { DOOR_LIST_ROOM } from '@arengo/contract/door';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import config from '../../app.config';
import { profileReceived, signedOut } from '../../src/reducers/session.reducer';
import { refusal } from '../support/renderApp';
import {
  LIST,
  NOW,
  aHolder,
  after,
  event,
  listOf,
  listPage,
  marco,
  openScanner,
  pass,
  press,
  scan,
  stored,
} from './atTheDoor';

const giulia = aHolder();
const luca = aHolder({ name: 'Luca Bellini' });
const stranger = aHolder({ name: 'Francesca De Santis' }).entry;
const crowdOf = (size, fields?) =>
  Array.from({ length: size }, () => ({
    entry: { ...stranger, ticket_id: randomUUID(), ...fields },
  }));
const changes = (holders, fields?) =>
  listPage(holders, { changes_only: true, version: '2', ...fields });
const sizeOf = (entries) =>
  entries.reduce((sum, [, text]) => sum + Buffer.byteLength(text), 0);
const NEXT_READING = 20_000;

test('the largest list leaves room in Android’s 6 MB, and a scan does not rewrite it', async () => {
  const inside = {
    status: 'checked_in',
    checked_in_at: NOW,
    checked_in_by_name: 'Sara M.',
  };
  const app = await openScanner([
    giulia,
    luca,
    ...crowdOf(DOOR_LIST_ROOM - 2, inside),
  ]);
  expect(sizeOf(stored('door/'))).toBeLessThan(3_500_000);
  expect(
    Math.max(...stored('door/').map(([, text]) => text.length)),
  ).toBeLessThan(50_000);

  AsyncStorage.setItem.mockClear();
  await scan(giulia.token);
  await app.goOffline();
  expect(await scan(luca.token)).toMatch(/^green/);
  expect(sizeOf(AsyncStorage.setItem.mock.calls)).toBeLessThan(50_000);
});

test('changes correct and remove entries, outlast a restart, and do not pile up', async () => {
  const crowd = crowdOf(900);
  const app = await openScanner([giulia, luca, ...crowd]);
  const size = sizeOf(stored('door/'));
  app.server.replies[LIST] = changes(crowd);
  for (let reading = 0; reading < 3; reading += 1) await pass(NEXT_READING);
  app.server.replies[LIST] = changes(
    [{ entry: { ...giulia.entry, name: 'Giulia Ferrari' } }],
    {
      removed: [luca.entry.ticket_id],
    },
  );
  await pass(NEXT_READING);
  await app.goOffline();
  await app.reopen();

  expect(sizeOf(stored('door/'))).toBeLessThan(size * 1.1);
  expect(await scan(giulia.token)).toContain('green | Giulia Ferrari');
  expect(await scan(luca.token)).toMatch(/^amber/);
});

test('a download that is cut goes on where it stopped, then asks for changes since its first page', async () => {
  const app = await openScanner([], {
    [LIST]: ({ query }) =>
      query.cursor
        ? refusal(500)
        : listPage([giulia], { next_cursor: 'second' }),
  });
  expect(screen.getByText(/List incomplete/)).toBeOnTheScreen();

  app.server.requests.length = 0;
  app.server.replies[LIST] = ({ query }) =>
    query.cursor ? listPage([luca], { version: '9' }) : changes([]);
  await app.reopen();
  await pass(NEXT_READING);
  expect(
    app.server
      .requestsTo(LIST)
      .map(({ query }) => query)
      .slice(0, 2),
  ).toEqual([{ cursor: 'second' }, { since: '1' }]);
  await app.goOffline();
  for (const { token } of [giulia, luca])
    expect(await scan(token)).toMatch(/^green/);
});

test('a page read before a check-in does not make the ticket valid again', async () => {
  const app = await openScanner([giulia], {
    [LIST]: after(1000, listOf([giulia])),
  });
  await scan(giulia.token);
  await app.goOffline();
  expect(await scan(giulia.token)).toMatch(/^red \| Already/);
});

test('a list with a piece missing is fetched whole again', async () => {
  const app = await openScanner(crowdOf(500));
  await AsyncStorage.removeItem(stored('piece-1')[0][0]);
  app.server.requests.length = 0;
  await app.reopen();
  expect(app.server.requestsTo(LIST)[0].query).toEqual({});
});

test('a saved event can be picked with no signal, and is removed after its end', async () => {
  const app = await openScanner([giulia]);
  await app.goOffline();
  await app.reopen('door');
  await press(/Town meeting/);
  expect(await scan(giulia.token)).toMatch(/^green/);

  jest.setSystemTime(new Date('2031-03-06T01:31:00Z'));
  await app.reopen(null);
  expect(stored('door/')).toEqual([]);
  await app.reconnect();
  expect(app.synced()).toHaveLength(1);
  expect(stored('door')).toEqual([]);
});

test('an older list gives way only when the one in use needs its room', async () => {
  const app = await openScanner(crowdOf(5000));
  async function pick(size) {
    const other = { ...event, id: randomUUID() };
    app.server.replies[LIST] = listPage(crowdOf(size), { event: other });
    await app.reopen(`door/${other.id}`);
  }
  await pick(100);
  expect(stored(event.id)).not.toEqual([]);
  await pick(20_000);
  expect(stored(event.id).length).toBe(0);
});

test.each([
  ['sign-out', signedOut({ reason: 'chosen' })],
  [
    'the loss of the staff role',
    profileReceived({ ...marco, roles: ['supporter'] }),
  ],
])(
  '%s removes the list, even with a page on its way',
  async (_cause, action) => {
    const app = await openScanner([giulia]);
    app.server.replies[LIST] = after(5000, () => changes([luca]));
    await pass(NEXT_READING);
    await act(async () => app.store.dispatch(action));
    await pass(10_000);
    expect(stored('door')).toEqual([]);
  },
);

test('the storage that holds the list stays out of backups on both platforms', () => {
  expect(config.android.allowBackup).toBe(false);
  expect(config.plugins).toContainEqual([
    'expo-secure-store',
    expect.objectContaining({ configureAndroidBackup: true }),
  ]);
  const transferRules = readFileSync(
    path.join(
      path.dirname(require.resolve('expo-secure-store/package.json')),
      'android/src/main/res/xml/secure_store_data_extraction_rules.xml',
    ),
    'utf8',
  ).split('<device-transfer>')[1];
  expect(transferRules.match(/<include domain="\w+"/g)).toEqual([
    '<include domain="sharedpref"',
  ]);
  // AsyncStorage excludes its folder from iCloud unless this key says otherwise.
  expect(config.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
});
