import { DAY, HOUR, after } from '@arengo/contract/time';
import { and, eq, lt, notExists } from 'drizzle-orm';
import { broadcasts, notices } from '../notifications/tables';
import type { Sweep } from '../platform/sweeps';
import { eventSendings } from './tables';

/** How long one that really went to nobody stays in the report. */
const SHORTEST_LIFE_MS = 30 * DAY;

/** Once its notices have been pruned, a sending would read as one that went to nobody. */
export const pruneSendingsSweep: Sweep = {
  name: 'prune event sendings',
  everyMs: HOUR,
  async run({ db, clock }) {
    const { id, send_at } = eventSendings;
    await db
      .delete(eventSendings)
      .where(
        and(
          lt(send_at, after(clock.now(), -SHORTEST_LIFE_MS)),
          notExists(
            db.select().from(notices).where(eq(notices.sending_id, id)),
          ),
          notExists(db.select().from(broadcasts).where(eq(broadcasts.id, id))),
        ),
      );
  },
};
