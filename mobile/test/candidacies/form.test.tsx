import { screen, userEvent } from '@testing-library/react-native';
import { aMovement, refusal } from '../support/renderApp';
import {
  aCandidacy,
  aFile,
  aStep,
  button,
  openCandidacies,
  press,
  type,
} from './openCandidacies';

const SUBMIT = 'POST /candidacies/:id/submit';

test('an incomplete draft is saved, and the list shows it', async () => {
  const app = await openCandidacies('candidacies');
  await screen.findByText('Stand for election');
  await press('New application');
  await userEvent.press(await screen.findByText('Choose'));
  await userEvent.press(await screen.findByText('Regional election'));
  await type('Motivation', ' Trees 🌳 ');
  expect(screen.getByText('7 / 3,000')).toBeOnTheScreen();

  await press('Save draft');

  expect(await screen.findByText('No constituency yet')).toBeOnTheScreen();
  expect(app.held.candidacy).toMatchObject({
    election_type: 'regional',
    motivation: 'Trees 🌳',
  });
});

test('Submit names each fault under its field, and sends nothing', async () => {
  const app = await openCandidacies('apply');
  await press('Submit');

  await screen.findByText('Attach your ID document.');
  expect(
    screen.getAllByRole('alert').map(({ props }) => props.children),
  ).toEqual([
    'Fill this in.',
    'Fill this in.',
    'Use at least 100 characters.',
    'Fill this in.',
    'Attach your ID document.',
    'Attach your CV.',
  ]);
  expect(app.held.candidacy).toBeUndefined();
});

test('a missing CV alone blocks submitting', async () => {
  const app = await openCandidacies('apply/c1', {
    candidacy: aCandidacy([], { attachments: [aFile('id_document')] }),
  });
  await press('Submit');

  expect(await screen.findByRole('alert')).toHaveTextContent('Attach your CV.');
  expect(app.server.requestsTo(SUBMIT)).toEqual([]);
});

test('a returned application shows the note, and is resubmitted with its edits', async () => {
  const app = await openCandidacies('apply/c1', {
    candidacy: aCandidacy([aStep('needs_info', { note: 'Which school?' })]),
  });
  await screen.findByText('Which school?');
  await type('Short bio', 'Teacher in San Donato.');

  await press('Resubmit');

  expect(await screen.findByText('Decision')).toBeOnTheScreen();
  expect(app.held.candidacy).toMatchObject({
    status: 'submitted',
    bio: 'Teacher in San Donato.',
  });
});

test('a supporter is invited to join, and a refusal keeps their text', async () => {
  await openCandidacies('apply/c1', {
    candidacy: aCandidacy(),
    replies: {
      'GET /me/card': { card: null },
      [SUBMIT]: refusal(403, { message: 'Only members can submit.' }),
    },
  });
  await screen.findByRole('link', { name: 'Become a member' });
  await type('Short bio', 'Nurse.');

  await press('Submit');

  await screen.findByText('Only members can submit.');
  expect(screen.getByLabelText('Short bio')).toHaveDisplayValue('Nurse.');
});

test('leaving asks first only if there is unsaved text', async () => {
  await openCandidacies('apply/c1', { candidacy: aCandidacy() });
  await type('Short bio', 'Nurse.');
  await press('Back');
  await press('Keep editing');

  await type('Short bio', 'Teacher.');
  await press('Back');

  expect(screen.queryByLabelText('Short bio')).toBeNull();
});

test.each([true, false])(
  'the certificate is offered: %s',
  async (takes_certificates) => {
    await openCandidacies('apply/c1', {
      candidacy: aCandidacy(),
      replies: { 'GET /movement': aMovement({ takes_certificates }) },
    });
    await screen.findByText('CV');
    expect(
      screen.queryByText('Criminal record certificate (optional)') !== null,
    ).toBe(takes_certificates);
  },
);

test('offline, every write is disabled with the reason, and the text stays', async () => {
  const app = await openCandidacies('apply/c1', { candidacy: aCandidacy() });
  await type('Short bio', 'Nurse.');

  await app.goOffline();

  await screen.findByText('You need a connection for this.');
  for (const name of [
    'Submit',
    'Save draft',
    'CV: Add a file',
    'CV: Add a photo',
    'CV: Remove',
  ])
    expect(button(name)).toBeDisabled();
  await app.goOnline();
  await press('Save draft');
  expect(app.held.candidacy.bio).toBe('Nurse.');
});
