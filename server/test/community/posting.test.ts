import { HOUR, MINUTE } from '@arengo/contract/time';
import {
  THREAD,
  idsAt,
  itemsAt,
  people,
  reply,
  startThread,
} from '@arengo/test/community';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

const stack = stackForSuite();

async function walk(person, path: string) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(person.get(`${path}&cursor=${cursor}`));
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.next_cursor;
  }
  return ids;
}

test('the feed puts the newest activity first, page after page', async () => {
  const [ada, bea] = await people(stack, 2);
  const first = await startThread(ada);
  const second = await startThread(ada);
  const third = await startThread(ada);
  await reply(bea, first);

  expect(await walk(bea, '/threads?limit=2')).toEqual([
    first.id,
    third.id,
    second.id,
  ]);
  expect((await itemsAt(bea, '/threads'))[0].reply_count).toBe(1);
});

test('a post names its author by first name and initial, and no further', async () => {
  const author = await stack.person({
    first_name: 'Niccolò',
    last_name: 'de Santis',
  });
  const thread = await startThread(author, {
    title: '  A  <b>title</b>\n',
    body: ' One\r\nTwo ',
  });
  expect(thread).toEqual({
    id: expect.any(String),
    author_id: author.user.id,
    author_name: 'Niccolò D.',
    title: 'A <b>title</b>',
    body: 'One\nTwo',
    image_path: null,
    image_ratio: null,
    hidden: false,
    reply_count: 0,
    created_at: expect.any(String),
    last_activity_at: thread.created_at,
  });
});

test('replies page from either end', async () => {
  const ada = await stack.person();
  const thread = await startThread(ada);
  const ids = [];
  for (const body of 'abcde') ids.push((await reply(ada, thread, body)).id);
  const path = `/threads/${thread.id}/replies?limit=2`;

  expect(await walk(ada, path)).toEqual(ids);
  expect(await walk(ada, `${path}&from=newest`)).toEqual(ids.toReversed());
});

test('a reply is not a thread', async () => {
  const ada = await stack.person();
  const { id } = await reply(ada, await startThread(ada));
  for (const answer of [
    await ada.get(`/threads/${id}`),
    await ada.post(`/threads/${id}/replies`, { body: 'Nested' }),
    await ada.delete(`/threads/${id}`),
  ])
    expect(answer.status).toBe(404);
});

test.each([
  ['one character', 'a', undefined],
  ['2,000 emoji', '🌳'.repeat(2000), undefined],
  ['2,000 letters typed with loose accents', 'e\u0300'.repeat(2000), undefined],
  ['2,001 emoji', '🌳'.repeat(2001), 'Use at most 2000 characters.'],
  ['only spaces', ' \n ', 'Fill this in.'],
])('a post of %s', async (_case, body, fault) => {
  const ada = await stack.person();
  const { id } = await startThread(ada);
  for (const path of ['/threads', `/threads/${id}/replies`]) {
    const answer = await ada.post(path, { ...THREAD, body });
    expect(answer.status).toBe(fault ? 400 : 200);
    expect(answer.body.fields?.body).toBe(fault);
  }
});

test('threads and replies share ten posts in any hour, and deleting gives none back', async () => {
  const ada = await stack.person();
  const thread = await startThread(ada);
  await stack.advance(40 * MINUTE);
  for (let count = 1; count < 10; count += 1)
    await ok(ada.delete(`/replies/${(await reply(ada, thread)).id}`));

  const refused = await ada.post('/threads', THREAD);
  expect([refused.status, refused.body.code]).toEqual([429, 'too_many_posts']);
  expect(Math.ceil(Number(refused.headers.get('retry-after')) / 60)).toBe(20);
  const { wait_until } = await ok(ada.get('/me/posting'));
  expect(
    (Date.parse(wait_until) - Date.parse(thread.created_at)) / HOUR,
  ).toBeCloseTo(1);

  await stack.advance(20 * MINUTE);
  await reply(ada, thread);
  expect((await ada.post('/threads', THREAD)).status).toBe(429);
});

test('a repeated post is made once and counted once, even as the tenth', async () => {
  const ada = await stack.person();
  const twice = async (path: string, key: number) => {
    const send = () => ok(ada.post(path, THREAD, { 'idempotency-key': key }));
    const post = await send();
    expect(await send()).toEqual(post);
    return post;
  };
  const { id } = await twice('/threads', 1);
  for (let key = 2; key <= 10; key += 1)
    await twice(`/threads/${id}/replies`, key);

  expect((await ok(ada.get(`/threads/${id}`))).reply_count).toBe(9);
});

test('people delete their own posts and nobody else’s', async () => {
  const [ada, bea] = await people(stack, 2);
  const thread = await startThread(ada);
  const path = `/threads/${thread.id}`;
  const gone = await reply(bea, thread);
  const kept = await reply(bea, thread);

  expect((await ada.delete(`/replies/${gone.id}`)).status).toBe(404);
  expect((await bea.delete(path)).status).toBe(404);
  await ok(bea.delete(`/replies/${gone.id}`));
  expect(await idsAt(ada, `${path}/replies`)).toEqual([kept.id]);
  expect((await ok(ada.get(path))).reply_count).toBe(1);

  await ok(ada.delete(path));
  expect((await ada.get(path)).status).toBe(404);
  expect(await stack.query`select from posts where id = ${kept.id}`).toEqual(
    [],
  );
});

test('posts outlive their author’s account, with no name', async () => {
  const [ada, bea] = await people(stack, 2);
  const thread = await startThread(ada);
  await reply(ada, thread);
  await stack.query`delete from users where id = ${ada.user.id}`;
  await reply(bea, thread);

  const nameless = { author_id: null, author_name: null };
  expect((await itemsAt(bea, '/threads'))[0]).toMatchObject(nameless);
  expect(await itemsAt(bea, `/threads/${thread.id}/replies`)).toMatchObject([
    nameless,
    { author_id: bea.user.id },
  ]);
});

test('a block takes a person’s posts out of sight for the blocker alone, until it is undone', async () => {
  const [ada, bea, pest] = await people(stack, 3);
  const theirs = await startThread(pest);
  const thread = await startThread(bea);
  const path = `/threads/${thread.id}`;
  await reply(pest, thread);
  const seenBy = async (person) => [
    (await idsAt(person, '/threads')).includes(theirs.id),
    (await idsAt(person, `${path}/replies`)).length,
    (await ok(person.get(path))).reply_count,
  ];

  await ok(ada.put(`/me/blocks/${pest.user.id}`));
  await ok(ada.put(`/me/blocks/${pest.user.id}`));
  await ok(bea.delete(`/me/blocks/${pest.user.id}`));
  expect(await seenBy(ada)).toEqual([false, 0, 0]);
  expect(await seenBy(bea)).toEqual([true, 1, 1]);
  expect(await itemsAt(ada, '/me/blocks')).toEqual([
    { id: pest.user.id, name: 'Ada P.', since: expect.any(String) },
  ]);
  expect(await itemsAt(pest, '/me/blocks')).toEqual([]);

  await ok(ada.delete(`/me/blocks/${pest.user.id}`));
  expect(await seenBy(ada)).toEqual([true, 1, 1]);
  expect((await ada.put(`/me/blocks/${ada.user.id}`)).status).toBe(409);
  expect((await ada.put(`/me/blocks/${thread.id}`)).status).toBe(404);
});
