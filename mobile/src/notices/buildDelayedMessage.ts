import type { Notice } from '@arengo/contract/notifications';
import type { Ticket } from '@arengo/contract/tickets';
import type { PushMessage } from '../services/PushService';
import { isIssued } from '../utils/tickets';
import { asMessage } from './messages';

const TICKET_HOLDER_KINDS = ['ticket_booked', 'event_changed', 'event_message'];
const CHANGE_FIELDS = ['time', 'place'];

/**
 * Builds the local notification for a `notice` that was not shown when it was sent.
 * Returns undefined if its ticket is cancelled, or if `newerNotices` supersede all of it.
 */
export function buildDelayedMessage(
  notice: Notice,
  newerNotices: Notice[],
  tickets: Ticket[],
): PushMessage | undefined {
  const { kind, data } = notice;
  const message = asMessage(notice);
  if (!TICKET_HOLDER_KINDS.includes(kind)) return message;

  const ticket = tickets.find(({ id }) => id === data.ticket_id);
  if (ticket && !isIssued(ticket)) return undefined;
  if (kind !== 'event_changed') return message;

  const newerChanges = newerNotices.filter(
    (newer) => newer.kind === kind && newer.data.ticket_id === data.ticket_id,
  );
  if (newerChanges.length === 0) return message;

  // notice.body states both time and place, so any newer change makes it stale.
  const currentField = CHANGE_FIELDS.find(
    (field) =>
      data[`now_${field}`] &&
      newerChanges.every((newer) => !newer.data[`now_${field}`]),
  );
  if (!currentField) return undefined;

  const changeText = `${data[`was_${currentField}`]} → ${data[`now_${currentField}`]}`;
  return {
    ...message,
    body: ticket ? `${ticket.event.title}: ${changeText}` : changeText,
  };
}
