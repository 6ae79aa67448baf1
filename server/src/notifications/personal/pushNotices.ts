import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { UNNAMED_STATEMENT, prepared } from '../../platform/database/prepared';
import { topicIsOn } from '../audience';
import {
  endOfClaim,
  pushTo,
  type Device,
  type Recipient,
} from '../push/pushTo';
import { deviceTokens, notices } from '../tables';
import {
  addressed,
  buildBatchCondition,
  stageSweep,
  whichStillTrue,
  type NoticeQueue,
} from './stage';

/** As a subquery it always goes by the index, where a join may read the whole table. */
const devicesOfUser = sql<Omit<Device, 'owner'>[]>`array_to_json(array(
  select device from (
    select id, platform, token from ${deviceTokens} where ${deviceTokens.user_seq} = ${users.seq}
  ) device))`;

const QUEUE: NoticeQueue = {
  dueAt: notices.push_due_at,
  where: isNotNull(notices.push_due_at),
  batchSize: 500,
};

const claimBatch = prepared((db) =>
  db
    .update(notices)
    .set({ push_due_at: sql`${sql.placeholder('claimedUntil')}` })
    .from(users)
    .where(and(buildBatchCondition(QUEUE), eq(users.id, notices.user_id)))
    .returning({
      notice: notices,
      language: users.language,
      topicIsOn: topicIsOn(notices.topic),
      keepsQuietHours: users.quiet_hours,
      devices: devicesOfUser,
    })
    .prepare(UNNAMED_STATEMENT),
);

const updatePushStates = prepared((db) =>
  db
    .update(notices)
    .set({
      push: sql`outcome.state`,
      push_due_at: sql`outcome."dueAt"`,
      push_failures: sql`${notices.push_failures} + (outcome.state = 'retrying')::int`,
      reached_devices: sql`outcome.reached`,
    })
    .from(
      sql`json_to_recordset(${sql.placeholder('outcomes')}::json)
        outcome(id uuid, state text, "dueAt" timestamptz, reached int[])`,
    )
    .where(
      and(
        eq(notices.id, sql`outcome.id`),
        eq(notices.push_due_at, sql.placeholder('claimedUntil')),
      ),
    )
    .prepare(UNNAMED_STATEMENT),
);

export const pushNotices = stageSweep({
  name: 'push notices',
  queue: QUEUE,
  async processBatch(context, kind, batch) {
    const { db, clock } = context;
    const now = clock.now();
    const claimedUntil = endOfClaim(now);
    const claimed = await claimBatch(db).execute({ claimedUntil, ...batch });
    const stillTrue = await whichStillTrue(context, kind, claimed);
    const reworded = await kind.reword?.(
      context,
      claimed.map((row) => addressed(context, row)),
    );
    const recipients = claimed.map(
      ({ notice, ...person }, index): Recipient => ({
        ...person,
        push:
          stillTrue[index] && !notice.read_at
            ? {
                ...notice,
                ...reworded?.[index],
                stale_at: notice.stale_at ?? now,
              }
            : undefined,
        reached: notice.reached_devices,
        failures: notice.push_failures,
      }),
    );
    const { states, dueAt, reached } = await pushTo(
      context,
      new Map(recipients.entries()),
      claimed.flatMap(({ devices }, owner) =>
        devices.map((device) => ({ ...device, owner })),
      ),
    );

    const records = claimed.map(({ notice }, index) => ({
      id: notice.id,
      state: states.get(index),
      dueAt: dueAt.get(index),
      reached: reached.get(index) ?? [],
    }));
    await updatePushStates(db).execute({
      outcomes: JSON.stringify(records),
      claimedUntil,
    });
    return claimed.length;
  },
});
