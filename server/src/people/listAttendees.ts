import type { Page, ParsedInputOf } from '@arengo/contract/core';
import { searchWords } from '@arengo/contract/door';
import { listAttendees } from '@arengo/contract/people';
import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { users, type UserRow } from '../accounts/tables';
import { findEvent } from '../events/findEvent';
import type { Db } from '../platform/database/connection';
import { keyset } from '../platform/database/keyset';
import { route } from '../platform/http/route';
import { tickets, type TicketRow } from '../tickets/tables';
import { isLive } from '../tickets/ticketStates';

const holder = {
  first_name: users.first_name,
  last_name: users.last_name,
  email: users.email,
  last_name_key: users.last_name_key,
};
export type AttendeeRow = TicketRow & Pick<UserRow, keyof typeof holder>;

const FILTERS = {
  booked: isLive,
  checked_in: eq(tickets.status, 'checked_in'),
  cancelled: not(isLive),
};

export async function pageOfAttendees(
  db: Db,
  eventId: string,
  query: ParsedInputOf<typeof listAttendees>['query'],
): Promise<Page<AttendeeRow>> {
  // Given a plain join, PostgreSQL may walk the whole movement by name in search of holders.
  const ticketHolder = db
    .select(holder)
    .from(users)
    .where(eq(users.id, tickets.user_id))
    .limit(1)
    .as('holder');
  const { first_name, last_name, email, last_name_key } = ticketHolder;
  const { after, order, limit, page } = keyset(query, 'asc', [
    last_name_key,
    tickets.id,
  ]);
  const hasEachWord = searchWords(query.q ?? '').map(
    (word) => sql`strpos(${last_name_key}, ${word}) > 0`,
  );
  const rows = await db
    .select({
      ...getTableColumns(tickets),
      first_name,
      last_name,
      email,
      last_name_key,
    })
    .from(tickets)
    .crossJoinLateral(ticketHolder)
    .where(
      and(
        eq(tickets.event_id, eventId),
        FILTERS[query.show],
        ...hasEachWord,
        after,
      ),
    )
    .orderBy(...order)
    .limit(limit);
  return page(rows, (row) => [row.last_name_key, row.id]);
}

export const listAttendeesRoute = route(
  listAttendees,
  async ({ db }, { params, query }) =>
    pageOfAttendees(db, (await findEvent(db, params.id)).id, query),
);
