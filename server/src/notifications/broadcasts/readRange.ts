import type { Language } from '@arengo/contract/core';
import type { DevicePlatform } from '@arengo/contract/notifications';
import { eq, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Db } from '../../platform/database/connection';
import { isMeantFor, topicIsOn } from '../audience';
import { broadcastReadAt } from '../inbox/readMarks';
import type { Devices } from '../push/pushTo';
import { broadcasts, deviceTokens, type RangeRow } from '../tables';
import { PEOPLE_PER_RANGE } from './announcement';

/** People whom the rules treat alike. A few such rows are read several times faster than one a person. */
interface Cohort {
  seqs: number[];
  language: Language;
  hasRead: boolean;
  topicIsOn: boolean;
  keepsQuietHours: boolean;
}

function inRange(seq: Column, { first_seq, remaining }: RangeRow): SQL {
  return remaining
    ? sql`${seq} = any(${sql.param(remaining)}::int[])`
    : sql`${seq} between ${first_seq} and ${first_seq + PEOPLE_PER_RANGE - 1}`;
}

export async function readCohorts(db: Db, range: RangeRow): Promise<Cohort[]> {
  const { rows } = await db.execute<Pick<Cohort, keyof Cohort>>(sql`
    select ${users.language},
      ${range.remaining ? isNotNull(broadcastReadAt) : sql`false`} as "hasRead",
      ${topicIsOn(broadcasts.topic)} as "topicIsOn",
      ${users.quiet_hours} as "keepsQuietHours",
      json_agg(${users.seq}) as seqs
    from ${users} join ${broadcasts} on ${eq(broadcasts.id, range.broadcast_id)}
    where ${inRange(users.seq, range)} and ${isMeantFor}
    group by 1, 2, 3, 4`);
  return rows;
}

/**
 * Owned by `seq`. Each is made as it is asked for: with an object a device alive
 * while the gateway answers, V8 files them as long-lived, and memory doubles.
 */
export async function readDevices(db: Db, range: RangeRow): Promise<Devices> {
  const { rows } = await db.execute<{
    platform: DevicePlatform;
    ids: number[];
    owners: number[];
    /** A token has no spaces. */
    tokens: string;
  }>(sql`
    select platform, json_agg(id) as ids, json_agg(user_seq) as owners, string_agg(token, ' ') as tokens
    from ${deviceTokens} where ${inRange(deviceTokens.user_seq, range)} group by platform`);
  const columns = rows.map((row) => ({
    ...row,
    tokens: row.tokens.split(' '),
  }));
  return {
    forEach(visit) {
      for (const { platform, ids, owners, tokens } of columns)
        tokens.forEach((token, at) =>
          visit({
            id: Number(ids[at]),
            owner: Number(owners[at]),
            platform,
            token,
          }),
        );
    },
  };
}
