import { syncScans } from '@arengo/contract/door';
import { and, eq } from 'drizzle-orm';
import { route } from '../platform/http/route';
import { readPresented } from './presented';
import { recordScan, recordWithdrawn } from './recordScan';
import { scans } from './tables';
import { undoScan } from './undoScan';

// Each scan commits by itself: two batches in one transaction each could hold
// the same tickets in opposite orders. A batch cut short is simply sent again.
export const syncScansRoute = route(
  syncScans,
  async ({ db, clock }, { params, body, caller }) => {
    const answers = [];
    for (const queued of body.scans) {
      const now = clock.now();
      const isOwnScan = and(
        eq(scans.id, queued.scan_id),
        eq(scans.scanned_by, caller.id),
      );
      // Someone who was turned away stayed outside, however good their ticket proves.
      const stayedOutside = queued.undone || queued.shown === 'refused';

      if (queued.qr_token || queued.ticket_id) {
        const scan = readPresented(queued, params.id, caller.id, now);
        if (stayedOutside) await recordWithdrawn(db, scan, now);
        answers.push(await recordScan(db, scan));
      }
      // The scan may have arrived before, with an answer that came too late to be shown.
      if (stayedOutside) await undoScan(db, isOwnScan, now);
      if (queued.shown)
        await db.update(scans).set({ shown: queued.shown }).where(isOwnScan);
    }
    return { answers };
  },
);
