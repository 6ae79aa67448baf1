import { loseSignal, openApp, openTab } from '../support/app';
import { plainPicture, reply, startThread } from '../support/community';
import {
  expect,
  expectAccessible,
  onPostgres,
  test,
} from '../support/playwright';

const button = (scope, name: string) =>
  scope.getByRole('button', { name, exact: true });
const inSheet = (page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click();
const cardOf = (page, { title }) => page.getByRole('button', { name: title });
const menuOf = (page, name: string) =>
  button(page, `Options for the post by ${name}`).first().click();
const composer = (page) => page.getByRole('textbox', { name: 'Write a reply' });
const named = (stack, first_name: string) => stack.person({ first_name });

async function send(page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
  await expect(composer(page)).toHaveValue('');
}

test('three reports take a thread off the feed and into the queue, where it is dismissed', async ({
  stack,
  page,
  newPage,
}) => {
  const author = await named(stack, 'Rocco');
  const thread = await startThread(author, { title: 'Cheap watches' });
  for (const reason of ['Spam', 'Spam', 'Something else']) {
    await openApp(page, await stack.person());
    await openTab(page, 'Community');
    await expect(cardOf(page, thread)).toBeVisible();
    await menuOf(page, 'Rocco P.');
    await inSheet(page, 'Report');
    await page.getByRole('radio', { name: reason }).click();
    if (reason !== 'Spam') {
      await page.getByLabel('Your reason').fill('They are fakes');
      await expectAccessible(page);
    }
    await inSheet(page, 'Send report');
    await expect(page.getByText('Report sent')).toBeVisible();
  }
  await expect(cardOf(page, thread)).toBeHidden();
  await expectAccessible(page);

  const authors = await newPage();
  await openApp(authors, { ...author, path: `threads/${thread.id}` });
  await expect(authors.getByText('this post is hidden')).toBeVisible();
  await expect(composer(authors)).toBeHidden();

  await openApp(page, await stack.person({ roles: ['moderator'] }));
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Moderation queue' }).click();
  await expect(page.getByRole('heading', { name: thread.title })).toBeVisible();
  await expect(page.getByText('“They are fakes”')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Suspend the author').last().click();
  await inSheet(page, 'Suspend the author');
  await expect(page.getByText('Author suspended')).toBeVisible();
  await button(page, 'Dismiss').last().click();
  await inSheet(page, 'Dismiss the reports');
  await expect(page.getByRole('heading', { name: thread.title })).toBeHidden();

  await expect(authors.getByText('this post is hidden')).toBeHidden();
  await expect(authors.getByText('has suspended you')).toBeVisible();
  await openTab(page, 'Suspended');
  await button(page, 'Lift').click();
  await expect(page.getByText('Nobody is suspended')).toBeVisible();
  await authors.reload();
  await send(authors, 'They are real.');
});

test('two browsers on two servers see each other’s replies, and what they missed', async ({
  stack,
  page,
  newPage,
}) => {
  test.skip(!onPostgres, 'A second server needs PostgreSQL');
  const [ada, bea] = [await named(stack, 'Ada'), await named(stack, 'Bea')];
  const path = `threads/${(await startThread(ada)).id}`;
  const beas = await newPage({
    baseURL: (await stack.startSecondServer()).url,
  });
  await openApp(page, { ...ada, path });
  await openApp(beas, { ...bea, path });

  await send(beas, 'Is there room for <b>a bike</b>?');
  await expect(page.getByText('room for <b>a bike</b>?')).toBeVisible();
  await send(page, 'If it folds.');
  await expect(beas.getByText('If it folds.')).toBeVisible();
  await expectAccessible(page);

  const reconnect = await loseSignal(page);
  await expect(page.getByText('You need a connection')).toBeVisible();
  await send(beas, 'It does.');
  await menuOf(beas, 'Bea P.');
  await inSheet(beas, 'Delete');
  await inSheet(beas, 'Delete');
  await expect(beas.getByText('a bike')).toBeHidden();
  await expect(page.getByText('It does.')).toBeHidden();

  await reconnect();
  await expect(page.getByText('It does.')).toHaveCount(1);
  await expect(page.getByText('If it folds.')).toHaveCount(1);
  await expect(page.getByText('a bike')).toBeHidden();
});

test('a thread with a photo is read by someone who then blocks and unblocks its author', async ({
  stack,
  page,
}) => {
  const thread = { title: 'Our new banner' };
  async function attach(buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add a picture').click();
    await (
      await chooser
    ).setFiles({ name: 'a.webp', mimeType: 'image/webp', buffer });
  }
  await openApp(page, { ...(await named(stack, 'Nadia')), path: 'community' });
  await button(page, 'New thread').click();
  await page.getByLabel('Title').fill(thread.title);
  await page.getByLabel('Text').fill('Painted on Sunday 🌳');
  await attach(Buffer.from('not a picture'));
  await expect(page.getByText('This picture is damaged')).toBeVisible();
  await attach(await plainPicture(3000, 2000).webp().toBuffer());
  await expect(button(page, 'Remove the picture')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Post').click();
  await expect(page.getByRole('heading', { name: thread.title })).toBeVisible();
  await button(page, 'Back').click();
  await expect(cardOf(page, thread)).toBeVisible();

  await openApp(page, { ...(await stack.person()), path: 'community' });
  await expect(cardOf(page, thread).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  await cardOf(page, thread).click();
  await menuOf(page, 'Nadia P.');
  await inSheet(page, 'Block');
  await inSheet(page, 'Block');
  await expect(button(page, 'New thread')).toBeVisible();
  await expect(cardOf(page, thread)).toBeHidden();

  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Blocked people' }).click();
  await button(page, 'Unblock').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Community');
  await expect(cardOf(page, thread)).toBeVisible();
});

test('a long thread follows its end, shows the wait after ten posts, and pages back', async ({
  stack,
  page,
}) => {
  const [ada, bea] = [await named(stack, 'Ada'), await named(stack, 'Bea')];
  const thread = await startThread(bea);
  await stack.query`
    insert into posts (thread_id, body, created_at, last_activity_at)
    select ${thread.id}, 'Reply ' || n || '.', now() - (70 - n) * interval '1 minute', now()
    from generate_series(1, 60) n`;
  for (let count = 0; count < 9; count += 1) await reply(ada, thread);
  await openApp(page, { ...ada, path: `threads/${thread.id}` });
  await expect(page.getByText('Reply 20.')).toBeVisible();
  await button(page, 'Show earlier replies').click();
  await expect(page.getByText('Reply 1.')).toBeInViewport();

  await send(page, 'My tenth');
  await expect(page.getByText('Try again in 60 minutes.')).toBeVisible();
  await expect(page.getByText('My tenth')).toBeInViewport();
  await reply(bea, thread, 'And mine');
  await expect(page.getByText('And mine')).toBeInViewport();
  await composer(page).fill('One more');
  await expect(button(page, 'Send')).toBeDisabled();
});

test('several replies make one notice, which opens their thread', async ({
  stack,
  page,
}) => {
  const [ada, bea] = [await named(stack, 'Ada'), await named(stack, 'Bea')];
  const thread = await startThread(ada);
  for (const body of ['Me too', 'And my sister']) {
    await reply(bea, thread, body);
    await stack.catchUp();
  }
  await openApp(page, { ...ada, path: 'notifications' });
  const notice = page.getByRole('button', { name: 'New reply' });
  await expect(notice).toHaveCount(1);
  await notice.click();
  await expect(page.getByText('And my sister')).toBeVisible();
});
