import {
  deleteReply,
  deleteThread,
  type PostType,
} from '@arengo/contract/community';
import { eq } from 'drizzle-orm';
import { route, type Handler } from '../platform/http/route';
import { removePost } from './changePost';
import { isOfType, lockPost } from './lockPost';
import { posts } from './tables';

function deleteOwn(type: PostType): Handler<typeof deleteThread> {
  return (context, { caller, params }) =>
    context.db.transaction(async (db) => {
      const isOwn = eq(posts.author_id, caller.id);
      const post = await lockPost(db, params.id, isOfType(type), isOwn);
      await removePost({ ...context, db }, post);
    });
}

export const deleteOwnPostRoutes = [
  route(deleteThread, deleteOwn('thread')),
  route(deleteReply, deleteOwn('reply')),
];
