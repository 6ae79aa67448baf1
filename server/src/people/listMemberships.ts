import type { Page, ParsedInputOf } from '@arengo/contract/core';
import { listMemberships } from '@arengo/contract/people';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { users, type UserRow } from '../accounts/tables';
import { currentYear } from '../membership/isMember';
import { asMembership } from '../membership/readCard';
import { memberships, type MembershipRow } from '../membership/tables';
import { today } from '../membership/today';
import type { Context } from '../platform/context';
import { keyset } from '../platform/database/keyset';
import { route } from '../platform/http/route';

export type MemberRow = MembershipRow & { holder: UserRow };

const STATUSES = {
  paid: 'active',
  unpaid: 'pending_payment',
  revoked: 'revoked',
} as const;

export async function pageOfMemberships(
  context: Context,
  query: ParsedInputOf<typeof listMemberships>['query'],
): Promise<Page<MemberRow>> {
  const { after, order, limit, page } = keyset(query, 'desc', [
    memberships.card_number,
  ]);
  const rows = await context.db
    .select({ ...getTableColumns(memberships), holder: users })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.user_id))
    .where(
      and(
        eq(memberships.year, query.year ?? currentYear(context)),
        eq(memberships.status, STATUSES[query.show]),
        after,
      ),
    )
    .orderBy(...order)
    .limit(limit);
  return page(rows, (row) => [row.card_number]);
}

export const listMembershipsRoute = route(
  listMemberships,
  async (context, { query }) => {
    const page = await pageOfMemberships(context, query);
    const day = today(context);
    return {
      ...page,
      items: page.items.map(({ holder, ...row }) => ({
        ...holder,
        ...asMembership(row, day),
      })),
    };
  },
);
