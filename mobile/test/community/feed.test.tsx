import { fireEvent, screen } from '@testing-library/react-native';
import { aUser, page, refusal } from '../support/renderApp';
import { aThread, button, MINE, openCommunity, press } from './openCommunity';

test('a visitor is invited to sign in, and the feed is not asked for', async () => {
  const app = await openCommunity('community', { user: null });
  await screen.findByText('Join the conversation');
  expect(app.server.requestsTo('GET /threads')).toEqual([]);
});

test('a card names its author or a deleted user, counts replies and marks a hidden thread', async () => {
  await openCommunity('community', {
    threads: [
      aThread({ reply_count: 12 }),
      aThread({ title: 'Notes', author_id: null, author_name: null }),
      aThread({ title: 'Watches', hidden: true, ...MINE }),
    ],
  });
  expect(await button(/Sharing a car/)).toHaveTextContent(
    /Luca B\. · \d min ago.*12 replies$/,
  );
  expect(await button(/Notes/)).toHaveTextContent(/Deleted user.*No replies/);
  expect(await button(/Watches/)).toHaveTextContent(/Hidden$/);
});

test('a picture is asked for with the session, and says when it fails', async () => {
  await openCommunity('community', {
    threads: [aThread({ image_path: '/threads/1/picture', image_ratio: 1.5 })],
  });
  const picture = await screen.findByLabelText('Attached picture');
  expect(picture.props.source).toEqual([
    {
      uri: 'http://localhost:4000/threads/1/picture',
      headers: { Authorization: 'Bearer token-of-giulia' },
    },
  ]);
  fireEvent(picture, 'error');
  expect(screen.getByText('The picture didn’t load')).toBeOnTheScreen();
});

test('a feed that fails is retried, and an empty one leads to the form', async () => {
  const app = await openCommunity('community', {
    replies: { 'GET /threads': refusal(500) },
  });
  await screen.findByText('This didn’t load');
  app.server.replies['GET /threads'] = page([]);
  await press('Retry');
  await press('Start a thread');
  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

test('offline, the saved feed shows and nothing can be reported', async () => {
  const app = await openCommunity('community', { threads: [aThread()] });
  await button(/Sharing a car/);
  await app.goOffline();
  await app.restart('community');

  await screen.findByText(/^Offline/);
  await press(/Options/);
  await press(/Report/);
  await press(/Spam/, 'radio');
  expect(await button('Send report')).toBeDisabled();
});

test('your own post offers only Delete, which asks first', async () => {
  const threads = [aThread(MINE)];
  await openCommunity('community', {
    threads,
    replies: { 'DELETE /threads/:id': () => void threads.pop() },
  });
  await press(/Options/);
  expect(screen.queryByText(/^(Report|Block)$/)).toBeNull();
  await press(/Delete/);
  expect(threads).toHaveLength(1);
  await press('Delete');
  expect(await screen.findByText('No threads yet')).toBeOnTheScreen();
});

test('a moderator reads the reasons in words, and is told when another decided first', async () => {
  const thread = aThread({ hidden: true });
  const reasons = [
    { reason: 'private_details', count: 2 },
    { reason: 'My number', count: 1 },
  ];
  const queue = [{ ...thread, type: 'thread', thread_id: thread.id, reasons }];
  const app = await openCommunity('moderation', {
    user: aUser({ roles: ['moderator'] }),
    replies: {
      'GET /moderation/posts': () => page(queue),
      'POST /moderation/posts/:id': refusal(409, { message: 'Too late.' }),
    },
  });
  await screen.findByText('3 reports');
  await screen.findByText('Someone’s private details × 2');
  await screen.findByText('“My number”');

  queue.pop();
  await press('Hide');
  await press('Hide the post');
  await screen.findByText('Nothing to decide');
  expect(screen.getByText('Too late.')).toBeOnTheScreen();
  expect(app.server.requestsTo('POST /moderation/posts/:id')).toMatchObject([
    { body: { decision: 'hide' } },
  ]);
});
