import { MEGABYTE } from '@arengo/contract/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { convertToJpeg, pickPicture } from '../../src/helpers/pickPicture';
import { signedOut } from '../../src/reducers/session.reducer';
import { noAnswer, refusal } from '../support/renderApp';
import {
  aCandidacy,
  aFile,
  button,
  openCandidacies,
  press,
  type,
} from './openCandidacies';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../src/helpers/pickPicture', () => ({
  pickPicture: jest.fn(),
  convertToJpeg: jest.fn(),
}));

const ATTACH = 'POST /candidacies/:id/attachments';

/** The copy that the phone's picker makes. */
function aCopy(name) {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const copy = new File(folder, name);
  copy.write('content');
  return copy;
}

async function chooseCv(asset = {}) {
  const copy = aCopy('chosen');
  getDocumentAsync.mockResolvedValueOnce({
    assets: [
      {
        uri: copy.uri,
        name: 'CV "new".PDF',
        size: 900,
        mimeType: 'application/pdf',
        ...asset,
      },
    ],
  });
  await press('CV: Add a file');
  return copy;
}

const openDraft = (replies = {}, attachments = []) =>
  openCandidacies('apply/c1', {
    candidacy: aCandidacy([], { attachments }),
    replies,
  });

test('no picker opens until a file is added, and the first files make one draft with the text', async () => {
  const app = await openCandidacies('apply');
  await type('Constituency', 'Forlì');
  expect(getDocumentAsync).not.toHaveBeenCalled();

  const copy = await chooseCv();
  await screen.findByText('PDF · 340 KB');
  expect(pickPicture).not.toHaveBeenCalled();
  pickPicture.mockResolvedValueOnce({ uri: aCopy('photo').uri });
  await press('ID document: Add a photo');

  await screen.findByRole('button', { name: 'ID document: Remove' });
  expect(app.server.requestsTo('POST /candidacies')).toHaveLength(1);
  expect(app.held.candidacy).toMatchObject({
    constituency: 'Forlì',
    attachments: [{ kind: 'cv' }, { kind: 'id_document' }],
  });
  expect(Object.keys(app.server.requestsTo(ATTACH)[0].form)).toEqual([
    'kind',
    'file',
  ]);
  expect(copy.exists).toBe(false);
});

test('closing the picker on an empty form makes no draft', async () => {
  const app = await openCandidacies('apply');
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  await press('CV: Add a file');

  expect(button('Submit')).toBeEnabled();
  expect(app.held.candidacy).toBeUndefined();
});

test('an upload shows its progress, holds back Submit, and can be stopped', async () => {
  const app = await openDraft({ [ATTACH]: () => new Promise(() => {}) });
  await chooseCv();
  const [{ onProgress, signal }] = app.server.requestsTo(ATTACH);

  await act(async () => onProgress(0.4));
  expect(screen.getByText('Sending · 40%')).toBeOnTheScreen();
  expect(button('Submit')).toBeDisabled();

  await press('Stop sending');
  expect(signal.aborted).toBe(true);
  expect(screen.queryByText(/Sending|Not attached/)).toBeNull();
  expect(button('Submit')).toBeEnabled();
});

test('an upload with no answer is sent again as the same write', async () => {
  const app = await openDraft();
  const accept = app.server.replies[ATTACH];
  app.server.replies[ATTACH] = noAnswer;
  await chooseCv();
  await screen.findByText(/^We can’t reach the server/);

  app.server.replies[ATTACH] = accept;
  await app.goOnline();
  await press('Send again');

  await screen.findByText('PDF · 340 KB');
  const [first, second] = app.server.requestsTo(ATTACH);
  expect(second.headers['Idempotency-Key']).toBe(
    first.headers['Idempotency-Key'],
  );
  expect(screen.queryByText('Not attached')).toBeNull();
});

test('a refused file says why with no retry, and its copy goes at sign-out', async () => {
  const app = await openDraft({
    [ATTACH]: refusal(415, { message: 'Not an accepted format.' }),
  });

  const copy = await chooseCv();

  await screen.findByText('Not an accepted format.');
  expect(screen.queryByText('Send again')).toBeNull();
  await act(async () => app.store.dispatch(signedOut({ reason: 'chosen' })));
  expect(copy.exists).toBe(false);
});

test('a PDF over 10 MB is refused without being sent', async () => {
  const app = await openDraft();
  const copy = await chooseCv({ size: 10 * MEGABYTE + 1 });

  await screen.findByText('This file is larger than 10 MB.');
  expect(app.server.requestsTo(ATTACH)).toEqual([]);
  expect(copy.exists).toBe(false);
});

test.each([
  { mimeType: 'image/heic', size: MEGABYTE },
  { mimeType: 'image/jpeg', size: 14 * MEGABYTE },
])(
  'a photo among the files ($mimeType, $size bytes) is sent as a JPEG',
  async (asset) => {
    const app = await openDraft();
    const { uri } = aCopy('converted');
    convertToJpeg.mockResolvedValueOnce(uri);

    await chooseCv(asset);

    expect(app.server.requestsTo(ATTACH)[0].form.file).toMatchObject({
      uri,
      type: 'image/jpeg',
    });
  },
);

test('a sixth file is refused before the picker opens, until one is removed', async () => {
  const ids = Array.from({ length: 4 }, () => aFile('id_document'));
  const app = await openDraft({}, [...ids, aFile('certificate')]);

  await press('CV: Add a file');
  await screen.findByText(/at most 5 files/);
  expect(getDocumentAsync).not.toHaveBeenCalled();

  await press('Criminal record certificate: Remove');
  await press('Remove');
  await waitFor(() =>
    expect(screen.getAllByText('PDF · 340 KB')).toHaveLength(4),
  );
  await chooseCv();
  expect(app.held.candidacy.attachments.at(-1).kind).toBe('cv');
});
