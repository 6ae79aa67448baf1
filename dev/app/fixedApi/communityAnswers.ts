import * as community from '@arengo/contract/community';
import type { Post, Reply, Thread } from '@arengo/contract/community';
import { fillPath, type MessageOf } from '@arengo/contract/core';
import { SECOND } from '@arengo/contract/time';
import type { LocalRealtime } from '../localRealtime';
import { answer, byId, onePage, type Answer } from './answer';
import { fixedId, member } from './content';

type Author = Pick<Post, 'author_id' | 'author_name'>;

const ME = { author_id: member.id, author_name: 'Giulia F.' };
const NEIGHBOUR = { author_id: fixedId(700), author_name: 'Luca B.' };

/** A neighbour answers each reply two seconds later, and one report hides a post. */
export function communityAnswers(realtime: LocalRealtime): Answer[] {
  let lastId = 700;
  let threads: Thread[] = [];
  let replies: Reply[] = [];

  const emit = (
    id: string,
    message: MessageOf<typeof community.threadSocket>,
  ): void =>
    realtime.emit(fillPath(community.threadSocket.path, { id }), message);
  const repliesIn = (id: string): Reply[] =>
    replies.filter((reply) => reply.thread_id === id);
  const counted = (thread: Thread): Thread => ({
    ...thread,
    reply_count: repliesIn(thread.id).length,
  });
  const newPost = (author: Author, body: string): Post => ({
    ...author,
    id: fixedId((lastId += 1)),
    body,
    created_at: new Date().toISOString(),
    hidden: false,
  });

  function start(author: Author, { title, body }: community.NewThread): Thread {
    const post = newPost(author, body);
    const thread = {
      ...post,
      title,
      image_path: null,
      image_ratio: null,
      reply_count: 0,
      last_activity_at: post.created_at,
    };
    threads.unshift(thread);
    return thread;
  }

  function add(author: Author, thread_id: string, body: string): Reply {
    const reply = { ...newPost(author, body), thread_id };
    replies.push(reply);
    emit(thread_id, { type: 'reply.created', reply });
    return reply;
  }

  function remove(id: string): void {
    const reply = replies.find((post) => post.id === id);
    threads = threads.filter((post) => post.id !== id);
    replies = replies.filter((post) => post.id !== id);
    if (reply) emit(reply.thread_id, { type: 'reply.hidden', reply_id: id });
  }

  start(NEIGHBOUR, {
    title: 'Sharing a car from Torino to the congress',
    body: 'Three seats free, leaving Porta Susa at 6:30.',
  });

  return [
    answer(community.listThreads, () => onePage(threads.map(counted))),
    answer(community.getThread, ({ params }) =>
      counted(byId(threads, params.id)),
    ),
    answer(community.startThread, ({ body }) => start(ME, body)),
    answer(community.listReplies, ({ params }) =>
      onePage(repliesIn(params.id)),
    ),
    answer(community.postReply, ({ params, body }) => {
      setTimeout(() => add(NEIGHBOUR, params.id, 'Thanks, noted.'), 2 * SECOND);
      return add(ME, params.id, body.body);
    }),
    answer(community.deleteThread, ({ params }) => remove(params.id)),
    answer(community.deleteReply, ({ params }) => remove(params.id)),
    answer(community.reportPost, ({ body }) => remove(body.target_id)),
    answer(community.markThreadRead, () => {}),
    answer(community.listBlocked, () => onePage([])),
    answer(community.getPostingRight, () => ({
      suspended: false,
      wait_until: null,
    })),
  ];
}
