import { act, fireEvent, screen } from '@testing-library/react-native';
import { aUser, refusal, renderApp } from '../support/renderApp';

jest.mock('../../src/navigations/areas/more', () => require('./sampleArea'));

async function openForm(typed, reply = {}) {
  const app = await renderApp({
    user: aUser(),
    path: 'form',
    replies: { 'PATCH /me': reply },
  });
  fireEvent.changeText(await screen.findByLabelText('Name'), typed);
  return app;
}
const press = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('sends tidied values once, however fast the taps, and leaves without a question', async () => {
  const { server } = await openForm('  Ada 🙂 ');
  expect(screen.getByText('5 / 10')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Choose'));
  fireEvent.press(await screen.findByText('Torino'));

  const send = screen.getByText('Send');
  act(() => {
    fireEvent.press(send);
    fireEvent.press(send);
  });
  await screen.findByText('Nothing published yet');
  expect(server.requestsTo('PATCH /me').map(({ body }) => body)).toEqual([
    { first_name: 'Ada 🙂', city: 'TO' },
  ]);
});

test('shows a broken rule under its field, and sends nothing', async () => {
  const { server } = await openForm('Far too long a name');
  await press('Send');
  await screen.findByText('Use at most 10 characters.');
  expect(server.requestsTo('PATCH /me')).toEqual([]);
});

test.each([
  [
    'a field',
    refusal(400, { fields: { first_name: 'Already taken.' } }),
    'Already taken.',
  ],
  [
    'a field that is not in the form',
    refusal(400, { fields: { year: 'Closed.' } }),
    'Refused.',
  ],
  [
    'a wait',
    refusal(429, {}, { 'retry-after': '120' }),
    'Refused. Try again in 2 minutes.',
  ],
])(
  'keeps what was typed when the server names %s',
  async (_what, reply, shown) => {
    await openForm('Ada', reply);
    await press('Send');
    await screen.findByText(shown);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
  },
);

test('asks before typed text is discarded', async () => {
  await openForm('Ada');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');

  await press('Back');
  await press('Discard');
  await screen.findByText('Nothing published yet');
});
