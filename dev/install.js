// Plain JavaScript, because it runs before anything is installed.
import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAt = (file) =>
  statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const installedAt = changedAt('node_modules/.package-lock.json');
if (installedAt < changedAt('package-lock.json')) {
  console.log('Installing dependencies…');
  // No dependency needs its install script, and ours would build the whole package.
  execSync(
    `npm ${installedAt ? 'install --no-save' : 'ci'} --include=dev --ignore-scripts --loglevel=error`,
    { stdio: 'inherit' },
  );
}
