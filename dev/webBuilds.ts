import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');

const BUILDS = [
  { name: 'app', workspace: 'mobile', title: 'the app' },
  { name: 'office', workspace: 'office', title: 'the back office' },
];
const NOT_SOURCE = /^(\.|node_modules$|test$|dist$)|\.tsbuildinfo$/;
const BUILD_SETTING = /^(ARENGO|EXPO_PUBLIC)_/;

function sourceFiles(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_SOURCE.test(entry.name))
    .flatMap((entry) =>
      entry.isDirectory()
        ? sourceFiles(path.join(folder, entry.name))
        : path.join(folder, entry.name),
    );
}

function fingerprint(workspace: string): string {
  const hash = createHash('sha256');
  hash.update(
    JSON.stringify(
      Object.entries(process.env).filter(([name]) => BUILD_SETTING.test(name)),
    ),
  );
  const folders = [
    workspace,
    'contract',
    ...(process.env.ARENGO_STAND_INS ? ['dev/app'] : []),
  ];
  for (const file of [
    path.join(ROOT, 'package-lock.json'),
    ...folders.flatMap((folder) => sourceFiles(path.join(ROOT, folder))),
  ]) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the web bundles that are missing, or older than their sources. */
export function ensureWebBuilds(): void {
  for (const { name, workspace, title } of BUILDS) {
    // Inside the build, so that any other build of it removes the stamp.
    const stamp = path.join(ROOT, 'dist', name, '.sources');
    const current = fingerprint(workspace);
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) continue;
    console.log(`Building ${title}…`);
    execSync(`npm run build --if-present --silent --workspace ${workspace}`, {
      cwd: ROOT,
      stdio: 'inherit',
    });
    mkdirSync(path.dirname(stamp), { recursive: true });
    writeFileSync(stamp, current);
  }
}
