import { createRequire } from 'node:module';
import path from 'node:path';

// The bundled server lies as deep in the package as this file does.
const packageRoot = path.resolve(import.meta.dirname, '../../..');

export const MIGRATIONS_DIR = path.join(packageRoot, 'server/migrations');
export const WEB_BUILDS_DIR = path.join(packageRoot, 'dist');

export const { version: VERSION } = createRequire(import.meta.url)(
  path.join(packageRoot, 'package.json'),
) as { version: string };
