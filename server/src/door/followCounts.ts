import { doorSocket, type DoorCounts } from '@arengo/contract/door';
import { SECOND } from '@arengo/contract/time';
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../platform/database/connection';
import { socketRoute } from '../platform/http/socket';
import { countDoor } from './countDoor';

const COUNT_EVERY_MS = SECOND;

const freshCounts = new Map<string, Promise<DoorCounts>>();

/** However many doors ask, an event is counted once in each interval. */
function sharedCounts(db: Db, eventId: string): Promise<DoorCounts> {
  const counting =
    freshCounts.get(eventId) ??
    countDoor(db, eventId)
      .then(({ entries, ...counts }) => counts)
      .finally(() =>
        setTimeout(() => freshCounts.delete(eventId), COUNT_EVERY_MS).unref(),
      );
  freshCounts.set(eventId, counting);
  return counting;
}

// Polled, because a NOTIFY in each check-in would make all doors commit one at a time.
export const doorSocketRoute = socketRoute(
  doorSocket,
  async ({ db }, { params, send, every }) => {
    await sharedCounts(db, params.id);
    let sent: DoorCounts | undefined;
    every(COUNT_EVERY_MS / 4, async () => {
      const counts = await sharedCounts(db, params.id);
      if (!isDeepStrictEqual(counts, sent)) send({ type: 'counts', counts });
      sent = counts;
    });
  },
);
