import { getMe, updateMe } from '@arengo/contract/accounts';
import { and, eq, ne, sql } from 'drizzle-orm';
import { readMovement } from '../movement/readMovement';
import { rememberPreferences } from '../notifications/audience';
import type { Context } from '../platform/context';
import { isUniqueViolation } from '../platform/database/violations';
import { route } from '../platform/http/route';
import { found } from '../platform/refusal';
import { usernameTaken } from './openAccount';
import { consents, users } from './tables';

export const getMeRoute = route(getMe, async ({ db }, { caller }) =>
  found(await db.select().from(users).where(eq(users.id, caller.id))),
);

async function setMarketingConsent(
  context: Context,
  userId: string,
  granted: boolean,
): Promise<void> {
  const changed = await context.db
    .update(users)
    .set({ marketing_consent: granted })
    .where(and(eq(users.id, userId), ne(users.marketing_consent, granted)))
    .returning({ id: users.id });
  if (changed.length === 0) return;
  const { privacy_notice_version } = await readMovement(context);
  await context.db.insert(consents).values({
    user_id: userId,
    kind: 'marketing',
    granted,
    notice_version: privacy_notice_version,
    at: context.clock.now(),
  });
}

function explainClash(thrown: unknown): never {
  throw isUniqueViolation(thrown) ? usernameTaken() : thrown;
}

export const updateMeRoute = route(updateMe, (context, { caller, body }) => {
  const { notif_prefs = {}, marketing_consent, ...fields } = body;
  return context.db.transaction(async (db) => {
    if (marketing_consent !== undefined) {
      await setMarketingConsent(
        { ...context, db },
        caller.id,
        marketing_consent,
      );
    }
    if (body.notif_prefs || body.followed_regions !== undefined)
      await rememberPreferences({ ...context, db }, caller.id);
    return found(
      await db
        .update(users)
        .set({
          ...fields,
          notif_prefs: sql`${users.notif_prefs} || ${JSON.stringify(notif_prefs)}::jsonb`,
        })
        .where(eq(users.id, caller.id))
        .returning()
        .catch(explainClash),
    );
  });
});
