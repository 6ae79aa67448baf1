import {
  blockPerson,
  communityProblems,
  listBlocked,
  unblockPerson,
} from '@arengo/contract/community';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { notices } from '../notifications/tables';
import { keyset } from '../platform/database/keyset';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { holdPerson } from './holdPerson';
import { withdrawEmptyNotices } from './replyNotice';
import { shortName } from './shownFields';
import { blocks } from './tables';

export const blockRoutes = [
  route(listBlocked, async ({ db }, { caller, query }) => {
    const list = keyset(query, 'desc', [blocks.created_at, blocks.blocked_id]);
    const people = await db
      .select({ id: users.id, name: shortName, since: blocks.created_at })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blocked_id))
      .where(and(eq(blocks.user_id, caller.id), list.after))
      .orderBy(...list.order)
      .limit(list.limit);
    return list.page(people, ({ since, id }) => [since, id]);
  }),

  route(blockPerson, async (context, { caller, params }) => {
    if (params.id === caller.id)
      throw new Refusal(communityProblems.cannot_block_self);
    await context.db.transaction(async (db) => {
      await holdPerson(db, params.id);
      await db
        .insert(blocks)
        .values({
          user_id: caller.id,
          blocked_id: params.id,
          created_at: context.clock.now(),
        })
        .onConflictDoNothing();
      await withdrawEmptyNotices(
        { ...context, db },
        eq(notices.user_id, caller.id),
      );
    });
  }),

  route(unblockPerson, async ({ db }, { caller, params }) => {
    await db
      .delete(blocks)
      .where(
        and(eq(blocks.user_id, caller.id), eq(blocks.blocked_id, params.id)),
      );
  }),
];
