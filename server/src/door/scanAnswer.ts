import { sql } from 'drizzle-orm';
import { tickets } from '../tickets/tables';
import { nameOf, scannerNameOf } from './names';
import { scans } from './tables';

/** A recorded scan's answer, for a query that left-joins its ticket. */
export const scanAnswerColumns = {
  scan_id: scans.id,
  result: scans.result,
  ticket_id: scans.ticket_id,
  holder_name: nameOf(
    sql`coalesce(${tickets.user_id}, ${scans.card_holder_id})`,
  ),
  checked_in_at:
    sql`case when ${scans.result} = 'admitted' then ${scans.scanned_at} else ${scans.earlier_at} end`.mapWith(
      scans.earlier_at,
    ),
  checked_in_by_name: scannerNameOf(scans.earlier_by),
  other_event_title: sql<
    string | null
  >`(select title from events where id = ${tickets.event_id} and id <> ${scans.event_id})`,
};
