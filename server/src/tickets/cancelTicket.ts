import { eventProblems } from '@arengo/contract/events';
import { cancelTicket, ticketProblems } from '@arengo/contract/tickets';
import { and, eq, ne } from 'drizzle-orm';
import { lockEvent } from '../events/findEvent';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { findOwnBooking, showTicket } from './readTickets';
import { releaseTickets } from './releaseTickets';
import { tickets } from './tables';

export const cancelTicketRoute = route(
  cancelTicket,
  (context, { caller, params }) =>
    context.db.transaction(async (db) => {
      const { ticket } = await findOwnBooking(db, caller.id, params.id);
      const event = await lockEvent(db, ticket.event_id);
      // The door doesn't lock the event, so only the update itself can tell that the ticket is unused.
      const released = await releaseTickets(
        { ...context, db },
        [event.id],
        'holder_cancelled',
        and(eq(tickets.id, ticket.id), ne(tickets.status, 'checked_in')),
      );
      if (released.length > 0 && event.starts_at <= context.clock.now())
        throw new Refusal(eventProblems.event_started);

      const booking = await findOwnBooking(db, caller.id, params.id);
      if (booking.ticket.status === 'checked_in')
        throw new Refusal(ticketProblems.ticket_used);
      return showTicket(booking);
    }),
);
