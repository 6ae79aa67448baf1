import { SECOND } from '@arengo/contract/time';
import { sql } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import { fromDrizzle, type PgBoss, type QueueOptions } from 'pg-boss';
import type { Context } from './context';
import type { Tx } from './database/connection';

/**
 * Work done after a transaction commits. It may run twice, and is retried when
 * it throws. Its data holds ids, never addresses or codes.
 */
export interface Job<Data extends object> {
  name: string;
  /** How many run at once on each server. */
  concurrency?: number;
  options?: QueueOptions;
  run(context: Context, data: Data): Promise<void>;
}

export interface Queue {
  /** Takes the transaction, so that nothing is sent for a change that rolls back. */
  add<Data extends object>(
    tx: Tx,
    job: Job<Data>,
    data: Data | Data[],
  ): Promise<void>;
}

export interface Workers {
  /** Waits until no job is due or running, and says whether any was. */
  drain(): Promise<boolean>;
}

const DEFAULT_OPTIONS: QueueOptions = {
  retryLimit: 15,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 3600,
  // Frees the job of a server that was killed.
  expireInSeconds: 120,
  deleteAfterSeconds: 3600,
};

const DRAIN_POLL_MS = SECOND / 100;

export function createQueue(boss: PgBoss): Queue {
  return {
    async add(tx, job, data) {
      const rows = (Array.isArray(data) ? data : [data]).map((entry) => ({
        data: entry,
      }));
      if (rows.length > 0)
        await boss.insert(job.name, rows, { db: fromDrizzle(tx, sql) });
    },
  };
}

export async function startWorkers(
  boss: PgBoss,
  context: Context,
  jobs: Job<never>[],
): Promise<Workers> {
  let started = 0;

  async function work(job: Job<never>, data: never): Promise<void> {
    started += 1;
    try {
      await job.run(context, data);
    } catch (err) {
      context.log.warn({ err, job: job.name }, 'job failed');
      // The queue stores what is thrown, and the original may quote an address.
      throw new Error('Failed; the server log has the cause.');
    }
  }

  // Every queue exists before any job runs, since one job may add another.
  for (const job of jobs)
    await boss.createQueue(job.name, {
      ...DEFAULT_OPTIONS,
      ...job.options,
      notify: true,
    });
  await Promise.all(
    jobs.map((job) =>
      boss.work<never>(
        job.name,
        {
          localConcurrency: job.concurrency ?? 1,
          burstWhenBatchFull: true,
          notifyPollingIntervalSeconds: 2,
        },
        async (batch) => {
          for (const { data } of batch) await work(job, data);
        },
      ),
    ),
  );

  async function hasWork(): Promise<boolean> {
    const { rows } = await context.db.execute(
      sql`select 1 from pgboss.job where state = 'active' or (state < 'active' and start_after <= now()) limit 1`,
    );
    return rows.length > 0;
  }

  let startedAtLastDrain = 0;
  return {
    async drain() {
      while (await hasWork()) await sleep(DRAIN_POLL_MS);
      const anyRan = started > startedAtLastDrain;
      startedAtLastDrain = started;
      return anyRan;
    },
  };
}
