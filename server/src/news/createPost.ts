import { createPost } from '@arengo/contract/news';
import { broadcast } from '../notifications/notify';
import { route } from '../platform/http/route';
import { importantNews } from './importantNews';
import { holdPicture } from './pictures';
import { findPost } from './readNews';
import { newsPosts } from './tables';

export const createPostRoute = route(createPost, (outer, { body, newId }) =>
  outer.db.transaction(async (db) => {
    const context = { ...outer, db };
    const id = newId();
    if (body.picture_id) await holdPicture(context, body.picture_id);
    const [created] = await db
      .insert(newsPosts)
      .values({ ...body, id, published_at: context.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (created?.important)
      await broadcast(context, importantNews, { subjectId: id });
    return created ?? findPost(context, id);
  }),
);
