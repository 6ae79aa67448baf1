import { candidacyProblems, isEditable } from '@arengo/contract/candidacies';
import { eq, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Tx } from '../platform/database/connection';
import type { Caller } from '../platform/http/access';
import { Refusal, found } from '../platform/refusal';
import { candidacies, type CandidacyRow } from './tables';
import { ownCandidacy } from './visibility';

/** Every change to an application starts here, so they take turns. */
export async function lockCandidacy(
  tx: Tx,
  which: SQL | undefined,
): Promise<CandidacyRow> {
  // The applicant first, as when their account is deleted, or the two could deadlock.
  await tx
    .select({ id: users.id })
    .from(users)
    .innerJoin(candidacies, eq(candidacies.user_id, users.id))
    .where(which)
    .for('key share', { of: users });
  return found(await tx.select().from(candidacies).where(which).for('update'));
}

export async function lockForEditing(
  tx: Tx,
  caller: Caller,
  id: string,
): Promise<void> {
  const { status } = await lockCandidacy(tx, ownCandidacy(caller, id));
  if (!isEditable(status))
    throw new Refusal(candidacyProblems.candidacy_locked);
}
