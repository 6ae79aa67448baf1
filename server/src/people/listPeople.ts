import type { Page, PageQuery } from '@arengo/contract/core';
import { chooseCard } from '@arengo/contract/membership';
import { listPeople } from '@arengo/contract/people';
import { and, getTableColumns, inArray, not, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { asMembership } from '../membership/readCard';
import { memberships } from '../membership/tables';
import { today } from '../membership/today';
import type { Db } from '../platform/database/connection';
import { keyset } from '../platform/database/keyset';
import { route } from '../platform/http/route';
import { searchPaths, type SearchPath } from './searchPaths';
import { isFlaggedForTaxCode, sharesTaxCode } from './sharedTaxCodes';
import { isOnTeam } from './team';

type Match = { id: string; key: string };

const FILTERS = {
  everyone: () => undefined,
  team: () => isOnTeam,
  shared_tax_code: isFlaggedForTaxCode,
};

async function findMatches(
  db: Db,
  query: PageQuery,
  paths: SearchPath[],
  filter: SQL | undefined,
): Promise<Page<Match>> {
  const stretches = paths.map(({ key, matches }, index) => {
    const { after, order, limit } = keyset(query, 'asc', [key, users.id]);
    const notFoundBefore = paths
      .slice(0, index)
      .map((earlier) => not(earlier.matches));
    return db
      .select({ id: users.id, key: sql`${key}`.as('key') })
      .from(users)
      .where(and(matches, ...notFoundBefore, filter, after))
      .orderBy(...order)
      .limit(limit);
  });
  const { limit, page } = keyset(query, 'asc', [users.last_name_key, users.id]);
  const { rows } = await db.execute<Match>(
    sql`select id, key from (${sql.join(stretches, sql` union all `)}) matches order by key, id limit ${limit}`,
  );
  return page(rows, ({ key, id }) => [key, id]);
}

export const listPeopleRoute = route(listPeople, async (context, { query }) => {
  const { db } = context;
  const matches = await findMatches(
    db,
    query,
    searchPaths(query.q),
    await FILTERS[query.show](context),
  );
  const ids = matches.items.map(({ id }) => id);
  const [people, held] = await Promise.all([
    db
      .select({ ...getTableColumns(users), shares_tax_code: sharesTaxCode })
      .from(users)
      .where(inArray(users.id, ids)),
    db.select().from(memberships).where(inArray(memberships.user_id, ids)),
  ]);
  const day = today(context);
  const items = people
    .sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id))
    .map((person) => {
      const card = chooseCard(
        held.filter(({ user_id }) => user_id === person.id),
        day,
      );
      return { ...person, card: card ? asMembership(card, day) : null };
    });
  return { ...matches, items };
});
