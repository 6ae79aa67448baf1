import { getMe } from '@arengo/contract/accounts';
import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { downloadFile } from '../../src/api/downloadFile';
import { press } from '../accounts/steps';
import { aUser, page, refusal, renderApp } from '../support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const aDocument = (type, year, title, size_bytes = 348_000) => ({
  id: randomUUID(),
  type,
  year,
  title,
  size_bytes,
});
const DOCUMENTS = [
  aDocument('statute', 2024, 'Our <b>rules</b> 2024/25'),
  aDocument('financial_statement', 2026, 'Accounts', 1_260_000),
  aDocument('financial_statement', 2026, 'Auditors’ report'),
  aDocument('financial_statement', 2025, 'First year'),
];

const open = (reply = page(DOCUMENTS), options = {}) =>
  renderApp({
    path: 'transparency',
    replies: { 'GET /documents': reply },
    ...options,
  });

/** The phone's downloads so far. Each waits to be finished, failed or cancelled. */
let downloads;
beforeEach(() => {
  downloads = [];
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(
    (url, _file, options) =>
      new Promise((finish, fail) => {
        options.signal?.addEventListener('abort', () => fail(new Error()));
        downloads.push({ url, ...options, finish, fail });
      }),
  );
});

test('a visitor sees the documents by type and year, also after a restart offline', async () => {
  const app = await open();
  await screen.findByText('PDF · 1.2 MB');
  await app.goOffline();
  await app.restart('transparency');
  await screen.findByText(/^Offline/);
  await screen.findByText('Auditors’ report');
  expect(
    screen.getAllByRole('heading').map(({ props }) => String(props.children)),
  ).toEqual([
    'Transparency',
    'Statute',
    '2024',
    'Financial statements',
    '2026',
    '2025',
  ]);
});

test('a failed list offers Retry, and an empty one says what will come', async () => {
  const app = await open(refusal(500, { message: 'Our fault.' }));
  await screen.findByText('Our fault.');
  app.server.replies['GET /documents'] = page([]);
  await press('Retry');
  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('a download shows its progress, carries no session, and opens under a safe name', async () => {
  await open(undefined, { user: aUser() });
  await press(/rules/);
  const [{ url, headers, onProgress, finish }] = downloads;
  expect(url).toBe(`http://localhost:4000/documents/${DOCUMENTS[0].id}/file`);
  expect(headers).toEqual({});

  await act(async () => onProgress({ bytesWritten: 2, totalBytes: 5 }));
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });

  await act(async () => finish());
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/Our-b-rules-b-2024-25\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test.each([
  ['a second tap', /rules/],
  ['another document', /Accounts/],
  ['leaving', 'Back'],
])('%s cancels it, with no error', async (_cause, button) => {
  await open();
  await press(/rules/);
  await press(button);
  expect(downloads[0].signal.aborted).toBe(true);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  ['response has status: 404', /no longer exists/],
  ['response has status 500', /on our side/],
  ['The network connection was lost.', /can’t reach the server/],
])('“%s” is explained, and a tap tries again', async (cause, words) => {
  await open();
  await press(/rules/);
  await act(async () => downloads[0].fail(new Error(cause)));
  expect(screen.getByRole('alert')).toHaveTextContent(words);

  await press(/rules/);
  expect(downloads).toHaveLength(2);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a private file is asked for with the session, whose refusal signs out', async () => {
  const { store } = await open(undefined, { user: aUser() });
  File.downloadFileAsync.mockRejectedValue(new Error('has status 401'));
  const file = { endpoint: getMe, title: 'Mine', type: 'json' };
  await act(() => store.dispatch(downloadFile(file)).catch(() => {}));

  expect(File.downloadFileAsync.mock.lastCall[2].headers).toEqual({
    Authorization: 'Bearer token-of-giulia',
  });
  expect(store.getState().session.user).toBeNull();
});
