import { MEGABYTE } from '@arengo/contract/core';
import {
  DOCUMENT,
  aPdf,
  formWith,
  publishDocument,
  storedFiles,
} from '@arengo/test/content';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { beforeAll, expect, test } from 'vitest';

const stack = stackForSuite();
const pdf = await aPdf();
let editor;
beforeAll(async () => {
  editor = await stack.person({ roles: ['editor'] });
});

const send = (bytes, fields = {}, name = 'statute.pdf', headers = {}) =>
  editor.post(
    '/admin/documents',
    formWith(bytes, { ...DOCUMENT, ...fields }, name),
    headers,
  );
const padded = (size) => Buffer.concat([pdf], size);

test('a visitor pages through them by type, then latest year first', async () => {
  const order = [
    ['statute', 2019],
    ['financial_statement', 2026],
    ['financial_statement', 2025],
    ['publication', 2027],
    ['publication', 2020],
  ];
  for (const index of [3, 1, 0, 4, 2]) {
    const [type, year] = order[index];
    await publishDocument(editor, { type, year });
  }
  const listed = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(
      stack.visitor.get(`/documents?limit=2&cursor=${cursor}`),
    );
    listed.push(...page.items.map(({ type, year }) => [type, year]));
    cursor = page.next_cursor;
  }
  expect(listed).toEqual(order);
});

test('a PDF under any name comes back to a visitor byte for byte', async () => {
  const document = await ok(send(pdf, { year: ' 2024 ' }, 'scan (1).TXT'));
  const { body, headers } = await stack.visitor.get(document.file_path);
  expect(document).toMatchObject({ year: 2024, size_bytes: pdf.length });
  expect(body).toEqual(pdf);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-length')).toBe(String(pdf.length));
});

test.each([
  ['Bilancio 2025/26', 'Bilancio-2025-26.pdf'],
  ['Città "viva"\r\nX-Note: <b>1</b>', 'Citta-viva-X-Note-b-1-b.pdf'],
])('the title %j stays text in the file’s name', async (title, name) => {
  const { file_path } = await publishDocument(editor, { title });
  const { headers } = await stack.visitor.get(file_path);
  expect(headers.get('content-disposition')).toBe(
    `attachment; filename="${name}"`,
  );
});

test.each([
  ['a web page', () => send('<html>Sign in</html>'), 'file_type_refused'],
  ['an empty file', () => send(''), 'file_empty'],
  ['half a PDF', () => send(pdf.subarray(0, 900)), 'pdf_cut_short'],
  ['a byte too many', () => send(padded(30 * MEGABYTE + 1)), 'file_too_large'],
  ['a short year', () => send(pdf, { year: '26' }), 'invalid_input'],
  ['two years', () => send(pdf, { year: '2025/26' }), 'invalid_input'],
])('%s is refused, and leaves no file', async (_name, attempt, code) => {
  const before = await storedFiles(stack);
  expect((await attempt()).body.code).toBe(code);
  expect(await storedFiles(stack)).toEqual(before);
});

test('a file of exactly the limit is taken', async () => {
  const { size_bytes } = await ok(send(padded(30 * MEGABYTE)));
  expect(size_bytes).toBe(30 * MEGABYTE);
});

test('sending again after a lost reply keeps one file, which goes with the document', async () => {
  const before = await storedFiles(stack);
  const publish = () => ok(send(pdf, {}, 'a.pdf', { 'idempotency-key': 'a' }));
  const document = await publish();
  expect(await publish()).toEqual(document);
  expect(await storedFiles(stack)).toHaveLength(before.length + 1);

  await ok(editor.delete(`/admin/documents/${document.id}`));
  await ok(editor.delete(`/admin/documents/${document.id}`));
  expect((await stack.visitor.get(document.file_path)).status).toBe(404);
  expect(await storedFiles(stack)).toEqual(before);
});

test('the second of two editors is told, and the first’s change stands', async () => {
  const document = await publishDocument(editor);
  const path = `/documents/${document.id}`;
  await ok(editor.patch(`/admin${path}`, { year: 2021, version: 1 }));
  const { body } = await editor.patch(`/admin${path}`, {
    title: 'Rules',
    version: 1,
  });
  expect(body.code).toBe('edited_meanwhile');
  expect(await ok(stack.visitor.get(path))).toEqual({
    ...document,
    year: 2021,
    version: 2,
  });
});
