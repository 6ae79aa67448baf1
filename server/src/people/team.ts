import { peopleProblems } from '@arengo/contract/people';
import { and, arrayContains, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Tx } from '../platform/database/connection';
import { Refusal } from '../platform/refusal';

/** Worded as the index on it is, so that the index is used. */
export const isOnTeam = sql`${users.roles} <> '{supporter}'`;

/**
 * Call it first in a transaction that demotes or deletes the person. It locks
 * every admin, so of two who remove each other the second finds only one left.
 */
export async function keepAnotherAdmin(tx: Tx, userId: string): Promise<void> {
  const admins = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(isOnTeam, arrayContains(users.roles, ['admin'])))
    .orderBy(users.id)
    .for('no key update');
  if (admins.length === 1 && admins[0]?.id === userId)
    throw new Refusal(peopleProblems.last_admin);
}
