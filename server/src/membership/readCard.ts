import {
  chooseCard,
  getCard,
  getMembership,
  lastDayOf,
  standingOn,
  type Membership,
} from '@arengo/contract/membership';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../platform/database/prepared';
import { route, type Sendable } from '../platform/http/route';
import { found } from '../platform/refusal';
import { memberships, type MembershipRow } from './tables';
import { today } from './today';

/** Adds what follows from the year: the last day, and whether that has passed. */
export function asMembership(
  row: MembershipRow,
  day: string,
): Sendable<Membership> {
  return {
    ...row,
    status: standingOn(row, day) === 'expired' ? 'expired' : row.status,
    expires_at: lastDayOf(row.year),
  };
}

const membershipsOfPerson = prepared((db) =>
  db
    .select()
    .from(memberships)
    .where(eq(memberships.user_id, sql.placeholder('id')))
    .prepare('memberships_of_person'),
);

export const getCardRoute = route(getCard, async (context, { caller }) => {
  const day = today(context);
  const rows = await membershipsOfPerson(context.db).execute({ id: caller.id });
  const held = rows.map((row) => asMembership(row, day));
  const card = chooseCard(held, day) ?? null;
  return {
    card,
    renewal: held.find(
      (other) => other !== card && standingOn(other, day) === 'coming',
    ),
  };
});

export const getMembershipRoute = route(
  getMembership,
  async (context, { caller, params }) => {
    const rows = await context.db
      .select()
      .from(memberships)
      .where(
        and(eq(memberships.id, params.id), eq(memberships.user_id, caller.id)),
      );
    return asMembership(found(rows), today(context));
  },
);
