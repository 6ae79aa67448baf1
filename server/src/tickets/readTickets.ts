import {
  getTicket,
  listMyTickets,
  type Ticket,
} from '@arengo/contract/tickets';
import { and, eq } from 'drizzle-orm';
import {
  eventOutline,
  hasMoved,
  showEvent,
  timeAndPlaceOf,
  type EventOutline,
} from '../events/showEvent';
import { events } from '../events/tables';
import type { Db } from '../platform/database/connection';
import { keyset } from '../platform/database/keyset';
import { route, type Sendable } from '../platform/http/route';
import { found } from '../platform/refusal';
import { tickets, type TicketRow } from './tables';

export interface Booking {
  ticket: TicketRow;
  event: EventOutline;
}

export function showTicket({ ticket, event }: Booking): Sendable<Ticket> {
  const moved =
    ticket.booked_for && hasMoved(ticket.booked_for, timeAndPlaceOf(event));
  return {
    ...ticket,
    event: {
      ...showEvent(event),
      moved_from: moved ? ticket.booked_for : null,
    },
  };
}

export async function findOwnBooking(
  db: Db,
  userId: string,
  ticketId: string,
): Promise<Booking> {
  return found(
    await db
      .select({ ticket: tickets, event: eventOutline })
      .from(tickets)
      .innerJoin(events, eq(events.id, tickets.event_id))
      .where(and(eq(tickets.id, ticketId), eq(tickets.user_id, userId))),
  );
}

export const getTicketRoute = route(
  getTicket,
  async ({ db }, { caller, params }) =>
    showTicket(await findOwnBooking(db, caller.id, params.id)),
);

export const listMyTicketsRoute = route(
  listMyTickets,
  async ({ db }, { caller, query }) => {
    const paging = keyset(query, 'desc', [events.starts_at, tickets.id]);
    const rows = await db
      .select({ ticket: tickets, event: eventOutline })
      .from(tickets)
      .innerJoin(events, eq(events.id, tickets.event_id))
      .where(and(eq(tickets.user_id, caller.id), paging.after))
      .orderBy(...paging.order)
      .limit(paging.limit);
    return paging.page(rows.map(showTicket), ({ event, id }) => [
      event.starts_at,
      id,
    ]);
  },
);
