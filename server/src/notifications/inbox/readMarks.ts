import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { broadcastReads, broadcasts } from '../tables';

/** A column beside `users` and `broadcasts`. Null while they have not read it. */
export const broadcastReadAt: SQL<Date | null> = sql`(
  select min(${broadcastReads.read_at}) from ${broadcastReads}
  where ${broadcastReads.user_id} = ${users.id}
    and (${broadcastReads.broadcast_id} = ${broadcasts.id} or ${broadcastReads.covers_until} >= ${broadcasts.sent_at}))`.mapWith(
  broadcastReads.read_at,
);

/** A condition on `broadcasts`, by which an index skips all that one mark covers. */
export function isUnreadBy(userId: SQLWrapper): SQL {
  const theirMarks = sql`${broadcastReads} where ${broadcastReads.user_id} = ${userId}`;
  return sql`${broadcasts.sent_at} > (select coalesce(max(covers_until), '-infinity') from ${theirMarks})
    and ${broadcasts.id} not in (select broadcast_id from ${theirMarks})`;
}
