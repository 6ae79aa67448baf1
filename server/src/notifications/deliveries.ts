import type { Topic } from '@arengo/contract/accounts';
import type { DeliveryCounts } from '@arengo/contract/notifications';
import { and, count, inArray, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../platform/database/connection';
import { inAudience, topicIsOn } from './audience';
import type { Audience } from './kinds';
import type { PushState } from './push/pushState';
import { broadcastRanges, broadcasts, notices } from './tables';

interface Group {
  sendingId: string | null;
  state: PushState;
  people: number;
  mailed?: number;
}

/** How many people a broadcast would go to if it were sent now. */
export async function countAudience(
  db: Db,
  topic: Topic,
  audience: Audience = {},
): Promise<number> {
  return db.$count(users, and(topicIsOn(topic), inAudience(audience)));
}

function addUp(groups: Group[], progress?: number): DeliveryCounts {
  const counts = {
    total: 0,
    pending: 0,
    handed: 0,
    held: 0,
    retrying: 0,
    topic_off: 0,
    no_device: 0,
    failed: 0,
    unneeded: 0,
    mailed: 0,
  };
  for (const { state, people, mailed = 0 } of groups) {
    counts[state] += people;
    counts.total += people;
    counts.mailed += mailed;
  }
  return {
    ...counts,
    progress: progress ?? 1 - counts.pending / (counts.total || 1),
  };
}

/** Gives each sending, personal or broadcast, its counts. Its `id` is the `sendingId` it was added with. */
export async function countDeliveries<Sending extends { id: string }>(
  db: Db,
  sendings: Sending[],
): Promise<(Sending & { counts: DeliveryCounts })[]> {
  const ids = sendings.map(({ id }) => id);
  const personal = await db
    .select({
      sendingId: notices.sending_id,
      state: notices.push,
      people: count(),
      mailed: count(sql`nullif(${notices.mail} = 'sent', false)`),
    })
    .from(notices)
    .where(
      and(
        inArray(notices.sending_id, ids),
        sql`(${notices.state} <> 'dropped' or ${notices.push} = 'topic_off')`,
      ),
    )
    .groupBy(notices.sending_id, notices.push);
  const broadcast = await db
    .select({
      sendingId: broadcastRanges.broadcast_id,
      state: sql<PushState>`entry.key`,
      people: sql<number>`sum(entry.value::int)::int`,
    })
    .from(broadcastRanges)
    .crossJoin(sql`jsonb_each(${broadcastRanges.tally}) entry`)
    .where(inArray(broadcastRanges.broadcast_id, ids))
    .groupBy(broadcastRanges.broadcast_id, sql`entry.key`);
  const passes = await db
    .select({
      id: broadcasts.id,
      progress: sql<number>`avg((${broadcastRanges.remaining} is not null)::int)::float8`,
    })
    .from(broadcasts)
    .leftJoin(
      broadcastRanges,
      sql`${broadcastRanges.broadcast_id} = ${broadcasts.id}`,
    )
    .where(inArray(broadcasts.id, ids))
    .groupBy(broadcasts.id);

  const groups = [...personal, ...broadcast];
  return sendings.map((sending) => ({
    ...sending,
    counts: addUp(
      groups.filter(({ sendingId }) => sendingId === sending.id),
      passes.find(({ id }) => id === sending.id)?.progress,
    ),
  }));
}

/** A condition on `users`: the sending was for them, and no push, e-mail or look at the inbox has told them. */
export function reachedByNothing(sendingId: string): SQL {
  return sql`${users.id} in (
    select ${notices.user_id} from ${notices}
    where ${notices.sending_id} = ${sendingId}
      and (${notices.state} = 'sent' or ${notices.push} = 'topic_off')
      and ${notices.read_at} is null
      and ${notices.push} not in ('pending', 'handed')
      and (${notices.mail} in ('pending', 'sent')) is not true)`;
}
