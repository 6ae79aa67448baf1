import { SECOND } from '@arengo/contract/time';
import type { Database } from '@arengo/server/platform/database/connection';
import { MIGRATIONS_DIR } from '@arengo/server/platform/paths';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { mkdir } from 'node:fs/promises';
import { fromPglite } from 'pg-boss';
import { lock } from 'proper-lockfile';

export class FolderInUse extends Error {}

export async function openEmbeddedDatabase(folder: string): Promise<Database> {
  await mkdir(folder, { recursive: true });
  // Two processes on one folder would lose rows without a word. The retries
  // outlast the lock of a process that was killed.
  const unlock = await lock(folder, {
    stale: 10 * SECOND,
    retries: { retries: 12, factor: 1, minTimeout: SECOND },
  }).catch((cause: unknown) => {
    throw new FolderInUse(
      `Another Arengo is using ${folder}. Stop it, or set DATA_DIR.`,
      { cause },
    );
  });
  const client = await PGlite.create(folder);
  const db = drizzle(client);
  return {
    db,
    queueOptions: { db: fromPglite(client), backend: 'pglite' },
    migrate: () => migrate(db, { migrationsFolder: MIGRATIONS_DIR }),
    async close() {
      await client.close();
      await unlock();
    },
  };
}
