import type { Route } from '@arengo/server/platform/http/route';
import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const FOLDER = path.join(import.meta.dirname, 'browser');
const OPEN = { config: { access: 'open' } } as const;

async function bundle(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(FOLDER, entry)],
    bundle: true,
    format: 'esm',
    loader: { '.woff2': 'dataurl', '.woff': 'dataurl', '.png': 'dataurl' },
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** The page on which one person can play member and staff. */
export const pageRoutes: Route = (http) => {
  http.get('/dev', OPEN, (_request, reply) => reply.redirect('/dev/'));
  http.get('/dev/', OPEN, async (_request, reply) =>
    reply
      .type('text/html')
      .send(await readFile(path.join(FOLDER, 'index.html'))),
  );
  http.get('/dev/page.js', OPEN, async (_request, reply) =>
    reply.type('text/javascript').send(await bundle('page.ts')),
  );
  http.get('/dev/page.css', OPEN, async (_request, reply) =>
    reply.type('text/css').send(await bundle('page.css')),
  );
};
