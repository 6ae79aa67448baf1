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

/** The notices that are queued for one stage. */
export interface NoticeQueue {
  dueAt: PgColumn;
  where: SQL;
  batchSize: number;
}

/** The values for the placeholders in `buildBatchCondition`. */
export type BatchParameters = { kindName: string; now: Date };

/** One delivery stage: inbox, push or e-mail. Each is a separate sweep, so a slow one doesn't block the others. */
interface Stage {
  name: string;
  queue: NoticeQueue;
  /** Returns the number of notices processed. */
  processBatch(
    context: Context,
    kind: NoticeKind,
    batch: BatchParameters,
  ): Promise<number>;
}

/** Builds a condition that selects and locks the `batchSize` most overdue notices of one kind. */
export function buildBatchCondition({
  dueAt,
  where,
  batchSize,
}: NoticeQueue): SQL {
  return sql`${notices.id} = any(array(
    select id from ${notices}
    where ${and(eq(notices.kind, sql.placeholder('kindName')), where, lte(dueAt, sql.placeholder('now')))}
    order by ${dueAt} limit ${batchSize} for update skip locked))`;
}

export interface Claimed {
  notice: NoticeRow;
  language: Language;
}

/** Kinds take turns, a batch each, so that a cancellation never queues behind a mass of another kind. */
export function stageSweep({
  name,
  queue: { dueAt, where },
  processBatch,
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
      let processedCount = 0;
      for (const kind of due.flatMap((row) => noticeKinds.get(row.name) ?? []))
        processedCount += await processBatch(context, kind, {
          kindName: kind.name,
          now,
        });
      return processedCount;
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
