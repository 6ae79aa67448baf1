import { MEGABYTE } from '@arengo/contract/core';
import {
  aPdf,
  aPhoto,
  askForHelp,
  publishDocument,
  publishPost,
} from '@arengo/test/content';
import {
  DESK,
  field,
  fillIn,
  loseReplyTo,
  openOfficeAs,
  press,
  rowWith,
} from '@arengo/test/office';
import { phoneOf } from '@arengo/test/phone';
import { expect, expectAccessible, ok, test } from '@arengo/test/playwright';

test.use({ ...DESK, stackOptions: { demoContent: false } });

const choose = (page, label, name, content) =>
  field(page, label).setInputFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
const confirm = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
const itemsAt = async (stack, path) =>
  (await ok(stack.visitor.get(path))).items;

test('an editor previews an important post with a photo, and it goes out once although a reply is lost', async ({
  page,
  stack,
}) => {
  const phone = await phoneOf(stack, await stack.person());
  await openOfficeAs(page, stack, 'editor', 'news');
  await page.getByRole('link', { name: 'New post' }).click();
  await fillIn(page, {
    Title: 'The vote is <b>tonight</b>',
    Text: 'The council sits at nine.\n\nCome early.',
  });
  await field(page, 'Category').selectOption('Statement');
  await page.getByLabel(/^Important/).check();

  await choose(page, 'Picture', 'notes.jpg', 'Only words');
  await expect(page.getByText('not in an accepted format')).toBeVisible();

  const uploading = new Promise((resolve) =>
    page.route('/admin/news/pictures', resolve),
  );
  await choose(page, 'Picture', 'IMG_0042.JPG', await aPhoto());
  await press(page, 'Review and publish');
  await expect(page.getByText('Wait for the picture')).toBeVisible();
  await (await uploading).continue();

  const preview = page.getByRole('region', { name: 'In the app' });
  await expect(preview).toContainText('The vote is <b>tonight</b>');
  await expect(preview.getByRole('img')).toHaveJSProperty('naturalWidth', 1200);
  await expectAccessible(page);

  await press(page, 'Review and publish');
  await expect(page.getByText('2 people will get this notice')).toBeVisible();
  expect(await phone.pushes()).toEqual([]);
  await loseReplyTo(page, '/admin/news');
  await press(page, 'Publish and notify');
  await expect(page.getByText('The server did not answer.')).toBeVisible();

  await fillIn(page, { Title: 'The vote is tonight' });
  await press(page, 'Review and publish');
  await press(page, 'Publish and notify');
  await expect(
    page.locator('dt:text-is("Handed to the gateway") + dd'),
  ).toHaveText('1');
  await expectAccessible(page);
  expect(await phone.pushes()).toHaveLength(1);
  expect(await itemsAt(stack, '/news')).toMatchObject([
    { title: 'The vote is tonight', image_url: expect.any(String) },
  ]);
});

test('the second editor of a post is told and keeps their text, then flags and deletes it', async ({
  page,
  stack,
}) => {
  const other = await stack.person({ roles: ['editor'] });
  const post = await publishPost(other, { title: 'Night trains' });
  await publishPost(other, { title: 'Sunday libraries' });
  await openOfficeAs(page, stack, 'editor', 'news');
  await expect(rowWith(page, 'Sunday libraries')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('TRAINS');
  await expect(rowWith(page, 'Sunday libraries')).toBeHidden();
  await rowWith(page, 'Night trains').click();
  await page.getByRole('link', { name: 'Edit' }).click();

  await fillIn(page, { Text: 'My new text.' });
  await ok(other.patch(`/admin/news/${post.id}`, { title: 'Late trains' }));
  await press(page, 'Save');
  await expect(page.getByText('Someone else changed this')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Late trains');
  await expect(field(page, 'Text')).toHaveValue('My new text.');

  await page.getByLabel(/^Important/).check();
  await press(page, 'Save');
  await press(page, 'Save and notify');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  expect(await ok(stack.visitor.get(`/news/${post.id}`))).toMatchObject({
    title: 'Late trains',
    body: 'My new text.',
  });

  await press(page, 'Delete the post');
  await confirm(page, 'Delete the post');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  expect(await itemsAt(stack, '/news')).toHaveLength(1);
});

test('an editor adds a PDF after two wrong files, once although a reply is lost', async ({
  page,
  stack,
}) => {
  await openOfficeAs(page, stack, 'editor', 'documents');
  await press(page, 'Add a document');
  await press(page, 'Publish');
  await expect(page.getByText('Choose a file to send.')).toBeVisible();

  await choose(page, 'File', 'scan.pdf', Buffer.alloc(30 * MEGABYTE + 1));
  await expect(page.getByText('larger than 30 MB')).toBeVisible();
  await choose(page, 'File', 'page.pdf', '<html>Sign in</html>');
  await field(page, 'Type').selectOption('Financial statement');
  await fillIn(page, { Year: '2025' });
  await press(page, 'Publish');
  await expect(page.getByText('not in an accepted format (PDF)')).toBeVisible();
  await expectAccessible(page);

  await choose(page, 'File', 'Bilancio_d’esercizio.PDF', await aPdf());
  await loseReplyTo(page, '/admin/documents');
  await press(page, 'Publish');
  await expect(page.getByText('The server did not answer.')).toBeVisible();
  expect(await itemsAt(stack, '/documents')).toHaveLength(1);
  await press(page, 'Publish');
  await expect(rowWith(page, 'Financial statement · 2025')).toHaveCount(1);

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Bilancio d’esercizio' }).click();
  expect((await download).suggestedFilename()).toBe('Bilancio-d-esercizio.pdf');
});

test('a document is edited past another editor’s change, then removed', async ({
  page,
  stack,
}) => {
  const other = await stack.person({ roles: ['editor'] });
  const { id } = await publishDocument(other);
  await openOfficeAs(page, stack, 'editor', 'documents');
  await expect(rowWith(page, 'Statute')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Edit');
  await fillIn(page, { Title: 'Our <i>rules</i>' });
  await ok(other.patch(`/admin/documents/${id}`, { year: 2019 }));
  await press(page, 'Save');
  await expect(page.getByText('Someone else changed this')).toBeVisible();
  await press(page, 'Save');
  await expect(rowWith(page, 'Our <i>rules</i>')).toContainText('2019');

  await press(page, 'Remove');
  await confirm(page, 'Remove');
  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('an admin finds a request from the first page, answers past a new message, and closes it', async ({
  page,
  stack,
}) => {
  const person = await stack.person({ first_name: 'Noemi' });
  const { id } = await askForHelp(person, 'Where is <b>my card</b>?');
  await openOfficeAs(page, stack, 'admin');
  await page.getByRole('link', { name: '1 support request to answer' }).click();
  await expect(rowWith(page, 'Noemi')).toContainText('<b>my card</b>');
  await expectAccessible(page);
  await rowWith(page, 'Noemi').click();

  await fillIn(page, { 'Your reply': 'Under Card.' });
  await ok(
    person.post(`/support/tickets/${id}/messages`, { body: 'And my receipt?' }),
  );
  await press(page, 'Send the reply');
  await expect(page.getByText('A new message has come in')).toBeVisible();
  await expect(page.getByRole('log')).toContainText('And my receipt?');
  await expectAccessible(page);

  await press(page, 'Send the reply');
  await expect(page.getByRole('log')).toContainText('Under Card.');
  await expect(field(page, 'Your reply')).toBeEmpty();
  expect(await stack.mailTo(person.user.email)).toHaveLength(1);

  await press(page, 'Close the request');
  await confirm(page, 'Close the request');
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();
  await expect(field(page, 'Your reply')).toBeHidden();
});
