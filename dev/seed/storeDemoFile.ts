import type { Context } from '@arengo/server/platform/context';
import { pathOf } from '@arengo/server/platform/files/storage';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';

/** Puts the bytes among the uploads, and gives the stored file's name. */
export async function storeDemoFile(
  context: Context,
  bytes: Uint8Array,
): Promise<string> {
  const name = randomUUID();
  await mkdir(context.settings.FILES_DIR, { recursive: true });
  await writeFile(pathOf(context, name), bytes);
  return name;
}
