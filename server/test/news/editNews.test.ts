import { DAY } from '@arengo/contract/time';
import {
  POST,
  aPdf,
  aPhoto,
  formWith,
  publishDocument,
  publishPost,
  storedFiles,
} from '@arengo/test/content';
import { ok, onPostgres, stackForSuite } from '@arengo/test/vitest';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';

const stack = stackForSuite();
let editor;
beforeAll(async () => {
  editor = await stack.person({ roles: ['editor'] });
});

const edit = (post, fields) => editor.patch(`/admin/news/${post.id}`, fields);

test('a post is published tidied, changed and deleted', async () => {
  const post = await publishPost(editor, {
    title: '  <b>Città</b>\r\nviva ',
    body: 'One.\r\n\r\nTwo. ',
  });
  const path = `/news/${post.id}`;
  expect(await ok(stack.visitor.get(path))).toEqual({
    id: post.id,
    category: 'statement',
    title: '<b>Città</b> viva',
    body: 'One.\n\nTwo.',
    image_url: null,
    published_at: post.published_at,
  });

  await ok(edit(post, { category: 'speech', version: 1 }));
  expect(
    (await ok(editor.get('/admin/news?category=speech&q=VIVA+citta'))).items,
  ).toEqual([{ ...post, category: 'speech', version: 2 }]);
  expect((await ok(editor.get('/admin/news?q=%25'))).items).toEqual([]);

  await ok(editor.delete(`/admin${path}`));
  await ok(editor.delete(`/admin${path}`));
  expect((await stack.visitor.get(path)).status).toBe(404);
  expect((await edit(post, { title: 'Too late' })).status).toBe(404);
});

test('the line and page breaks of pasted text become line breaks', async () => {
  const { body } = await publishPost(editor, { body: 'One\vtwo\fthree' });
  expect(body).toBe('One\ntwo\nthree');
});

test('each faulty field is named', async () => {
  const { body } = await editor.post('/admin/news', {
    category: 'gossip',
    title: ' ',
    body: 'a'.repeat(30_001),
  });
  expect(Object.keys(body.fields).sort()).toEqual([
    'body',
    'category',
    'title',
  ]);
});

test('the second editor is told, but a repeat of the first’s edit is no conflict', async () => {
  const post = await publishPost(editor);
  const first = await ok(edit(post, { title: 'Mine', version: 1 }));
  expect(await ok(edit(post, { title: 'Mine', version: 1 }))).toEqual(first);

  const { body } = await edit(post, { title: 'Theirs', version: 1 });
  expect(body.code).toBe('edited_meanwhile');
  expect(await ok(editor.get(`/admin/news/${post.id}`))).toEqual(first);
});

test.runIf(onPostgres)('of edits made at once, one is saved', async () => {
  const post = await publishPost(editor);
  const replies = await Promise.all(
    [...'abcdefghij'].map((title) => edit(post, { title, version: 1 })),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

describe('pictures', () => {
  const send = (bytes) =>
    editor.post('/admin/news/pictures', formWith(bytes, {}, 'photo.jpg'));
  const newPicture = async () => (await ok(send(await aPhoto()))).id;

  test('a photo is served upright, scaled down and with no location', async () => {
    expect((await sharp(await aPhoto()).metadata()).exif).toBeDefined();
    const post = await publishPost(editor, { picture_id: await newPicture() });
    const { body, headers } = await stack.visitor.get(post.image_url);
    const { width, height, exif } = await sharp(body).metadata();

    expect([width, height, exif]).toEqual([1200, 1600, undefined]);
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test.each(['png', 'webp'])(
    'a see-through %s becomes a JPEG on white',
    async (format) => {
      const background = { r: 0, g: 0, b: 0, alpha: 0 };
      const logo = sharp({
        create: { width: 40, height: 30, channels: 4, background },
      });
      const { id } = await ok(send(await logo.toFormat(format).toBuffer()));
      const served = sharp(await ok(stack.visitor.get(`/news/pictures/${id}`)));
      expect((await served.metadata()).format).toBe('jpeg');
      expect((await served.raw().toBuffer())[0]).toBe(255);
    },
  );

  test('what only calls itself a picture is refused, and leaves no file', async () => {
    const before = await storedFiles(stack);
    const codeOf = async (bytes) => (await send(bytes)).body.code;
    expect(await codeOf(await aPdf())).toBe('file_type_refused');
    expect(await codeOf('<svg xmlns="http://www.w3.org/2000/svg"/>')).toBe(
      'file_type_refused',
    );
    expect(await codeOf((await aPhoto()).subarray(0, 9000))).toBe(
      'picture_damaged',
    );
    expect(await storedFiles(stack)).toEqual(before);
  });

  test('a picture goes when it is replaced or its post is deleted, and not before', async () => {
    const [first, second] = [await newPicture(), await newPicture()];
    const post = await publishPost(editor, { picture_id: first });
    await ok(edit(post, { title: 'Same picture' }));
    expect(await storedFiles(stack)).toContain(first);

    await ok(edit(post, { picture_id: second }));
    expect((await stack.visitor.get(post.image_url)).status).toBe(404);
    expect(await storedFiles(stack)).not.toContain(first);

    await ok(editor.delete(`/admin/news/${post.id}`));
    expect(await storedFiles(stack)).not.toContain(second);
  });

  test('one that no post took goes after a week, and the form is told', async () => {
    const [taken, left] = [await newPicture(), await newPicture()];
    await publishPost(editor, { picture_id: taken });
    await stack.advance(6 * DAY);
    expect(await storedFiles(stack)).toContain(left);

    await stack.advance(2 * DAY);
    expect(await storedFiles(stack)).toContain(taken);
    expect(await storedFiles(stack)).not.toContain(left);
    const { body } = await editor.post('/admin/news', {
      ...POST,
      picture_id: left,
    });
    expect(body.fields.picture_id).toContain('Choose it again');
  });

  test('another kind of upload is not served as a picture', async () => {
    await publishDocument(editor);
    const [{ stored_name }] =
      await stack.query`select stored_name from documents`;
    const { status } = await stack.visitor.get(`/news/pictures/${stored_name}`);
    expect(status).toBe(404);
  });
});
