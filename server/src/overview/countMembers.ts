import { firstDayOf } from '@arengo/contract/membership';
import { instantOf, wallClock } from '@arengo/contract/time';
import { and, count, eq, gte, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { memberships } from '../membership/tables';
import { census } from '../people/census';

const MONTHS = 12;

export const countMembers = census(
  async ({ db, clock, settings: { TIME_ZONE } }) => {
    const now = wallClock(clock.now(), TIME_ZONE);
    const lastYear = now.year() - 1;
    const monthEnds = Array.from({ length: 2 * MONTHS }, (_, month) =>
      instantOf(
        wallClock(firstDayOf(lastYear), 'UTC').add(month + 1, 'month'),
        TIME_ZONE,
      ).toISOString(),
    );
    const joined = await db
      .select({
        year: memberships.year,
        // Months since last year's January. Several times quicker than converting each row to the zone.
        month:
          sql<number>`width_bucket(${memberships.paid_at}, ${sql.param(monthEnds)}::timestamptz[])`.as(
            'month',
          ),
        members: count(),
      })
      .from(memberships)
      .where(
        and(gte(memberships.year, lastYear), eq(memberships.status, 'active')),
      )
      .groupBy(memberships.year, sql`month`);

    const membersBy = (year: number, month: number): number =>
      joined
        .filter((row) => row.year === year && row.month <= month)
        .reduce((sum, row) => sum + row.members, 0);
    const byMonth = (year: number, length: number): number[] =>
      Array.from({ length }, (_, month) =>
        membersBy(year, (year - lastYear) * MONTHS + month),
      );

    return {
      counted_at: clock.now(),
      people: await db.$count(users),
      last_year: { year: lastYear, by_month: byMonth(lastYear, MONTHS) },
      this_year: {
        year: now.year(),
        by_month: byMonth(now.year(), now.month() + 1),
      },
      next_year: membersBy(now.year() + 1, Infinity),
    };
  },
);
