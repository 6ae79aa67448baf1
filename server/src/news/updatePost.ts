import { updatePost } from '@arengo/contract/news';
import { eq } from 'drizzle-orm';
import { broadcast } from '../notifications/notify';
import { changesTo } from '../platform/changesTo';
import { route } from '../platform/http/route';
import { found } from '../platform/refusal';
import { importantNews } from './importantNews';
import { holdPicture, removePictureIfUnused } from './pictures';
import { newsPosts } from './tables';

export const updatePostRoute = route(updatePost, (outer, { params, body }) =>
  outer.db.transaction(async (db) => {
    const context = { ...outer, db };
    const thisPost = eq(newsPosts.id, params.id);
    const post = found(
      await db.select().from(newsPosts).where(thisPost).for('update'),
    );
    const important = post.important || (body.important ?? false);
    const changes = changesTo(post, { ...body, important });
    if (!changes) return post;

    if (changes.picture_id) await holdPicture(context, changes.picture_id);
    const saved = found(
      await db.update(newsPosts).set(changes).where(thisPost).returning(),
    );
    if (post.picture_id) await removePictureIfUnused(context, post.picture_id);
    if (important && !post.important)
      await broadcast(context, importantNews, { subjectId: post.id });
    return saved;
  }),
);
