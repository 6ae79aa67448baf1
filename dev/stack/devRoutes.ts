import { signedInSchema, userSchema } from '@arengo/contract/accounts';
import { defineEndpoint, instantSchema, problems } from '@arengo/contract/core';
import type { Server } from '@arengo/server/createServer';
import { route, type Route } from '@arengo/server/platform/http/route';
import { Refusal } from '@arengo/server/platform/refusal';
import { z } from 'zod';
import type { MovableClock } from './clock';
import { createSignedInPerson } from './createPerson';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.\d+\.\d+\.\d+)$/;
const LOOPBACK_NAME = /^(localhost|\[::1\]|127\.\d+\.\d+\.\d+)$/;

const makePerson = defineEndpoint({
  method: 'POST',
  path: '/dev/users',
  summary: 'Make a verified person',
  access: 'open',
  body: userSchema
    .pick({ roles: true, first_name: true, last_name: true, language: true })
    .partial(),
  reply: signedInSchema,
});

const moveClock = defineEndpoint({
  method: 'POST',
  path: '/dev/clock',
  summary: 'Move the clock forward and run what is due',
  access: 'open',
  body: z.object({ now: instantSchema.optional() }),
  reply: z.object({ now: instantSchema }),
});

const resetData = defineEndpoint({
  method: 'POST',
  path: '/dev/reset',
  summary: 'Start again from the demo content',
  access: 'open',
});

export function stackRoutes(
  server: Server,
  clock: MovableClock,
  reset: () => Promise<void>,
): Route[] {
  return [
    route(makePerson, (context, { body }) =>
      createSignedInPerson(context, body),
    ),
    route(moveClock, async (_context, { body }) => {
      if (body.now && new Date(body.now) > clock.now())
        clock.moveTo(new Date(body.now));
      await server.catchUp();
      return { now: clock.now() };
    }),
    route(resetData, reset),
  ];
}

/** These hand out any role, so they answer this machine only, and no other site's page in its browser. */
export function addDevRoutes({ http, context }: Server, routes: Route[]): void {
  void http.register(async (dev) => {
    dev.addHook('onRoute', (options) => {
      options.schema = { ...options.schema, hide: true };
    });
    dev.addHook('onRequest', async ({ socket, hostname, headers }) => {
      const names = [
        hostname,
        ...(headers.origin ? [URL.parse(headers.origin)?.hostname ?? ''] : []),
      ];
      if (
        !LOOPBACK_ADDRESS.test(socket.remoteAddress ?? '') ||
        !names.every((name) => LOOPBACK_NAME.test(name))
      ) {
        throw new Refusal(problems.not_found);
      }
    });
    for (const addRoute of routes) addRoute(dev, context);
  });
}
