import { screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { bodiesSent, fill, press } from '../accounts/steps';
import { aUser, page, refusal, renderApp } from '../support/renderApp';

const AT = '2027-03-05T09:00:00Z';
const aMessage = (author_role, body) => ({
  id: randomUUID(),
  author_role,
  body,
  at: AT,
});
const aRequest = (fields = {}) => ({
  id: randomUUID(),
  topic: 'events',
  status: 'answered',
  last_message_at: AT,
  excerpt: 'Yes, it is.',
  messages: [
    aMessage('user', 'Is the hall <b>step-free</b>?'),
    aMessage('team', 'Yes, it is.'),
  ],
  ...fields,
});

function open(path, requests = [], replies = {}) {
  const asked = ({ path }) => requests.find(({ id }) => path.includes(id));
  return renderApp({
    user: aUser(),
    path,
    replies: {
      'GET /support/tickets': () => page(requests),
      'GET /support/tickets/:id': (call) => asked(call) ?? refusal(404),
      'POST /support/tickets': ({ body: { topic, body } }) => {
        const messages = [aMessage('user', body)];
        requests.unshift(
          aRequest({ topic, status: 'open', excerpt: body, messages }),
        );
        return requests[0];
      },
      'POST /support/tickets/:id/messages': (call) => {
        if (asked(call).status === 'closed') return refusal(409);
        asked(call).messages.push(aMessage('user', call.body.body));
        return Object.assign(asked(call), { status: 'open' });
      },
      'POST /support/tickets/:id/close': (call) =>
        Object.assign(asked(call), { status: 'closed' }),
      ...replies,
    },
  });
}

const messageBox = () => screen.getByLabelText('Your message');

async function writeAbout(topic, text) {
  await userEvent.press(await screen.findByText('Choose'));
  await userEvent.press(await screen.findByText(topic));
  await fill({ 'Your message': text });
  await press('Send');
}

test('a visitor gets the movement’s contacts, and sign-in on the way to writing', async () => {
  await renderApp({ path: 'support' });
  await screen.findByText('info@example.org');
  await press('Write to the team');
  expect(await screen.findByText('Email and password')).toBeOnTheScreen();
});

test('a request needs a topic and a message, then opens and is listed', async () => {
  const app = await open('support');
  await screen.findByText('How can we help?');
  await press('Write to the team');
  await press('Send');
  expect(screen.getAllByText('Fill this in.')).toHaveLength(2);

  await writeAbout('Technical problem', ' No reminders ');
  await screen.findByRole('button', { name: 'Close the request' });
  expect(bodiesSent(app, 'POST /support/tickets')).toEqual([
    { topic: 'technical', body: 'No reminders' },
  ]);
  await press('Back');
  expect(
    await screen.findByRole('button', { name: /No reminders/ }),
  ).toHaveTextContent(/Waiting for the team/);
});

test('past the limit it says how long to wait, and asks before losing the text', async () => {
  await open('support/new', [], {
    'POST /support/tickets': refusal(429, {}, { 'retry-after': '10800' }),
  });
  await writeAbout('Membership', 'Where is my card?');
  await screen.findByText('Refused. Try again in 3 hours.');
  expect(messageBox()).toHaveDisplayValue('Where is my card?');
  await press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the person reads the reply, answers back, and closes after a question', async () => {
  const app = await open('support', [aRequest()]);
  await press(/Answered/);
  await screen.findByText('Is the hall <b>step-free</b>?');
  await fill({ 'Your message': 'Thank you.' });
  await press('Send');
  await screen.findByText('Thank you.');
  expect(messageBox()).toHaveDisplayValue('');

  await press('Close the request');
  expect(app.server.requestsTo('POST /support/tickets/:id/close')).toEqual([]);
  await userEvent.press(
    screen.getAllByRole('button', { name: 'Close the request' }).at(-1),
  );
  await screen.findByText('This request is closed.');
  expect(screen.queryByLabelText('Your message')).toBeNull();
});

test('text typed while the team closed the request starts a new one', async () => {
  const request = aRequest();
  const app = await open(`support/${request.id}`, [request]);
  await fill({ 'Your message': 'And the toilets?' });
  request.status = 'closed';
  await press('Send');
  await screen.findByText(/Your message will open a new one/);

  await press('Send');
  await screen.findByText('Waiting for the team');
  expect(bodiesSent(app, 'POST /support/tickets')).toEqual([
    { topic: 'events', body: 'And the toilets?' },
  ]);
});

test('offline, requests can be read after a restart, and nothing can be sent', async () => {
  const app = await open('support', [aRequest()]);
  await press(/Answered/);
  await screen.findByText(/step-free/);
  await app.goOffline();
  await app.restart('support');
  await screen.findByText(/^Offline/);
  expect(
    screen.getByRole('button', { name: 'Write to the team' }),
  ).toBeDisabled();

  await press(/Answered/);
  await screen.findByText(/step-free/);
  for (const name of ['Send', 'Close the request'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a failed list offers Retry, and someone else’s request is not available', async () => {
  const app = await open('support', [], {
    'GET /support/tickets': refusal(500, { message: 'Our fault.' }),
  });
  await screen.findByText('Our fault.');
  app.server.replies['GET /support/tickets'] = page([aRequest()]);
  await press('Retry');
  await press(/Answered/);
  await screen.findByText('Not available');
  expect(screen.queryByLabelText('Your message')).toBeNull();
});
