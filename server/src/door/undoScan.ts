import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Db } from '../platform/database/connection';
import { tickets } from '../tickets/tables';
import { scans } from './tables';

/** Marks the scan as undone, once, and frees the ticket if it was this scan that used it. */
export async function undoScan(
  db: Db,
  isScan: SQL | undefined,
  now: Date,
): Promise<void> {
  await db.transaction(async (tx) => {
    const isItsTicket = inArray(
      tickets.id,
      tx.select({ id: scans.ticket_id }).from(scans).where(isScan),
    );
    // The ticket before the scan, the order in which a check-in locks them.
    await tx
      .select({ id: tickets.id })
      .from(tickets)
      .where(isItsTicket)
      .for('no key update');
    const [undone] = await tx
      .update(scans)
      .set({ undone_at: now })
      .where(and(isScan, isNull(scans.undone_at)))
      .returning();
    if (undone?.result !== 'admitted') return;
    await tx
      .update(tickets)
      .set({ status: 'valid', checked_in_at: null, checked_in_by: null })
      .where(and(isItsTicket, eq(tickets.status, 'checked_in')));
  });
}
