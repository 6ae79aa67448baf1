import { accountProblems } from '@arengo/contract/accounts';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';
import { Refusal } from '../../platform/refusal';
import { APPLE_ISSUER, APPLE_TIMEOUT_MS, type AppleSetUp } from './setUp';

export interface AppleIdentity {
  subject: string;
  nonce: string;
  /** Only an address that Apple has verified. Any other could be someone else's. */
  email: string | null;
}

const claimsSchema = z.object({
  sub: z.string(),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().toLowerCase().nullable().default(null),
  // Apple sends a boolean or a string, and "false" is truthy.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

/** These mean that Apple's keys could not be fetched, and say nothing about the token. */
const FETCH_FAULTS = [
  errors.JOSEError.code,
  errors.JWKSInvalid.code,
  errors.JWKSTimeout.code,
];

const keySets = new Map<string, JWTVerifyGetKey>();

function keysAt(url: string): JWTVerifyGetKey {
  const keys =
    keySets.get(url) ??
    createRemoteJWKSet(new URL(`${url}/auth/keys`), {
      timeoutDuration: APPLE_TIMEOUT_MS,
    });
  keySets.set(url, keys);
  return keys;
}

export async function verifyIdentityToken(
  apple: AppleSetUp,
  token: string,
  now: Date,
): Promise<AppleIdentity> {
  try {
    const { payload } = await jwtVerify(token, keysAt(apple.url), {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: apple.bundleId,
      currentDate: now,
    });
    const { sub, nonce, email, email_verified } = claimsSchema.parse(payload);
    return { subject: sub, nonce, email: email_verified ? email : null };
  } catch (thrown) {
    const tokenIsBad =
      thrown instanceof z.ZodError ||
      (thrown instanceof errors.JOSEError &&
        !FETCH_FAULTS.includes(thrown.code));
    throw tokenIsBad
      ? new Refusal(accountProblems.apple_token_refused)
      : thrown;
  }
}
