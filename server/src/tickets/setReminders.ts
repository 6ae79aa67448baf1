import { setTicketReminders } from '@arengo/contract/tickets';
import { and, eq } from 'drizzle-orm';
import { route } from '../platform/http/route';
import { findOwnBooking, showTicket } from './readTickets';
import { tickets } from './tables';

export const setRemindersRoute = route(
  setTicketReminders,
  async ({ db }, { caller, params, body }) => {
    await db
      .update(tickets)
      .set({ reminders: body.reminders && [...new Set(body.reminders)] })
      .where(and(eq(tickets.id, params.id), eq(tickets.user_id, caller.id)));
    return showTicket(await findOwnBooking(db, caller.id, params.id));
  },
);
