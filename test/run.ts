import { ROOT, ensureWebBuilds } from '@arengo/dev/webBuilds';
import { spawnSync } from 'node:child_process';
import { ensureChromium } from './support/chromium';
import globalSetup from './support/globalSetup';

const SUITES = {
  'Contract, server and dev stack': 'npx vitest run',
  'App screens on iOS and Android': 'npm test --silent --workspace mobile',
  'Browser journeys': 'npx playwright test',
};

ensureChromium();
ensureWebBuilds();
const stopPostgres = await globalSetup();

const failed = Object.entries(SUITES)
  .filter(([title, command]) => {
    console.log(`\n${title}`);
    return (
      spawnSync(command, { cwd: ROOT, shell: true, stdio: 'inherit' })
        .status !== 0
    );
  })
  .map(([title]) => title);
await stopPostgres?.();

if (!process.env.TEST_DATABASE_URL) {
  console.log(
    '\nThese ran on the embedded database, which has one connection. Left out, and counted as skipped: races, second server processes, faults and the installed package. Install PostgreSQL to run them.',
  );
}
console.log(
  failed.length > 0
    ? `\nFailed: ${failed.join('; ')}`
    : '\nEvery suite passed.',
);
process.exitCode = failed.length > 0 ? 1 : 0;
