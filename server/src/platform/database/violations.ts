import { DrizzleQueryError } from 'drizzle-orm';

const UNIQUE_VIOLATION = '23505';

export function isUniqueViolation(thrown: unknown): boolean {
  return (
    thrown instanceof DrizzleQueryError &&
    (thrown.cause as { code?: string }).code === UNIQUE_VIOLATION
  );
}
