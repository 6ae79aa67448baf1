import { doorSocket, type DoorCounts } from '@arengo/contract/door';
import { isDeepStrictEqual } from 'node:util';
import { socketRoute } from '../platform/http/socket';
import { COUNT_EVERY_MS, sharedCounts } from './sharedCounts';

// Polled, because a NOTIFY in each check-in would make all doors commit one at a time.
export const doorSocketRoute = socketRoute(
  doorSocket,
  async ({ db }, { params, send, every }) => {
    await sharedCounts(db, params.id);
    let sent: DoorCounts | undefined;
    every(COUNT_EVERY_MS / 4, async () => {
      const { entries, ...counts } = await sharedCounts(db, params.id);
      if (!isDeepStrictEqual(counts, sent)) send({ type: 'counts', counts });
      sent = counts;
    });
  },
);
