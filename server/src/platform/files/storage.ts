import { problems } from '@arengo/contract/core';
import { SECOND } from '@arengo/contract/time';
import contentDisposition from 'content-disposition';
import { inArray, lte, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { open, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { Sweep } from '../sweeps';
import { looseFiles } from '../tables';

/** A stored file's name is always one that the server made up. */
export function pathOf(
  { settings }: Pick<Context, 'settings'>,
  name: string,
): string {
  return path.resolve(settings.FILES_DIR, name);
}

export async function sendStoredFile(
  context: Context,
  reply: FastifyReply,
  file: { name: string; mime: string; saveAs?: string },
): Promise<Readable> {
  const handle = await open(pathOf(context, file.name)).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new Refusal(problems.not_found) : error;
    },
  );
  reply.type(file.mime).header('content-length', (await handle.stat()).size);
  if (file.saveAs)
    reply.header('content-disposition', contentDisposition(file.saveAs));
  return handle.createReadStream();
}

/** Call it with the transaction that deletes their records: the files go once it commits. */
export async function discardFiles(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  names: (string | null)[],
): Promise<void> {
  await db.execute(sql`
    insert into ${looseFiles} (name, remove_at)
    select name, ${clock.now().toISOString()}::timestamptz from unnest(${sql.param(names)}::text[]) as name
    where name is not null
    on conflict do nothing`);
}

export const removeLooseFiles: Sweep = {
  name: 'remove loose files',
  everyMs: 10 * SECOND,
  async run(context) {
    const { db, clock } = context;
    const due = await db
      .select()
      .from(looseFiles)
      .where(lte(looseFiles.remove_at, clock.now()))
      .limit(100);
    const names = due.map(({ name }) => name);
    if (names.length === 0) return 0;
    await Promise.all(
      names.map((name) => rm(pathOf(context, name), { force: true })),
    );
    await db.delete(looseFiles).where(inArray(looseFiles.name, names));
    return names.length;
  },
};
