import { accountProblems } from '@arengo/contract/accounts';
import { MINUTE, after } from '@arengo/contract/time';
import { SignJWT, decodeJwt, importPKCS8 } from 'jose';
import { z } from 'zod';
import { Refusal } from '../../platform/refusal';
import { APPLE_ISSUER, APPLE_TIMEOUT_MS, type AppleSetUp } from './setUp';

const exchangeReplySchema = z.union([
  z.object({ refresh_token: z.string(), id_token: z.string() }),
  z.object({ error: z.string() }),
]);

async function callApple(
  apple: AppleSetUp,
  path: string,
  fields: Record<string, string>,
  now: Date,
): Promise<Response> {
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(apple.bundleId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt(now)
    .setExpirationTime(after(now, 5 * MINUTE))
    .sign(await importPKCS8(apple.privateKey, 'ES256'));
  return fetch(apple.url + path, {
    method: 'POST',
    body: new URLSearchParams({
      ...fields,
      client_id: apple.bundleId,
      client_secret: clientSecret,
    }),
    signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
  });
}

/** Trades the single-use code of `subject`'s sign-in for the token that can be revoked later. */
export async function exchangeCode(
  apple: AppleSetUp,
  { code, subject }: { code: string; subject: string },
  now: Date,
): Promise<string> {
  const response = await callApple(
    apple,
    '/auth/token',
    { code, grant_type: 'authorization_code' },
    now,
  );
  const reply = exchangeReplySchema.parse(await response.json());
  if ('error' in reply && reply.error !== 'invalid_grant')
    throw new Error(`Apple answered ${reply.error}`);
  if ('error' in reply || decodeJwt(reply.id_token).sub !== subject)
    throw new Refusal(accountProblems.apple_token_refused);
  return reply.refresh_token;
}

export async function revokeToken(
  apple: AppleSetUp,
  token: string,
  now: Date,
): Promise<void> {
  const response = await callApple(
    apple,
    '/auth/revoke',
    { token, token_type_hint: 'refresh_token' },
    now,
  );
  await response.body?.cancel();
  if (!response.ok) throw new Error(`Apple answered ${response.status}`);
}
