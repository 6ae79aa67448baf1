import { existsSync, readdirSync, realpathSync } from 'node:fs';
import path from 'node:path';

export const isRoot = process.getuid?.() === 0;

export function findProgram(names: string[], moreFolders: string[] = []) {
  const folders = [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...moreFolders,
  ];
  return names
    .flatMap((name) => folders.map((folder) => path.join(folder, name)))
    .find(existsSync);
}

// Debian keeps the server's programs off PATH.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export function findPostgresProgram(name: string) {
  const versions = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES).sort().reverse()
    : [];
  const initdb = findProgram(
    ['initdb'],
    versions.map((version) => path.join(DEBIAN_POSTGRES, version, 'bin')),
  );
  return initdb && path.join(path.dirname(realpathSync(initdb)), name);
}
