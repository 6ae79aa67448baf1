import { problems } from '@arengo/contract/core';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import path from 'node:path';
import { WEB_BUILDS_DIR } from '../paths';
import { Refusal } from '../refusal';

const BUILDS = ['app', 'office'];
const PAGE = { config: { access: 'open' }, schema: { hide: true } } as const;

/** Serves the app's web build and the back office, neither of which may call any other host. */
export async function serveWebBuilds(http: FastifyInstance): Promise<void> {
  await http.register(compress, { encodings: ['gzip'] });
  await http.register(fastifyStatic, { serve: false });
  await http.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    // The checkout opens in a window of its own, which the app closes.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  });

  http.get('/', PAGE, (_request, reply) => reply.redirect('/app/'));
  for (const build of BUILDS) {
    const root = path.join(WEB_BUILDS_DIR, build);
    http.get(`/${build}`, PAGE, (_request, reply) =>
      reply.redirect(`/${build}/`),
    );
    http.get<{ Params: { '*': string } }>(
      `/${build}/*`,
      PAGE,
      (request, reply) => {
        const file = request.params['*'];
        if (file.includes('\0')) throw new Refusal(problems.not_found);
        // An address with no extension is a screen, which the page itself routes.
        if (!path.extname(file)) return reply.sendFile('index.html', root);
        // Files in folders carry a hash of their content in their name.
        return reply.sendFile(
          file,
          root,
          file.includes('/') ? { maxAge: '1y', immutable: true } : {},
        );
      },
    );
  }
}
