import { eq } from 'drizzle-orm';
import { users, type UserRow } from '../accounts/tables';
import type { InTransaction } from '../platform/context';
import { found } from '../platform/refusal';
import { memberships, type MembershipRow } from './tables';

export interface Holder {
  person: UserRow;
  held: MembershipRow[];
  isRevoked: boolean;
}

/** The rules span a person's years, so every change to their memberships takes turns on the person. */
export async function lockHolder(
  { db }: InTransaction,
  userId: string,
): Promise<Holder> {
  const person = found(
    await db
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update'),
  );
  const held = await db
    .select()
    .from(memberships)
    .where(eq(memberships.user_id, userId));
  return {
    person,
    held,
    isRevoked: held.some(({ status }) => status === 'revoked'),
  };
}
