import { screen } from '@testing-library/react-native';
import { refusal } from '../support/renderApp';
import {
  aCandidacy,
  aStep,
  button,
  openCandidacies,
  press,
  REVIEWER,
} from './openCandidacies';

const ACTIONS = /^(Withdraw|Continue draft|Edit and resubmit|Set status)$/;
const open = (timeline, options = {}) =>
  openCandidacies('candidacies/c1', {
    candidacy: aCandidacy(timeline),
    ...options,
  });

test('the timeline gives each step its time in the movement’s zone, and the note', async () => {
  await open([
    aStep('submitted', { at: '2026-02-18T20:04:00Z' }),
    aStep('under_review', { at: '2027-02-22T09:15:00Z' }),
    aStep('needs_info', { note: 'The back of your ID is missing.' }),
  ]);

  for (const text of [
    '18 Feb 2026, 21:04',
    '22 February, 10:15',
    'Today, 09:02',
    'The back of your ID is missing.',
  ])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each([
  ['draft', ['Withdraw', 'Continue draft']],
  ['submitted', ['Withdraw']],
  ['under_review', []],
  ['needs_info', ['Withdraw', 'Edit and resubmit']],
  ['accepted', []],
  ['rejected', []],
  ['withdrawn', []],
])('when %s, the applicant is offered %j', async (status, actions) => {
  await open(status === 'draft' ? [] : [aStep(status)]);
  await screen.findByText('Torino, district 4');
  expect(
    screen.queryAllByText(ACTIONS).map(({ props }) => props.children),
  ).toEqual(actions);
});

test('withdrawing needs a connection and a confirmation', async () => {
  const app = await open([aStep('submitted')]);
  await screen.findByText('Withdraw');
  await app.goOffline();
  expect(button('Withdraw')).toBeDisabled();
  await app.goOnline();

  await press('Withdraw');
  expect(app.held.candidacy.status).toBe('submitted');
  await press('Withdraw application');

  expect(await screen.findAllByText('Withdrawn')).toHaveLength(2);
});

test('a withdrawal that comes too late says so, and the new status shows', async () => {
  const app = await open([aStep('submitted')], {
    replies: {
      'POST /candidacies/:id/withdraw': refusal(409, { message: 'Too late.' }),
    },
  });
  await press('Withdraw');
  app.held.candidacy = aCandidacy([aStep('submitted'), aStep('under_review')]);

  await press('Withdraw application');

  expect(await screen.findAllByText('Under review')).toHaveLength(2);
  expect(screen.getByText('Too late.')).toBeOnTheScreen();
});

test.each([
  ['candidacies', 'GET /me/candidacies', {}],
  ['candidacies/c1', 'GET /candidacies/:id', {}],
  ['apply/c1', 'GET /candidacies/:id', {}],
  ['review', 'GET /review/candidacies', { user: REVIEWER }],
])('%s shows a failure, and Retry mends it', async (path, route, options) => {
  const candidacy = aCandidacy();
  const app = await openCandidacies(path, {
    ...options,
    replies: { [route]: refusal(500, { message: 'Our fault.' }) },
  });
  await screen.findByText('Our fault.');

  app.server.replies[route] = {
    ...candidacy,
    items: [candidacy],
    next_cursor: null,
  };
  await press('Retry');

  expect(await screen.findByText('Municipal election')).toBeOnTheScreen();
});
