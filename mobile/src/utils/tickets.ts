import type { Ticket, TicketStatus } from '@arengo/contract/tickets';
import { hasEnded, hasStarted } from './events';

export type TicketStanding = TicketStatus | 'hold_expired' | 'ended';

/** Worked out from the time, so that a saved ticket stays true with no connection. */
export function ticketStanding(ticket: Ticket, now: number): TicketStanding {
  const { status, release_cause, hold_expires_at, event } = ticket;
  const isOverdue =
    status === 'pending_payment' && Date.parse(hold_expires_at ?? '') <= now;
  if (isOverdue || (status === 'cancelled' && release_cause === 'hold_expired'))
    return 'hold_expired';
  return status === 'valid' && hasEnded(event, now) ? 'ended' : status;
}

/** It has a code that the door knows. */
export function isIssued({ status }: Ticket): boolean {
  return status === 'valid' || status === 'checked_in';
}

export function holdsSeat(ticket: Ticket, now: number): boolean {
  return isIssued(ticket) || ticketStanding(ticket, now) === 'pending_payment';
}

export function paidCents(ticket: Ticket): number {
  return ticket.booked_at ? ticket.price_cents : 0;
}

export function awaitsRefund(ticket: Ticket): boolean {
  return ticket.status === 'cancelled' && paidCents(ticket) > 0;
}

export function mayCancel(ticket: Ticket, now: number): boolean {
  return (
    holdsSeat(ticket, now) &&
    ticket.status !== 'checked_in' &&
    !hasStarted(ticket.event, now)
  );
}

export function mayRemind(ticket: Ticket, now: number): boolean {
  return ticket.status === 'valid' && !hasStarted(ticket.event, now);
}

/** The server lists tickets from the latest event back, so the soonest may then be on a further page. */
export function endsInUpcoming(tickets: Ticket[], now: number): boolean {
  const last = tickets.at(-1);
  return !!last && !hasEnded(last.event, now);
}

const GROUPS = ['upcoming', 'cancelled', 'past'] as const;
type TicketGroup = (typeof GROUPS)[number];

export function ticketGroup(ticket: Ticket, now: number): TicketGroup {
  if (hasEnded(ticket.event, now)) return 'past';
  // Its holder may not know yet, so it stays where they will look for it.
  const wasCalledOff = ticket.release_cause === 'event_cancelled';
  return holdsSeat(ticket, now) || wasCalledOff ? 'upcoming' : 'cancelled';
}

/** Group by group, each with the event nearest to today first. */
export function arrangeTickets(tickets: Ticket[], now: number): Ticket[] {
  const soonestFirst = [...tickets].sort(
    (one, other) =>
      Date.parse(one.event.starts_at) - Date.parse(other.event.starts_at),
  );
  return GROUPS.flatMap((group) => {
    const members = soonestFirst.filter(
      (ticket) => ticketGroup(ticket, now) === group,
    );
    return group === 'past' ? members.reverse() : members;
  });
}
