import { DAY } from '@arengo/contract/time';
import { startStack } from '@arengo/dev/stack/startStack';
import { freePort } from '@arengo/test/stack';
import { clientFor, ok, stackForSuite } from '@arengo/test/vitest';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const stack = stackForSuite({ demoContent: true });

test('data and the moved clock survive a restart, and nothing is seeded twice', async () => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'arengo-test-'));
  onTestFinished(() => rm(dataDir, { recursive: true }));
  const start = async () =>
    startStack({ port: await freePort(), dataDir, demoContent: true });
  const nextWeek = new Date(Date.now() + 7 * DAY);

  const first = await start();
  const { token, user } = await ok(
    clientFor(first.url).post('/dev/users', { roles: [] }),
  );
  await ok(clientFor(first.url).post('/dev/clock', { now: nextWeek }));
  const { items: posts } = await ok(clientFor(first.url).get('/news'));
  await first.stop();

  const second = await start();
  onTestFinished(second.stop);
  expect(await ok(clientFor(second.url, token).get('/me'))).toEqual(user);
  expect(
    (await ok(clientFor(second.url).get('/news'))).items.map(({ id }) => id),
  ).toEqual(posts.map(({ id }) => id));
  expect(second.clock.now().getTime()).toBeGreaterThan(nextWeek.getTime());
});

test('Reset brings back the demo content and today', async () => {
  const person = await stack.person();
  await stack.advance(30 * DAY);
  await ok(stack.visitor.post('/dev/reset'));

  expect((await person.get('/me')).status).toBe(401);
  expect(
    await stack.query`select first_name from users where username = 'member'`,
  ).toEqual([{ first_name: 'Giulia' }]);
  expect(stack.clock.now().getTime()).toBeLessThan(Date.now() + DAY);
});

test.each([
  ['this machine', {}, 200],
  ['another machine', { remoteAddress: '192.0.2.7' }, 404],
  ['another name for this machine', { headers: { host: 'example.org' } }, 404],
  ['another site’s page', { headers: { origin: 'https://example.org' } }, 404],
])('a dev route asked by %s', async (_title, from, status) => {
  const reply = await stack.server.http.inject({
    method: 'POST',
    url: '/dev/users',
    ...from,
  });
  expect(reply.statusCode).toBe(status);
});
