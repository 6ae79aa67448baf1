import { build } from 'esbuild';
import { ROOT } from './webBuilds';

const COMMAND = 'dist/server/bin/arengo.js';

/** Builds the `arengo` command as it is installed, and returns its path. */
export async function bundleServer(): Promise<string> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/src/main.ts'],
    outfile: COMMAND,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    // Workspaces are not linked for whoever installs the package, so the contract goes inside.
    alias: { '@arengo/contract': './contract/src' },
  });
  return COMMAND;
}
