import sharp from 'sharp';
import { ok } from './client';

export const THREAD = { title: 'Sharing a car', body: 'Three seats free.' };

export const startThread = (person, fields = {}) =>
  ok(person.post('/threads', { ...THREAD, ...fields }));

export const reply = (person, thread, body = 'Count me in.') =>
  ok(person.post(`/threads/${thread.id}/replies`, { body }));

export const report = (person, post, reason = 'spam') =>
  person.post('/reports', {
    target_type: 'title' in post ? 'thread' : 'reply',
    target_id: post.id,
    reason,
  });

export const people = (stack, length: number) =>
  Promise.all(Array.from({ length }, () => stack.person()));

/** Gives the three who reported it. */
export async function hideByReports(stack, post) {
  const reporters = await people(stack, 3);
  for (const reporter of reporters) await ok(report(reporter, post));
  return reporters;
}

export const decide = (moderator, post, decision: 'hide' | 'dismiss') =>
  moderator.post(`/moderation/posts/${post.id}`, { decision });

export const itemsAt = async (person, path: string) =>
  (await ok(person.get(`${path}?limit=100`))).items;

export const idsAt = async (person, path: string) =>
  (await itemsAt(person, path)).map(({ id }) => id);

export const plainPicture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#492ED1' } });

export function pictureForm(content, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...THREAD, ...fields }))
    form.append(name, value);
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
