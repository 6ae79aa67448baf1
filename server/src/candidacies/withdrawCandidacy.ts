import { withdrawCandidacy } from '@arengo/contract/candidacies';
import { route } from '../platform/http/route';
import { changeStatus } from './changeStatus';
import { lockCandidacy } from './lockCandidacy';
import { readCandidacy } from './readCandidacy';
import { ownCandidacy } from './visibility';

export const withdrawCandidacyRoute = route(
  withdrawCandidacy,
  (outer, { caller, params: { id } }) =>
    outer.db.transaction(async (db) => {
      const context = { ...outer, db };
      const candidacy = await lockCandidacy(db, ownCandidacy(caller, id));
      if (candidacy.status !== 'withdrawn')
        await changeStatus(context, candidacy, 'withdrawn');
      return readCandidacy(context, caller, id);
    }),
);
