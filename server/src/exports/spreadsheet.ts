import type {
  Language,
  Localized,
  Page,
  PageQuery,
} from '@arengo/contract/core';
import { STATUS_NAMES, type StatusNames } from '@arengo/contract/people';
import { wallClock } from '@arengo/contract/time';
import contentDisposition from 'content-disposition';
import { stringify } from 'csv-stringify';
import type { FastifyReply } from 'fastify';
import { Readable, pipeline } from 'node:stream';
import { recordAudit } from '../audit/recordAudit';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/access';

// Few enough to be freed by the next quick garbage collection.
const ROWS_PER_READ = 500;

/** Where the comma is the decimal mark, spreadsheets expect a semicolon between cells. */
const DIALECTS: Localized<{
  delimiter: string;
  decimalMark: string;
  yes: string;
}> = {
  en: { delimiter: ',', decimalMark: '.', yes: 'Yes' },
  it: { delimiter: ';', decimalMark: ',', yes: 'Sì' },
};

/** A heading in each language, and the cell under it. A number is an amount in cents. */
export interface Column<Row> extends Localized {
  cell(row: Row, names: StatusNames): string | number | boolean | Date | null;
}

interface Spreadsheet<Row> {
  /** For the audit log. `list` also names the file. */
  about: { list: string } & Record<string, string | number>;
  columns: Column<Row>[];
  readPage(query: PageQuery): Promise<Page<Row>>;
}

async function* linesOf<Row>(
  { columns, readPage }: Spreadsheet<Row>,
  language: Language,
): AsyncGenerator<unknown[]> {
  yield columns.map((column) => column[language]);
  let cursor: string | undefined;
  do {
    // A page at a time, so that a slow download holds neither a connection nor the whole list.
    const page = await readPage({ cursor, limit: ROWS_PER_READ });
    for (const row of page.items)
      yield columns.map(({ cell }) => cell(row, STATUS_NAMES[language]));
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
}

/** Logs the export, then streams every row as CSV. */
export async function sendSpreadsheet<Row>(
  context: Context,
  {
    caller,
    language,
    reply,
  }: { caller: Caller; language: Language; reply: FastifyReply },
  sheet: Spreadsheet<Row>,
): Promise<Readable> {
  await recordAudit(context, {
    action: 'list_exported',
    actor_id: caller.id,
    details: sheet.about,
  });
  reply.header(
    'content-disposition',
    contentDisposition(`${sheet.about.list}.csv`),
  );
  const { delimiter, decimalMark, yes } = DIALECTS[language];
  const csv = stringify({
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: {
      // Opened with the other separator, "x;=1+1" would split and leave a formula.
      string: (text) => text.replace(/[,;](?=\s*"*[=+@-])/g, "$&'"),
      boolean: (isTrue) => (isTrue ? yes : 'No'),
      number: (cents) => (cents / 100).toFixed(2).replace('.', decimalMark),
      date: (instant) =>
        wallClock(instant, context.settings.TIME_ZONE)
          .toISOString()
          .slice(0, 'YYYY-MM-DD HH:mm'.length)
          .replace('T', ' '),
    },
  });
  // A failure destroys the stream, which breaks off the download.
  return pipeline(Readable.from(linesOf(sheet, language)), csv, (err) => {
    const readerLeft = err?.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (err && !readerLeft) context.log.error({ err }, 'export failed');
  });
}
