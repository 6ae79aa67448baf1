import { MINUTE } from '@arengo/contract/time';
import { eq, lte } from 'drizzle-orm';
import type { InTransaction } from '../../platform/context';
import type { Job } from '../../platform/queue';
import type { Sweep } from '../../platform/sweeps';
import { revokeToken } from './client';
import { requireAppleSetUp } from './setUp';
import { appleIdentities, appleRevocations, appleSignUps } from './tables';

export const revokeAppleTokenJob: Job<{ revocationId: string }> = {
  name: 'revoke-apple-token',
  // At an hour apart, about a week.
  options: { retryLimit: 180 },
  async run({ db, settings, clock }, { revocationId }) {
    const isThisOne = eq(appleRevocations.id, revocationId);
    const [pending] = await db.select().from(appleRevocations).where(isThisOne);
    if (!pending) return;
    await revokeToken(
      requireAppleSetUp(settings),
      pending.refresh_token,
      clock.now(),
    );
    await db.delete(appleRevocations).where(isThisOne);
  },
};

async function queueRevocations(
  { db, queue }: InTransaction,
  tokens: { refresh_token: string }[],
): Promise<void> {
  if (tokens.length === 0) return;
  const queued = await db
    .insert(appleRevocations)
    .values(tokens)
    .returning({ revocationId: appleRevocations.id });
  await queue.add(db, revokeAppleTokenJob, queued);
}

/** Call it in the transaction that deletes the account, before the person's row goes. */
export async function unlinkApple(
  context: InTransaction,
  userId: string,
): Promise<void> {
  const tokens = await context.db
    .delete(appleIdentities)
    .where(eq(appleIdentities.user_id, userId))
    .returning({ refresh_token: appleIdentities.refresh_token });
  await queueRevocations(context, tokens);
}

/** Someone who never consented should not find the app listed in their Apple account. */
export const dropAbandonedSignUps: Sweep = {
  name: 'drop abandoned Apple sign-ups',
  everyMs: 10 * MINUTE,
  run: (context) =>
    context.db.transaction(async (db) => {
      const tokens = await db
        .delete(appleSignUps)
        .where(lte(appleSignUps.expires_at, context.clock.now()))
        .returning({ refresh_token: appleSignUps.refresh_token });
      await queueRevocations({ ...context, db }, tokens);
    }),
};
