import { build } from 'esbuild';
import { ROOT, ensureWebBuilds } from './webBuilds';

// Whatever this shell was last used for, a package holds no stand-in.
delete process.env.ARENGO_STAND_INS;
ensureWebBuilds();

await build({
  absWorkingDir: ROOT,
  entryPoints: ['server/src/main.ts'],
  outfile: 'dist/server/bin/arengo.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  packages: 'external',
  // Workspaces are not linked for whoever installs the package, so the contract goes inside.
  alias: { '@arengo/contract': './contract/src' },
});
