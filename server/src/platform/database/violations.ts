import { DrizzleQueryError } from 'drizzle-orm';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const LOCK_NOT_AVAILABLE = '55P03';

function causeOf(thrown: unknown): { code?: string; constraint?: string } {
  return thrown instanceof DrizzleQueryError ? Object(thrown.cause) : {};
}

export function isUniqueViolation(thrown: unknown): boolean {
  return causeOf(thrown).code === UNIQUE_VIOLATION;
}

export function isLockTimeout(thrown: unknown): boolean {
  return causeOf(thrown).code === LOCK_NOT_AVAILABLE;
}

/** A row was written for someone whose account had just been deleted. */
export function isPersonGone(thrown: unknown): boolean {
  const { code, constraint = '' } = causeOf(thrown);
  return code === FOREIGN_KEY_VIOLATION && constraint.endsWith('_users_id_fk');
}
