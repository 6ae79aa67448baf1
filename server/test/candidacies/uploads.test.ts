import { MEGABYTE } from '@arengo/contract/core';
import { DAY } from '@arengo/contract/time';
import { APPLICATION, PDF, attach } from '@arengo/test/candidacies';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

const stack = stackForSuite();
const onDisk = () => readdir(stack.context.settings.FILES_DIR).catch(() => []);

let person, draft, before;
beforeEach(async () => {
  person = await stack.person();
  draft = await ok(person.post('/candidacies', APPLICATION));
  before = await onDisk();
});
const newOnDisk = async () =>
  (await onDisk()).filter((name) => !before.includes(name));
const reread = () => ok(person.get(`/candidacies/${draft.id}`));

async function expectNoTrace() {
  await expect.poll(newOnDisk).toEqual([]);
  expect(await reread()).toEqual(draft);
}

const picture = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } });
const pdfOf = (bytes) => Buffer.concat([PDF], bytes);
const startingWith = (start, rest = Buffer.alloc(200)) =>
  Buffer.concat([Buffer.from(start), rest]);

async function pngClaiming(side) {
  const png = await picture().png().toBuffer();
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** A request that has sent the start of its file, and no end. */
function startUpload(content) {
  const upload = request(`${stack.url}/candidacies/${draft.id}/attachments`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${person.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  });
  upload.on('error', () => {});
  upload.write(
    '--edge\r\nContent-Disposition: form-data; name="kind"\r\n\r\ncv\r\n--edge\r\nContent-Disposition: form-data; name="file"; filename="cv.pdf"\r\n\r\n',
  );
  upload.write(content);
  return upload;
}
const answerTo = async (upload) => json((await once(upload, 'response'))[0]);

describe('files as people have them', () => {
  test.each([
    ['a PDF', () => PDF, 'application/pdf'],
    ['a PDF of exactly 10 MB', () => pdfOf(10 * MEGABYTE), 'application/pdf'],
    [
      'a PDF after blank lines',
      () => startingWith('\r\n \n', PDF),
      'application/pdf',
    ],
    [
      'a PDF after a byte order mark',
      () => startingWith('\ufeff', PDF),
      'application/pdf',
    ],
    [
      'a PDF after a portal’s warning',
      () => startingWith('<br />\n<b>Notice</b>: Undefined index\n', PDF),
      'application/pdf',
    ],
    ['a JPEG', () => picture().jpeg().toBuffer(), 'image/jpeg'],
    [
      'a progressive JPEG',
      () => picture().jpeg({ progressive: true }).toBuffer(),
      'image/jpeg',
    ],
    [
      'a CMYK JPEG',
      () => picture().toColourspace('cmyk').jpeg().toBuffer(),
      'image/jpeg',
    ],
    [
      'a JPEG with a phone’s video after it',
      async () => startingWith(await picture().jpeg().toBuffer()),
      'image/jpeg',
    ],
    ['a PNG', () => picture().png().toBuffer(), 'image/png'],
    [
      'a 16-bit grey PNG',
      () => picture().toColourspace('grey16').png().toBuffer(),
      'image/png',
    ],
  ])(
    '%s is kept byte for byte, whatever it is called',
    async (_what, make, mime) => {
      const content = await make();

      const attachment = await ok(
        attach(person, draft, 'cv', content, {
          name: 'CV.DOC',
          type: 'text/html',
        }),
      );

      expect(attachment).toMatchObject({
        candidacy_id: draft.id,
        kind: 'cv',
        mime,
        size_bytes: content.length,
      });
      const { headers, body } = await person.get(attachment.file_path);
      expect(headers.get('content-type')).toBe(mime);
      expect(body.equals(content)).toBe(true);
    },
  );

  test.each([
    'Carta d’identità (fronte) 📎.PDF',
    '../../cv.pdf',
    'C:\\Users\\Anna\\cv "new";.pdf',
    'no extension',
    `${'long'.repeat(100)}.pdf`,
  ])('the name %s reaches neither the disk nor the download', async (name) => {
    const { file_path } = await ok(attach(person, draft, 'cv', PDF, { name }));

    expect(await newOnDisk()).toEqual([
      expect.stringMatching(/^[\da-f-]{36}$/),
    ]);
    expect(
      (await person.get(file_path)).headers.get('content-disposition'),
    ).toBe('attachment; filename="cv.pdf"');
  });
});

describe('a refused upload says why, leaves no file and keeps the draft', () => {
  const TOO_LARGE = 'This file is larger than 10 MB.';
  const WRONG_TYPE = 'This file is not in an accepted format (PDF, JPEG, PNG).';

  test.each([
    ['a byte over 10 MB', () => pdfOf(10 * MEGABYTE + 1), 413, TOO_LARGE],
    ['40 MB', () => pdfOf(40 * MEGABYTE), 413, TOO_LARGE],
    ['an empty file', () => Buffer.alloc(0), 400, 'This file is empty.'],
    ['a renamed Windows program', () => startingWith('MZ'), 415, WRONG_TYPE],
    [
      'a program that holds a PDF',
      () => startingWith('\x7fELF', PDF),
      415,
      WRONG_TYPE,
    ],
    ['a renamed script', () => Buffer.from('#!/bin/sh\nls\n'), 415, WRONG_TYPE],
    [
      'a Word file cut short',
      () => Buffer.from('PK\x03\x04\x14\0'),
      415,
      WRONG_TYPE,
    ],
    ['a HEIC photo', () => startingWith('\0\0\0\x18ftypheic'), 415, WRONG_TYPE],
    [
      'a picture of absurd dimensions',
      () => pngClaiming(60_000),
      400,
      'This picture has too many pixels. Choose a smaller one.',
    ],
    [
      'a JPEG in its first bytes only',
      () => startingWith([0xff, 0xd8, 0xff, 0xe0]),
      400,
      'This picture is damaged and can’t be opened.',
    ],
  ])('%s', async (_what, make, status, message) => {
    expect(await attach(person, draft, 'cv', await make())).toMatchObject({
      status,
      body: { message },
    });
    await expectNoTrace();
  });

  test('an unknown kind', async () => {
    const { body } = await attach(person, draft, 'passport');
    expect(body.fields).toEqual({ kind: 'Choose one of the listed options.' });
    await expectNoTrace();
  });

  test('no file at all', async () => {
    const form = new FormData();
    form.append('kind', 'cv');
    for (const sent of [form, { kind: 'cv' }]) {
      const { body } = await person.post(
        `/candidacies/${draft.id}/attachments`,
        sent,
      );
      expect(body.code).toBe('file_missing');
    }
    await expectNoTrace();
  });

  test('a request that ends in the middle of its file', async () => {
    expect(await answerTo(startUpload(PDF).end())).toMatchObject({
      message: 'The file did not arrive whole. Send it again.',
    });
    await expectNoTrace();
  });

  test('a connection that drops while the file streams to disk', async () => {
    const upload = startUpload(pdfOf(MEGABYTE));
    await expect.poll(newOnDisk).toHaveLength(1);
    upload.destroy();
    await expectNoTrace();
  });

  test('an endless file, as soon as it passes the limit', async () => {
    const upload = startUpload(pdfOf(11 * MEGABYTE));
    expect(await answerTo(upload)).toMatchObject({ message: TOO_LARGE });
    upload.destroy();
    await expectNoTrace();
  });

  test('a client that listens only once it has sent everything', async () => {
    const upload = startUpload(pdfOf(60 * MEGABYTE));
    const answered = once(upload, 'response');
    await once(upload.end('\r\n--edge--\r\n'), 'finish');
    expect(await json((await answered)[0])).toMatchObject({
      message: TOO_LARGE,
    });
    await expectNoTrace();
  });
});

test('a sixth file is refused until one is removed, and a removed file leaves the disk', async () => {
  for (let count = 0; count < 5; count += 1)
    await ok(attach(person, draft, 'id_document'));

  expect(await attach(person, draft, 'cv')).toMatchObject({
    status: 409,
    body: {
      message:
        'An application holds at most 5 files. Remove one to add another.',
    },
  });
  expect(await newOnDisk()).toHaveLength(5);

  const [{ file_path }] = (await reread()).attachments;
  await ok(person.delete(file_path));
  await ok(person.delete(file_path));
  await stack.catchUp();
  expect(await newOnDisk()).toHaveLength(4);
  expect((await person.get(file_path)).status).toBe(404);
  await ok(attach(person, draft, 'cv'));
});

test('sending the fifth file again after a lost reply attaches it once', async () => {
  for (let count = 0; count < 4; count += 1)
    await ok(attach(person, draft, 'id_document'));
  const headers = { 'idempotency-key': 'fifth' };

  const first = await ok(attach(person, draft, 'cv', PDF, { headers }));

  expect(await ok(attach(person, draft, 'cv', PDF, { headers }))).toEqual(
    first,
  );
  await stack.advance(DAY);
  expect(await newOnDisk()).toHaveLength(5);
  expect((await person.get(first.file_path)).body).toEqual(PDF);
});

test('one account sends at most 100 files a day', async () => {
  for (let count = 0; count < 100; count += 1)
    await attach(person, draft, 'cv', Buffer.alloc(0));

  expect((await attach(person, draft, 'cv')).status).toBe(429);
  await stack.advance(DAY);
  await ok(attach(person, draft, 'cv'));
});
