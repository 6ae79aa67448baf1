import {
  REPORTS_TO_HIDE,
  communityProblems,
  reportPost,
} from '@arengo/contract/community';
import { problems } from '@arengo/contract/core';
import { HOUR } from '@arengo/contract/time';
import { and, eq } from 'drizzle-orm';
import { route } from '../platform/http/route';
import { spend } from '../platform/rateLimit';
import { Refusal } from '../platform/refusal';
import { setHidden } from './changePost';
import { isOfType, lockPost } from './lockPost';
import { posts, reports } from './tables';

// Without it, three accounts could hide every post at once.
const REPORTS = { name: 'reports', allowed: 30, perMs: HOUR };

export const reportPostRoute = route(reportPost, (outer, { caller, body }) =>
  outer.db.transaction(async (db) => {
    const context = { ...outer, db };
    const post = await lockPost(db, body.target_id, isOfType(body.target_type));
    if (post.author_id === caller.id)
      throw new Refusal(communityProblems.own_post);
    const isAboutPost = eq(reports.target_id, post.id);
    const isOwnReport = eq(reports.reporter_id, caller.id);
    if (await db.$count(reports, and(isAboutPost, isOwnReport))) return;
    // One that others hid while this person was choosing a reason still takes theirs.
    if (post.hidden && !post.reported_at) throw new Refusal(problems.not_found);
    await spend(context, REPORTS, caller.id);

    const now = context.clock.now();
    await db.insert(reports).values({
      target_id: post.id,
      reporter_id: caller.id,
      reason: body.reason,
      created_at: now,
    });
    await db
      .update(posts)
      .set({ reported_at: post.reported_at ?? now })
      .where(eq(posts.id, post.id));
    const open = await db.$count(
      reports,
      and(isAboutPost, eq(reports.status, 'open')),
    );
    if (open >= REPORTS_TO_HIDE) await setHidden(context, post, true);
  }),
);
