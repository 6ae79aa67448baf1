import {
  doorHash,
  judgeOffline,
  type DoorEntry,
  type QueuedScan,
} from '@arengo/contract/door';
import { shownFor, type Outcome } from './Outcome';
import type { SavedList } from './SavedList';
import type { WaitingScan } from './ScanQueue';

/** All that a phone knows without the server. */
export interface Knowledge {
  eventId: string;
  list: SavedList;
  waiting: WaitingScan[];
  staffName: string;
}

export function letsIn({ scan }: WaitingScan): boolean {
  return scan.shown !== 'refused' && !scan.undone;
}

function earlierScan(
  waiting: WaitingScan[],
  ticketId?: string,
  token?: string,
): QueuedScan | undefined {
  return waiting.find(
    (other) =>
      letsIn(other) &&
      ((ticketId && other.ticketId === ticketId) ||
        (token && other.scan.qr_token === token)),
  )?.scan;
}

/** The entry as it will be once this phone's waiting scans have arrived. */
export function withOwnScans(
  entry: DoorEntry,
  { waiting, staffName }: Knowledge,
): DoorEntry {
  const own = entry.status === 'valid' && earlierScan(waiting, entry.ticket_id);
  return own
    ? {
        ...entry,
        status: 'checked_in',
        checked_in_at: own.scanned_at ?? null,
        checked_in_by_name: staffName,
      }
    : entry;
}

export function decideAlone(
  scan: QueuedScan & { scanned_at: string },
  { eventId, list, waiting, staffName }: Knowledge,
): Outcome {
  const entry = scan.qr_token
    ? list.entries.withHash(doorHash(eventId, scan.qr_token))
    : list.entries.byId.get(scan.ticket_id ?? '');
  const listed = judgeOffline({
    event: list.head?.event ?? { id: eventId, status: 'published' },
    ticket: entry && { event_id: eventId, status: entry.status },
  });
  // Good or bad, a code that the list lacks can't let a second person in.
  const own =
    shownFor(listed) !== 'refused' &&
    earlierScan(waiting, entry?.ticket_id ?? scan.ticket_id, scan.qr_token);
  const result = own ? 'already_checked_in' : listed;
  const usedAt = own ? own.scanned_at : entry?.checked_in_at;

  return {
    scan_id: scan.scan_id,
    scanned_at: scan.scanned_at,
    result,
    shown: shownFor(result),
    ticket_id: entry?.ticket_id ?? scan.ticket_id ?? null,
    holder_name: entry?.name ?? null,
    checked_in_at: (result === 'admitted' ? scan.scanned_at : usedAt) ?? null,
    checked_in_by_name: own ? staffName : (entry?.checked_in_by_name ?? null),
    other_event_title: null,
  };
}
