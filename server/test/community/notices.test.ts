import {
  hideByReports,
  people,
  reply,
  startThread,
} from '@arengo/test/community';
import { phoneOf } from '@arengo/test/phone';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { beforeEach, expect, test } from 'vitest';

const stack = stackForSuite({ now: '2027-03-05T10:00:00Z' });
let author, bea, carlo, phone, thread;

beforeEach(async () => {
  [author, bea, carlo] = await people(stack, 3);
  phone = await phoneOf(stack, author);
  thread = await startThread(author);
});

test('a reply tells the author and those who took part, each in their language', async () => {
  await ok(bea.patch('/me', { language: 'it' }));
  const [beas, carlos, bystanders] = await Promise.all(
    [bea, carlo, await stack.person()].map((person) => phoneOf(stack, person)),
  );
  await reply(bea, thread);
  await reply(carlo, thread);

  expect(await phone.pushes()).toMatchObject([
    {
      title: 'New reply',
      body: 'In “Sharing a car”',
      data: { topic: 'community', kind: 'thread_reply', thread_id: thread.id },
    },
  ]);
  expect(await beas.pushes()).toMatchObject([{ title: 'Nuova risposta' }]);
  expect(await carlos.inbox()).toEqual([]);
  expect(await bystanders.inbox()).toEqual([]);
});

test('a busy thread makes one unread notice, and another once it has been read', async () => {
  for (let count = 0; count < 4; count += 1) {
    await reply(bea, thread);
    expect(await phone.pushes()).toHaveLength(1);
  }
  await ok(author.post(`/threads/${thread.id}/read`));
  await reply(bea, thread);

  expect(await phone.inbox()).toMatchObject([
    { read_at: null },
    { read_at: expect.any(String) },
  ]);
  expect(await phone.pushes()).toHaveLength(2);
});

test('with the topic off nothing is sent', async () => {
  await ok(author.patch('/me', { notif_prefs: { community: false } }));
  await reply(bea, thread);
  expect([await phone.inbox(), await phone.pushes()]).toEqual([[], []]);
});

test('a block takes back that person’s notice, and lets no other of theirs through', async () => {
  await reply(bea, thread);
  expect(await phone.inbox()).toHaveLength(1);
  await ok(author.put(`/me/blocks/${bea.user.id}`));
  await reply(bea, thread);
  expect(await phone.inbox()).toEqual([]);
  expect(await phone.pushes()).toHaveLength(1);

  await reply(carlo, thread);
  expect(await phone.inbox()).toHaveLength(1);
});

test('a notice holds nothing of a reply, and goes with the last one that it stood for', async () => {
  const insult = await reply(bea, thread, 'An insult');
  const slip = await reply(carlo, thread, 'A slip');
  await stack.catchUp();
  expect(JSON.stringify(await stack.query`select * from notices`)).not.toMatch(
    /insult|slip|Ada/,
  );

  await hideByReports(stack, insult);
  expect(await phone.inbox()).toHaveLength(1);
  await ok(carlo.delete(`/replies/${slip.id}`));
  expect(await phone.inbox()).toEqual([]);
});

test.each([
  ['hidden', () => hideByReports(stack, thread)],
  ['deleted', () => ok(author.delete(`/threads/${thread.id}`))],
])('a %s thread’s title leaves the inbox', async (_case, remove) => {
  const beas = await phoneOf(stack, bea);
  await reply(bea, thread);
  await reply(carlo, thread);
  expect(await beas.inbox()).toHaveLength(1);
  await ok(bea.post(`/threads/${thread.id}/read`));

  await remove();
  expect(await beas.inbox()).toEqual([]);
});

test('a reply at night is pushed in the morning', async () => {
  await stack.moveClock('2027-03-05T22:30:00Z');
  await reply(bea, thread);
  expect(await phone.pushes()).toEqual([]);
  await stack.moveClock('2027-03-06T07:30:00Z');
  expect(await phone.pushes()).toHaveLength(1);
});
