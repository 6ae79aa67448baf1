import type { Localized } from '@arengo/contract/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Push } from '../push/payload';
import type { Tally } from '../push/pushState';
import { pushTo, type Recipient } from '../push/pushTo';
import { broadcastRanges, type RangeRow } from '../tables';
import { readCohorts, readDevices } from './readRange';

const updateRange = prepared((db) =>
  db
    .update(broadcastRanges)
    .set({
      tally: sql`${sql.placeholder('tally')}`,
      remaining: sql`${sql.placeholder('remaining')}`,
      reached_devices: sql`${sql.placeholder('reachedDevices')}`,
      failures: sql`${sql.placeholder('failures')}`,
      due_at: sql`${sql.placeholder('dueAt')}`,
    })
    .where(
      and(
        eq(broadcastRanges.broadcast_id, sql.placeholder('broadcastId')),
        eq(broadcastRanges.first_seq, sql.placeholder('firstSeq')),
        // Matches no row if the claim expired and another server claimed the range.
        eq(broadcastRanges.due_at, sql.placeholder('claimedUntil')),
      ),
    )
    .prepare('update_broadcast_range'),
);

/** One pass over a claimed range: at first everyone, then those who were held or are to be retried. */
export async function pushRange(
  context: Context,
  range: RangeRow,
  pushes: Localized<Push> | undefined,
): Promise<void> {
  const { db } = context;
  const people = new Map<number, Recipient>();
  for (const cohort of await readCohorts(db, range)) {
    const recipient = {
      push: cohort.hasRead ? undefined : pushes?.[cohort.language],
      topicIsOn: cohort.topicIsOn,
      keepsQuietHours: cohort.keepsQuietHours,
      reached: range.reached_devices,
      failures: range.failures,
    };
    for (const seq of cohort.seqs) people.set(seq, recipient);
  }
  const { states, dueAt, reached } = await pushTo(
    context,
    people,
    await readDevices(db, range),
  );

  const tally: Tally = { ...range.tally, held: 0, retrying: 0 };
  for (const state of states.values()) tally[state] = (tally[state] ?? 0) + 1;
  await updateRange(db).execute({
    broadcastId: range.broadcast_id,
    firstSeq: range.first_seq,
    claimedUntil: range.due_at,
    tally: JSON.stringify(tally),
    remaining: [...dueAt.keys()],
    reachedDevices: [...reached.values()].flat(),
    failures: tally.retrying ? range.failures + 1 : 0,
    dueAt:
      dueAt.size > 0
        ? new Date(Math.min(...[...dueAt.values()].map(Number)))
        : null,
  });
}
