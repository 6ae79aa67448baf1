import { loseSignal, openApp, openTab } from '../support/app';
import { publishPost } from '../support/content';
import { expect, expectAccessible, ok, test } from '../support/playwright';

const newsOf = async (stack, query = '') =>
  (await ok(stack.visitor.get(`/news${query}`))).items;
const cardOf = (page, post) => page.getByRole('button', { name: post.title });

test('a visitor filters the news, reads a post and shares it with someone new', async ({
  stack,
  newPage,
}) => {
  const page = await newPage({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const [statement] = await newsOf(stack, '?category=statement');
  const [speech] = await newsOf(stack, '?category=speech');
  await openApp(page);
  await expect(cardOf(page, statement)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Speeches' }).click();
  await expect(cardOf(page, statement)).toBeHidden();
  await cardOf(page, speech).click();
  await expect(page.getByText(speech.body.split('\n').at(-1))).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${stack.url}/app/news/${speech.id}`);
  await expect(page).toHaveURL(link);

  const friend = await newPage();
  await friend.goto(link);
  await expect(
    friend.getByRole('heading', { name: speech.title }),
  ).toBeVisible();
  await friend.getByRole('button', { name: 'Back' }).click();
  await expect(cardOf(friend, statement)).toBeVisible();
});

test('an important post arrives while Home is open, joins the feed, and opens from its toast', async ({
  stack,
  page,
}) => {
  const editor = await stack.person({ roles: ['editor'] });
  const listening = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await openApp(page, await stack.person());
  await listening;

  const post = await publishPost(editor, { important: true });
  await expect(
    cardOf(page, post).filter({ hasText: 'Statement' }),
  ).toBeVisible();
  await page.getByRole('alert').getByText(post.title).click();
  await expect(page.getByText('The gallery is open to all.')).toBeVisible();
});

test('a shared event opens for someone new', async ({ stack, newPage }) => {
  const [event] = (await ok(stack.visitor.get('/events'))).items;
  const page = await newPage({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openApp(page, { path: `events/${event.id}` });
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();

  const friend = await newPage();
  await friend.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(
    friend.getByRole('heading', { name: event.title }),
  ).toBeVisible();
});

test('a long feed pages as it scrolls, keeps few cards drawn, and shows markup as text', async ({
  stack,
  page,
}) => {
  await stack.query`
    insert into news_posts (id, category, title, body, published_at)
    select gen_random_uuid(), 'news', '<b>Post</b> ' || n || '.', '<img src=x>', timestamptz '2020-01-01' - n * interval '1 day'
    from generate_series(1, 200) n`;
  await openApp(page);
  const cards = page.getByRole('button', { name: '<b>Post</b>' });
  await expect(async () => {
    await cards.last().evaluate((card) => card.scrollIntoView());
    await expect(page.getByText('<b>Post</b> 200.')).toBeInViewport({
      timeout: 100,
    });
  }).toPass({ intervals: [100], timeout: 90_000 });
  expect(await cards.count()).toBeLessThan(100);
});

test('news opens after a restart with no signal, and the Offline bar leaves by itself', async ({
  stack,
  page,
}) => {
  const [post] = await newsOf(stack);
  await openApp(page);
  await expect(cardOf(page, post)).toBeVisible();

  const regainSignal = await loseSignal(page);
  await page.reload();
  await expect(
    page.getByText(/^Offline · saved \w+ at \d\d:\d\d$/),
  ).toBeVisible();
  await expectAccessible(page);
  await cardOf(page, post).click();
  await expect(page.getByRole('heading', { name: post.title })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Speeches' }).click();
  await expect(page.getByText('No connection')).toBeVisible();

  await regainSignal();
  const [speech] = await newsOf(stack, '?category=speech');
  await expect(cardOf(page, speech)).toBeVisible();
  await expect(page.getByText('Offline')).toBeHidden();
});

test('a server that hangs leaves saved news under the Offline bar', async ({
  stack,
  page,
}) => {
  const [post] = await newsOf(stack);
  await openApp(page);
  await expect(cardOf(page, post)).toBeVisible();

  await page.route(/\/(news|health|movement)$/, () => {});
  await page.reload();
  await expect(cardOf(page, post)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('a failure offers Retry, and a link to no post says so', async ({
  stack,
  page,
}) => {
  await page.route('/news', (route) => route.fulfill({ status: 500 }));
  await openApp(page);
  await expect(
    page.getByText('Something went wrong on our side.'),
  ).toBeVisible();
  await expectAccessible(page);

  await page.unroute('/news');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(cardOf(page, (await newsOf(stack))[0])).toBeVisible();

  await page.goto(`/app/news/${crypto.randomUUID()}`);
  await expect(
    page.getByRole('heading', { name: 'Not available' }),
  ).toBeVisible();
});

test('More changes the language and signs out', async ({ stack, page }) => {
  const person = await stack.person({
    first_name: 'Niccolò',
    last_name: 'D’Alò',
    language: 'en',
  });
  await openApp(page, { token: person.token });
  await openTab(page, 'More');
  await expect(
    page.getByRole('heading', { name: 'Niccolò D’Alò' }),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Language' }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expect
    .poll(async () => (await ok(person.get('/me'))).language)
    .toBe('it');
  await page.reload();

  await page.getByRole('button', { name: 'Esci' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'it');
  await page.getByRole('dialog').getByRole('button', { name: 'Esci' }).click();
  await expect(page.getByRole('button', { name: 'Accedi' })).toBeVisible();
  expect((await person.get('/me')).status).toBe(401);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /D’Alò|session-token/,
  );
});

test('a named window keeps a session of its own', async ({ stack, page }) => {
  const { token } = await stack.person();
  await openApp(page, { token, path: 'more' });
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();

  const opened = page.waitForEvent('popup');
  await page.evaluate(() => void window.open('/app/more', 'second-phone'));
  await expect(
    (await opened).getByRole('button', { name: 'Sign in' }),
  ).toBeVisible();
});
