import { supportProblems } from '@arengo/contract/support';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { InTransaction } from '../platform/context';
import type { Db, Tx } from '../platform/database/connection';
import { Refusal, found } from '../platform/refusal';
import {
  supportMessages,
  supportTickets,
  type SupportMessageRow,
  type SupportTicketRow,
} from './tables';

export type NewMessage = Pick<SupportMessageRow, 'id' | 'author_role' | 'body'>;

/** A column for a list of `supportTickets`. */
export const excerpt = sql<string>`(
  select regexp_replace(left(body, 200), '[[:space:]]+', ' ', 'g') from ${supportMessages}
  where ticket_id = ${supportTickets}.id order by seq desc limit 1)`;

export function messagesOf(
  db: Db,
  ticketId: string,
): Promise<SupportMessageRow[]> {
  return db
    .select()
    .from(supportMessages)
    .where(eq(supportMessages.ticket_id, ticketId))
    .orderBy(supportMessages.seq);
}

export async function lockSupportTicket(
  tx: Tx,
  which: SQL | undefined,
): Promise<SupportTicketRow> {
  return found(
    await tx.select().from(supportTickets).where(which).for('update'),
  );
}

/** Passes the turn to the other side. False if the message is there already, as after a lost reply. */
export async function addMessage(
  { db, clock }: InTransaction,
  locked: SupportTicketRow,
  message: NewMessage,
): Promise<boolean> {
  const at = clock.now();
  const [added] = await db
    .insert(supportMessages)
    .values({ ...message, ticket_id: locked.id, at })
    .onConflictDoNothing()
    .returning();
  if (!added) return false;
  if (locked.status === 'closed')
    throw new Refusal(supportProblems.support_ticket_closed);
  await db
    .update(supportTickets)
    .set({
      status: message.author_role === 'team' ? 'answered' : 'open',
      last_message_at: at,
    })
    .where(eq(supportTickets.id, locked.id));
  return true;
}
