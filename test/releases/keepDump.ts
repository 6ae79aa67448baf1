// `npm run db:keep`: dumps a database in use, as this release stores it, for later releases to open.
import { ROOT } from '@arengo/dev/webBuilds';
import { VERSION } from '@arengo/server/platform/paths';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import globalSetup from '../support/globalSetup';
import { findPostgresProgram } from '../support/programs';

const stopPostgres = await globalSetup();
// Imported late, since it chooses its database as it loads.
const { startTestStack } = await import('../support/stack');
const { DUMPED_AT, useEveryFeature } = await import('./useEveryFeature');

const stack = await startTestStack({ demoContent: true, now: DUMPED_AT });
try {
  await useEveryFeature(stack);
  // The queue's tables are pg-boss's own, and it migrates them itself.
  execFileSync(findPostgresProgram('pg_dump'), [
    '--format=custom',
    '--exclude-schema=pgboss',
    `--file=${path.join(ROOT, `dev/releases/${VERSION}.dump`)}`,
    stack.environment.DATABASE_URL,
  ]);
  const empty = await stack.query`
    select tablename from pg_tables
    where schemaname = 'public' and query_to_xml(format('select from %I', tablename), false, true, '')::text = ''`;
  console.log(
    'Tables left empty:',
    empty.map(({ tablename }) => tablename),
  );
} finally {
  await stack.stop();
  await stopPostgres?.();
}
