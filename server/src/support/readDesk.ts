import {
  getDeskTicket,
  listDeskTickets,
  type DeskTicket,
} from '@arengo/contract/support';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../platform/database/connection';
import { keyset } from '../platform/database/keyset';
import { route, type Sendable } from '../platform/http/route';
import { found } from '../platform/refusal';
import { excerpt, messagesOf } from './conversation';
import { supportTickets } from './tables';

const { first_name, last_name, email, language } = users;
const withPerson = {
  ...getTableColumns(supportTickets),
  person: { id: users.id, first_name, last_name, email, language },
};

export async function findDeskTicket(
  db: Db,
  id: string,
): Promise<Sendable<DeskTicket>> {
  const ticket = found(
    await db
      .select(withPerson)
      .from(supportTickets)
      .innerJoin(users, eq(users.id, supportTickets.user_id))
      .where(eq(supportTickets.id, id)),
  );
  return { ...ticket, messages: await messagesOf(db, id) };
}

export const readDeskRoutes = [
  route(listDeskTickets, async ({ db }, { query }) => {
    // By the day it was opened, so that writing again costs nobody their place.
    const paging = keyset(query, query.status === 'open' ? 'asc' : 'desc', [
      supportTickets.created_at,
      supportTickets.id,
    ]);
    const rows = await db
      .select({ ...withPerson, excerpt })
      .from(supportTickets)
      .innerJoin(users, eq(users.id, supportTickets.user_id))
      .where(and(eq(supportTickets.status, query.status), paging.after))
      .orderBy(...paging.order)
      .limit(paging.limit);
    return paging.page(rows, (row) => [row.created_at, row.id]);
  }),

  route(getDeskTicket, ({ db }, { params }) => findDeskTicket(db, params.id)),
];
