import { QR_PREFIXES } from '@arengo/contract/core';
import {
  bookTicket,
  cancelTicket,
  getTicket,
  HOLD_MINUTES,
  listMyTickets,
  LIVE_TICKET_STATUSES,
  setTicketReminders,
  type Ticket,
} from '@arengo/contract/tickets';
import { after, MINUTE } from '@arengo/contract/time';
import { answer, byId, onePage, type Answer } from './answer';
import { events, fixedId, member } from './content';

function newTicket(eventId: string, number: number): Ticket {
  const event = byId(events, eventId);
  const isFree = event.price_cents === 0;
  return {
    id: fixedId(number),
    event_id: eventId,
    user_id: member.id,
    status: isFree ? 'valid' : 'pending_payment',
    qr_token: QR_PREFIXES.ticket + String(number).padStart(32, 'A7C3'),
    price_cents: event.price_cents,
    hold_expires_at: isFree
      ? null
      : after(Date.now(), HOLD_MINUTES * MINUTE).toISOString(),
    checked_in_at: null,
    checked_in_by: null,
    reminders: null,
    booked_at: isFree ? new Date().toISOString() : null,
    release_cause: null,
    event,
  };
}

/** Tickets last until the app is closed. */
export function ticketAnswers(): {
  answers: Answer[];
  markPaid(id: string): void;
} {
  const tickets: Ticket[] = [];
  const change = (id: string, fields: Partial<Ticket>): Ticket =>
    Object.assign(byId(tickets, id), fields);

  return {
    markPaid: (id) =>
      change(id, {
        status: 'valid',
        hold_expires_at: null,
        booked_at: new Date().toISOString(),
      }),
    answers: [
      answer(bookTicket, ({ params }) => {
        const held = tickets.find(
          ({ event_id, status }) =>
            event_id === params.id && LIVE_TICKET_STATUSES.includes(status),
        );
        if (held) return held;
        const ticket = newTicket(params.id, 1000 + tickets.length);
        tickets.push(ticket);
        return ticket;
      }),
      answer(listMyTickets, () =>
        onePage(
          [...tickets].sort((a, b) =>
            b.event.starts_at.localeCompare(a.event.starts_at),
          ),
        ),
      ),
      answer(getTicket, ({ params }) => byId(tickets, params.id)),
      answer(cancelTicket, ({ params }) =>
        change(params.id, {
          status: 'cancelled',
          release_cause: 'holder_cancelled',
        }),
      ),
      answer(setTicketReminders, ({ params, body }) => change(params.id, body)),
    ],
  };
}
