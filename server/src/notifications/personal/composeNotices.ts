import { MINUTE } from '@arengo/contract/time';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { isLockTimeout } from '../../platform/database/violations';
import { topicIsOn } from '../audience';
import { announceNotices } from '../inbox/liveInbox';
import { handlingOf, type NoticeKind } from '../kinds';
import { notices } from '../tables';
import { dropRepeatedPushes } from './dropRepeatedPushes';
import {
  addressed,
  buildBatchCondition,
  stageSweep,
  type BatchParameters,
  type Claimed,
  type NoticeQueue,
} from './stage';

const isWaiting = sql`${notices.state} = 'waiting'`;

const QUEUE: NoticeQueue = {
  dueAt: notices.send_at,
  where: isWaiting,
  batchSize: 500,
};

async function composeBatch(
  context: Context,
  kind: NoticeKind,
  batch: BatchParameters,
): Promise<number> {
  const { db, clock } = context;
  const claimed = await db
    .select({
      notice: notices,
      language: users.language,
      wanted: topicIsOn(notices.topic),
    })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.user_id))
    .where(buildBatchCondition(QUEUE))
    .execute(batch);
  const wanted = claimed.filter((row) => row.wanted);
  const messages =
    wanted.length > 0
      ? await kind.compose(
          context,
          wanted.map((row) => addressed(context, row)),
        )
      : [];
  const now = clock.now();

  async function drop(
    rows: Claimed[],
    push: 'topic_off' | 'unneeded',
  ): Promise<void> {
    if (rows.length === 0) return;
    await db
      .update(notices)
      .set({ state: 'dropped', push, send_at: now, key: kind.repeats && null })
      .where(
        inArray(
          notices.id,
          rows.map(({ notice }) => notice.id),
        ),
      );
  }
  await drop(
    claimed.filter((row) => !row.wanted),
    'topic_off',
  );
  await drop(
    wanted.filter((_, index) => !messages[index]),
    'unneeded',
  );

  const entries = wanted.flatMap(({ notice }, index) => {
    const message = messages[index];
    if (!message) return [];
    const { title, body, details = notice.details } = message;
    return {
      id: notice.id,
      userId: notice.user_id,
      title,
      body,
      details,
      ...handlingOf(message, now),
    };
  });
  await db
    .update(notices)
    .set({
      state: 'sent',
      send_at: now,
      title: sql`entry.title`,
      body: sql`entry.body`,
      details: sql`entry.details`,
      data: sql`entry.data`,
      quiet_hours: sql`entry."quietHours"`,
      stale_at: sql`entry."staleAt"`,
      push_due_at: now,
      ...(kind.mail && { mail: 'pending', mail_due_at: now }),
      ...(kind.repeats === 'once_sent' && { key: null }),
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(entries)}::json)
        entry(id uuid, title text, body text, details jsonb, data jsonb, "quietHours" text, "staleAt" timestamptz)`,
    )
    .where(eq(notices.id, sql`entry.id`));
  if (kind.repeats === 'once_sent')
    await dropRepeatedPushes(
      db,
      entries.map(({ id }) => id),
    );
  await announceNotices(
    context,
    entries.map(({ userId }) => userId),
    { kind: kind.name, sentAt: now.toISOString() },
  );
  return claimed.length;
}

/** Turns due notices into inbox entries, whose pushes and e-mails then fall due. */
export const composeNotices = stageSweep({
  name: 'compose notices',
  queue: QUEUE,
  async processBatch(context, kind, batch) {
    const { db, clock, log } = context;
    try {
      return await db.transaction(async (tx) => {
        // A request may hold what the kind writes while it waits for these notices. The sender gives way.
        await tx.execute(sql`set local lock_timeout = '200ms'`);
        return composeBatch({ ...context, db: tx }, kind, batch);
      });
    } catch (err) {
      if (isLockTimeout(err)) return 1;
      log.error({ err, kind: kind.name }, 'composing failed');
      // Scattered, so that one notice that can't be composed does not hold back its batch for good.
      await db
        .update(notices)
        .set({
          send_at: sql`${clock.now()}::timestamptz + (0.1 + random()) * ${MINUTE} * interval '1 ms'`,
        })
        .where(and(buildBatchCondition(QUEUE), isWaiting))
        .execute(batch);
      return 0;
    }
  },
});
