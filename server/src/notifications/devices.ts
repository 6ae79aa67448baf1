import { registerDevice, removeDevice } from '@arengo/contract/notifications';
import { and, eq, ne, sql } from 'drizzle-orm';
import { problems } from '@arengo/contract/core';
import { sessions, users } from '../accounts/tables';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { readStatus } from './inbox/status';
import { deviceTokens } from './tables';

export const registerDeviceRoute = route(
  registerDevice,
  async (context, { caller, body: { token, platform } }) => {
    const owner = {
      user_id: caller.id,
      user_seq: sql`(select seq from ${users} where ${eq(users.id, caller.id)})`,
      session_id: caller.sessionId,
      platform,
    };
    await context.db.transaction(async (tx) => {
      // Two registrations of one phone take turns, and a sign-out in between is noticed.
      const [session] = await tx
        .select({ id: sessions.id })
        .from(sessions)
        .where(eq(sessions.id, caller.sessionId))
        .for('no key update');
      if (!session) throw new Refusal(problems.session_invalid);
      await tx
        .delete(deviceTokens)
        .where(
          and(
            eq(deviceTokens.session_id, session.id),
            eq(deviceTokens.platform, platform),
            ne(deviceTokens.token, token),
          ),
        );
      // The token names the phone, so it moves to whoever signed in there last.
      await tx
        .insert(deviceTokens)
        .values({ token, ...owner })
        .onConflictDoUpdate({ target: deviceTokens.token, set: owner });
    });
    return readStatus(context, caller);
  },
);

export const removeDeviceRoute = route(
  removeDevice,
  async (context, { caller }) => {
    await context.db
      .delete(deviceTokens)
      .where(eq(deviceTokens.session_id, caller.sessionId));
    return readStatus(context, caller);
  },
);
