import {
  THREAD,
  decide,
  hideByReports,
  idsAt,
  itemsAt,
  people,
  reply,
  report,
  startThread,
} from '@arengo/test/community';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { beforeEach, expect, test } from 'vitest';

const stack = stackForSuite();
let moderator, author, reader, thread, path;

beforeEach(async () => {
  moderator = await stack.person({ roles: ['moderator'] });
  [author, reader] = await people(stack, 2);
  thread = await startThread(author);
  path = `/threads/${thread.id}`;
});

const queued = async (post) =>
  (await itemsAt(moderator, '/moderation/posts')).find(
    ({ id }) => id === post.id,
  );
const isInFeedOf = async (person) =>
  (await idsAt(person, '/threads')).includes(thread.id);
const statuses = async () =>
  (
    await stack.query`select distinct status from reports where target_id = ${thread.id}`
  ).map(({ status }) => status);

test('reports from three people hide a thread, and three from one do not', async () => {
  const [first, second, third] = await people(stack, 3);
  for (const reporter of [first, first, first, second])
    await ok(report(reporter, thread));
  expect(await isInFeedOf(reader)).toBe(true);
  expect((await queued(thread)).hidden).toBe(false);

  await ok(report(third, thread, ' Not  our topic '));
  await ok(report(third, thread));
  expect(await isInFeedOf(reader)).toBe(false);
  expect(await isInFeedOf(moderator)).toBe(false);
  expect(await queued(thread)).toMatchObject({
    ...THREAD,
    type: 'thread',
    hidden: true,
    reasons: [
      { reason: 'spam', count: 2 },
      { reason: 'Not our topic', count: 1 },
    ],
  });
});

test('its author sees that a thread is hidden, and others can’t reach it', async () => {
  await hideByReports(stack, thread);
  const answer = (person) => person.post(`${path}/replies`, { body: 'Hello' });

  expect(await isInFeedOf(author)).toBe(true);
  expect((await ok(author.get(path))).hidden).toBe(true);
  expect((await answer(author)).body.code).toBe('thread_hidden');
  expect((await reader.get(path)).status).toBe(404);
  expect((await reader.get(`${path}/replies`)).status).toBe(404);
  expect((await answer(reader)).status).toBe(404);
});

test('Hide needs only one report, and then closes the thread to moderators too', async () => {
  await ok(report(reader, thread));
  await ok(decide(moderator, thread, 'hide'));
  await ok(decide(moderator, thread, 'hide'));

  expect(await queued(thread)).toBeUndefined();
  expect(await statuses()).toEqual(['actioned']);
  expect((await moderator.get(path)).status).toBe(404);
  expect((await report(moderator, thread)).status).toBe(404);
  expect((await decide(moderator, thread, 'dismiss')).body.code).toBe(
    'already_moderated',
  );
});

test('Dismiss restores a post, and only three other people can hide it again', async () => {
  const reporters = await hideByReports(stack, thread);
  await ok(moderator.get(path));
  await ok(decide(moderator, thread, 'dismiss'));
  for (const reporter of reporters) await ok(report(reporter, thread));
  expect(await statuses()).toEqual(['dismissed']);
  expect(await queued(thread)).toBeUndefined();

  for (const reporter of await people(stack, 3)) {
    expect(await isInFeedOf(reader)).toBe(true);
    await ok(report(reporter, thread, 'abuse'));
  }
  expect(await isInFeedOf(reader)).toBe(false);
  expect((await queued(thread)).reasons).toEqual([
    { reason: 'abuse', count: 3 },
  ]);
});

test('a hidden reply leaves the thread and its count, except for its author', async () => {
  const count = async () => (await ok(author.get(path))).reply_count;
  const rude = await reply(reader, thread, 'Rude');
  await hideByReports(stack, rude);

  expect(await itemsAt(author, `${path}/replies`)).toEqual([]);
  expect(await itemsAt(reader, `${path}/replies`)).toEqual([
    { ...rude, hidden: true },
  ]);
  expect(await count()).toBe(0);
  expect(await queued(rude)).toMatchObject({
    type: 'reply',
    thread_id: thread.id,
    title: thread.title,
    body: 'Rude',
  });

  await ok(decide(moderator, rude, 'dismiss'));
  expect(await count()).toBe(1);
  await hideByReports(stack, rude);
  await ok(reader.delete(`/replies/${rude.id}`));
  expect(await count()).toBe(0);
  expect(await queued(rude)).toBeUndefined();
});

test('a report needs a reason and someone else’s post of that type', async () => {
  expect((await report(reader, thread, ' ')).body.fields).toEqual({
    reason: 'Fill this in.',
  });
  expect((await report(author, thread)).body.code).toBe('own_post');
  expect((await report(reader, { id: thread.id })).status).toBe(404);
  expect(await queued(thread)).toBeUndefined();
});

test('a suspended person reads and deletes but can’t post, until it is lifted', async () => {
  const suspension = `/moderation/suspensions/${author.user.id}`;
  const earlier = await reply(author, thread);
  await ok(report(reader, thread));
  await ok(moderator.put(suspension));

  for (const to of ['/threads', `${path}/replies`])
    expect((await author.post(to, THREAD)).body.code).toBe('posting_suspended');
  expect((await ok(author.get('/me/posting'))).suspended).toBe(true);
  await ok(author.get(path));
  await ok(author.delete(`/replies/${earlier.id}`));
  expect((await queued(thread)).author_suspended).toBe(true);
  expect(await itemsAt(moderator, '/moderation/suspensions')).toMatchObject([
    { id: author.user.id, username: author.user.username },
  ]);

  await ok(moderator.delete(suspension));
  await reply(author, thread);
});

test('one person can report thirty posts an hour', async () => {
  const many = await stack.query`
    insert into posts (title, body, created_at, last_activity_at)
    select 'Title', 'Text', now(), now() from generate_series(1, 30) returning id, title`;
  for (const post of many) await ok(report(reader, post));
  expect((await report(reader, thread)).status).toBe(429);
});
