import { problems, type Access } from '@arengo/contract/core';
import { MINUTE } from '@arengo/contract/time';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import type { Context } from '../context';
import { VERSION } from '../paths';
import { Refusal } from '../refusal';
import { admit, bearerToken, type Authenticate, type Caller } from './access';
import { withErrorResponse } from './describe';
import { sendError } from './errors';
import type { Route } from './route';
import { serveWebBuilds } from './webBuilds';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyInstance {
    authenticate: Authenticate;
  }
  interface FastifyRequest {
    caller?: Caller;
  }
}

const MAX_BODY_BYTES = 256 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 1024;

/** Many clients send a JSON content type with no body at all. */
function acceptEmptyJson(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** A connection kept alive after its last reply would hold up a stopping server for over a minute. */
function hangUpWhenStopping(http: FastifyInstance): void {
  http.addHook('preClose', async () => {
    const timer = setInterval(() => http.server.closeIdleConnections(), 100);
    http.server.once('close', () => clearInterval(timer));
    timer.unref();
  });
}

export function createHttp(
  context: Context,
  authenticate: Authenticate,
  routes: Route[],
): FastifyInstance {
  const http = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // Who asked for what, and from where, is itself sensitive here.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 5 * MINUTE,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  });
  http.decorate('authenticate', authenticate);
  http.decorateRequest('caller');
  // Routes check their input with the contract's own schemas.
  http.setValidatorCompiler(() => () => true);
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) =>
    sendError(new Refusal(problems.not_found), request, reply),
  );
  acceptEmptyJson(http);
  hangUpWhenStopping(http);

  http.addHook('onRequest', async (request, reply) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      // The app sets its own sense of time by this.
      date: context.clock.now().toUTCString(),
    });
    // However a route was added, it is closed unless it says otherwise.
    const { access = 'signed_in', url } = request.routeOptions.config;
    if (access === 'open' || request.is404) return;
    const token = bearerToken(request);
    request.caller = admit(
      token ? await authenticate(context, token) : undefined,
      url,
      access,
    );
  });

  void http.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
  });
  void http.register(multipart);
  void http.register(swagger, {
    openapi: {
      info: { title: 'Arengo', version: VERSION },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ schema, url }) => ({
      url,
      schema: withErrorResponse(schema),
    }),
  });
  void http.register(serveWebBuilds);
  void http.register(async (api) => {
    api.get(
      '/openapi.json',
      { config: { access: 'open' }, schema: { hide: true } },
      () => http.swagger(),
    );
    for (const addRoute of routes) addRoute(api, context);
  });
  return http;
}
