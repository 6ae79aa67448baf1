import { getCard } from '@arengo/contract/membership';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { baseApi } from '../../src/api/baseApi';
import { query } from '../../src/api/definitions';
import { newsApi } from '../../src/api/news.api';
import { serverClock } from '../../src/api/serverClock';
import {
  aPost,
  aUser,
  noAnswer,
  page,
  refusal,
  renderApp,
  settle,
} from '../support/renderApp';

const now = '2031-03-05T07:12:10Z';
const post = aPost();

async function launchAndSave() {
  const app = await renderApp({ now, replies: { 'GET /news': page([post]) } });
  await screen.findByText(post.title);
  await settle();
  return app;
}

test('saved news opens after a restart with no signal, and renews by itself', async () => {
  const app = await launchAndSave();
  await app.goOffline();
  await app.restart();
  await screen.findByText(post.title);
  await screen.findByText(/^Offline · saved today at 08:1\d$/);

  app.server.replies['GET /news'] = page([aPost({ title: 'Just in' })]);
  await app.goOnline();
  await screen.findByText('Just in');
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
});

test('the Offline bar gives the time of saving, not of the restart', async () => {
  const app = await launchAndSave();
  await app.goOffline();
  const tomorrow = Date.now() + 24 * 3_600_000;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(tomorrow);
  try {
    await app.restart();
    await settle();
    await app.restart();
    expect(await screen.findByText(/saved yesterday at/)).toBeOnTheScreen();
  } finally {
    clock.mockRestore();
  }
});

test('a slow server does not hold back saved data, and Retry recovers from its timeout', async () => {
  const app = await launchAndSave();
  let timeOut;
  app.server.replies['GET /news'] = () =>
    new Promise((_resolve, reject) => (timeOut = reject));
  app.server.replies['GET /health'] = noAnswer;
  await app.restart();
  await screen.findByText(post.title);

  await act(async () => timeOut(new Error('timeout')));
  const retry = await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByText(post.title)).toBeOnTheScreen();

  app.server.replies['GET /news'] = page([aPost({ title: 'Just in' })]);
  app.server.replies['GET /health'] = {};
  fireEvent.press(retry);
  await screen.findByText('Just in');
});

test('a server fault keeps the data on screen and says that it is old', async () => {
  const app = await launchAndSave();
  app.server.replies['GET /news'] = refusal(500);
  await app.restart();
  await screen.findByText(/^Not updated · saved today/);
  expect(screen.getByText(post.title)).toBeOnTheScreen();
});

test('the server’s time is still known after an offline restart', async () => {
  const app = await launchAndSave();
  await app.goOffline();
  await app.restart();
  expect(new Date(serverClock.now()).toISOString()).toMatch(/^2031-03-05T07/);
});

test('after 2,000 posts the card still opens offline, and storage stays small', async () => {
  const { keptCard } = baseApi.injectEndpoints({
    endpoints: (build) => ({
      keptCard: query(build, getCard, { offline: 'essential' }),
    }),
  }).endpoints;
  const card = { card: { qr_token: 'ARC-TOKEN' } };
  const longPost = () => aPost({ body: 'È lungo. '.repeat(1200) });
  const app = await renderApp({
    user: aUser(),
    path: 'more',
    replies: {
      'GET /me/card': card,
      'GET /news/:id': longPost,
      'GET /news': ({ query }) =>
        page(
          Array.from({ length: 20 }, longPost),
          String(Number(query.cursor ?? 0) + 1),
        ),
    },
  });
  const { news, newsPost } = newsApi.endpoints;
  await act(async () => {
    await app.store.dispatch(keptCard.initiate());
    let list = await app.store.dispatch(news.initiate());
    while (list.data.pages.length < 100)
      list = await app.store.dispatch(
        news.initiate(undefined, { direction: 'forward' }),
      );
    for (const { items } of list.data.pages)
      for (const { id } of items.slice(0, 2))
        await app.store.dispatch(newsPost.initiate({ params: { id } }));
  });
  await settle();

  const sizes = (
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  ).map(([, value]) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(500_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(1_000_000);

  await app.goOffline();
  await app.restart('more');
  await act(async () =>
    expect((await app.store.dispatch(keptCard.initiate())).data).toEqual(card),
  );
});
