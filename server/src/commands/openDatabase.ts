import { sql } from 'drizzle-orm';
import {
  connectDatabase,
  type Database,
} from '../platform/database/connection';
import type { Log } from '../platform/log';
import type { Settings } from '../platform/settings';
import { reasonOf } from './reasonOf';

const OLDEST_POSTGRES = 15;

/** Connects, or says in one line why this database will not do. */
export async function openDatabase(
  settings: Settings,
  log: Log,
): Promise<Database> {
  const database = connectDatabase(settings, log);
  try {
    const {
      rows: [facts],
    } = await database.db.execute<{
      version: number;
      encoding: string;
      writable: boolean;
    }>(sql`
      select current_setting('server_version_num')::int / 10000 as version,
        current_setting('server_encoding') as encoding,
        has_database_privilege(current_database(), 'create') and has_schema_privilege('public', 'create') as writable`);
    if (!facts || facts.version < OLDEST_POSTGRES)
      throw new Error(`Arengo needs PostgreSQL ${OLDEST_POSTGRES} or later`);
    if (facts.encoding !== 'UTF8')
      throw new Error(`its encoding is ${facts.encoding}, and must be UTF8`);
    if (!facts.writable)
      throw new Error(
        'this user may not create tables; make it the database’s owner',
      );
    return database;
  } catch (error) {
    await database.close();
    throw new Error(
      `The database in DATABASE_URL can’t be used: ${reasonOf(error)}`,
    );
  }
}
