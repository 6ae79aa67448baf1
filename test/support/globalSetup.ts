import { startPostgres } from './postgres';
import { findPostgresProgram } from './programs';

/** Points TEST_DATABASE_URL at a throw-away PostgreSQL, where the machine has one. Set it empty for the embedded database. */
export default async function globalSetup() {
  if (
    process.env.TEST_DATABASE_URL !== undefined ||
    !findPostgresProgram('initdb')
  )
    return undefined;
  const postgres = await startPostgres(['fsync=off', 'full_page_writes=off']);
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.stop;
}
