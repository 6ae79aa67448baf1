import { getThreadPicture } from '@arengo/contract/community';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { posts } from './tables';

/** Anyone can register and read, so a surname never leaves the server. */
export const shortName = sql<string>`${users.first_name} || ' ' || upper(left(${users.last_name}, 1)) || '.'`;

export const isAuthor = eq(users.id, posts.author_id);

/** For a query on `posts` that left-joins `users` by `isAuthor`. */
export const postFields = {
  id: posts.id,
  thread_id: sql<string>`coalesce(${posts.thread_id}, ${posts.id})`,
  author_id: posts.author_id,
  author_name: sql<string | null>`${shortName}`,
  body: posts.body,
  created_at: posts.created_at,
  hidden: posts.hidden,
};

export const pictureFields = {
  image_path: sql<string | null>`case when ${posts.image_path} is not null
    then replace(${getThreadPicture.path}, ':id', ${posts.id}::text) end`,
  image_ratio: posts.image_ratio,
};
