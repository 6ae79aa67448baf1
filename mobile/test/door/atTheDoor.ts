import { doorHash } from '@arengo/contract/door';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomBytes, randomUUID } from 'node:crypto';
import { aUser, page, renderApp } from '../support/renderApp';

export const LIST = 'GET /events/:id/door-list';
export const CHECK_IN = 'POST /events/:id/checkins';
export const BATCH = 'POST /events/:id/checkins/batch';

/** 18:12 in Rome. */
export const NOW = '2031-03-05T17:12:00.000Z';
beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

export const marco = aUser({
  username: 'marco',
  first_name: 'Marco',
  roles: ['supporter', 'staff'],
});
export const event = {
  id: randomUUID(),
  title: 'Town meeting',
  city: 'Torino',
  starts_at: '2031-03-05T17:30:00.000Z',
  ends_at: '2031-03-05T19:30:00.000Z',
  status: 'published',
};

export const aToken = (prefix = 'ART') =>
  prefix + randomBytes(16).toString('hex').toUpperCase();

/** The ticket's `token` and its holder's `card`, with the `entry` that the door list has for them. */
export function aHolder({ card = aToken('ARC'), ...fields } = {}) {
  const token = aToken();
  const entry = {
    ticket_id: randomUUID(),
    name: 'Giulia Ferraro',
    status: 'valid',
    hashes: [token, card].map((code) => doorHash(event.id, code)),
    checked_in_at: null,
    checked_in_by_name: null,
    ...fields,
  };
  return { token, card, entry };
}

export const listPage = (holders, fields = {}) => ({
  ...page(holders.map(({ entry }) => entry)),
  removed: [],
  version: '1',
  changes_only: false,
  event,
  counts: { checked_in: 0, booked: 3, capacity: 180, conflicts: 0 },
  ...fields,
});

export const listOf =
  (holders) =>
  ({ query }) =>
    query.since ? listPage([], { changes_only: true }) : listPage(holders);

export const answerTo = ({ scan_id }, fields = {}) => ({
  scan_id,
  result: 'unknown_code',
  ticket_id: null,
  holder_name: null,
  checked_in_at: null,
  checked_in_by_name: null,
  other_event_title: null,
  ...fields,
});

/** Delays a reply. Like the real transport, it gives up when the request is aborted. */
export const after = (milliseconds, reply) => (request) =>
  new Promise((resolve, reject) => {
    setTimeout(() => resolve(reply(request)), milliseconds);
    request.signal?.addEventListener('abort', reject);
  });

export const pass = (milliseconds = 0) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Marco's scanner, with the holders on its list and a server that admits them. */
export async function openScanner(holders, replies = {}, options = {}) {
  function admit(scan) {
    const holder = holders.find(
      ({ token, entry }) =>
        token === scan.qr_token || entry.ticket_id === scan.ticket_id,
    );
    return answerTo(
      scan,
      holder && {
        result: 'admitted',
        ticket_id: holder.entry.ticket_id,
        holder_name: holder.entry.name,
        checked_in_at: scan.scanned_at,
      },
    );
  }
  const app = await renderApp({
    user: marco,
    path: `door/${event.id}`,
    replies: {
      'GET /events': page([]),
      [LIST]: listOf(holders),
      [CHECK_IN]: ({ body }) => admit(body),
      [BATCH]: ({ body }) => ({ answers: body.scans.map(admit) }),
      ...replies,
    },
    ...options,
  });
  await pass(100);
  return Object.assign(app, {
    synced: () =>
      app.server.requestsTo(BATCH).flatMap(({ body }) => body.scans),
    async reopen(path = `door/${event.id}`) {
      await app.restart(path);
      await pass(100);
    },
    async reconnect() {
      await app.goOnline();
      await pass(100);
    },
  });
}

export const camera = () =>
  screen.getByTestId('camera', { includeHiddenElements: true });

export async function sight(data: string) {
  await act(async () => camera().props.onBarcodeScanned({ data }));
  await pass();
}

export async function press(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await pass();
}

/** The colour and the words of the result on show, or null. */
export function verdict() {
  const shown = screen.queryByTestId(/^verdict-/);
  if (!shown) return null;
  const words = shown
    .findAll(({ type }) => type === 'Text')
    .map(({ props }) => props.children);
  return [shown.props.testID.replace('verdict-', ''), ...words]
    .filter((word) => /\w/.test(word))
    .join(' | ');
}

/** One person's turn: gives their verdict, and leaves the scanner ready for the next. */
export async function scan(code: string) {
  await sight(code);
  const shown = verdict();
  await press(/Scan next|Let in/);
  await pass(2100);
  return shown;
}

export const stored = (part: string) =>
  Object.entries(AsyncStorage.__INTERNAL_MOCK_STORAGE__).filter(([key]) =>
    key.includes(part),
  );
