import {
  addSupportMessage,
  closeSupportTicket,
  openSupportTicket,
  supportProblems,
  type SupportTicket,
} from '@arengo/contract/support';
import { DAY } from '@arengo/contract/time';
import type { InTransaction } from '../platform/context';
import type { Caller } from '../platform/http/access';
import { route, type Sendable } from '../platform/http/route';
import { spend, type RateLimit } from '../platform/rateLimit';
import { addMessage, lockSupportTicket, type NewMessage } from './conversation';
import { findOwnTicket, isOwnTicket } from './readOwnTickets';
import { supportTickets } from './tables';

const NEW_TICKETS: RateLimit = {
  name: 'support tickets',
  allowed: 5,
  perMs: DAY,
  problem: supportProblems.too_many_support_tickets,
};

const MESSAGES: RateLimit = {
  name: 'support messages',
  allowed: 20,
  perMs: DAY,
  problem: supportProblems.too_many_support_messages,
};

async function write(
  context: InTransaction,
  caller: Caller,
  ticketId: string,
  message: Omit<NewMessage, 'author_role'>,
): Promise<Sendable<SupportTicket>> {
  const { db } = context;
  const ticket = await lockSupportTicket(db, isOwnTicket(caller, ticketId));
  if (await addMessage(context, ticket, { ...message, author_role: 'user' }))
    await spend(context, MESSAGES, caller.id);
  return findOwnTicket(db, caller, ticketId);
}

export const writeToTeamRoutes = [
  route(openSupportTicket, (outer, { caller, body: { topic, body }, newId }) =>
    outer.db.transaction(async (db) => {
      const context = { ...outer, db };
      const id = newId();
      const now = context.clock.now();
      const [created] = await db
        .insert(supportTickets)
        .values({
          id,
          user_id: caller.id,
          topic,
          created_at: now,
          last_message_at: now,
        })
        .onConflictDoNothing()
        .returning();
      if (created) await spend(context, NEW_TICKETS, caller.id);
      return write(context, caller, id, { id, body });
    }),
  ),

  route(addSupportMessage, (context, { caller, params, body, newId }) =>
    context.db.transaction((db) =>
      write({ ...context, db }, caller, params.id, { ...body, id: newId() }),
    ),
  ),

  route(closeSupportTicket, async ({ db }, { caller, params }) => {
    await db
      .update(supportTickets)
      .set({ status: 'closed' })
      .where(isOwnTicket(caller, params.id));
    return findOwnTicket(db, caller, params.id);
  }),
];
