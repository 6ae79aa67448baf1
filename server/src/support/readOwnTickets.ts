import {
  getSupportTicket,
  listSupportTickets,
  type SupportTicket,
} from '@arengo/contract/support';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Db } from '../platform/database/connection';
import { keyset } from '../platform/database/keyset';
import type { Caller } from '../platform/http/access';
import { route, type Sendable } from '../platform/http/route';
import { found } from '../platform/refusal';
import { excerpt, messagesOf } from './conversation';
import { supportTickets } from './tables';

export function isOwnTicket(caller: Caller, id: string): SQL | undefined {
  return and(eq(supportTickets.id, id), eq(supportTickets.user_id, caller.id));
}

export async function findOwnTicket(
  db: Db,
  caller: Caller,
  id: string,
): Promise<Sendable<SupportTicket>> {
  const ticket = found(
    await db.select().from(supportTickets).where(isOwnTicket(caller, id)),
  );
  return { ...ticket, messages: await messagesOf(db, id) };
}

export const readOwnTicketsRoutes = [
  route(listSupportTickets, async ({ db }, { caller, query }) => {
    const { user_id, last_message_at, id } = supportTickets;
    const paging = keyset(query, 'desc', [last_message_at, id]);
    const rows = await db
      .select({ ...getTableColumns(supportTickets), excerpt })
      .from(supportTickets)
      .where(and(eq(user_id, caller.id), paging.after))
      .orderBy(...paging.order)
      .limit(paging.limit);
    return paging.page(rows, (row) => [row.last_message_at, row.id]);
  }),

  route(getSupportTicket, ({ db }, { caller, params }) =>
    findOwnTicket(db, caller, params.id),
  ),
];
