import type { Notice } from '@arengo/contract/notifications';
import type { Ticket } from '@arengo/contract/tickets';
import { isIssued } from '../utils/tickets';

const FOR_HOLDERS = ['ticket_booked', 'event_changed', 'event_message'];

/** A notice that waited must not come after a cancellation, or after a later change of the same thing. */
export function isOutdated(
  { kind, data }: Notice,
  later: Notice[],
  tickets: Ticket[],
): boolean {
  if (!FOR_HOLDERS.includes(kind)) return false;
  return (
    tickets.some(
      (ticket) => ticket.id === data.ticket_id && !isIssued(ticket),
    ) ||
    later.some(
      (other) =>
        other.data.ticket_id === data.ticket_id &&
        ['now_time', 'now_place'].some(
          (part) => data[part] && other.data[part],
        ),
    )
  );
}
