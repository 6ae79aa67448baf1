import { problems, type Problem } from '@arengo/contract/core';
import { HOUR, after } from '@arengo/contract/time';
import { lte, sql } from 'drizzle-orm';
import type { Context } from './context';
import { Refusal, found } from './refusal';
import type { Sweep } from './sweeps';
import { rateLimits } from './tables';
import { sha256 } from './tokens';

export interface RateLimit {
  name: string;
  allowed: number;
  perMs: number;
  /** Left out, the refusal speaks of too many attempts. */
  problem?: Problem;
}

/** Counts one use by `who`, across all servers, and answers 429 past the limit. */
export async function spend(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  limit: RateLimit,
  who: string,
): Promise<void> {
  const now = clock.now();
  const lapsed = lte(rateLimits.resets_at, now);
  const { used, resets_at } = found(
    await db
      .insert(rateLimits)
      .values({
        key: sha256(`${limit.name} ${who}`),
        used: 1,
        resets_at: after(now, limit.perMs),
      })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          used: sql`case when ${lapsed} then 1 else ${rateLimits.used} + 1 end`,
          resets_at: sql`case when ${lapsed} then excluded.resets_at else ${rateLimits.resets_at} end`,
        },
      })
      .returning(),
  );
  if (used > limit.allowed) {
    throw new Refusal(limit.problem ?? problems.too_many_requests, {
      retryAfterMs: resets_at.getTime() - now.getTime(),
    });
  }
}

export const pruneRateLimits: Sweep = {
  name: 'prune rate limits',
  everyMs: HOUR,
  async run({ db, clock }) {
    await db.delete(rateLimits).where(lte(rateLimits.resets_at, clock.now()));
  },
};
