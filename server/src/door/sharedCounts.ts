import { SECOND } from '@arengo/contract/time';
import type { Db } from '../platform/database/connection';
import { countDoor } from './countDoor';

export const COUNT_EVERY_MS = SECOND;

type Counting = ReturnType<typeof countDoor>;

const freshCounts = new Map<string, Counting>();

/** However many doors ask, an event is counted once in each interval. */
export function sharedCounts(db: Db, eventId: string): Counting {
  const counting =
    freshCounts.get(eventId) ??
    countDoor(db, eventId).finally(() =>
      setTimeout(() => freshCounts.delete(eventId), COUNT_EVERY_MS).unref(),
    );
  freshCounts.set(eventId, counting);
  return counting;
}
