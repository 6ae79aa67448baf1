import { deletePost } from '@arengo/contract/news';
import { eq } from 'drizzle-orm';
import { broadcasts } from '../notifications/tables';
import { route } from '../platform/http/route';
import { announces } from './importantNews';
import { removePictureIfUnused } from './pictures';
import { newsPosts } from './tables';

export const deletePostRoute = route(deletePost, (context, { params }) =>
  context.db.transaction(async (db) => {
    const [post] = await db
      .delete(newsPosts)
      .where(eq(newsPosts.id, params.id))
      .returning();
    // Takes it out of every inbox, and stops the pushes that have yet to go.
    await db.delete(broadcasts).where(announces(params.id));
    if (post?.picture_id)
      await removePictureIfUnused({ ...context, db }, post.picture_id);
  }),
);
