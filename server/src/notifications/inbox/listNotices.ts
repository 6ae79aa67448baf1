import { listNotices } from '@arengo/contract/notifications';
import { and, eq } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { keyset } from '../../platform/database/keyset';
import { route } from '../../platform/http/route';
import { broadcasts, notices } from '../tables';
import { broadcastEntries, personalEntries, type Entry } from './entries';

function newestFirst(one: Entry, other: Entry): number {
  return (
    other.created_at.getTime() - one.created_at.getTime() ||
    (other.id > one.id ? 1 : -1)
  );
}

export const listNoticesRoute = route(
  listNotices,
  async ({ db }, { caller, query }) => {
    const personal = keyset(query, 'desc', [notices.send_at, notices.id]);
    const broadcast = keyset(query, 'desc', [
      broadcasts.sent_at,
      broadcasts.id,
    ]);
    const entries = await Promise.all([
      personalEntries(db, {
        ...personal,
        where: and(eq(notices.user_id, caller.id), personal.after),
      }),
      broadcastEntries(db, {
        ...broadcast,
        where: and(eq(users.id, caller.id), broadcast.after),
      }),
    ]);
    return personal.page(entries.flat().sort(newestFirst), (entry) => [
      entry.created_at,
      entry.id,
    ]);
  },
);
