import {
  decide,
  hideByReports,
  people,
  pictureForm,
  plainPicture,
} from '@arengo/test/community';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { readdir } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const stack = stackForSuite();

const send = (person, content, fields = {}, headers = {}) =>
  person.post('/threads/with-picture', pictureForm(content, fields), headers);
const smallJpeg = () => plainPicture(400, 300).jpeg().toBuffer();

async function storedFiles() {
  await stack.catchUp();
  return readdir(stack.context.settings.FILES_DIR).catch(() => []);
}

async function pngClaiming(width: number, height: number, progressive = false) {
  const png = await plainPicture(1, 1).png({ progressive }).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('a photo is turned upright, scaled down and stripped of its location', async () => {
  const [ada, bea] = await people(stack, 2);
  const photo = await plainPicture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 4/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  const thread = await ok(send(ada, photo, { body: 'Perché 🌳\nsì' }));
  expect(thread).toMatchObject({ body: 'Perché 🌳\nsì', image_ratio: 0.75 });

  const served = await bea.get(thread.image_path);
  const { width, height, exif } = await sharp(served.body).metadata();
  expect(served.headers.get('content-type')).toBe('image/jpeg');
  expect([width, height, exif]).toEqual([1200, 1600, undefined]);
});

test('a small transparent picture keeps its size and gets a white ground', async () => {
  const ada = await stack.person();
  const clear = await plainPicture(20, 10).ensureAlpha(0).png().toBuffer();
  const { image_path } = await ok(send(ada, clear));
  const pixels = await sharp(await ok(ada.get(image_path)))
    .raw()
    .toBuffer();
  expect(pixels).toEqual(Buffer.alloc(20 * 10 * 3, 255));
});

test('a hidden thread’s picture opens for its author, and for moderators until they decide', async () => {
  const [ada, bea] = await people(stack, 2);
  const moderator = await stack.person({ roles: ['moderator'] });
  const thread = await ok(send(ada, await smallJpeg()));
  const statuses = () =>
    Promise.all(
      [ada, bea, moderator].map(
        async (person) => (await person.get(thread.image_path)).status,
      ),
    );

  await hideByReports(stack, thread);
  expect(await statuses()).toEqual([200, 404, 200]);
  await ok(decide(moderator, thread, 'hide'));
  expect(await statuses()).toEqual([200, 404, 404]);
});

test('a repeated upload keeps one file, which goes with its thread', async () => {
  const ada = await stack.person();
  const before = await storedFiles();
  const upload = async () =>
    ok(send(ada, await smallJpeg(), {}, { 'idempotency-key': 'once' }));
  const thread = await upload();
  expect(await upload()).toEqual(thread);
  expect(await storedFiles()).toHaveLength(before.length + 1);
  await ok(ada.get(thread.image_path));

  await ok(ada.delete(`/threads/${thread.id}`));
  expect(await storedFiles()).toEqual(before);
});

test.each([
  ['too many pixels', 'picture_too_large', () => pngClaiming(20_000, 20_000)],
  [
    'a vast interlaced picture',
    'picture_too_large',
    () => pngClaiming(8000, 8000, true),
  ],
  ['an endless strip', 'picture_too_large', () => pngClaiming(1, 60_000)],
  [
    'half a photo',
    'picture_damaged',
    async () => (await smallJpeg()).subarray(0, 500),
  ],
  ['a renamed program', 'file_type_refused', () => 'MZ'.padEnd(200, '\0')],
  ['an empty file', 'file_empty', () => ''],
  ['over 10 MB', 'file_too_large', () => Buffer.alloc(10 * 2 ** 20 + 1)],
  ['no title', 'invalid_input', smallJpeg, { title: '' }],
])('%s leaves no thread and no file', async (_case, code, content, fields?) => {
  const ada = await stack.person();
  const before = await storedFiles();

  expect((await send(ada, await content(), fields)).body.code).toBe(code);
  expect(await storedFiles()).toEqual(before);
  expect(
    await stack.query`select from posts where author_id = ${ada.user.id}`,
  ).toEqual([]);
});

test('someone who can’t post is told so before their file is read', async () => {
  const ada = await stack.person({ roles: ['moderator'] });
  await ok(ada.put(`/moderation/suspensions/${ada.user.id}`));
  expect((await send(ada, Buffer.alloc(5 * 2 ** 20))).body.code).toBe(
    'posting_suspended',
  );
});

test('one person can try thirty pictures an hour', async () => {
  const ada = await stack.person();
  for (let tries = 0; tries < 30; tries += 1)
    expect((await send(ada, '')).status).toBe(400);
  expect((await send(ada, '')).status).toBe(429);
});
