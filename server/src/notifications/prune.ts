import { DAY, HOUR, after } from '@arengo/contract/time';
import { lt, sql } from 'drizzle-orm';
import type { Sweep } from '../platform/sweeps';
import { broadcasts, notices, pastPreferences } from './tables';

const KEPT_MS = 90 * DAY;
const ROWS_AT_ONCE = 5000;

export const pruneNotices: Sweep = {
  name: 'prune notices',
  everyMs: HOUR,
  async run({ db, clock }) {
    const oldest = after(clock.now(), -KEPT_MS);
    await db.delete(broadcasts).where(lt(broadcasts.sent_at, oldest));
    await db.delete(pastPreferences).where(lt(pastPreferences.until, oldest));
    const pruned = await db
      .delete(notices)
      .where(
        sql`${notices.id} = any(array(
          select id from ${notices}
          where ${notices.state} <> 'waiting' and ${lt(notices.send_at, oldest)}
          limit ${ROWS_AT_ONCE} for update skip locked))`,
      )
      .returning({ id: notices.id });
    return pruned.length;
  },
};
