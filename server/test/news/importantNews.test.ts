import { DAY } from '@arengo/contract/time';
import { POST, publishPost } from '@arengo/test/content';
import { phoneOf } from '@arengo/test/phone';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { beforeAll, expect, test } from 'vitest';

// 23:30 in Rome, within quiet hours.
const stack = stackForSuite({ now: '2027-03-05T22:30:00Z' });
let editor;
beforeAll(async () => {
  editor = await stack.person({ roles: ['editor'] });
});

const newPhone = async () => phoneOf(stack, await stack.person());
const edit = (post, fields) =>
  ok(editor.patch(`/admin/news/${post.id}`, fields));
const sendingOf = async (post) =>
  (await ok(editor.get(`/admin/news/${post.id}/sending`))).sending;

test('it goes at once, at night too, as previewed, to those with the topic on', async () => {
  const phone = await newPhone();
  const uninterested = await stack.person();
  await ok(uninterested.patch('/me', { notif_prefs: { news: false } }));
  const silent = await phoneOf(stack, uninterested);
  const words = { title: POST.title, body: 'The council sits at nine.' };

  expect(await ok(editor.post('/admin/news/preview', POST))).toEqual({
    notice: { ...words, people: 2 },
  });
  expect(await phone.pushes()).toEqual([]);

  const post = await publishPost(editor, { important: true });
  const data = { post_id: post.id };
  expect(await phone.pushes()).toMatchObject([
    { ...words, data: { ...data, topic: 'news', kind: 'news_important' } },
  ]);
  expect(await phone.inbox()).toMatchObject([{ ...words, data }]);
  expect([await silent.pushes(), await silent.inbox()]).toEqual([[], []]);
  expect((await sendingOf(post)).counts).toMatchObject({
    progress: 1,
    handed: 1,
    held: 0,
    topic_off: 1,
    no_device: 1,
  });
});

test('publishing again after a lost reply makes one post and one push', async () => {
  const phone = await newPhone();
  const publish = () =>
    ok(
      editor.post(
        '/admin/news',
        { ...POST, important: true },
        { 'idempotency-key': 'once' },
      ),
    );
  expect(await publish()).toEqual(await publish());
  expect(await phone.pushes()).toHaveLength(1);
});

test('deleting the post takes it out of the inbox', async () => {
  const phone = await newPhone();
  const post = await publishPost(editor, { important: true });
  expect(await phone.inbox()).toHaveLength(1);
  await ok(editor.delete(`/admin/news/${post.id}`));
  expect(await phone.inbox()).toEqual([]);
});

test('an ordinary post is silent until it is flagged, and then never notifies again', async () => {
  const phone = await newPhone();
  const post = await publishPost(editor);
  await edit(post, { title: 'Still ordinary' });
  expect([await phone.pushes(), await sendingOf(post)]).toEqual([[], null]);

  await edit(post, { important: true });
  expect(await phone.pushes()).toHaveLength(1);

  // By now the record of the first sending has been pruned.
  await stack.advance(100 * DAY);
  await edit(post, { important: false });
  await edit(post, { important: true, title: 'Corrected' });
  expect(await phone.pushes()).toHaveLength(1);
});
