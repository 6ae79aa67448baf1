import { SECOND } from '@arengo/contract/time';
import { max } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/connection';
import { found } from '../platform/refusal';

type Count<Result> = (context: Context) => Promise<Result>;

/**
 * For a count that has to read everyone. Its result is used again for a second
 * per thousand people: a small movement sees it live, and a large one pays for it rarely.
 */
export function census<Result>(count: Count<Result>): Count<Result> {
  const latest = new WeakMap<Db, { at: number; result: Result }>();
  return async (context) => {
    const { db, clock } = context;
    const at = clock.now().getTime();
    const { people } = found(
      await db.select({ people: max(users.seq) }).from(users),
    );
    const goodForMs = Math.floor((people ?? 0) / 1000) * SECOND;
    const last = latest.get(db);
    if (last && Math.abs(at - last.at) < goodForMs) return last.result;
    const result = await count(context);
    latest.set(db, { at, result });
    return result;
  };
}
