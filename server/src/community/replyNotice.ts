import { markThreadRead } from '@arengo/contract/community';
import type { Localized } from '@arengo/contract/core';
import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { topicIsOn } from '../notifications/audience';
import { markNoticesRead } from '../notifications/inbox/markRead';
import {
  defineNotice,
  type Addressed,
  type Wording,
} from '../notifications/kinds';
import { notify } from '../notifications/notify';
import { notices } from '../notifications/tables';
import type { Context, InTransaction } from '../platform/context';
import { route } from '../platform/http/route';
import { posts } from './tables';
import { isShownTo } from './visibility';

interface Details {
  /** The time of the first reply that the notice stands for. */
  since: string;
}

// Neither a reply's text nor its author: a push can't be taken back when either goes.
const WORDING: Localized<(thread: string) => Wording> = {
  en: (thread) => ({ title: 'New reply', body: `In “${thread}”` }),
  it: (thread) => ({ title: 'Nuova risposta', body: `In «${thread}»` }),
};

const isReplyNotice = sql`${notices.topic} = 'community' and ${notices.kind} = 'thread_reply'`;

function hasNews(
  readerId: SQLWrapper,
  threadId: SQLWrapper,
  details: SQLWrapper,
): SQL {
  const thread = alias(posts, 'thread');
  const reply = alias(posts, 'reply');
  // Not EXISTS, which the planner may turn into a join of every notice with every reply.
  return sql`coalesce((
    select (
      select true from ${posts} reply
      where ${reply.thread_id} = ${thread.id} and ${reply.created_at} >= (${details} ->> 'since')::timestamptz
        and ${reply.author_id} is distinct from ${readerId} and ${isShownTo(readerId, reply)}
      order by ${reply.created_at} desc limit 1)
    from ${posts} thread where ${thread.id} = ${threadId} and ${isShownTo(readerId, thread)}), false)`;
}

/** For each notice, its thread's title if there is still a reply for its person to read. */
async function titlesFor(
  { db }: Context,
  batch: Addressed<Details>[],
): Promise<(string | undefined)[]> {
  const asked = batch.map(({ userId, subjectId, details }, place) => ({
    place,
    reader_id: userId,
    thread_id: subjectId,
    details,
  }));
  const { rows } = await db.execute<{ place: number; title: string }>(sql`
    select asked.place, ${posts.title}
    from json_to_recordset(${JSON.stringify(asked)}::json) asked(place int, reader_id uuid, thread_id uuid, details jsonb)
    join ${posts} on ${posts.id} = asked.thread_id
    where ${hasNews(sql`asked.reader_id`, sql`asked.thread_id`, sql`asked.details`)}`);
  const titles = new Map(rows.map(({ place, title }) => [place, title]));
  return asked.map(({ place }) => titles.get(place));
}

const threadReply = defineNotice<Details>({
  name: 'thread_reply',
  topic: 'community',
  repeats: 'once_read',
  async compose(context, batch) {
    const titles = await titlesFor(context, batch);
    return batch.map(({ language, subjectId }, place) => {
      const title = titles[place];
      if (!title) return undefined;
      return { ...WORDING[language](title), data: { thread_id: subjectId } };
    });
  },
  stillTrue: async (context, batch) =>
    (await titlesFor(context, batch)).map(Boolean),
});

export async function tellParticipants(
  context: InTransaction,
  reply: { thread_id: string; author_id: string; created_at: Date },
): Promise<void> {
  const hasUnreadNotice = sql`exists (
    select from ${notices}
    where ${isReplyNotice} and ${notices.user_id} = ${users.id} and ${notices.subject_id} = ${reply.thread_id}
      and ${notices.key} = '' and ${notices.state} = 'sent')`;
  await notify(context, threadReply, {
    // Only an account that is being deleted is locked so firmly as to be skipped.
    from: sql`(
      select id from ${users}
      where id in (select author_id from ${posts} where ${reply.thread_id} in (id, thread_id))
        and id <> ${reply.author_id} and ${topicIsOn(sql`'community'`)} and not ${hasUnreadNotice}
      for key share skip locked) participant`,
    userId: sql`participant.id`,
    subjectId: reply.thread_id,
    details: { since: reply.created_at.toISOString() },
  });
}

/** Takes back the notices with nothing left to read. `among` is a condition on `notices`. */
export async function withdrawEmptyNotices(
  { db }: Context,
  among: SQL,
): Promise<void> {
  const { user_id, subject_id, details } = notices;
  await db
    .delete(notices)
    .where(
      and(isReplyNotice, among, not(hasNews(user_id, subject_id, details))),
    );
}

export const markThreadReadRoute = route(
  markThreadRead,
  async (context, { caller, params }) => {
    const isAboutThread = sql`${isReplyNotice} and ${notices.subject_id} = ${params.id}`;
    await context.db
      .delete(notices)
      .where(
        and(
          isAboutThread,
          eq(notices.user_id, caller.id),
          eq(notices.state, 'waiting'),
        ),
      );
    await markNoticesRead(context, caller.id, isAboutThread);
  },
);
