import {
  accountProblems,
  getSignInMethods,
  signInWithApple,
} from '@arengo/contract/accounts';
import type { ParsedInputOf } from '@arengo/contract/core';
import { HOUR, after } from '@arengo/contract/time';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { route } from '../../platform/http/route';
import { Refusal } from '../../platform/refusal';
import { newSecret, sha256 } from '../../platform/tokens';
import { findUser } from '../findUser';
import { signedOutRoute } from '../rateLimits';
import { signIn } from '../sessions';
import { exchangeCode } from './client';
import { verifyIdentityToken } from './identityToken';
import { spendNonce } from './nonces';
import { appleSetUp, requireAppleSetUp } from './setUp';
import { appleIdentities, appleSignUps } from './tables';

const SIGN_UP_LIFETIME_MS = HOUR;

type Identified = Pick<
  typeof appleSignUps.$inferSelect,
  'subject' | 'email' | 'refresh_token'
>;

async function identify(
  context: Context,
  credential: ParsedInputOf<typeof signInWithApple>['body'],
): Promise<Identified> {
  const apple = requireAppleSetUp(context.settings);
  const now = context.clock.now();
  const blameApple = (err: unknown): never => {
    if (err instanceof Refusal) throw err;
    context.log.warn({ err }, 'call to Apple failed');
    throw new Refusal(accountProblems.apple_unreachable);
  };

  const { subject, email, nonce } = await verifyIdentityToken(
    apple,
    credential.identity_token,
    now,
  ).catch(blameApple);
  await spendNonce(context, nonce);
  const refresh_token = await exchangeCode(
    apple,
    { code: credential.authorization_code, subject },
    now,
  ).catch(blameApple);
  return { subject, email, refresh_token };
}

async function startSignUp(
  { db, clock }: Context,
  person: Identified,
): Promise<string> {
  const token = newSecret();
  const signUp = {
    ...person,
    token_hash: sha256(token),
    expires_at: after(clock.now(), SIGN_UP_LIFETIME_MS),
  };
  await db
    .insert(appleSignUps)
    .values(signUp)
    .onConflictDoUpdate({ target: appleSignUps.subject, set: signUp });
  return token;
}

export const getSignInMethodsRoute = route(
  getSignInMethods,
  async ({ settings }) => ({ apple: appleSetUp(settings) !== undefined }),
);

export const signInWithAppleRoute = signedOutRoute(
  signInWithApple,
  async (context, { body }) => {
    const { db } = context;
    const person = await identify(context, body);
    const { subject, email, refresh_token } = person;

    const [linked] = await db
      .select()
      .from(appleIdentities)
      .where(eq(appleIdentities.subject, subject));
    const user = linked
      ? await findUser(db, 'id', linked.user_id)
      : await findUser(db, 'email', email);
    if (!user) return { sign_up_token: await startSignUp(context, person) };

    return db.transaction(async (tx) => {
      await tx
        .insert(appleIdentities)
        .values({ subject, refresh_token, user_id: user.id })
        .onConflictDoUpdate({
          target: appleIdentities.subject,
          set: { refresh_token },
        });
      // Left to expire, an earlier sign-up would have this sign-in's grant revoked with its own.
      await tx.delete(appleSignUps).where(eq(appleSignUps.subject, subject));
      return signIn({ ...context, db: tx }, user);
    });
  },
);
