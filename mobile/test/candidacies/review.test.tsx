import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { signedOut } from '../../src/reducers/session.reducer';
import { page, refusal } from '../support/renderApp';
import {
  aCandidacy,
  aStep,
  button,
  openCandidacies,
  press,
  REVIEWER,
  type,
} from './openCandidacies';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const REVIEW = 'POST /candidacies/:id/review';
const NOTE = 'Note for the applicant';
const SUBMITTED = aCandidacy([aStep('submitted')]);

const open = (path, replies = {}) =>
  openCandidacies(path, { user: REVIEWER, candidacy: SUBMITTED, replies });

test('More shows the queue to reviewers only', async () => {
  await openCandidacies('more');
  await screen.findByText('Candidacy');
  expect(screen.queryByText('Reviewer queue')).toBeNull();

  await open('more');
  await press('Reviewer queue');
  expect(await screen.findByText('Torino, district 4')).toBeOnTheScreen();
});

test('the queue filters by status and election', async () => {
  const app = await open('review', {
    'GET /review/candidacies': ({ query }) =>
      page(query.status ? [] : [SUBMITTED]),
  });
  for (const text of [
    'To review',
    'Accepted',
    'All elections',
    'European election',
  ])
    await userEvent.press(await screen.findByText(text));

  await screen.findByText('No applications match');
  expect(app.server.requestsTo('GET /review/candidacies').at(-1).query).toEqual(
    { status: 'accepted', election_type: 'european' },
  );
  await press('Clear the filters');
  expect(await screen.findByText('Giulia Ferraro')).toBeOnTheScreen();
});

test('an attachment opens with the session, and nothing of the application outlasts sign-out', async () => {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => file.write('%PDF'));
  const app = await open('candidacies/c1');

  await press(/^ID document/);

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [url, copy, { headers }] = download.mock.lastCall;
  expect(url).toContain(
    `/candidacies/c1/attachments/${SUBMITTED.attachments[0].id}`,
  );
  expect(headers).toEqual({ Authorization: 'Bearer token-of-marco' });
  expect(copy.exists).toBe(true);
  await act(async () => app.store.dispatch(signedOut({ reason: 'forced' })));
  expect(copy.exists).toBe(false);
  expect(
    String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain('district 4');
});

test('asking for information needs a note, which outlasts closing the sheet', async () => {
  const app = await open('candidacies/c1');
  await press('Set status');
  await press('Save and notify');
  await screen.findByText('Choose a status.');
  await press(/^Needs information/, 'radio');
  await press('Save and notify');
  await screen.findByText('Tell the applicant what is missing.');
  await type(NOTE, ' Which school? ');
  await press('Close');

  await press('Set status');
  await press('Save and notify');

  await screen.findByText('Reviewer’s note');
  expect(app.server.requestsTo(REVIEW).map(({ body }) => body)).toEqual([
    { status: 'needs_info', note: 'Which school?', version: 1 },
  ]);
  expect(screen.queryByText('Set status')).toBeNull();
});

test('a sent note is not offered again with the next decision', async () => {
  await open('candidacies/c1');
  await press('Set status');
  await press(/^Under review/, 'radio');
  await type(NOTE, 'We meet on Friday.');
  await press('Save and notify');
  await screen.findByText('Status saved');

  await press('Set status');

  expect(screen.getByLabelText(NOTE)).toHaveDisplayValue('');
  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(3);
});

test('a reviewer who comes second is told by whom, keeps the note, and may then decide', async () => {
  const app = await open('candidacies/c1');
  const accept = app.server.replies[REVIEW];
  app.server.replies[REVIEW] = (request) =>
    request.body.version === 2
      ? accept(request)
      : refusal(409, { code: 'candidacy_changed' });
  await press('Set status');
  await press(/^Accepted/, 'radio');
  await type(NOTE, 'Welcome.');
  app.held.candidacy = aCandidacy([
    aStep('submitted'),
    aStep('under_review', { reviewer_name: 'Elena Sartori' }),
  ]);

  await press('Save and notify');

  await screen.findByText('Changed meanwhile: Under review');
  expect(
    screen.getByText(/^By Elena Sartori, today at 09:02/),
  ).toBeOnTheScreen();
  await press('Save and notify');
  expect(app.held.candidacy.timeline.at(-1)).toMatchObject({
    status: 'accepted',
    note: 'Welcome.',
  });
});

test('offline, the application stays readable and deciding waits', async () => {
  const app = await open('candidacies/c1');
  await screen.findByText('Giulia Ferraro');

  await app.goOffline();

  expect(screen.getByText('Teacher.')).toBeOnTheScreen();
  expect(button('Set status')).toBeDisabled();
});
