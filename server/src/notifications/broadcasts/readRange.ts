import type { Language } from '@arengo/contract/core';
import { and, eq, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Db } from '../../platform/database/connection';
import { UNNAMED_STATEMENT, prepared } from '../../platform/database/prepared';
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

const REMAINING_SEQS = sql`${sql.placeholder('remaining')}::int[]`;

/** Builds a condition on `seq` from the placeholders `first_seq` and `remaining`, which are fields of a `RangeRow`. */
function buildRangeCondition(seq: Column): SQL {
  const firstSeq = sql`${sql.placeholder('first_seq')}::int`;
  return sql`${seq} >= ${firstSeq} and ${seq} < ${firstSeq} + ${PEOPLE_PER_RANGE}
    and (${REMAINING_SEQS} is null or ${seq} = any(${REMAINING_SEQS}))`;
}

const selectCohorts = prepared((db) =>
  db
    .select({
      language: users.language,
      // Read marks are checked only on a repeat pass, when `remaining` is set.
      hasRead: sql<boolean>`${REMAINING_SEQS} is not null and ${isNotNull(broadcastReadAt)}`,
      topicIsOn: topicIsOn(broadcasts.topic),
      keepsQuietHours: users.quiet_hours,
      seqs: sql<number[]>`json_agg(${users.seq})`,
    })
    .from(users)
    .innerJoin(broadcasts, eq(broadcasts.id, sql.placeholder('broadcast_id')))
    .where(and(buildRangeCondition(users.seq), isMeantFor))
    .groupBy(sql`1, 2, 3, 4`)
    .prepare(UNNAMED_STATEMENT),
);

const selectDevices = prepared((db) =>
  db
    .select({
      platform: deviceTokens.platform,
      ids: sql<number[]>`json_agg(id)`,
      owners: sql<number[]>`json_agg(user_seq)`,
      // A token contains no spaces.
      tokens: sql`string_agg(token, ' ')`.mapWith((tokens: string) =>
        tokens.split(' '),
      ),
    })
    .from(deviceTokens)
    .where(buildRangeCondition(deviceTokens.user_seq))
    .groupBy(deviceTokens.platform)
    .prepare(UNNAMED_STATEMENT),
);

export function readCohorts(db: Db, range: RangeRow): Promise<Cohort[]> {
  return selectCohorts(db).execute(range);
}

/**
 * Owned by `seq`. Each is made as it is asked for: with an object a device alive
 * while the gateway answers, V8 files them as long-lived, and memory doubles.
 */
export async function readDevices(db: Db, range: RangeRow): Promise<Devices> {
  const columns = await selectDevices(db).execute(range);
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
