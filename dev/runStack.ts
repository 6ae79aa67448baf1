import path from 'node:path';
import { TEST_LOGINS, TEST_PASSWORD } from './logins';
import { FolderInUse } from './stack/embeddedDatabase';
import { startStack, type Stack } from './stack/startStack';
import { ROOT } from './webBuilds';

function explain(error: NodeJS.ErrnoException, port: number): never {
  if (error.code === 'EADDRINUSE')
    console.error(`Port ${port} is taken. Stop what uses it, or set PORT.`);
  else console.error(error instanceof FolderInUse ? error.message : error);
  process.exit(1);
}

/** Runs the stack until it is interrupted. DATABASE_URL is never read: it may name real data. */
export async function runStack(lanAddress?: string): Promise<Stack> {
  console.log('Starting the server…');
  const port = Number(process.env.PORT || 4000);
  const stack = await startStack({
    port,
    dataDir: path.resolve(process.env.DATA_DIR || path.join(ROOT, '.data')),
    databaseUrl: process.env.DEV_DATABASE_URL || undefined,
    lanAddress,
    demoContent: true,
  }).catch((error: NodeJS.ErrnoException) => explain(error, port));

  // npm passes on the interrupt that the terminal already sent, so it comes twice.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(
      signal,
      () => (stopping ??= stack.stop().then(() => process.exit())),
    );
  }

  console.log(`
Arengo is running.

  Try it all    ${stack.url}/dev/
  App           ${stack.url}/app/
  Back office   ${stack.url}/office/
  API           ${stack.url}/openapi.json

  Test logins   ${Object.keys(TEST_LOGINS).join(', ')}
  Password      ${TEST_PASSWORD}
`);
  return stack;
}
