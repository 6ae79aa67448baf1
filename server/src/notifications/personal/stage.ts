import type { Language } from '@arengo/contract/core';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Sweep } from '../../platform/sweeps';
import {
  noticeKinds,
  readerOf,
  type Addressed,
  type NoticeKind,
} from '../kinds';
import { notices, type NoticeRow } from '../tables';
import { POLL_MS } from '../timing';

/** A step that notices pass through: the inbox, the push or the e-mail. Each runs apart, so none stalls another. */
interface Stage {
  name: string;
  dueAt: PgColumn;
  /** Which notices are at this step. */
  where: SQL;
  batchSize: number;
  /** `batch` is a condition that picks and locks the notices due longest. */
  work(context: Context, kind: NoticeKind, batch: SQL): Promise<number>;
}

export interface Claimed {
  notice: NoticeRow;
  language: Language;
}

/** Kinds take turns, a batch each, so that a cancellation never queues behind a mass of another kind. */
export function stageSweep({
  name,
  dueAt,
  where,
  batchSize,
  work,
}: Stage): Sweep {
  const dueKinds = prepared((db) =>
    db
      .select({ name: sql<string>`known.name` })
      .from(sql`unnest(${sql.placeholder('names')}::text[]) known(name)`)
      .where(
        sql`(select min(${dueAt}) from ${notices} where ${notices.kind} = known.name and ${where}) <= ${sql.placeholder('now')}`,
      )
      .prepare(`kinds_by_${dueAt.name}`),
  );
  return {
    name,
    everyMs: POLL_MS,
    async run(context) {
      const now = context.clock.now();
      const due = await dueKinds(context.db).execute({
        names: [...noticeKinds.keys()],
        now,
      });
      let worked = 0;
      for (const kind of due.flatMap(
        (row) => noticeKinds.get(row.name) ?? [],
      )) {
        worked += await work(
          context,
          kind,
          sql`${notices.id} = any(array(
            select id from ${notices}
            where ${and(eq(notices.kind, kind.name), where, lte(dueAt, now))}
            order by ${dueAt} limit ${batchSize} for update skip locked))`,
        );
      }
      return worked;
    },
  };
}

export function addressed(
  context: Context,
  { notice, language }: Claimed,
): Addressed<unknown> {
  return {
    ...readerOf(context, language),
    userId: notice.user_id,
    subjectId: notice.subject_id,
    details: notice.details,
  };
}

export async function whichStillTrue(
  context: Context,
  kind: NoticeKind,
  batch: Claimed[],
): Promise<boolean[]> {
  if (!kind.stillTrue || batch.length === 0) return batch.map(() => true);
  return kind.stillTrue(
    context,
    batch.map((claimed) => addressed(context, claimed)),
  );
}
