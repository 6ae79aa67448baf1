import type { Localized } from '@arengo/contract/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { isMeantFor, topicIsOn } from '../audience';
import type { Push } from '../push/payload';
import type { Tally } from '../push/pushState';
import { devicesOfUser, pushTo } from '../push/pushTo';
import {
  broadcastRanges,
  broadcastReads,
  broadcasts,
  type RangeRow,
} from '../tables';
import { PEOPLE_PER_RANGE } from './announcement';

const hasRead = sql<boolean>`(
  select true from ${broadcastReads}
  where ${broadcastReads.user_id} = ${users.id} and ${broadcastReads.broadcast_id} = ${broadcasts.id})`;

function inRange({ first_seq, remaining }: RangeRow): SQL {
  return remaining
    ? sql`${users.seq} = any(${sql.param(remaining)}::int[])`
    : sql`${users.seq} between ${first_seq} and ${first_seq + PEOPLE_PER_RANGE - 1}`;
}

/** One pass over a claimed range: at first everyone, then those who were held or are to be retried. */
export async function pushRange(
  context: Context,
  range: RangeRow,
  pushes: Localized<Push> | undefined,
): Promise<void> {
  const { db } = context;
  const people = await db
    .select({
      seq: users.seq,
      language: users.language,
      hasRead: range.remaining ? hasRead : sql<boolean>`false`,
      topicIsOn: topicIsOn(broadcasts.topic),
      keepsQuietHours: users.quiet_hours,
      devices: devicesOfUser,
    })
    .from(users)
    .innerJoin(broadcasts, eq(broadcasts.id, range.broadcast_id))
    .where(and(inRange(range), isMeantFor));
  const outcomes = await pushTo(
    context,
    people.map((person) => ({
      push: person.hasRead ? undefined : pushes?.[person.language],
      topicIsOn: person.topicIsOn,
      keepsQuietHours: person.keepsQuietHours,
      devices: person.devices,
      reached: range.reached_devices,
      failures: range.failures,
    })),
  );

  const tally: Tally = { ...range.tally, held: 0, retrying: 0 };
  for (const { state } of outcomes) tally[state] = (tally[state] ?? 0) + 1;
  const unsettled = outcomes.filter(({ dueAt }) => dueAt);
  await db
    .update(broadcastRanges)
    .set({
      tally,
      remaining: people
        .filter((_, index) => outcomes[index]?.dueAt)
        .map(({ seq }) => seq),
      reached_devices: unsettled.flatMap(({ reached }) => reached),
      failures: tally.retrying ? range.failures + 1 : 0,
      due_at:
        unsettled.length > 0
          ? new Date(Math.min(...unsettled.map(({ dueAt }) => Number(dueAt))))
          : null,
    })
    .where(
      and(
        eq(broadcastRanges.broadcast_id, range.broadcast_id),
        eq(broadcastRanges.first_seq, range.first_seq),
        // Not if the claim ran out and another server has taken over.
        sql`${broadcastRanges.due_at} = ${range.due_at}`,
      ),
    );
}
