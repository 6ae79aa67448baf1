import { screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { aUser, page, refusal, renderApp } from '../support/renderApp';

export const NOW = '2027-03-05T17:00:00.000Z';
export const me = aUser();
export const MINE = { author_id: me.id, author_name: 'Giulia F.' };

let written = 0;
const aPost = () => ({
  id: randomUUID(),
  author_id: randomUUID(),
  author_name: 'Luca B.',
  created_at: new Date(Date.parse(NOW) + (written += 1)).toISOString(),
  hidden: false,
});

export const aThread = (fields = {}) => ({
  ...aPost(),
  title: 'Sharing a car',
  body: 'Three seats free.',
  image_path: null,
  image_ratio: null,
  reply_count: 0,
  last_activity_at: '2027-03-05T16:54:30.000Z',
  ...fields,
});

export const aReply = (thread, body: string, fields = {}) => ({
  ...aPost(),
  thread_id: thread.id,
  author_name: 'Sara M.',
  body,
  ...fields,
});

/** Launches the app on a server that reads from these two arrays, which a test may go on changing. */
export function openCommunity(
  path: string,
  { threads = [], posted = [], replies = {}, ...options } = {},
) {
  return renderApp({
    user: me,
    now: NOW,
    path,
    replies: {
      'GET /threads': () => page(threads),
      'GET /threads/:id': (request) =>
        threads.find(({ id }) => request.path.includes(id)) ?? refusal(404),
      'GET /threads/:id/replies': () => page(posted.toReversed()),
      'POST /threads/:id/read': {},
      'GET /me/posting': { suspended: false, wait_until: null },
      ...replies,
    },
    ...options,
  });
}

export const button = (name) => screen.findByRole('button', { name });

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

export const type = async (label: string, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);
