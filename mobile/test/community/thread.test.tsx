import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { page, refusal, settle } from '../support/renderApp';
import {
  aReply,
  aThread,
  button,
  MINE,
  openCommunity,
  press,
  type,
} from './openCommunity';

const thread = aThread();
const [one, two, three] = ['#1', '#2', '#3'].map((body) =>
  aReply(thread, body),
);
const mine = aReply(thread, '#mine', MINE);

async function openThread(options = {}) {
  const app = await openCommunity(`threads/${thread.id}`, {
    threads: [thread],
    ...options,
  });
  await screen.findByText(thread.body);
  await settle();
  const socket = () => app.server.socketsAt(`/ws/threads/${thread.id}`)[0];
  return {
    ...app,
    socket,
    hear: (message) => act(async () => socket().onMessage(message)),
  };
}

const expectShown = (...replies) =>
  waitFor(() =>
    expect(
      screen.queryAllByText(/^#/).map(({ props }) => props.children),
    ).toEqual(replies.map(({ body }) => body)),
  );
const draft = () => screen.getByLabelText('Write a reply');

test('replies come and go live, in order and once each', async () => {
  const app = await openThread({
    posted: [one],
    replies: { 'POST /threads/:id/replies': mine },
  });
  await type('Write a reply', '#mine');
  await press('Send');
  await expectShown(one, mine);
  expect(draft()).toHaveDisplayValue('');

  for (const reply of [mine, two, one])
    await app.hear({ type: 'reply.created', reply });
  await expectShown(one, two, mine);
  await app.hear({ type: 'reply.hidden', reply_id: one.id });
  await expectShown(two, mine);
});

test('reconnecting fills the gap, and keeps a reply that overtakes the list', async () => {
  const app = await openThread({ posted: [one] });
  let answer;
  app.server.replies['GET /threads/:id/replies'] = () =>
    new Promise((resolve) => (answer = resolve));
  await act(async () => app.socket().onReady());
  await waitFor(() => expect(answer).toBeDefined());

  await app.hear({ type: 'reply.created', reply: three });
  await act(async () => answer(page([two])));
  await expectShown(two, three);
});

test('with a silent socket, pulling fetches the replies', async () => {
  const posted = [one];
  await openThread({ posted });
  posted.push(two);
  await act(async () =>
    screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
  );
  await expectShown(one, two);
});

test('your own hidden reply stays, with a note', async () => {
  const posted = [mine];
  const app = await openThread({ posted });
  await expectShown(mine);
  posted[0] = { ...mine, hidden: true };
  await app.hear({ type: 'reply.hidden', reply_id: mine.id });
  await screen.findByText(/hidden from other people/);
  await expectShown(mine);
});

test('a thread that is hidden while you read it goes', async () => {
  const threads = [thread];
  const app = await openThread({ threads, posted: [one] });
  threads.pop();
  await act(async () => app.socket().onRefused(404));
  await screen.findByText('Not available');
  await expectShown();
});

test('the notice is marked read on arriving and leaving, not at each reply', async () => {
  const app = await openThread();
  await app.hear({ type: 'reply.created', reply: one });
  await press('Back');
  await settle();
  expect(app.server.requestsTo('POST /threads/:id/read')).toHaveLength(2);
});

test('2,000 emoji can be sent, and 2,001 can’t', async () => {
  await openThread();
  await type('Write a reply', '🌳'.repeat(2000));
  await screen.findByText('2,000 / 2,000');
  expect(await button('Send')).toBeEnabled();
  await type('Write a reply', '🌳'.repeat(2001));
  await screen.findByText('Use at most 2000 characters.');
  expect(await button('Send')).toBeDisabled();
});

test('past the hour’s limit the wait shows and the draft is kept', async () => {
  const app = await openThread({
    replies: { 'POST /threads/:id/replies': refusal(429) },
  });
  app.server.replies['GET /me/posting'] = {
    suspended: false,
    wait_until: '2027-03-05T17:19:45.000Z',
  };
  await type('Write a reply', 'One more');
  await press('Send');

  await screen.findByText(
    'You can post 10 times an hour. Try again in 20 minutes.',
  );
  expect(draft()).toHaveDisplayValue('One more');
  await press('Back');
  expect(await button('Keep editing')).toBeOnTheScreen();
});

test('replies that fail to load are retried, and offline they stay but nothing is sent', async () => {
  const app = await openThread({
    replies: { 'GET /threads/:id/replies': refusal(500) },
  });
  app.server.replies['GET /threads/:id/replies'] = page([one]);
  await press('Retry');
  await expectShown(one);

  await type('Write a reply', 'Hello');
  await app.goOffline();
  await screen.findByText('You need a connection for this.');
  expect(await button('Send')).toBeDisabled();
  await expectShown(one);
});
