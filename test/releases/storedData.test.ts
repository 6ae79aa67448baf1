import { TEST_PASSWORD } from '@arengo/dev/logins';
import { startStack } from '@arengo/dev/stack/startStack';
import { ROOT } from '@arengo/dev/webBuilds';
import { connectDatabase } from '@arengo/server/platform/database/connection';
import { createLog } from '@arengo/server/platform/log';
import { MIGRATIONS_DIR } from '@arengo/server/platform/paths';
import { clientFor, ok, onPostgres } from '@arengo/test/vitest';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../support/newInstall';
import { createDatabase } from '../support/postgres';
import { findPostgresProgram } from '../support/programs';
import { freePort } from '../support/stack';
import { DUMPED_AT } from './useEveryFeature';

// They hold the test logins, and so lie in dev/.
const DUMPS = path.join(ROOT, 'dev/releases');

async function readTables(db) {
  const tables = {};
  const { rows } = await db.execute(`
    select indrelid::regclass::text as name, substring(pg_get_indexdef(indexrelid) from '\\((.*)\\)') as key
    from pg_index join pg_class on pg_class.oid = indrelid
    where indisprimary and relnamespace = 'public'::regnamespace`);
  for (const { name, key } of rows)
    tables[name] = (
      await db.execute(`select * from ${name} order by ${key}`)
    ).rows;
  return tables;
}

test.runIf(onPostgres).each(readdirSync(DUMPS))(
  'the database in %s opens whole',
  async (dump) => {
    const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL);
    onTestFinished(drop);
    execFileSync(findPostgresProgram('pg_restore'), [
      '--no-owner',
      `--dbname=${url}`,
      path.join(DUMPS, dump),
    ]);
    const { db, migrate, close } = connectDatabase(
      { DATABASE_URL: url, DATABASE_CONNECTIONS: 2 },
      createLog({ LOG_LEVEL: 'error' }),
    );
    onTestFinished(close);

    const { rows: released } = await db.execute(
      'select hash from drizzle.__drizzle_migrations order by id',
    );
    expect(
      readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).slice(
        0,
        released.length,
      ),
      'released migrations, which may not be edited',
    ).toMatchObject(released);

    const stored = await readTables(db);
    expect(Object.keys(stored)).toHaveLength(
      (await db.execute("select from pg_tables where schemaname = 'public'"))
        .rows.length,
    );
    await migrate();
    expect(await readTables(db)).toMatchObject(stored);

    const stack = await startStack({
      port: await freePort(),
      dataDir: await scratchFolder(),
      databaseUrl: url,
      demoContent: false,
      now: new Date(DUMPED_AT),
    });
    onTestFinished(stack.stop);
    const { token } = await ok(
      clientFor(stack.url).post('/auth/login', {
        login: 'member',
        password: TEST_PASSWORD,
      }),
    );
    const member = clientFor(stack.url, token);
    expect((await ok(member.get('/me/card'))).card.status).toBe('active');
    for (const list of [
      '/me/tickets',
      '/me/notifications',
      '/me/candidacies',
      '/events',
      '/news',
      '/threads',
      '/documents',
    ])
      expect((await ok(member.get(list))).items, list).not.toEqual([]);
  },
);
