import { problems } from '@arengo/contract/core';
import {
  markAllNoticesRead,
  markNoticeRead,
} from '@arengo/contract/notifications';
import { and, eq, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { route } from '../../platform/http/route';
import { Refusal } from '../../platform/refusal';
import { wasSentTo } from '../audience';
import { noticeKinds } from '../kinds';
import { broadcastReads, broadcasts, notices } from '../tables';
import { broadcastEntries, isInInbox, personalEntries } from './entries';
import { readStatus } from './status';

/** `which` is a condition on `notices`. */
export async function markNoticesRead(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  userId: string,
  which: SQL,
): Promise<void> {
  const repeating = [...noticeKinds.values()]
    .filter(({ repeats }) => repeats === 'once_read')
    .map(({ name }) => name);
  await db
    .update(notices)
    .set({
      read_at: clock.now(),
      key: sql`case when not ${inArray(notices.kind, repeating)} then ${notices.key} end`,
    })
    .where(
      and(
        eq(notices.user_id, userId),
        isInInbox,
        isNull(notices.read_at),
        which,
      ),
    );
}

/** One mark, on the newest, stands for them all. */
async function markBroadcastsRead(
  { db, clock }: Context,
  userId: string,
  until: Date,
): Promise<void> {
  await db.execute(sql`
    insert into ${broadcastReads} (user_id, broadcast_id, read_at, covers_until)
    select ${users.id}, ${broadcasts.id}, ${clock.now()}::timestamptz, ${broadcasts.sent_at}
    from ${broadcasts} join ${users} on ${wasSentTo}
    where ${users.id} = ${userId} and ${lte(broadcasts.sent_at, until)}
    order by ${broadcasts.sent_at} desc limit 1
    on conflict (user_id, broadcast_id) do update set covers_until = excluded.covers_until`);
}

export const markNoticeReadRoute = route(
  markNoticeRead,
  async (context, { caller, params: { id } }) => {
    const entries = await Promise.all([
      personalEntries(context.db, {
        where: and(eq(notices.user_id, caller.id), eq(notices.id, id)),
      }),
      broadcastEntries(context.db, {
        where: and(eq(users.id, caller.id), eq(broadcasts.id, id)),
      }),
    ]);
    const [[personal], [broadcast]] = entries;
    if (personal) await markNoticesRead(context, caller.id, eq(notices.id, id));
    else if (broadcast)
      await context.db
        .insert(broadcastReads)
        .values({
          user_id: caller.id,
          broadcast_id: id,
          read_at: context.clock.now(),
        })
        .onConflictDoNothing();
    else throw new Refusal(problems.not_found);
    return readStatus(context, caller);
  },
);

export const markAllNoticesReadRoute = route(
  markAllNoticesRead,
  async (context, { caller, body }) => {
    const until = body.until ? new Date(body.until) : context.clock.now();
    await markNoticesRead(context, caller.id, lte(notices.send_at, until));
    await markBroadcastsRead(context, caller.id, until);
    return readStatus(context, caller);
  },
);
