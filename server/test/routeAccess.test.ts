import { APP_SESSION, startSession } from '@arengo/server/accounts/sessions';
import { stackForSuite } from '@arengo/test/vitest';
import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { expect, test } from 'vitest';

// Written apart from the contract, so that a slip in one shows against the other.
const EXPECTED = Object.assign(
  {},
  ...Object.values(
    import.meta.glob('./access/*.ts', { eager: true, import: 'default' }),
  ),
);
const ROLES = [
  'supporter',
  'staff',
  'reviewer',
  'moderator',
  'editor',
  'admin',
];

const registered = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    const isArengo = fastify.hasDecorator('authenticate');
    if (isArengo && !/^\/dev\b/.test(url)) registered.push(`${method} ${url}`);
  }),
);

const stack = stackForSuite();

async function outcome(client, route) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:\w+/g, randomUUID()).replace('*', '');
  if (path.startsWith('/ws/')) {
    const socket = await client.listen(path);
    socket.close();
    return (
      { 4401: 'session_invalid', 4403: 'forbidden' }[await socket.closed] ??
      'let in'
    );
  }
  const { status, body } = await client.call(method, path);
  expect(status, route).toBeLessThan(500);
  return status === 401 || body.code === 'forbidden' ? body.code : 'let in';
}

test('every route is listed with who may call it', () => {
  expect(registered.toSorted()).toEqual(Object.keys(EXPECTED).sort());
});

test.each(Object.entries(EXPECTED))('%s is for %s', async (route, access) => {
  const seen = { visitor: await outcome(stack.visitor, route) };
  const wanted = { visitor: access === 'open' ? 'let in' : 'session_invalid' };
  for (const role of ROLES) {
    seen[role] = await outcome(await stack.person({ roles: [role] }), route);
    wanted[role] =
      !Array.isArray(access) || access.includes(role) ? 'let in' : 'forbidden';
  }
  expect(seen).toEqual(wanted);
});

test('an app session opens nothing under /admin, whatever its roles', async () => {
  const { user } = await stack.person({ roles: ROLES });
  const phone = stack.withToken(
    await startSession(
      stack.context.db,
      user.id,
      APP_SESSION,
      stack.clock.now(),
    ),
  );
  const adminRoutes = registered.filter((route) => route.includes(' /admin'));

  expect(adminRoutes).not.toEqual([]);
  for (const route of adminRoutes)
    expect(await outcome(phone, route), route).toBe('forbidden');
});
