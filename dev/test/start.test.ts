import { seedIfEmpty } from '@arengo/dev/seed/index';
import { openEmbeddedDatabase } from '@arengo/dev/stack/embeddedDatabase';
import { ROOT } from '@arengo/dev/webBuilds';
import { scratchFolder } from '@arengo/test/newInstall';
import { freePort } from '@arengo/test/stack';
import { stackForSuite } from '@arengo/test/vitest';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';

const stack = stackForSuite();

test('a database that holds anybody gets no test logins', async () => {
  await stack.person();
  await stack.query`delete from movement`;
  await seedIfEmpty(stack.context);
  expect(await stack.query`select from users`).toHaveLength(1);
});

test('a second stack is refused the folder of one that runs', async () => {
  const folder = await scratchFolder();
  onTestFinished((await openEmbeddedDatabase(folder)).close);
  await expect(
    openEmbeddedDatabase(folder).then((second) => second.close()),
  ).rejects.toThrow('Another Arengo is using');
});

test('`npm start` does not read DATABASE_URL', async () => {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/start.ts', '--api-only'],
    {
      cwd: ROOT,
      env: {
        PORT: String(await freePort()),
        DATA_DIR: await scratchFolder(),
        // Nothing listens there, so a stack that used it could not start.
        DATABASE_URL: `postgres://arengo@127.0.0.1:${await freePort()}/real`,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exited;
  });
  let output = '';
  child.stdout.on('data', (text) => (output += text));

  await vi.waitUntil(
    () => child.exitCode !== null || output.includes('Test logins'),
    { timeout: 80_000 },
  );
  expect(output).toContain('Arengo is running.');
});
