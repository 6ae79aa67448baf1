import { MINUTE, after } from '@arengo/contract/time';
import { and, eq, isNotNull } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { topicIsOn } from '../audience';
import type { NoticeKind } from '../kinds';
import { notices, type NoticeRow } from '../tables';
import { nextTry } from '../timing';
import { addressed, stageSweep, whichStillTrue, type Claimed } from './stage';

const CLAIM_MS = 2 * MINUTE;

/** The SMTP server turned down this address for good, as opposed to being down or wrongly set up. */
function isBounce(error: unknown): boolean {
  const { command, responseCode = 0 } = error as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 500;
}

async function send(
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
  dueAt: notices.mail_due_at,
  where: isNotNull(notices.mail_due_at),
  // One fewer than the mailer's connections, so that a sign-in code never waits.
  batchSize: 4,
  async work(context, kind, batch) {
    const { db, clock } = context;
    const claimed = await db
      .update(notices)
      .set({ mail_due_at: after(clock.now(), CLAIM_MS) })
      .from(users)
      .where(and(batch, eq(users.id, notices.user_id)))
      .returning({
        notice: notices,
        language: users.language,
        email: users.email,
        wanted: topicIsOn(notices.topic),
      });
    const stillTrue = await whichStillTrue(context, kind, claimed);

    await Promise.all(
      claimed.map(async (row, index) => {
        const { id, mail_failures } = row.notice;
        const mail =
          row.email && row.wanted && stillTrue[index]
            ? await send(context, kind, row, row.email)
            : null;
        const next =
          mail === 'retrying'
            ? {
                mail_due_at: nextTry(clock.now(), mail_failures),
                mail_failures: mail_failures + 1,
              }
            : { mail_due_at: null };
        await db
          .update(notices)
          .set({ mail, ...next })
          .where(eq(notices.id, id));
      }),
    );
    return claimed.length;
  },
});
