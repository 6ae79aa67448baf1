import { accountProblems } from '@arengo/contract/accounts';
import { and, eq, ne } from 'drizzle-orm';
import type { Context, InTransaction } from '../platform/context';
import type { Job } from '../platform/queue';
import { Refusal, found } from '../platform/refusal';
import { findUser } from './findUser';
import { mailPerson, passwordChangedLetter } from './letters';
import { forgetGuesses, judgeGuess, type GuessLimit } from './lockout';
import { endSessions } from './sessions';
import { mailedCodes, sessions, users, type UserRow } from './tables';

// Counted by the login as typed: one count for both would show which address goes with a username.
const PASSWORD_GUESSES: GuessLimit = {
  name: 'password',
  allowed: 10,
  wrong: accountProblems.wrong_credentials,
};

/** Runs `act` for the person whose login and password these are. */
export async function withCredentials<Result>(
  context: Context,
  { login, password }: { login: string; password: string },
  act: (context: InTransaction, owner: UserRow) => Promise<Result>,
): Promise<Result> {
  const by = login.includes('@') ? 'email' : 'username';
  const hash = (await findUser(context.db, by, login))?.password_hash;
  await judgeGuess(context, PASSWORD_GUESSES, {
    who: login,
    typed: password,
    hash,
  });
  return context.db.transaction(async (db) => {
    // The password may have changed while it was being checked. The lock makes a later change wait, and then end this session.
    const [owner] = await db
      .select()
      .from(users)
      .where(eq(users[by], login))
      .for('share');
    if (!owner || owner.password_hash !== hash)
      throw new Refusal(accountProblems.wrong_credentials);
    return act({ ...context, db }, owner);
  });
}

export const mailPasswordChangedJob: Job<{ userId: string }> = {
  name: 'mail-password-changed',
  async run(context, { userId }) {
    const user = await findUser(context.db, 'id', userId);
    await mailPerson(context, user, passwordChangedLetter);
  },
};

/** Also ends whatever the old password opened, except for the session to keep. */
export async function replacePassword(
  context: InTransaction,
  userId: string,
  password_hash: string,
  keptSessionId?: string,
): Promise<UserRow> {
  const { db, queue } = context;
  const user = found(
    await db
      .update(users)
      .set({ password_hash })
      .where(eq(users.id, userId))
      .returning(),
  );
  await db
    .delete(mailedCodes)
    .where(
      and(eq(mailedCodes.user_id, userId), eq(mailedCodes.purpose, 'office')),
    );
  await endSessions(
    context,
    userId,
    keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
  );
  for (const login of [user.username, user.email])
    if (login) await forgetGuesses(db, PASSWORD_GUESSES, login);
  await queue.add(db, mailPasswordChangedJob, { userId });
  return user;
}
