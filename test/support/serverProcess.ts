import { ROOT } from '@arengo/dev/webBuilds';
import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

/** The product's own entry point in a process of its own, on the real clock. */
export async function startServerProcess(
  environment: Record<string, string>,
  port?: number,
) {
  port ??= await getPort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/main.ts', 'serve'],
    {
      cwd: ROOT,
      env: { ...process.env, ...environment, PORT: String(port) },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  const exited = once(child, 'exit');

  while (
    !(await fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null)
      throw new Error('The server process ended before it answered');
    await sleep(50);
  }
  return {
    url,
    pid: child.pid,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
