import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { topicIsOn } from '../audience';
import { devicesOfUser, endOfClaim, pushTo } from '../push/pushTo';
import { notices } from '../tables';
import { addressed, stageSweep, whichStillTrue } from './stage';

export const pushNotices = stageSweep({
  name: 'push notices',
  dueAt: notices.push_due_at,
  where: isNotNull(notices.push_due_at),
  batchSize: 500,
  async work(context, kind, batch) {
    const { db, clock } = context;
    const now = clock.now();
    const claimedUntil = endOfClaim(now);
    const claimed = await db
      .update(notices)
      .set({ push_due_at: claimedUntil })
      .from(users)
      .where(and(batch, eq(users.id, notices.user_id)))
      .returning({
        notice: notices,
        language: users.language,
        topicIsOn: topicIsOn(notices.topic),
        keepsQuietHours: users.quiet_hours,
        devices: devicesOfUser,
      });
    const stillTrue = await whichStillTrue(context, kind, claimed);
    const reworded = await kind.reword?.(
      context,
      claimed.map((row) => addressed(context, row)),
    );
    const outcomes = await pushTo(
      context,
      claimed.map(({ notice, ...person }, index) => ({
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
      })),
    );

    const records = claimed.map(({ notice }, index) => ({
      id: notice.id,
      ...outcomes[index],
    }));
    await db
      .update(notices)
      .set({
        push: sql`outcome.state`,
        push_due_at: sql`outcome."dueAt"`,
        push_failures: sql`${notices.push_failures} + (outcome.state = 'retrying')::int`,
        reached_devices: sql`outcome.reached`,
      })
      .from(
        sql`json_to_recordset(${JSON.stringify(records)}::json)
          outcome(id uuid, state text, "dueAt" timestamptz, reached int[])`,
      )
      .where(
        and(
          eq(notices.id, sql`outcome.id`),
          eq(notices.push_due_at, claimedUntil),
        ),
      );
    return claimed.length;
  },
});
