import { accountProblems } from '@arengo/contract/accounts';
import { after } from '@arengo/contract/time';
import { and, eq, gt } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context, InTransaction } from '../platform/context';
import { Refusal, found } from '../platform/refusal';
import { sha256 } from '../platform/tokens';
import { judgeGuess, type GuessLimit } from './lockout';
import { CODE_LIFETIME_MS, mailCodeJob } from './mailCode';
import { mailedCodes, type CodePurpose, type MailedCodeRow } from './tables';

const CODE_GUESSES: GuessLimit = {
  name: 'code',
  allowed: 5,
  wrong: accountProblems.wrong_code,
  field: 'code',
};

/** Each subject has one live code. */
export interface CodeSubject {
  purpose: CodePurpose;
  /** The address, registration or person that the code is asked for. */
  about: string;
}

const slotOf = ({ purpose, about }: CodeSubject): string =>
  sha256(`${purpose} ${about}`);

/** Voids the subject's last code and queues the mail of a new one, whose id it returns. */
export async function requestCode(
  { db, clock, queue }: InTransaction,
  subject: CodeSubject,
  owner: Partial<Pick<MailedCodeRow, 'user_id' | 'registration_id'>>,
): Promise<string> {
  const request: MailedCodeRow = {
    id: randomUUID(),
    slot: slotOf(subject),
    purpose: subject.purpose,
    user_id: owner.user_id ?? null,
    registration_id: owner.registration_id ?? null,
    code_hash: null,
    expires_at: after(clock.now(), CODE_LIFETIME_MS),
  };
  await db
    .insert(mailedCodes)
    .values(request)
    .onConflictDoUpdate({ target: mailedCodes.slot, set: request });
  await queue.add(db, mailCodeJob, { codeId: request.id });
  return request.id;
}

/**
 * Runs `act` in the transaction that uses up the code, so a refusal from `act`
 * leaves the code good. Wrong guesses are counted against `who`.
 */
export async function redeemCode<Result>(
  context: Context,
  { who, typed, ...subject }: CodeSubject & { who: string; typed: string },
  act: (context: InTransaction) => Promise<Result>,
): Promise<Result> {
  const live = await context.db
    .select()
    .from(mailedCodes)
    .where(
      and(
        eq(mailedCodes.slot, slotOf(subject)),
        gt(mailedCodes.expires_at, context.clock.now()),
      ),
    );
  await judgeGuess(context, CODE_GUESSES, {
    who,
    typed,
    hash: live[0]?.code_hash,
  });
  return context.db.transaction(async (db) => {
    const usedUp = await db
      .delete(mailedCodes)
      .where(eq(mailedCodes.id, found(live).id))
      .returning({ id: mailedCodes.id });
    if (usedUp.length === 0) throw new Refusal(accountProblems.wrong_code);
    return act({ ...context, db });
  });
}
