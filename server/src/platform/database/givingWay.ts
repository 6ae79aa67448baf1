import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Db, Tx } from './connection';
import { isLockTimeout } from './violations';

const TRIES = 30;
const LONGEST_PAUSE_MS = 200;

/**
 * A transaction that touches too much to keep to any order of locks. It rolls
 * back and starts again well before PostgreSQL would look for a deadlock,
 * whose victim could be someone else's request.
 */
export async function givingWay<Result>(
  db: Db,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries += 1) {
    try {
      return await db.transaction(async (tx) => {
        await tx.execute(sql`set local lock_timeout = '300ms'`);
        return work(tx);
      });
    } catch (thrown) {
      if (tries === TRIES || !isLockTimeout(thrown)) throw thrown;
      await sleep(Math.random() * LONGEST_PAUSE_MS);
    }
  }
}
