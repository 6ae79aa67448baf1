import { listConflicts } from '@arengo/contract/door';
import { and, eq } from 'drizzle-orm';
import { keyset } from '../platform/database/keyset';
import { route } from '../platform/http/route';
import { tickets } from '../tickets/tables';
import { scannerNameOf } from './names';
import { scanAnswerColumns } from './scanAnswer';
import { IS_CONFLICT, scans } from './tables';

export const listConflictsRoute = route(
  listConflicts,
  async ({ db }, { params, query }) => {
    const paging = keyset(query, 'desc', [scans.scanned_at, scans.id]);
    const conflicts = await db
      .select({
        ...scanAnswerColumns,
        id: scans.id,
        scanned_at: scans.scanned_at,
        scanned_by_name: scannerNameOf(scans.scanned_by),
      })
      .from(scans)
      .leftJoin(tickets, eq(tickets.id, scans.ticket_id))
      .where(and(eq(scans.event_id, params.id), IS_CONFLICT, paging.after))
      .orderBy(...paging.order)
      .limit(paging.limit);
    return paging.page(conflicts, (scan) => [scan.scanned_at, scan.id]);
  },
);
