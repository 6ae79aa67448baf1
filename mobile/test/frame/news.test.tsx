import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl, Share } from 'react-native';
import {
  aMovement,
  aPost,
  page,
  refusal,
  renderApp,
} from '../support/renderApp';

describe('Home', () => {
  test('dates posts by the server’s clock and the movement’s zone', async () => {
    await renderApp({
      now: '2031-03-05T02:30:00Z',
      replies: {
        'GET /movement': aMovement({ time_zone: 'Asia/Tokyo' }),
        'GET /news': page([
          aPost({
            category: 'statement',
            published_at: '2031-03-04T20:00:00Z',
          }),
          aPost({ category: 'speech', published_at: '2031-03-04T14:00:00Z' }),
          aPost({ published_at: '2031-03-01T16:00:00Z' }),
          aPost({ category: 'position', published_at: '2030-12-20T10:00:00Z' }),
        ]),
      },
    });
    for (const line of [
      'Statement · 6 h ago',
      'Speech · yesterday',
      'News · 2 March',
      'Position · 20 December 2030',
    ])
      expect(await screen.findByText(line)).toBeOnTheScreen();
  });

  test('filters by category, and leads back from an empty one', async () => {
    await renderApp({
      replies: {
        'GET /news': ({ query }) =>
          page(query.category === 'speech' ? [] : [aPost({ id: 'one' })]),
      },
    });
    await screen.findByText('Five local groups open');
    fireEvent.press(screen.getByRole('radio', { name: 'Speeches' }));
    expect(screen.queryByText('Five local groups open')).toBeNull();

    fireEvent.press(
      await screen.findByRole('button', { name: 'Show all posts' }),
    );
    expect(await screen.findByText('Five local groups open')).toBeOnTheScreen();
  });

  test('loads the next page at the end, and only the first on a pull', async () => {
    const { server } = await renderApp({
      replies: {
        'GET /news': ({ query }) =>
          query.cursor === 'older'
            ? page([aPost({ title: 'Older' })])
            : page([aPost()], 'older'),
      },
    });
    await screen.findByText('Five local groups open');
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await screen.findByText('Older');

    server.replies['GET /news'] = page([aPost({ title: 'Just in' })], 'older');
    await act(async () =>
      screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
    );
    await screen.findByText('Just in');
    expect(
      server.requestsTo('GET /news').map(({ query }) => query.cursor),
    ).toEqual([undefined, 'older', undefined]);
  });

  test('shows a skeleton, then the reason for a failure and Retry', async () => {
    let answer;
    const { server } = await renderApp({
      replies: {
        'GET /news': () => new Promise((resolve) => (answer = resolve)),
      },
    });
    await screen.findByRole('progressbar', { name: 'Loading' });
    answer(refusal(500, { message: 'Our fault.' }));
    await screen.findByText('Our fault.');

    server.replies['GET /news'] = page([aPost()]);
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await screen.findByText('Five local groups open')).toBeOnTheScreen();
  });
});

describe('News detail', () => {
  const post = aPost();

  test('opens from a link, shares its public address, and goes back to Home', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'sharedAction' });
    await renderApp({
      path: `news/${post.id}`,
      replies: { 'GET /news/:id': post },
    });
    await screen.findByText('2 March 2026 · 10:00');
    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Share' })),
    );
    expect(share.mock.calls[0][0].message).toBe(
      `${post.title}\nhttp://localhost:4000/app/news/${post.id}`,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    expect(await screen.findByRole('radio', { name: 'All' })).toBeChecked();
  });

  test('opens offline from the list', async () => {
    const app = await renderApp({ replies: { 'GET /news': page([post]) } });
    await screen.findByText(post.title);
    await app.goOffline();
    fireEvent.press(screen.getByText(post.title));
    expect(await screen.findByText('Everyone is welcome.')).toBeOnTheScreen();
  });

  test('stops showing a post that was withdrawn', async () => {
    await renderApp({
      replies: { 'GET /news': page([post]), 'GET /news/:id': refusal(404) },
    });
    fireEvent.press(await screen.findByText(post.title));
    await screen.findByText('Not available');
    expect(screen.queryByText('Everyone is welcome.')).toBeNull();
  });
});
