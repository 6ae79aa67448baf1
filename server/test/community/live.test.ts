import {
  decide,
  hideByReports,
  people,
  reply,
  startThread,
} from '@arengo/test/community';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { once } from 'node:events';
import { beforeEach, expect, test } from 'vitest';
import { WebSocket } from 'ws';

const stack = stackForSuite();
let author, reader, thread;

beforeEach(async () => {
  [author, reader] = await people(stack, 2);
  thread = await startThread(author);
});

const watch = (person) => person.listen(`/ws/threads/${thread.id}`);

test('a reader hears a reply come, be hidden, return and be deleted', async () => {
  const { messages } = await watch(reader);
  const hears = (message) =>
    expect.poll(() => messages.splice(0)).toEqual([message]);
  await reply(author, await startThread(author), 'In another thread');
  const posted = await reply(author, thread);
  const created = { type: 'reply.created', reply: posted };
  const hidden = { type: 'reply.hidden', reply_id: posted.id };

  await hears(created);
  await hideByReports(stack, posted);
  await hears(hidden);
  const moderator = await stack.person({ roles: ['moderator'] });
  await ok(decide(moderator, posted, 'dismiss'));
  await hears(created);
  await ok(author.delete(`/replies/${posted.id}`));
  await hears(hidden);
});

test('the bearer header opens a socket too, if its session is valid', async () => {
  const connect = (token) =>
    new WebSocket(`${stack.url}/ws/threads/${thread.id}`, {
      headers: { authorization: `Bearer ${token}` },
    });
  const [first] = await once(connect(reader.token), 'message');
  expect(JSON.parse(first)).toEqual({ type: 'ready' });
  expect((await once(connect('made-up'), 'close'))[0]).toBe(4401);
});

test('a block holds on a socket that is already open', async () => {
  const pest = await stack.person();
  const [blocking, other] = [await watch(reader), await watch(author)];
  const heardOn = (socket) => () => socket.messages.map((m) => m.reply.body);
  await ok(reader.put(`/me/blocks/${pest.user.id}`));
  await reply(pest, thread, 'Noise');
  await reply(author, thread, 'News');

  await expect.poll(heardOn(other)).toEqual(['Noise', 'News']);
  await expect.poll(heardOn(blocking)).toEqual(['News']);
});

test('hiding a thread ends its readers’ sockets and tells its author', async () => {
  const [theirs, authors] = [await watch(reader), await watch(author)];
  await hideByReports(stack, thread);

  await expect.poll(theirs.isOpen).toBe(false);
  expect(await theirs.closed).toBe(4404);
  expect((await watch(reader)).isOpen()).toBe(false);
  await expect
    .poll(() => authors.messages)
    .toEqual([{ type: 'thread.changed' }]);
  await ok(author.delete(`/threads/${thread.id}`));
  expect(await authors.closed).toBe(4404);
});

test('the socket ends with its session', async () => {
  const socket = await watch(reader);
  expect(socket.isOpen()).toBe(true);
  await ok(reader.post('/auth/logout'));
  expect(await socket.closed).toBe(4401);
});
