import { doorProblems, judge, type ScanAnswer } from '@arengo/contract/door';
import { and, eq } from 'drizzle-orm';
import { events } from '../events/tables';
import { memberships } from '../membership/tables';
import type { Db } from '../platform/database/connection';
import { Refusal, found } from '../platform/refusal';
import { tickets } from '../tickets/tables';
import { admit } from './admit';
import { IS_CARD, isPresentedTicket, type Presented } from './presented';
import { scanAnswerColumns } from './scanAnswer';
import { scans } from './tables';

type Answer = Omit<ScanAnswer, 'checked_in_at'> & {
  checked_in_at: Date | null;
};

async function recordedAnswer(
  db: Db,
  scan: Presented,
): Promise<Answer | undefined> {
  const [recorded] = await db
    .select({ ...scanAnswerColumns, fingerprint: scans.fingerprint })
    .from(scans)
    .leftJoin(tickets, eq(tickets.id, scans.ticket_id))
    .where(eq(scans.id, scan.id));
  if (recorded && recorded.fingerprint !== scan.fingerprint)
    throw new Refusal(doorProblems.scan_id_reused);
  return recorded;
}

async function judged(
  db: Db,
  scan: Presented,
): Promise<typeof scans.$inferInsert> {
  const { event, ticket, cardHolderId } = found(
    await db
      .select({
        event: { id: events.id, status: events.status },
        ticket: tickets,
        cardHolderId: memberships.user_id,
      })
      .from(events)
      .leftJoin(
        tickets,
        isPresentedTicket(scan.method, scan.key, scan.event_id),
      )
      .leftJoin(memberships, and(eq(memberships.qr_token, scan.key), IS_CARD))
      .where(eq(events.id, scan.event_id)),
  );
  const result = judge({
    event,
    ticket: ticket ?? undefined,
    isKnownCard: cardHolderId !== null,
  });
  return {
    ...scan,
    result,
    ticket_id: ticket?.id,
    card_holder_id: ticket ? null : cardHolderId,
    ...(result === 'already_checked_in' && {
      earlier_at: ticket?.checked_in_at,
      earlier_by: ticket?.checked_in_by,
    }),
  };
}

/** Judges a scan once. Whoever sends it again gets the recorded answer. */
export async function recordScan(db: Db, scan: Presented): Promise<Answer> {
  const admission = await admit(db, scan);
  if (admission) {
    return {
      ...admission,
      scan_id: scan.id,
      result: 'admitted',
      checked_in_at: scan.scanned_at,
      checked_in_by_name: null,
      other_event_title: null,
    };
  }
  const row = await judged(db, scan);
  if (row.result !== 'admitted')
    await db.insert(scans).values(row).onConflictDoNothing();
  // Nothing is on record only if the ticket became valid between the statements.
  return (await recordedAnswer(db, scan)) ?? recordScan(db, scan);
}

/** Records a scan that checks nobody in. A copy of it that is still on its way then finds this record. */
export async function recordWithdrawn(
  db: Db,
  scan: Presented,
  now: Date,
): Promise<void> {
  await db
    .insert(scans)
    .values({ ...(await judged(db, scan)), undone_at: now })
    .onConflictDoNothing();
}
