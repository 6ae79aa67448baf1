import { accountProblems } from '@arengo/contract/accounts';
import { readMovement } from '../movement/readMovement';
import type { Context, InTransaction } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { findUser } from './findUser';
import { consents, users, type UserRow } from './tables';

export function usernameTaken(): Refusal {
  const problem = accountProblems.username_taken;
  return new Refusal(problem, { fields: { username: problem } });
}

/** The version of the privacy notice that a newcomer consents to, which must be the one that they read. */
export async function noticeToAgreeTo(
  context: Context,
  versionRead?: number,
): Promise<number> {
  const { privacy_notice, privacy_notice_version: version } =
    await readMovement(context);
  if (!privacy_notice) throw new Refusal(accountProblems.registration_closed);
  if ((versionRead ?? version) !== version)
    throw new Refusal(accountProblems.privacy_notice_changed);
  return version;
}

type Newcomer = Pick<
  UserRow,
  | 'email'
  | 'username'
  | 'password_hash'
  | 'first_name'
  | 'last_name'
  | 'language'
  | 'marketing_consent'
  | 'privacy_consent_at'
> & { notice_version: number };

export async function openAccount(
  { db, clock }: InTransaction,
  { notice_version, ...newcomer }: Newcomer,
): Promise<UserRow> {
  const [user] = await db
    .insert(users)
    .values({ ...newcomer, created_at: clock.now() })
    .onConflictDoNothing()
    .returning();
  if (!user) {
    throw (await findUser(db, 'email', newcomer.email))
      ? new Refusal(accountProblems.registration_ended)
      : usernameTaken();
  }
  const given = {
    user_id: user.id,
    notice_version,
    at: user.privacy_consent_at,
  };
  await db.insert(consents).values([
    { ...given, kind: 'privacy', granted: true },
    { ...given, kind: 'marketing', granted: user.marketing_consent },
  ]);
  return user;
}
