import {
  candidacyProblems,
  changesDraft,
  documentsAmong,
  isEditable,
  submissionSchema,
  submitCandidacy,
} from '@arengo/contract/candidacies';
import { eq } from 'drizzle-orm';
import { parsePart } from '../platform/http/parse';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { changeStatus } from './changeStatus';
import { lockCandidacy } from './lockCandidacy';
import { readCandidacy } from './readCandidacy';
import { candidacies } from './tables';
import { ownCandidacy } from './visibility';

export const submitCandidacyRoute = route(
  submitCandidacy,
  (outer, { caller, params: { id }, body, language }) =>
    outer.db.transaction(async (db) => {
      const context = { ...outer, db };
      const candidacy = await lockCandidacy(db, ownCandidacy(caller, id));
      const saved = await readCandidacy(context, caller, id);
      // With other words it is no repeat, and answering as if it were would lose them.
      if (saved.status === 'submitted' && !changesDraft(candidacy, body))
        return saved;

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
