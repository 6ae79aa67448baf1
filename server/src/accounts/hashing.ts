import argon2 from 'argon2';

// OWASP's Argon2id setting. The library's default takes 64 MB a hash, which four sign-ins at once would make the server's whole budget.
const COST = {
  type: argon2.argon2id,
  memoryCost: 19 * 1024,
  timeCost: 2,
  parallelism: 1,
} as const;

/** For passwords, and for codes too: a quick hash of six digits is undone in a second. */
export function hashSecret(secret: string): Promise<string> {
  return argon2.hash(secret, COST);
}

/** With no hash to compare, it does the same work, so that its time does not tell who has an account. */
export async function secretMatches(
  hash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (hash) return argon2.verify(hash, secret);
  await hashSecret(secret);
  return false;
}
