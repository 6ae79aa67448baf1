import type { DoorEntry } from '@arengo/contract/door';
import type { TicketStatus } from '@arengo/contract/tickets';
import { MINUTE } from '@arengo/contract/time';

const STATUS_BY_CODE = [
  'valid',
  'checked_in',
  'pending_payment',
  'cancelled',
  'refunded',
] satisfies TicketStatus[];

type EntryRow = [
  ticketId: string,
  name: string,
  status: number,
  hashes: string,
  checkedInMinute: number,
  checkedInBy: string,
];

/** An entry as it is stored, at half the size that it has on the wire, or the id of one that was removed. */
export type ListRow = EntryRow | string;

export function toRow(entry: DoorEntry): EntryRow {
  return [
    entry.ticket_id,
    entry.name,
    STATUS_BY_CODE.indexOf(entry.status),
    entry.hashes.join(),
    entry.checked_in_at
      ? Math.floor(Date.parse(entry.checked_in_at) / MINUTE)
      : 0,
    entry.checked_in_by_name ?? '',
  ];
}

export function toEntry([
  ticket_id,
  name,
  status,
  hashes,
  minute,
  by,
]: EntryRow): DoorEntry {
  return {
    ticket_id,
    name,
    status: STATUS_BY_CODE[status] ?? 'cancelled',
    hashes: hashes.split(','),
    checked_in_at: minute ? new Date(minute * MINUTE).toISOString() : null,
    checked_in_by_name: by || null,
  };
}
