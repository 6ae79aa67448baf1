import { accountProblems } from '@arengo/contract/accounts';
import type { Problem } from '@arengo/contract/core';
import { MINUTE, after } from '@arengo/contract/time';
import { eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/connection';
import { Refusal, found } from '../platform/refusal';
import { sha256 } from '../platform/tokens';
import { secretMatches } from './hashing';
import { guessCounts } from './tables';

const LOCKOUT_MS = 15 * MINUTE;

export interface GuessLimit {
  name: string;
  allowed: number;
  wrong: Problem;
  /** The form field that a wrong guess is shown under. */
  field?: string;
}

interface Guess {
  /** Whose count it goes to. Names that have no account are counted like any other. */
  who: string;
  typed: string;
  hash: string | null | undefined;
}

const keyOf = (limit: GuessLimit, who: string): string =>
  sha256(`${limit.name} ${who}`);

export async function forgetGuesses(
  db: Db,
  limit: GuessLimit,
  who: string,
): Promise<void> {
  await db.delete(guessCounts).where(eq(guessCounts.key, keyOf(limit, who)));
}

/**
 * Refuses a wrong guess, and any guess during a lockout. Each is counted before
 * it is judged, so that parallel ones get no extra tries. Call it outside a
 * transaction, whose rollback would undo the count.
 */
export async function judgeGuess(
  { db, clock }: Context,
  limit: GuessLimit,
  { who, typed, hash }: Guess,
): Promise<void> {
  const now = clock.now();
  const lapsed = lte(guessCounts.expires_at, now);
  const { guesses, expires_at } = found(
    await db
      .insert(guessCounts)
      .values({
        key: keyOf(limit, who),
        guesses: 1,
        expires_at: after(now, LOCKOUT_MS),
      })
      .onConflictDoUpdate({
        target: guessCounts.key,
        set: {
          guesses: sql`case when ${lapsed} then 1 else ${guessCounts.guesses} + 1 end`,
          // Trying during the wait does not lengthen it.
          expires_at: sql`case when ${lapsed} or ${guessCounts.guesses} < ${limit.allowed} then excluded.expires_at else ${guessCounts.expires_at} end`,
        },
      })
      .returning(),
  );
  const retryAfterMs = expires_at.getTime() - now.getTime();
  if (guesses > limit.allowed)
    throw new Refusal(accountProblems.locked_out, { retryAfterMs });

  if (await secretMatches(hash, typed)) return forgetGuesses(db, limit, who);
  throw new Refusal(limit.wrong, {
    ...(limit.field && { fields: { [limit.field]: limit.wrong } }),
    ...(guesses === limit.allowed && { retryAfterMs }),
  });
}
