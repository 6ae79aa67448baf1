import { HOUR, wallClock } from '@arengo/contract/time';
import { and, inArray, isNull, lt } from 'drizzle-orm';
import type { Sweep } from '../platform/sweeps';
import { payments } from './tables';

const BATCH = 1000;

export const prunePayments: Sweep = {
  name: 'prune payments',
  everyMs: HOUR,
  async run({ db, clock, settings }) {
    const keptSince = wallClock(clock.now(), 'UTC')
      .subtract(settings.PAYMENT_RETENTION_YEARS, 'year')
      .toDate();
    const settledLongAgo = db
      .select({ id: payments.id })
      .from(payments)
      .where(and(lt(payments.created_at, keptSince), isNull(payments.check_at)))
      .limit(BATCH);
    const removed = await db
      .delete(payments)
      .where(inArray(payments.id, settledLongAgo))
      .returning({ id: payments.id });
    return removed.length;
  },
};
