import {
  candidacyProblems,
  stepsBetween,
  type CandidacyStatus,
} from '@arengo/contract/candidacies';
import { eq } from 'drizzle-orm';
import { notify } from '../notifications/notify';
import type { InTransaction } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { statusNotice } from './statusNotice';
import { candidacies, candidacySteps, type CandidacyRow } from './tables';

/** Moves a locked application on, adds to its timeline, and tells the applicant once. */
export async function changeStatus(
  context: InTransaction,
  candidacy: CandidacyRow,
  status: CandidacyStatus,
  review?: { reviewer_id: string; note: string | null },
): Promise<void> {
  const { db, clock } = context;
  const steps = stepsBetween(candidacy.status, status);
  if (steps.length === 0)
    throw new Refusal(candidacyProblems.status_not_allowed);

  const at = clock.now();
  const version = candidacy.version + steps.length;
  await db.insert(candidacySteps).values(
    steps.map((step, index) => ({
      candidacy_id: candidacy.id,
      number: candidacy.version + index + 1,
      status: step,
      note: step === status ? review?.note : null,
      reviewer_id: review?.reviewer_id,
      at,
    })),
  );
  await db
    .update(candidacies)
    .set({
      status,
      version,
      updated_at: at,
      ...(status === 'submitted' && { submitted_at: at }),
      ...(review && { reviewer_note: review.note }),
    })
    .where(eq(candidacies.id, candidacy.id));
  await notify(context, statusNotice, {
    userId: candidacy.user_id,
    subjectId: candidacy.id,
    key: String(version),
  });
}
