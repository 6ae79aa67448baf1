import {
  candidacyProblems,
  reviewCandidacy,
} from '@arengo/contract/candidacies';
import { and, eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { changeStatus } from './changeStatus';
import { lockCandidacy } from './lockCandidacy';
import { readCandidacy } from './readCandidacy';
import { candidacySteps } from './tables';
import { visibleCandidacy } from './visibility';

export const reviewCandidacyRoute = route(
  reviewCandidacy,
  (outer, { caller, params: { id }, body: { status, note, version } }) =>
    outer.db.transaction(async (db) => {
      const context = { ...outer, db };
      const candidacy = await lockCandidacy(db, visibleCandidacy(caller, id));
      if (candidacy.user_id === caller.id)
        throw new Refusal(candidacyProblems.own_candidacy);

      const review = { status, reviewer_id: caller.id, note: note || null };
      const [latest] = await db
        .select({
          status: candidacySteps.status,
          reviewer_id: candidacySteps.reviewer_id,
          note: candidacySteps.note,
        })
        .from(candidacySteps)
        .where(
          and(
            eq(candidacySteps.candidacy_id, id),
            eq(candidacySteps.number, candidacy.version),
          ),
        );
      const isRepeat = isDeepStrictEqual(latest, review);
      if (!isRepeat) {
        if (version !== undefined && version !== candidacy.version)
          throw new Refusal(candidacyProblems.candidacy_changed);
        await changeStatus(context, candidacy, status, review);
      }
      return readCandidacy(context, caller, id);
    }),
);
