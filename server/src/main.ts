import { createServer } from './createServer';
import { systemClock } from './platform/clock';
import { connectDatabase } from './platform/database/connection';
import { createLog } from './platform/log';
import { SettingsError, readSettings } from './platform/settings';

try {
  const settings = readSettings(process.env);
  const log = createLog(settings);
  const server = await createServer({
    settings,
    log,
    clock: systemClock,
    database: connectDatabase(settings, log),
  });
  await server.listen();
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void server.stop());
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
