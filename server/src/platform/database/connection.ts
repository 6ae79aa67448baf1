import { SECOND } from '@arengo/contract/time';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { ConstructorOptions } from 'pg-boss';
import type { Log } from '../log';
import { MIGRATIONS_DIR } from '../paths';
import type { Settings } from '../settings';

interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** The pool or a transaction. Inside a transaction, use only the transaction. */
export type Db = PgDatabase<RowsResult>;
export type Tx = Parameters<Parameters<Db['transaction']>[0]>[0];

export interface Database {
  db: Db;
  /** How the queue reaches the same database. */
  queueOptions: ConstructorOptions;
  migrate(): Promise<void>;
  close(): Promise<void>;
}

export function connectDatabase(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_CONNECTIONS'>,
  log: Log,
): Database {
  const connectionString = settings.DATABASE_URL;
  const pool = new pg.Pool({
    connectionString,
    max: settings.DATABASE_CONNECTIONS,
    connectionTimeoutMillis: 15 * SECOND,
  });
  // A connection that breaks with no listener, idle or in use, ends the process.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'database connection lost')),
  );

  return {
    db: drizzle(pool),
    queueOptions: { connectionString, max: 4 },
    async migrate() {
      const client = await pool.connect();
      try {
        // Servers that start together take turns. Closing the connection unlocks.
        await client.query(
          "select pg_advisory_lock(hashtext('arengo migrations'))",
        );
        await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
      } finally {
        client.release(true);
      }
    },
    close: () => pool.end(),
  };
}
