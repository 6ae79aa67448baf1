import { accountProblems, createAppleNonce } from '@arengo/contract/accounts';
import { MINUTE, after } from '@arengo/contract/time';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { newSecret, sha256 } from '../../platform/tokens';
import { signedOutRoute } from '../rateLimits';
import { requireAppleSetUp } from './setUp';
import { appleNonces } from './tables';

const NONCE_LIFETIME_MS = 15 * MINUTE;

export const createAppleNonceRoute = signedOutRoute(
  createAppleNonce,
  async ({ db, clock, settings }) => {
    requireAppleSetUp(settings);
    const nonce = newSecret();
    await db.insert(appleNonces).values({
      nonce_hash: sha256(nonce),
      expires_at: after(clock.now(), NONCE_LIFETIME_MS),
    });
    return { nonce };
  },
);

export async function spendNonce(
  { db, clock }: Context,
  nonce: string,
): Promise<void> {
  const issued = await db
    .delete(appleNonces)
    .where(
      and(
        eq(appleNonces.nonce_hash, sha256(nonce)),
        gt(appleNonces.expires_at, clock.now()),
      ),
    )
    .returning();
  if (issued.length === 0)
    throw new Refusal(accountProblems.apple_token_refused);
}
