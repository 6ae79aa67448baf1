import { wallClock } from '@arengo/contract/time';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { memberships } from './tables';

export function currentYear({
  clock,
  settings,
}: Pick<Context, 'clock' | 'settings'>): number {
  return wallClock(clock.now(), settings.TIME_ZONE).year();
}

/** A condition: the person, an id or a column, holds an active membership for that year. */
export function isMember(
  userId: string | SQLWrapper,
  year: number | SQLWrapper,
): SQL<boolean> {
  return sql`exists (select 1 from ${memberships} held where held.user_id = ${userId} and held.year = ${year} and held.status = 'active')`;
}
