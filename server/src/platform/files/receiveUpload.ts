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
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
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
  mime: FileType;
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

async function store(
  part: MultipartFile,
  file: string,
  rules: UploadRules,
): Promise<{ mime: FileType; sizeBytes: number }> {
  const disk = createWriteStream(file, { mode: 0o600 });
  await pipeline(part.file, disk).catch((error: NodeJS.ErrnoException) => {
    // A failing disk is our fault; anything else is a request cut short.
    throw ['open', 'write'].includes(error.syscall ?? '')
      ? error
      : new Refusal(uploadProblems.upload_broken);
  });
  if (disk.bytesWritten > rules.maxBytes)
    throw new Refusal(fileTooLarge(rules));
  if (disk.bytesWritten === 0) throw new Refusal(uploadProblems.file_empty);

  const detected = await fileTypeFromFile(file);
  const mime = rules.types.find((type) => type === detected?.mime);
  if (!mime) throw new Refusal(fileTypeRefused(rules));
  if (mime !== 'application/pdf') await checkPicture(file);
  return { mime, sizeBytes: disk.bytesWritten };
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
  }
}
