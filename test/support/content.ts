import { drawPdf } from '@arengo/dev/seed/drawPdf';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { ok } from './client';
import type { TestStack } from './stack';

export function formWith(bytes, fields = {}, name = 'file') {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields))
    form.append(key, String(value));
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** As a phone held upright saves it: large, on its side, and saying where it was taken. */
export const aPhoto = () =>
  sharp({
    create: { width: 3200, height: 2400, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 4/1 13/1' },
    })
    .jpeg()
    .toBuffer();

export const aPdf = async () =>
  Buffer.from(await drawPdf('Arengo', 'Statute', [['Purpose', 'To meet.']]));

export const POST = {
  category: 'statement',
  title: 'The vote is tonight',
  body: 'The council sits at nine.\n\nThe gallery is open to all.',
};

export const publishPost = (editor, fields = {}) =>
  ok(editor.post('/admin/news', { ...POST, ...fields }));

export const DOCUMENT = { type: 'statute', title: 'Statute', year: 2026 };

export const publishDocument = async (editor, fields = {}) =>
  ok(
    editor.post(
      '/admin/documents',
      formWith(await aPdf(), { ...DOCUMENT, ...fields }),
    ),
  );

export const askForHelp = (person, body = 'Where is my card?') =>
  ok(person.post('/support/tickets', { topic: 'membership', body }));

/** The names in the folder of uploads, once all that is due has been removed. */
export async function storedFiles(stack: TestStack) {
  await stack.catchUp();
  return readdir(stack.context.settings.FILES_DIR);
}
