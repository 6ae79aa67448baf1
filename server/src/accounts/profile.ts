import { getMe, updateMe } from '@arengo/contract/accounts';
import { eq, sql } from 'drizzle-orm';
import { route } from '../platform/http/route';
import { found } from '../platform/refusal';
import { users } from './tables';

export const getMeRoute = route(getMe, async ({ db }, { caller }) =>
  found(await db.select().from(users).where(eq(users.id, caller.id))),
);

export const updateMeRoute = route(
  updateMe,
  async ({ db }, { caller, body: { notif_prefs = {}, ...fields } }) =>
    found(
      await db
        .update(users)
        .set({
          ...fields,
          notif_prefs: sql`${users.notif_prefs} || ${JSON.stringify(notif_prefs)}::jsonb`,
        })
        .where(eq(users.id, caller.id))
        .returning(),
    ),
);
