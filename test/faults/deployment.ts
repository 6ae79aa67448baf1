import { bundleServer } from '@arengo/dev/bundleServer';
import { seedMovement } from '@arengo/dev/seed/movement';
import { createMovableClock } from '@arengo/dev/stack/clock';
import { startStandIns } from '@arengo/dev/standIns/index';
import { createServer } from '@arengo/server/createServer';
import { connectDatabase } from '@arengo/server/platform/database/connection';
import { createLog } from '@arengo/server/platform/log';
import { readSettings } from '@arengo/server/platform/settings';
import { MINUTE, after } from '@arengo/contract/time';
import { sql } from 'drizzle-orm';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { scratchFolder } from '../support/newInstall';
import { startPostgres } from '../support/postgres';
import { startServerProcess } from '../support/serverProcess';
import { freePort } from '../support/stack';

/** The built server in a process that can be killed, on a PostgreSQL that can be crashed. */
export async function deploy() {
  const dataDir = await scratchFolder();
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const clock = createMovableClock(path.join(dataDir, 'clock-offset'));
  const standIns = await startStandIns({
    host: '127.0.0.1',
    publicUrl: url,
    localUrl: url,
    dataDir,
    clock,
  });
  for (const standIn of Object.values(standIns))
    onTestFinished(async () => void (await standIn.stop()));

  const environment = Object.assign(
    {
      DATABASE_URL: postgres.url,
      PUBLIC_URL: url,
      FILES_DIR: path.join(dataDir, 'files'),
      LOG_LEVEL: 'silent',
    },
    ...Object.values(standIns).map((standIn) => standIn.settings),
  );
  const settings = readSettings(environment);
  const log = createLog(settings);
  const arengo = [await bundleServer()];
  let server = await startServerProcess(environment, port, arengo);
  onTestFinished(() => server.stop('SIGKILL'));
  const { db, close } = connectDatabase(settings, log);
  onTestFinished(close);
  await seedMovement({ db });

  return {
    url,
    db,
    standIns,
    query: async (strings: TemplateStringsArray, ...values) =>
      (await db.execute(sql(strings, ...values))).rows,
    crashPostgres: () => postgres.restart('immediate'),
    async killAndRestart() {
      await server.stop('SIGKILL');
      server = await startServerProcess(environment, port, arengo);
    },

    /** Kills the server once more, and lets a new one live through the next hour. */
    async recover() {
      await server.stop('SIGKILL');
      const successor = await createServer({
        settings,
        clock,
        log,
        database: connectDatabase(settings, log),
      });
      for (let step = 0; step < 3; step++) {
        clock.moveTo(after(clock.now(), 20 * MINUTE));
        // The queue keeps real time, so its jobs are aged instead.
        await db.execute(
          sql`update pgboss.job set started_on = started_on - interval '1 hour', start_after = start_after - interval '1 hour'`,
        );
        await successor.catchUp();
      }
      await successor.stop();
    },
  };
}
