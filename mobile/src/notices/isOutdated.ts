import type { Notice } from '@arengo/contract/notifications';
import type { Ticket } from '@arengo/contract/tickets';
import { isIssued } from '../utils/tickets';

const FOR_HOLDERS = ['ticket_booked', 'event_changed', 'event_message'];

/** A notice that waited must not come after a cancellation, or after a later change of the same thing. */
export function isOutdated(
  { kind, data }: Notice,
  later: Notice[],
  tickets: Ticket[],
  told: string[],
): boolean {
  if (!FOR_HOLDERS.includes(kind)) return false;
  if (
    tickets.some((ticket) => ticket.id === data.ticket_id && !isIssued(ticket))
  )
    return true;

  const overtaking = ['now_time', 'now_place']
    .filter((part) => data[part])
    .map((part) =>
      later.find(
        (other) => other.data.ticket_id === data.ticket_id && other.data[part],
      ),
    );
  // Half of it may still be news. It is then shown, if what corrects the other half is yet to follow.
  return overtaking.some(
    (other) =>
      other &&
      (overtaking.every(Boolean) || other.read_at || told.includes(other.id)),
  );
}
