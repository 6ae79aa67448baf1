import { MINUTE, after } from '@arengo/contract/time';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { UNNAMED_STATEMENT, prepared } from '../../platform/database/prepared';
import { topicIsOn } from '../audience';
import type { NoticeKind } from '../kinds';
import { notices, type NoticeRow } from '../tables';
import { nextTry } from '../timing';
import {
  addressed,
  buildBatchCondition,
  stageSweep,
  whichStillTrue,
  type Claimed,
  type NoticeQueue,
} from './stage';

const CLAIM_MS = 2 * MINUTE;

const QUEUE: NoticeQueue = {
  dueAt: notices.mail_due_at,
  where: isNotNull(notices.mail_due_at),
  // One fewer than the SMTP pool size, so that a sign-in code never waits.
  batchSize: 4,
};

const claimBatch = prepared((db) =>
  db
    .update(notices)
    .set({ mail_due_at: sql`${sql.placeholder('claimedUntil')}` })
    .from(users)
    .where(and(buildBatchCondition(QUEUE), eq(users.id, notices.user_id)))
    .returning({
      notice: notices,
      language: users.language,
      email: users.email,
      topicIsOn: topicIsOn(notices.topic),
    })
    .prepare(UNNAMED_STATEMENT),
);

const updateMailState = prepared((db) =>
  db
    .update(notices)
    .set({
      mail: sql`${sql.placeholder('state')}`,
      mail_due_at: sql`${sql.placeholder('dueAt')}`,
      mail_failures: sql`${sql.placeholder('failureCount')}`,
    })
    .where(eq(notices.id, sql.placeholder('id')))
    .prepare(UNNAMED_STATEMENT),
);

/** The SMTP server turned down this address for good, as opposed to being down or wrongly set up. */
function isBounce(error: unknown): boolean {
  const { command, responseCode = 0 } = error as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 500;
}

async function sendNoticeMail(
  context: Context,
  kind: NoticeKind,
  claimed: Claimed,
  to: string,
): Promise<NoticeRow['mail']> {
  const { id, title, body, stale_at } = claimed.notice;
  if (stale_at && stale_at <= context.clock.now()) return 'failed';
  try {
    const mail = await kind.mail?.(context, {
      ...addressed(context, claimed),
      title,
      body,
    });
    if (!mail) return null;
    await context.mailer.send({
      ...mail,
      to,
      language: claimed.language,
      // Mail programs show one copy of a message that a crash made us repeat.
      messageId: `<${id}@${new URL(context.settings.PUBLIC_URL).hostname}>`,
    });
    return 'sent';
  } catch (err) {
    context.log.warn({ err, kind: kind.name }, 'mailing a notice failed');
    return isBounce(err) ? 'failed' : 'retrying';
  }
}

export const mailNotices = stageSweep({
  name: 'mail notices',
  queue: QUEUE,
  async processBatch(context, kind, batch) {
    const { db, clock } = context;
    const claimed = await claimBatch(db).execute({
      claimedUntil: after(clock.now(), CLAIM_MS),
      ...batch,
    });
    const stillTrue = await whichStillTrue(context, kind, claimed);

    await Promise.all(
      claimed.map(async (row, index) => {
        const { id, mail_failures } = row.notice;
        const state =
          row.email && row.topicIsOn && stillTrue[index]
            ? await sendNoticeMail(context, kind, row, row.email)
            : null;
        const shouldRetry = state === 'retrying';
        await updateMailState(db).execute({
          id,
          state,
          dueAt: shouldRetry ? nextTry(clock.now(), mail_failures) : null,
          failureCount: shouldRetry ? mail_failures + 1 : mail_failures,
        });
      }),
    );
    return claimed.length;
  },
});
