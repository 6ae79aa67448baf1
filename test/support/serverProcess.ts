import { ROOT } from '@arengo/dev/webBuilds';
import getPort from 'get-port';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

/** Node's arguments for the `arengo` command of this checkout. */
export const FROM_SOURCE = ['--import', 'tsx', 'server/src/main.ts'];

/** Runs `arengo` to its end, and gives its exit code and all that it printed. */
export async function runArengo(
  args: string[],
  environment: Record<string, string>,
  arengo = FROM_SOURCE,
) {
  const {
    code = 0,
    stdout,
    stderr,
  } = await promisify(execFile)(process.execPath, [...arengo, ...args], {
    cwd: ROOT,
    env: environment,
  }).catch((failure) => failure);
  return { code, output: stdout + stderr };
}

/** The product's own entry point in a process of its own, on the real clock. */
export async function startServerProcess(
  environment: Record<string, string>,
  port?: number,
  arengo = FROM_SOURCE,
) {
  port ??= await getPort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [...arengo, 'serve'], {
    cwd: ROOT,
    env: { ...process.env, ...environment, PORT: String(port) },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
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
