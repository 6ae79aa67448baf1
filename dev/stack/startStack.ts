import { createServer, type Server } from '@arengo/server/createServer';
import { connectDatabase } from '@arengo/server/platform/database/connection';
import { createLog } from '@arengo/server/platform/log';
import { readSettings } from '@arengo/server/platform/settings';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { DestinationStream } from 'pino';
import { pageRoutes } from '../page/pageRoutes';
import { eraseEverything, seedIfEmpty } from '../seed';
import { startStandIns, type StandIns } from '../standIns';
import { createMovableClock, type MovableClock } from './clock';
import { addDevRoutes, stackRoutes } from './devRoutes';
import { openEmbeddedDatabase } from './embeddedDatabase';

export interface StackOptions {
  port: number;
  dataDir: string;
  /** Left out, the database is the embedded one in `dataDir`. */
  databaseUrl?: string;
  /** This machine's address on the local network. Left out, the stack stays on loopback. */
  lanAddress?: string;
  demoContent: boolean;
  /** Where the clock starts, past or future. */
  now?: Date;
  /** Server settings over the stack's own. An empty one turns a stand-in off. */
  settings?: Record<string, string>;
  logTo?: DestinationStream;
}

export interface Stack {
  url: string;
  server: Server;
  clock: MovableClock;
  standIns: StandIns;
  /** What another server process needs to join this one. */
  environment: Record<string, string>;
  stop(): Promise<void>;
}

/** The real server, wrapped in stand-ins for everything outside it. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const { port, dataDir, databaseUrl, lanAddress } = options;
  await mkdir(dataDir, { recursive: true });
  const embedded = databaseUrl
    ? undefined
    : await openEmbeddedDatabase(path.join(dataDir, 'database'));

  const clock = createMovableClock(path.join(dataDir, 'clock-offset'));
  if (options.now) clock.moveTo(options.now);
  const host = lanAddress ? '0.0.0.0' : '127.0.0.1';
  const localUrl = `http://127.0.0.1:${port}`;
  const publicUrl = lanAddress ? `http://${lanAddress}:${port}` : localUrl;
  const standIns = await startStandIns({
    host,
    publicUrl,
    localUrl,
    dataDir,
    clock,
  });
  const everyStandIn = Object.values(standIns);

  const environment: Record<string, string> = {
    DATABASE_URL: databaseUrl ?? 'postgres://embedded',
    PUBLIC_URL: publicUrl,
    HOST: host,
    PORT: String(port),
    FILES_DIR: path.join(dataDir, 'files'),
    LOG_LEVEL: 'warn',
    ...Object.assign({}, ...everyStandIn.map((standIn) => standIn.settings)),
    ...options.settings,
  };
  const settings = readSettings(environment);
  const log = createLog(settings, options.logTo);
  const server = await createServer({
    settings,
    clock,
    log,
    database: embedded ?? connectDatabase(settings, log),
  });

  async function reset(): Promise<void> {
    await server.catchUp();
    await eraseEverything(server.context);
    clock.moveTo(new Date());
    for (const standIn of everyStandIn) standIn.reset();
    await seedIfEmpty(server.context);
  }

  addDevRoutes(server, [
    pageRoutes,
    ...stackRoutes(server, clock, reset),
    ...everyStandIn.flatMap((standIn) => standIn.routes),
  ]);
  if (options.demoContent) await seedIfEmpty(server.context);
  await server.listen();

  return {
    url: localUrl,
    server,
    clock,
    standIns,
    environment,
    async stop() {
      await server.stop();
      await Promise.all(everyStandIn.map((standIn) => standIn.stop()));
    },
  };
}
