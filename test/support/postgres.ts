import getPort from 'get-port';
import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findPostgresProgram, isRoot } from './programs';

const idOfNobody = (flag: string) =>
  Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));

/** A throw-away PostgreSQL on loopback. `settings` are the server's, such as `fsync=off`. */
export async function startPostgres(settings: string[] = []) {
  const folder = await mkdtemp(path.join(tmpdir(), 'arengo-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = isRoot
    ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') }
    : undefined;
  if (owner) await chown(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(
      findPostgresProgram(program),
      ['-D', path.join(folder, 'data'), ...args],
      { ...owner, cwd: folder },
    );

  const port = await getPort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${folder}`,
    'max_connections=400',
    ...settings,
  ];
  const control = (...action: string[]) =>
    run(
      'pg_ctl',
      '-w',
      '-l',
      path.join(folder, 'log'),
      '-o',
      options.map((option) => `-c ${option}`).join(' '),
      ...action,
    );
  await run(
    'initdb',
    '--username=arengo',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await control('start');

  return {
    url: `postgres://arengo@127.0.0.1:${port}/postgres`,
    restart: (mode = 'fast') => control('restart', '-m', mode),
    async stop() {
      await control('stop', '-m', 'immediate');
      await rm(folder, { recursive: true, force: true });
    },
  };
}

async function execute(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabase(serverUrl: string) {
  const name = `arengo_test_${randomBytes(6).toString('hex')}`;
  await execute(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => execute(serverUrl, `drop database ${name} with (force)`),
  };
}
