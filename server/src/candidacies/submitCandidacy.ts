import {
  candidacyProblems,
  documentsAmong,
  draftSchema,
  isEditable,
  submissionSchema,
  submitCandidacy,
  type Draft,
} from '@arengo/contract/candidacies';
import { eq } from 'drizzle-orm';
import { parsePart } from '../platform/http/parse';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { changeStatus } from './changeStatus';
import { lockCandidacy } from './lockCandidacy';
import { readCandidacy } from './readCandidacy';
import { candidacies, type CandidacyRow } from './tables';
import { ownCandidacy } from './visibility';

/** Other words than those submitted are no repeat: answering "done" would lose them. */
function isRepeat(candidacy: CandidacyRow, edits: Draft): boolean {
  const edited = { ...candidacy, ...edits };
  return (
    candidacy.status === 'submitted' &&
    draftSchema.keyof().options.every((key) => edited[key] === candidacy[key])
  );
}

export const submitCandidacyRoute = route(
  submitCandidacy,
  (outer, { caller, params: { id }, body, language }) =>
    outer.db.transaction(async (db) => {
      const context = { ...outer, db };
      const candidacy = await lockCandidacy(db, ownCandidacy(caller, id));
      const saved = await readCandidacy(context, caller, id);
      if (isRepeat(candidacy, body)) return saved;

      if (!isEditable(candidacy.status))
        throw new Refusal(candidacyProblems.status_not_allowed);
      if (!saved.applicant.is_member)
        throw new Refusal(candidacyProblems.membership_required);
      parsePart(
        submissionSchema,
        { ...candidacy, ...body, ...documentsAmong(saved.attachments) },
        'body',
        language,
      );

      await db
        .update(candidacies)
        .set({ ...body, updated_at: context.clock.now() })
        .where(eq(candidacies.id, id));
      await changeStatus(context, candidacy, 'submitted');
      return readCandidacy(context, caller, id);
    }),
);
