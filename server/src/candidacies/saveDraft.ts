import { createCandidacy, updateCandidacy } from '@arengo/contract/candidacies';
import { eq } from 'drizzle-orm';
import { route } from '../platform/http/route';
import { lockForEditing } from './lockCandidacy';
import { readCandidacy } from './readCandidacy';
import { candidacies } from './tables';

export const createCandidacyRoute = route(
  createCandidacy,
  async (context, { caller, body, newId }) => {
    const id = newId();
    const now = context.clock.now();
    await context.db
      .insert(candidacies)
      .values({
        ...body,
        id,
        user_id: caller.id,
        created_at: now,
        updated_at: now,
      })
      .onConflictDoNothing();
    return readCandidacy(context, caller, id);
  },
);

export const updateCandidacyRoute = route(
  updateCandidacy,
  (context, { caller, params: { id }, body }) =>
    context.db.transaction(async (db) => {
      await lockForEditing(db, caller, id);
      await db
        .update(candidacies)
        .set({ ...body, updated_at: context.clock.now() })
        .where(eq(candidacies.id, id));
      return readCandidacy({ ...context, db }, caller, id);
    }),
);
