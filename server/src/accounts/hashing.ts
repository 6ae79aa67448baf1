import * as argon2 from '@node-rs/argon2';

// OWASP's parameters for Argon2id, the library's default algorithm. memoryCost is in KiB.
const HASH_OPTIONS = {
  memoryCost: 19 * 1024,
  timeCost: 2,
  parallelism: 1,
} as const;

/** For passwords, and for codes too: a quick hash of six digits is undone in a second. */
export function hashSecret(secret: string): Promise<string> {
  return argon2.hash(secret, HASH_OPTIONS);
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
