import { MODERATORS } from '@arengo/contract/community';
import { rolesAllow } from '@arengo/contract/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Caller } from '../platform/http/access';
import { blocks, posts } from './tables';

type PostColumns = Record<'hidden' | 'author_id', SQLWrapper>;

export const isThread = sql`${posts.thread_id} is null`;

/** The post is not hidden, and the reader has not blocked its author. */
export function isShownTo(
  readerId: string | SQLWrapper,
  post: PostColumns,
): SQL {
  return sql`(not ${post.hidden} and not exists (
    select from ${blocks} where ${blocks.user_id} = ${readerId} and ${blocks.blocked_id} = ${post.author_id}))`;
}

/** Authors still find their hidden posts, marked as such. */
export function isListedFor({ id }: Caller): SQL {
  return sql`(${isShownTo(id, posts)} or ${posts.author_id} = ${id})`;
}

/** A moderator may also open what awaits their decision. */
export function opensFor(caller: Caller): SQL {
  return rolesAllow(caller.roles, MODERATORS)
    ? sql`(${isListedFor(caller)} or ${posts.reported_at} is not null)`
    : isListedFor(caller);
}
