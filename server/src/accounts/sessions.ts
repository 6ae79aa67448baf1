import { DAY, after } from '@arengo/contract/time';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/connection';
import { prepared } from '../platform/database/prepared';
import { callerTopic, type Caller } from '../platform/http/access';
import { newSecret, sha256 } from '../platform/tokens';
import { sessions, users, type UserRow } from './tables';

export interface SessionKind {
  lifetimeMs: number;
  opens_office: boolean;
  renews_with_use: boolean;
}

/** Thirteen months, so that someone who comes to one event a year is still signed in at its door. */
export const APP_SESSION: SessionKind = {
  lifetimeMs: 397 * DAY,
  opens_office: false,
  renews_with_use: true,
};
export const OFFICE_SESSION: SessionKind = {
  lifetimeMs: DAY,
  opens_office: true,
  renews_with_use: false,
};

/** Returns the token, of which only the hash is stored. */
export async function startSession(
  db: Db,
  userId: string,
  { lifetimeMs, ...kind }: SessionKind,
  now: Date,
): Promise<string> {
  const token = newSecret();
  await db.insert(sessions).values({
    ...kind,
    user_id: userId,
    token_hash: sha256(token),
    created_at: now,
    expires_at: after(now, lifetimeMs),
  });
  return token;
}

export interface NewSession {
  token: string;
  user: UserRow;
}

export async function signIn(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  user: UserRow,
  kind = APP_SESSION,
): Promise<NewSession> {
  return { token: await startSession(db, user.id, kind, clock.now()), user };
}

/** Ends the person's sessions, or those that match `which`, and their sockets with them. */
export async function endSessions(
  { db, live }: Pick<Context, 'db' | 'live'>,
  userId: string,
  which?: SQL,
): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.user_id, userId), which));
  await live.publish(db, [callerTopic(userId)]);
}

const sessionByHash = prepared((db) =>
  db
    .select({
      id: users.id,
      roles: users.roles,
      sessionId: sessions.id,
      opensOffice: sessions.opens_office,
      renews: sessions.renews_with_use,
      expiresAt: sessions.expires_at,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.user_id))
    .where(eq(sessions.token_hash, sql.placeholder('hash')))
    .prepare('session_by_hash'),
);

export async function authenticate(
  { db, clock }: Context,
  token: string,
): Promise<Caller | undefined> {
  const now = clock.now();
  const [session] = await sessionByHash(db).execute({ hash: sha256(token) });
  if (!session || session.expiresAt <= now) return undefined;

  const renewedUntil = after(now, APP_SESSION.lifetimeMs);
  // Once a day is enough, and keeps a write out of nearly every request.
  if (session.renews && after(session.expiresAt, DAY) < renewedUntil) {
    await db
      .update(sessions)
      .set({ expires_at: renewedUntil })
      .where(eq(sessions.id, session.sessionId));
  }
  return session;
}
