import {
  MOST_NAME_MATCHES,
  mentionsReference,
  searchDoorList,
} from '@arengo/contract/door';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { foldedName, buildSearchCondition } from '../platform/database/search';
import { route } from '../platform/http/route';
import { tickets } from '../tickets/tables';
import { openDoorList, readDoorEntries } from './doorEntries';
import { FULL_NAME } from './names';

const NAME_AND_REFERENCE = sql`${FULL_NAME} || '#' || right(${tickets.id}::text, 6)`;

export const searchDoorListRoute = route(
  searchDoorList,
  async (context, { params, body }) => {
    const { db } = context;
    const { event } = await openDoorList(context, params.id);
    const searched = mentionsReference(body.text)
      ? NAME_AND_REFERENCE
      : FULL_NAME;
    const matching = db
      .select({ id: tickets.id })
      .from(tickets)
      .innerJoin(users, eq(users.id, tickets.user_id))
      .where(
        and(
          eq(tickets.event_id, event.id),
          buildSearchCondition(foldedName(searched), body.text),
        ),
      )
      .limit(MOST_NAME_MATCHES);
    return { matches: await readDoorEntries(db, matching) };
  },
);
