import { act, fireEvent, screen } from '@testing-library/react-native';
import { cameraPermission } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { Linking } from 'react-native';
import {
  aUser,
  noAnswer,
  page,
  refusal,
  returnToForeground,
} from '../support/renderApp';
import {
  BATCH,
  CHECK_IN,
  LIST,
  NOW,
  aHolder,
  aToken,
  after,
  answerTo,
  camera,
  event,
  listPage,
  openScanner,
  pass,
  press,
  scan,
  sight,
  stored,
  verdict,
} from './atTheDoor';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const giulia = aHolder();
const niccolo = aHolder({ name: 'Niccolò D’Alò' });

async function countsArrive(server, counts) {
  const [socket] = server.socketsAt(`/ws/events/${event.id}/door`);
  await act(async () => socket.onMessage({ type: 'counts', counts }));
  await pass();
}

test('only staff have the scanner', async () => {
  await openScanner([], {}, { user: aUser() });
  expect(screen.queryByTestId('camera')).toBeNull();
  fireEvent.press(screen.getByText('More'));
  await screen.findByText('Sign out');
  expect(screen.queryByText(/Staff scanner|Verify card/)).toBeNull();
});

test('a code reported 30 times a second makes one scan, and green never turns red', async () => {
  const { server } = await openScanner([giulia]);
  const seen = new Set();
  for (let frame = 0; frame < 150; frame += 1) {
    await sight(giulia.token);
    seen.add(verdict());
    await pass(33);
  }
  expect([...seen]).toEqual([
    'green | Giulia Ferraro | Checked in at 18:12 | Scan next | Undo',
    null,
  ]);
  expect(server.requestsTo(CHECK_IN)).toHaveLength(1);
  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

test('two tickets held up together are scanned once each', async () => {
  const { server } = await openScanner([giulia, niccolo]);
  for (let frame = 0; frame < 20; frame += 1) {
    await sight([giulia, niccolo][frame % 2].token);
    await pass(250);
  }
  expect(server.requestsTo(CHECK_IN).map(({ body }) => body.qr_token)).toEqual([
    giulia.token,
    niccolo.token,
  ]);
});

test.each([
  [
    {
      result: 'already_checked_in',
      checked_in_at: '2031-03-05T16:55:00Z',
      checked_in_by_name: 'Sara M.',
    },
    'Already checked in at 17:55 | Scanned by Sara M.',
  ],
  [{ result: 'cancelled' }, 'Cancelled'],
  [{ result: 'not_paid' }, 'Not paid'],
  [
    { result: 'wrong_event', other_event_title: 'Dinner' },
    'Another event | This ticket is for “Dinner”.',
  ],
  [{ result: 'unknown_code' }, 'Unknown code'],
  [{ result: 'no_ticket' }, 'No ticket'],
  [{ result: 'event_cancelled' }, 'Event cancelled'],
])('%j is red with its reason, and waits for a tap', async (answer, words) => {
  const { server } = await openScanner([], {
    [CHECK_IN]: ({ body }) => answerTo(body, answer),
  });
  await sight(giulia.token);
  await pass(10_000);
  await sight(niccolo.token);
  expect(verdict()).toContain(`red | ${words}`);
  expect(verdict()).not.toContain('Undo');
  expect(server.requestsTo(CHECK_IN)).toHaveLength(1);
  expect(notificationAsync.mock.calls).toEqual([['error']]);
});

test('a web address or 4 KB of text is not an Arengo code, and nothing else happens', async () => {
  const { server } = await openScanner([giulia]);
  const before = [server.requests.length, stored('door')];
  for (const code of ['https://example.org', 'x'.repeat(4096)]) {
    await sight(code);
    expect(screen.getByText('Not an Arengo code')).toBeOnTheScreen();
    expect(verdict()).toBeNull();
    await pass(2100);
  }
  expect([server.requests.length, stored('door')]).toEqual(before);
  expect(notificationAsync).not.toHaveBeenCalled();
});

test('on a link that answers in 20 s the list decides within 1.5 s, and later scans do not wait', async () => {
  const third = aHolder();
  const fourth = aHolder();
  const app = await openScanner([giulia, niccolo, third, fourth]);
  const { replies } = app.server;
  const prompt = { ...replies };
  for (const route of [CHECK_IN, BATCH, LIST])
    replies[route] = after(20_000, prompt[route]);

  await sight(giulia.token);
  await pass(1300);
  expect(verdict()).toMatch(/^green \| Giulia/);
  await pass(1000);
  expect(await scan(niccolo.token)).toMatch(/^green \| Niccolò/);
  expect(screen.getByText(/^Weak signal/)).toBeOnTheScreen();

  await pass(45_000);
  expect(screen.queryByText(/to sync/)).toBeNull();
  expect(await scan(third.token)).toMatch(/^green/);
  const [abandoned, ...others] = app.server.requestsTo(CHECK_IN);
  expect(others).toEqual([]);
  expect(app.synced()[0]).toEqual({ ...abandoned.body, shown: 'admitted' });

  Object.assign(replies, prompt);
  await pass(45_000);
  expect(await scan(fourth.token)).not.toContain('Offline');
});

test('a link so slow that the app calls itself offline still carries the scans and the list', async () => {
  const app = await openScanner([giulia]);
  const { replies } = app.server;
  const late = {
    [BATCH]: after(20_000, replies[BATCH]),
    [LIST]: after(20_000, () => listPage([niccolo], { changes_only: true })),
  };
  for (const route of [CHECK_IN, BATCH, LIST, 'GET /health'])
    replies[route] = noAnswer;
  await scan(giulia.token);
  expect(screen.getByText(/^Offline ·/)).toBeOnTheScreen();

  app.server.requests.length = 0;
  Object.assign(replies, late);
  await pass(18_000);
  expect(
    [BATCH, LIST].map((route) => app.server.requestsTo(route).length),
  ).toEqual([1, 1]);
  await pass(21_000);
  expect(screen.queryByText(/to sync/)).toBeNull();
  expect(await scan(niccolo.token)).toMatch(/^green \| Niccolò/);
});

test('a check-in whose answer is late is not refused because the list heard of it first', async () => {
  const { server } = await openScanner([giulia]);
  const heard = listPage(
    [{ entry: { ...giulia.entry, status: 'checked_in', checked_in_at: NOW } }],
    { changes_only: true },
  );
  server.replies[CHECK_IN] = after(20_000, server.replies[CHECK_IN]);
  server.replies[LIST] = heard;
  await sight(giulia.token);
  await countsArrive(server, heard.counts);
  await pass(1300);
  expect(verdict()).toMatch(/^green \| Giulia/);
});

test.each([
  ['no answer', noAnswer],
  ['a server fault', refusal(500)],
  ['a rate limit', refusal(429)],
  ['a hotspot’s sign-in page', '<html>Accept the terms</html>'],
])(
  '%s is never shown as a bad ticket, and loses no scan',
  async (_fault, reply) => {
    const app = await openScanner([giulia]);
    Object.assign(app.server.replies, {
      [CHECK_IN]: reply,
      [BATCH]: reply,
      [LIST]: reply,
    });
    expect(await scan(giulia.token)).toMatch(/^green/);
    expect(await scan(aToken())).toMatch(/^amber/);
    await pass(30_000);
    expect(screen.getByText('2 to sync')).toBeOnTheScreen();
    expect(screen.getByText(/List updated/)).not.toHaveTextContent(
      /could not save/,
    );
  },
);

test('counts follow the other doors, and bring the list’s changes', async () => {
  const { server } = await openScanner([giulia, niccolo]);
  const counts = { checked_in: 1, booked: 2, capacity: 180, conflicts: 1 };
  const used = { status: 'checked_in', checked_in_at: NOW };
  server.replies[LIST] = listPage([{ entry: { ...giulia.entry, ...used } }], {
    changes_only: true,
    counts,
  });
  server.replies['GET /events/:id/conflicts'] = page([
    {
      ...answerTo({}, { result: 'cancelled' }),
      id: '1',
      scanned_at: NOW,
      scanned_by_name: 'Sara M.',
    },
  ]);
  await countsArrive(server, counts);

  expect(server.requestsTo(LIST).at(-1).query).toEqual({ since: '1' });
  expect(screen.getByText('1 of 2 checked in')).toBeOnTheScreen();
  expect(screen.getByText('Capacity 180')).toBeOnTheScreen();
  await press(/1 conflict/);
  await screen.findByText('Cancelled meanwhile');
  expect(screen.getByText('Sara M. · today 18:12')).toBeOnTheScreen();
});

test('the torch goes on and off', async () => {
  await openScanner([]);
  await press('Turn the torch on');
  expect(camera()).toHaveProp('enableTorch', true);
  await press('Turn the torch off');
  expect(camera()).toHaveProp('enableTorch', false);
});

test('a denied camera is explained, links to the settings, and starts on the way back', async () => {
  Object.assign(cameraPermission, { granted: false, canAskAgain: false });
  await openScanner([]);
  cameraPermission.granted = true;
  expect(screen.getByText(/used only to read QR codes/)).toBeOnTheScreen();
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await returnToForeground();
  expect(camera()).toBeOnTheScreen();
});

describe('find by name', () => {
  async function type(text) {
    fireEvent.changeText(
      screen.getByLabelText('Name or ticket reference'),
      text,
    );
    await pass(500);
    await pass(100);
  }

  test('finds Niccolò D’Alò however he is typed, offline, and tells namesakes apart', async () => {
    const namesake = aHolder({
      ticket_id: giulia.entry.ticket_id.replace(/.{6}$/, '4ada17'),
    });
    const app = await openScanner([giulia, namesake, niccolo]);
    await app.goOffline();
    await press('Find by name');
    for (const text of ["d'alo", 'DALO', 'niccolo dalo']) {
      await type(text);
      expect(screen.getByText('Niccolò D’Alò')).toBeOnTheScreen();
      expect(screen.queryByText('Giulia Ferraro')).toBeNull();
    }

    await type('ada');
    expect(screen.getByText('No ticket under that name')).toBeOnTheScreen();

    await type('ferraro 4ADA17');
    await press('Check in');
    expect(verdict()).toMatch(/^green \| Giulia Ferraro/);
    await app.reconnect();
    expect(app.synced()).toMatchObject([
      { ticket_id: namesake.entry.ticket_id, shown: 'admitted' },
    ]);
  });

  test('asks the server past 20,000 tickets, where offline scans are unverified', async () => {
    const app = await openScanner([], {
      [LIST]: listPage([], { version: null }),
      'POST /events/:id/door-list/search': { matches: [niccolo.entry] },
    });
    expect(
      screen.getByText('Over 20,000 tickets: offline scans will be unverified'),
    ).toBeOnTheScreen();
    await press('Find by name');
    await type('dalo');
    expect(screen.getByText('Niccolò D’Alò')).toBeOnTheScreen();

    await press('Back');
    await app.goOffline();
    expect(await scan(niccolo.token)).toMatch(/^amber/);
  });
});

test('verify card gives the standing and the name, and a fault is amber', async () => {
  const { server } = await openScanner([], {}, { path: 'verify-card' });
  const card = {
    holder_name: 'Giulia Ferraro',
    card_number: '0048213',
    year: 2031,
    expires_at: '2031-12-31',
  };
  for (const [reply, words] of [
    [
      { card: { ...card, status: 'active' } },
      'green | Active | Giulia Ferraro | No. 0048 213 | Until 31 December 2031',
    ],
    [
      { card: { ...card, status: 'expired' } },
      'red | Expired | Giulia Ferraro',
    ],
    [
      { card: { ...card, status: 'revoked' } },
      'red | Revoked | Giulia Ferraro',
    ],
    [
      { card: { ...card, status: 'coming' } },
      'amber | Not started yet | Giulia Ferraro',
    ],
    [{ card: null }, 'red | Unknown code'],
    [noAnswer, 'amber | Can’t check now'],
  ]) {
    server.replies['POST /cards/verify'] = reply;
    expect(await scan(giulia.card)).toContain(words);
  }
  expect(await scan(giulia.token)).toContain('amber | This is a ticket');
});
