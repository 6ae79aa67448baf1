import type { FastifyInstance } from 'fastify';
import { PgBoss } from 'pg-boss';
import { authenticate } from './accounts/sessions';
import { features } from './features';
import { readMovement } from './movement/readMovement';
import type { Context } from './platform/context';
import type { Database } from './platform/database/connection';
import { createHttp } from './platform/http/createHttp';
import { connectLive } from './platform/live';
import { createMailer } from './platform/mail/mailer';
import { createQueue, startWorkers } from './platform/queue';
import { createSweeper } from './platform/sweeps';

export interface ServerParts extends Pick<
  Context,
  'settings' | 'clock' | 'log'
> {
  database: Database;
}

export interface Server {
  context: Context;
  http: FastifyInstance;
  listen(): Promise<void>;
  /** Resolves once every sweep and job that is due has run. */
  catchUp(): Promise<void>;
  /** Finishes the requests and jobs under way, then closes the database. */
  stop(): Promise<void>;
}

/** Migrates the database and starts working its queue. Requests are taken from `listen` on. */
export async function createServer({
  settings,
  clock,
  log,
  database,
}: ServerParts): Promise<Server> {
  const { db } = database;
  await database.migrate();

  const boss = new PgBoss({
    ...database.queueOptions,
    useListenNotify: true,
    schedule: false,
    // How soon the jobs of a killed server are noticed, once they have expired.
    superviseIntervalSeconds: 10,
    monitorIntervalSeconds: 10,
  });
  boss.on('error', (err) => log.error({ err }, 'queue failed'));
  await boss.start();

  const live = await connectLive(boss);
  const mailer = createMailer(
    settings,
    async () => (await readMovement({ db, settings })).name,
  );
  const context: Context = {
    settings,
    clock,
    log,
    db,
    live,
    mailer,
    queue: createQueue(boss),
  };

  const workers = await startWorkers(
    boss,
    context,
    features.flatMap(({ jobs = [] }) => jobs),
  );
  const sweeper = createSweeper(
    context,
    features.flatMap(({ sweeps = [] }) => sweeps),
  );
  const http = createHttp(
    context,
    authenticate,
    features.flatMap(({ routes = [] }) => routes),
  );

  return {
    context,
    http,
    async listen() {
      await http.listen({ host: settings.HOST, port: settings.PORT });
      sweeper.start();
    },
    async catchUp() {
      // A sweep may add jobs, and a job may leave rows for a sweep.
      for (let busy = true; busy;) {
        const swept = await sweeper.sweepAll();
        busy = (await workers.drain()) || swept;
      }
    },
    async stop() {
      await http.close();
      await sweeper.stop();
      await live.close();
      await boss.stop();
      mailer.close();
      await database.close();
    },
  };
}
