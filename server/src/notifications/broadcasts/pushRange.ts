import type { Localized } from '@arengo/contract/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Push } from '../push/payload';
import type { Tally } from '../push/pushState';
import { pushTo, type Recipient } from '../push/pushTo';
import { broadcastRanges, type RangeRow } from '../tables';
import { readCohorts, readDevices } from './readRange';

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
  await db
    .update(broadcastRanges)
    .set({
      tally,
      remaining: [...dueAt.keys()],
      reached_devices: [...reached.values()].flat(),
      failures: tally.retrying ? range.failures + 1 : 0,
      due_at:
        dueAt.size > 0
          ? new Date(Math.min(...[...dueAt.values()].map(Number)))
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
