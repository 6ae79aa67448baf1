import {
  THREAD,
  decide,
  hideByReports,
  idsAt,
  people,
  reply,
  report,
  startThread,
} from '@arengo/test/community';
import { phoneOf } from '@arengo/test/phone';
import { clientFor, ok, onPostgres, stackForSuite } from '@arengo/test/vitest';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';

describe.runIf(onPostgres)('on two servers', () => {
  const stack = stackForSuite();
  let urls: string[];
  beforeAll(async () => {
    urls = [stack.url, (await stack.startSecondServer()).url];
  });

  const atOnce = (crowd, act) =>
    Promise.all(
      crowd.map(({ token }, index) =>
        act(clientFor(urls[index % 2], token), index),
      ),
    );
  const statusesOf = (answers) => answers.map(({ status }) => status).sort();

  test('of thirty posts at once, ten pass', async () => {
    const [ada, bea] = await people(stack, 2);
    const { id } = await startThread(bea);
    const answers = await atOnce(Array(30).fill(ada), (client, index) =>
      client.post(index % 3 ? '/threads' : `/threads/${id}/replies`, THREAD),
    );
    expect(statusesOf(answers)).toEqual([
      ...Array(10).fill(200),
      ...Array(20).fill(429),
    ]);
  });

  test('one post sent six times at once is made once', async () => {
    const threads = await atOnce(
      Array(6).fill(await stack.person()),
      (client) =>
        ok(client.post('/threads', THREAD, { 'idempotency-key': 'once' })),
    );
    expect(new Set(threads.map(({ id }) => id)).size).toBe(1);
  });

  test('a rush of replies reaches both servers in the listed order, counted, with one notice', async () => {
    const author = await stack.person();
    const phone = await phoneOf(stack, author);
    const thread = await startThread(author);
    const path = `/threads/${thread.id}`;
    const sockets = await atOnce([author, author], (client) =>
      client.listen(`/ws${path}`),
    );
    await atOnce(await people(stack, 20), (client) => reply(client, thread));

    const listed = await idsAt(author, `${path}/replies`);
    expect((await ok(author.get(path))).reply_count).toBe(20);
    for (const { messages } of sockets)
      await expect.poll(() => messages.map((m) => m.reply.id)).toEqual(listed);
    await expect.poll(() => phone.inbox()).toHaveLength(1);
  });

  test('three reports at once hide a reply', async () => {
    const author = await stack.person();
    const thread = await startThread(author);
    const reporters = await people(stack, 3);
    for (let round = 0; round < 8; round += 1) {
      const post = await reply(author, thread);
      await atOnce(reporters, (client) => ok(report(client, post)));
    }
    expect((await ok(author.get(`/threads/${thread.id}`))).reply_count).toBe(0);
  });

  test('of two moderators who disagree at once, the second is told', async () => {
    const author = await stack.person();
    const thread = await startThread(author);
    await hideByReports(stack, thread);
    const moderators = [
      await stack.person({ roles: ['moderator'] }),
      await stack.person({ roles: ['moderator'] }),
    ];
    const answers = await atOnce(moderators, (client, index) =>
      decide(client, thread, index ? 'dismiss' : 'hide'),
    );

    expect(statusesOf(answers)).toEqual([200, 409]);
    expect((await ok(author.get(`/threads/${thread.id}`))).hidden).toBe(
      answers[0].status === 200,
    );
  });

  test('a reply does not wait for a participant whose account is being deleted', async () => {
    const [author, leaver] = await people(stack, 2);
    const thread = await startThread(author);
    await reply(leaver, thread);
    await stack.context.db.transaction(async (tx) => {
      await tx.execute(sql`delete from users where id = ${leaver.user.id}`);
      let status;
      void author
        .post(`/threads/${thread.id}/replies`, THREAD)
        .then((answer) => (status = answer.status));
      await expect.poll(() => status).toBe(200);
    });
  });
});
