import {
  fileTooLarge,
  fileTypeRefused,
  uploadProblems,
  type FileType,
  type UploadRules,
} from '@arengo/contract/core';
import { HOUR, after } from '@arengo/contract/time';
import type { MultipartFile } from '@fastify/multipart';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromFile } from 'file-type';
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Tx } from '../database/connection';
import { parsePart, requestLanguage } from '../http/parse';
import { Refusal } from '../refusal';
import { looseFiles } from '../tables';
import { checkPicture, scaleDownPicture } from './pictures';
import { pathOf } from './storage';

export interface Upload<Rules extends UploadRules> {
  /** The stored file's name, to keep in the record. */
  name: string;
  mime: Rules['types'][number];
  sizeBytes: number;
  fields: z.output<Rules['fields']>;
}

const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 64 * 1024 };

async function openFilePart(
  request: FastifyRequest,
  rules: UploadRules,
): Promise<MultipartFile> {
  if (!request.isMultipart()) throw new Refusal(uploadProblems.file_missing);
  // One byte over the limit tells a file that is too large from one that just fits.
  const part = await request
    .file({
      limits: { ...FORM_LIMITS, fileSize: rules.maxBytes + 1 },
      throwFileSizeLimit: false,
    })
    .catch(() => {
      throw new Refusal(uploadProblems.upload_broken);
    });
  if (!part) throw new Refusal(uploadProblems.file_missing);
  return part;
}

/** Gives the number of bytes written, which are on the disk by then. */
async function writeToDisk(
  content: MultipartFile['file'],
  file: string,
  rules: UploadRules,
): Promise<number> {
  // Opened first, or a request that breaks at once could be cleaned up before its file exists.
  const handle = await open(file, 'wx', 0o600);
  const disk = handle.createWriteStream({ flush: true });
  const tooLarge = new Refusal(fileTooLarge(rules));
  content.once('limit', () => content.destroy(tooLarge));
  await pipeline(content, disk).catch((error: NodeJS.ErrnoException) => {
    // A failing disk is our fault; anything else is a request cut short.
    throw error === tooLarge || ['write', 'fsync'].includes(error.syscall ?? '')
      ? error
      : new Refusal(uploadProblems.upload_broken);
  });
  if (disk.bytesWritten > rules.maxBytes) throw tooLarge;
  return disk.bytesWritten;
}

async function mediaTypeOf(file: string): Promise<string | undefined> {
  const detected = await fileTypeFromFile(file);
  if (detected) return detected.mime;
  // Web portals often put stray bytes before a PDF's header, which viewers seek in the first kilobyte.
  const start = await text(createReadStream(file, { end: 1023 }));
  return /%PDF-\d\.\d/.test(start) ? 'application/pdf' : undefined;
}

async function store(
  part: MultipartFile,
  file: string,
  rules: UploadRules,
): Promise<{ mime: FileType; sizeBytes: number }> {
  const sizeBytes = await writeToDisk(part.file, file, rules);
  if (sizeBytes === 0) throw new Refusal(uploadProblems.file_empty);

  const detected = await mediaTypeOf(file);
  const mime = rules.types.find((type) => type === detected);
  if (!mime) throw new Refusal(fileTypeRefused(rules));
  if (mime !== 'application/pdf') await checkPicture(file);
  return { mime, sizeBytes };
}

/**
 * Streams the request's file to disk, checks it, and lets `claim` record it.
 * Unless that transaction commits the file is removed, after a crash too.
 */
export async function receiveUpload<Rules extends UploadRules, Result>(
  context: Context,
  request: FastifyRequest,
  rules: Rules & { scaleDown?: boolean },
  claim: (tx: Tx, upload: Upload<Rules>) => Promise<Result>,
): Promise<Result> {
  const { db, clock, settings } = context;
  const name = randomUUID();
  const file = pathOf(context, name);
  await mkdir(settings.FILES_DIR, { recursive: true, mode: 0o700 });
  await db
    .insert(looseFiles)
    .values({ name, remove_at: after(clock.now(), HOUR) });

  try {
    const part = await openFilePart(request, rules);
    const stored = await store(part, file, rules);
    const typed = Object.entries(part.fields).map(([key, field]) => [
      key,
      field && 'value' in field ? field.value : undefined,
    ]);
    const fields =
      rules.fields &&
      parsePart(
        rules.fields,
        Object.fromEntries(typed),
        'body',
        requestLanguage(request),
      );
    const kept = rules.scaleDown
      ? { mime: 'image/jpeg' as const, sizeBytes: await scaleDownPicture(file) }
      : stored;
    return await db.transaction(async (tx) => {
      await tx.delete(looseFiles).where(eq(looseFiles.name, name));
      return claim(tx, {
        ...kept,
        name,
        fields: fields as Upload<Rules>['fields'],
      });
    });
  } catch (error) {
    // After any other fault the commit may have gone through, so the sweep decides.
    if (error instanceof Refusal) await rm(file, { force: true });
    throw error;
  } finally {
    // Phones and browsers read no answer until they have sent the whole request.
    request.raw.unpipe().resume();
  }
}
