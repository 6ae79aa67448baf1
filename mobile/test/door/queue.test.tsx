import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { currentDesk } from '../../src/reducers/door.listeners';
import { signedIn, signedOut } from '../../src/reducers/session.reducer';
import { aUser, noAnswer, page, refusal } from '../support/renderApp';
import {
  BATCH,
  CHECK_IN,
  LIST,
  NOW,
  aHolder,
  aToken,
  after,
  event,
  listPage,
  marco,
  openScanner,
  pass,
  press,
  scan,
  sight,
  stored,
  verdict,
} from './atTheDoor';

const giulia = aHolder();
const sara = { user: aUser({ roles: ['staff'] }), token: 'token-of-sara' };

async function offlineScanner(holders, ...rest) {
  const app = await openScanner(holders, ...rest);
  await app.goOffline();
  return app;
}

async function dispatch(app, action) {
  await act(async () => app.store.dispatch(action));
  await pass(100);
}

const scanMany = (app, count) =>
  act(async () => {
    const door = app.store.dispatch(currentDesk()).door(event.id);
    for (let made = 0; made < count; made += 1)
      await door.scan({ qr_token: aToken() });
  });

describe('offline verdicts', () => {
  test('come from the list, with the reason', async () => {
    const used = aHolder({
      status: 'checked_in',
      checked_in_at: '2031-03-05T16:55:40Z',
      checked_in_by_name: 'Sara M.',
    });
    const cancelled = aHolder({ status: 'refunded' });
    const unpaid = aHolder({ status: 'pending_payment' });
    const app = await offlineScanner([giulia, used, cancelled, unpaid]);
    await pass(5 * 60_000);
    await app.reopen();

    expect(
      screen.getByText('Offline · List updated 5 min ago'),
    ).toBeOnTheScreen();
    expect(await scan(giulia.token)).toContain(
      'green | Giulia Ferraro | Checked in at 18:17',
    );
    expect(await scan(used.token)).toContain(
      'red | Already checked in at 17:55 | Giulia Ferraro | Scanned by Sara M.',
    );
    expect(await scan(cancelled.token)).toContain('red | Cancelled');
    expect(await scan(unpaid.token)).toContain('red | Not paid');
    expect(await scan(aToken())).toContain('amber | Can’t tell offline');
    expect(screen.getByText('2 of 3 checked in')).toBeOnTheScreen();

    await app.reconnect();
    expect(app.synced().map(({ shown }) => shown)).toEqual([
      'admitted',
      'refused',
      'refused',
      'refused',
      'unverified',
    ]);
    expect(stored('door-queue/')).toEqual([]);
  });

  test('refuse everyone at a cancelled event', async () => {
    await offlineScanner([], {
      [LIST]: listPage([giulia], { event: { ...event, status: 'cancelled' } }),
    });
    expect(await scan(giulia.token)).toContain('red | Event cancelled');
  });

  test('let a card find its holder’s live ticket, and use it up', async () => {
    const earlier = () => aHolder({ card: giulia.card, status: 'cancelled' });
    await offlineScanner([earlier(), giulia, earlier()]);
    expect(await scan(giulia.card)).toMatch(/^green/);
    expect(await scan(giulia.token)).toContain(
      'red | Already checked in at 18:12 | Giulia Ferraro | Scanned by Marco',
    );
  });

  test('do not let an unknown code in twice', async () => {
    await offlineScanner([]);
    expect(await scan(giulia.token)).toMatch(/^amber/);
    expect(await scan(giulia.token)).toMatch(/^red \| Already/);
  });

  test('remember a check-in made online just before, and keep no token of it', async () => {
    const app = await openScanner([giulia]);
    await scan(giulia.token);
    await app.goOffline();
    await app.reopen();
    expect(JSON.stringify(stored(''))).not.toContain(giulia.token);
    expect(await scan(giulia.token)).toMatch(/^red \| Already/);
  });
});

describe('the queue', () => {
  test('holds a scan before its result shows, and shows none for a scan it could not store', async () => {
    await offlineScanner([giulia]);
    let refuse;
    AsyncStorage.setItem.mockImplementationOnce(
      () => new Promise((_done, fail) => (refuse = fail)),
    );
    await sight(giulia.token);
    expect(verdict()).toBeNull();
    refuse(new Error('database or disk is full'));
    await pass(2100);

    expect(verdict()).toBeNull();
    expect(screen.getByText('This scan was not recorded')).toBeOnTheScreen();
    expect(await scan(giulia.token)).toMatch(/^green/);
  });

  test('is not overtaken by a second scan of the same ticket when the signal returns', async () => {
    const app = await offlineScanner([giulia]);
    await scan(giulia.token);
    app.server.replies[BATCH] = after(10_000, app.server.replies[BATCH]);
    await app.reconnect();
    expect(await scan(giulia.token)).toMatch(/^red \| Already/);
    expect(app.server.requestsTo(CHECK_IN)).toEqual([]);
  });

  test('goes in batches, and resumes with the same ids after a cut and a restart', async () => {
    const app = await offlineScanner([]);
    await scanMany(app, 120);
    const answer = app.server.replies[BATCH];
    app.server.replies[BATCH] = (request) => {
      if (app.server.requestsTo(BATCH).length !== 2) return answer(request);
      app.server.setReachable(false);
      return noAnswer();
    };
    await app.reconnect();
    await app.reopen();
    expect(screen.getByText('70 to sync')).toBeOnTheScreen();

    // From Home, with no scanner open.
    await app.reopen(null);
    await app.reconnect();
    const batches = app.server.requestsTo(BATCH).map(({ body }) => body.scans);
    expect(batches.map((scans) => scans.length)).toEqual([50, 50, 50, 20]);
    expect(batches[2]).toEqual(batches[1]);
    expect(new Set(batches.flat().map(({ scan_id }) => scan_id)).size).toBe(
      120,
    );
    expect(stored('door-queue/')).toEqual([]);
  });

  test('reports its conflicts when it syncs with the scanner closed', async () => {
    const app = await offlineScanner([giulia], {
      'GET /events/:id/conflicts': page([]),
    });
    for (const code of [giulia.token, aToken()]) await scan(code);
    await app.reopen(null);
    await app.reconnect();
    await press(/1 conflict/);
    expect(
      screen.getByRole('heading', { name: 'Conflicts' }),
    ).toBeOnTheScreen();
  });

  test('of 2,000 scans takes a tenth of Android’s 6 MB', async () => {
    const holders = Array.from({ length: 20 }, () => aHolder());
    await offlineScanner(holders);
    for (const { token } of holders) await scan(token);
    expect(stored('door-queue/')[0][1].length * 100).toBeLessThan(600_000);
  });

  test('survives a forced sign-out with no names, and waits for the account that made it', async () => {
    const app = await offlineScanner([giulia]);
    await scan(giulia.token);
    const answer = app.server.replies[BATCH];
    app.server.replies[BATCH] = refusal(401);
    await app.reconnect();
    expect(app.store.getState().session.user).toBeNull();
    expect(stored('door/')).toEqual([]);
    expect(JSON.stringify(stored('door'))).not.toContain('Giulia');

    app.server.replies[BATCH] = answer;
    app.server.requests.length = 0;
    await app.reopen(null);
    await dispatch(app, signedIn(sara));
    await pass(30_000);
    expect(app.synced()).toEqual([]);

    await dispatch(app, signedOut({ reason: 'chosen' }));
    await dispatch(app, signedIn({ user: marco, token: 'new-token' }));
    expect(app.synced()).toMatchObject([{ qr_token: giulia.token }]);
  });

  test('does not go on under the next account when a sync outlives the session', async () => {
    const app = await offlineScanner([]);
    await scanMany(app, 60);
    app.server.replies[BATCH] = after(20_000, app.server.replies[BATCH]);
    await app.reconnect();
    await pass(16_000);
    await dispatch(app, signedOut({ reason: 'forced' }));
    await dispatch(app, signedIn(sara));
    await pass(60_000);
    expect(
      app.server.requestsTo(BATCH).map(({ headers }) => headers.Authorization),
    ).toEqual(['Bearer token-of-marco']);
  });

  test('has the server’s time on a phone that is a year ahead, which also keeps its list', async () => {
    jest.setSystemTime(new Date('2032-03-05T03:00:00Z'));
    const app = await offlineScanner([giulia], {}, { now: NOW });
    await app.reopen();
    expect(await scan(giulia.token)).toContain(
      'green | Giulia Ferraro | Checked in at 18:12',
    );
    await app.reconnect();
    expect(app.synced()[0].scanned_at).toMatch(/^2031-03-05T17:12/);
  });
});

describe('undo', () => {
  test('on the green screen frees the ticket offline, and reaches the server before the next scan', async () => {
    const app = await offlineScanner([giulia]);
    await sight(giulia.token);
    await press('Undo');
    expect(
      screen.getByText('Check-in undone: Giulia Ferraro'),
    ).toBeOnTheScreen();
    await pass(2100);
    expect(await scan(giulia.token)).toMatch(/^green/);
    await app.reconnect();
    expect(app.synced().map(({ undone }) => undone)).toEqual([true, undefined]);
  });

  test('from Recent scans sends only the id of a scan that the server has', async () => {
    const app = await openScanner([giulia]);
    await scan(giulia.token);
    await press(/Recent scans/);
    await press('Undo');
    await press('Undo check-in');
    await pass(1000);
    expect(screen.getByText('Check-in undone')).toBeOnTheScreen();
    expect(app.synced()).toEqual([
      {
        scan_id: app.server.requestsTo(CHECK_IN)[0].body.scan_id,
        undone: true,
      },
    ]);
  });

  test('of an amber scan turns its holder away, and the server is told so', async () => {
    const app = await offlineScanner([]);
    await sight(giulia.token);
    await press('Turn away');
    expect(screen.getByText('Turned away')).toBeOnTheScreen();
    await app.reconnect();
    expect(app.synced()).toMatchObject([
      { qr_token: giulia.token, undone: true },
    ]);
  });

  test.each([
    ['checked_in', /^green/],
    ['cancelled', /^red \| Cancelled/],
  ])(
    'that waits while the server lists the ticket as %s leaves it %s',
    async (status, expected) => {
      const app = await openScanner([giulia], { [BATCH]: refusal(500) });
      await sight(giulia.token);
      await press('Undo');
      app.server.replies[LIST] = listPage(
        [{ entry: { ...giulia.entry, status } }],
        { changes_only: true },
      );
      await pass(21_000);
      expect(await scan(giulia.token)).toMatch(expected);
    },
  );

  test('is not lost when its scan is already on the way', async () => {
    const app = await offlineScanner([giulia]);
    app.server.replies[BATCH] = after(1000, app.server.replies[BATCH]);
    await sight(giulia.token);
    await app.reconnect();
    await press('Undo');
    await pass(3000);
    expect(app.synced().map(({ undone }) => undone)).toEqual([undefined, true]);
    expect(screen.getByText('0 of 3 checked in')).toBeOnTheScreen();
  });
});
