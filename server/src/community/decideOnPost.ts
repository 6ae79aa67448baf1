import { communityProblems, decideOnPost } from '@arengo/contract/community';
import { and, eq } from 'drizzle-orm';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { setHidden } from './changePost';
import { lockPost } from './lockPost';
import { posts, reports } from './tables';

export const decideOnPostRoute = route(
  decideOnPost,
  (context, { params, body }) =>
    context.db.transaction(async (db) => {
      const hides = body.decision === 'hide';
      const post = await lockPost(db, params.id);
      if (!post.reported_at && post.hidden !== hides)
        throw new Refusal(communityProblems.already_moderated);

      await db
        .update(reports)
        .set({ status: hides ? 'actioned' : 'dismissed' })
        .where(and(eq(reports.target_id, post.id), eq(reports.status, 'open')));
      await db
        .update(posts)
        .set({ reported_at: null })
        .where(eq(posts.id, post.id));
      await setHidden({ ...context, db }, post, hides);
    }),
);
