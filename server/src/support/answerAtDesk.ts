import {
  answerDeskTicket,
  closeDeskTicket,
  supportProblems,
} from '@arengo/contract/support';
import { eq } from 'drizzle-orm';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { addMessage, lockSupportTicket, messagesOf } from './conversation';
import { mailReply } from './mailReply';
import { findDeskTicket } from './readDesk';
import { supportTickets } from './tables';

/** Answering or closing takes the ticket off the waiting list, and an unread message with it. */
function checkAllSeen(messages: unknown[], seen = messages.length): void {
  if (seen !== messages.length)
    throw new Refusal(supportProblems.support_message_unseen);
}

export const answerAtDeskRoutes = [
  route(answerDeskTicket, (context, { params, body, newId }) =>
    context.db.transaction(async (db) => {
      const id = newId();
      const ticket = await lockSupportTicket(
        db,
        eq(supportTickets.id, params.id),
      );
      const earlier = await messagesOf(db, ticket.id);
      const reply = { id, author_role: 'team', body: body.body } as const;
      if (await addMessage({ ...context, db }, ticket, reply)) {
        checkAllSeen(earlier, body.messages_seen);
        await context.queue.add(db, mailReply, { id });
      }
      return findDeskTicket(db, ticket.id);
    }),
  ),

  route(closeDeskTicket, (context, { params, body }) =>
    context.db.transaction(async (db) => {
      const thisTicket = eq(supportTickets.id, params.id);
      const { id } = await lockSupportTicket(db, thisTicket);
      checkAllSeen(await messagesOf(db, id), body.messages_seen);
      await db
        .update(supportTickets)
        .set({ status: 'closed' })
        .where(thisTicket);
      return findDeskTicket(db, id);
    }),
  ),
];
