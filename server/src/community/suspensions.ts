import {
  liftSuspension,
  listSuspended,
  suspendPerson,
} from '@arengo/contract/community';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { keyset } from '../platform/database/keyset';
import { route } from '../platform/http/route';
import { holdPerson } from './holdPerson';
import { shortName } from './shownFields';
import { suspensions } from './tables';

export const suspensionRoutes = [
  route(listSuspended, async ({ db }, { query }) => {
    const { created_at, user_id } = suspensions;
    const list = keyset(query, 'desc', [created_at, user_id]);
    const people = await db
      .select({
        id: user_id,
        name: shortName,
        username: users.username,
        since: created_at,
      })
      .from(suspensions)
      .innerJoin(users, eq(users.id, user_id))
      .where(list.after)
      .orderBy(...list.order)
      .limit(list.limit);
    return list.page(people, ({ since, id }) => [since, id]);
  }),

  route(suspendPerson, ({ db, clock }, { params }) =>
    db.transaction(async (tx) => {
      await holdPerson(tx, params.id);
      await tx
        .insert(suspensions)
        .values({ user_id: params.id, created_at: clock.now() })
        .onConflictDoNothing();
    }),
  ),

  route(liftSuspension, async ({ db }, { params }) => {
    await db.delete(suspensions).where(eq(suspensions.user_id, params.id));
  }),
];
