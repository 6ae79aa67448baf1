import type { Language, Localized } from '@arengo/contract/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/connection';
import { found } from '../../platform/refusal';
import { isMeantFor, topicIsOn } from '../audience';
import type { Push } from '../push/payload';
import type { Tally } from '../push/pushState';
import { devicesOfUser, pushTo, type Recipient } from '../push/pushTo';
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

interface Person extends Pick<
  Recipient,
  'topicIsOn' | 'keepsQuietHours' | 'devices'
> {
  seq: number;
  language: Language;
  hasRead: boolean | null;
}

/** As one JSON value, which is parsed several times faster than a thousand rows. */
async function readPeople(db: Db, range: RangeRow): Promise<Person[]> {
  const { rows } = await db.execute<{ people: Person[] | null }>(sql`
    select json_agg(person) as people from (
      select ${users.seq}, ${users.language},
        ${range.remaining ? hasRead : sql`false`} as "hasRead",
        ${topicIsOn(broadcasts.topic)} as "topicIsOn",
        ${users.quiet_hours} as "keepsQuietHours",
        ${devicesOfUser} as devices
      from ${users} join ${broadcasts} on ${eq(broadcasts.id, range.broadcast_id)}
      where ${inRange(range)} and ${isMeantFor}
    ) person`);
  return found(rows).people ?? [];
}

/** One pass over a claimed range: at first everyone, then those who were held or are to be retried. */
export async function pushRange(
  context: Context,
  range: RangeRow,
  pushes: Localized<Push> | undefined,
): Promise<void> {
  const { db } = context;
  const people = await readPeople(db, range);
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
