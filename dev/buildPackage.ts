import { bundleServer } from './bundleServer';
import { ensureWebBuilds } from './webBuilds';

// `npm ci` runs this too, but only sets up a checkout, which builds what it needs when it starts.
if (process.env.npm_command !== 'ci') {
  // Whatever this shell was last used for, a package holds no stand-in.
  delete process.env.ARENGO_STAND_INS;
  ensureWebBuilds();
  await bundleServer();
}
