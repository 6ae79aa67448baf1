import { createServer } from '../createServer';
import { systemClock } from '../platform/clock';
import { createLog } from '../platform/log';
import type { Settings } from '../platform/settings';
import { openDatabase } from './openDatabase';

export async function serve(settings: Settings): Promise<void> {
  const log = createLog(settings);
  const server = await createServer({
    settings,
    log,
    clock: systemClock,
    database: await openDatabase(settings, log),
  });
  const interrupted = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  await server.listen();
  await interrupted;
  log.info('finishing the work under way');
  await server.stop();
}
