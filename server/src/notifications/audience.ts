import type { Topic } from '@arengo/contract/accounts';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { isMember } from '../membership/isMember';
import { memberships } from '../membership/tables';
import type { Context } from '../platform/context';
import type { Audience } from './kinds';
import { broadcasts, pastPreferences } from './tables';

type Preferences = typeof users | typeof pastPreferences;

export function topicIsOn(
  topic: Topic | SQLWrapper,
  { notif_prefs }: Preferences = users,
): SQL<boolean> {
  return sql`(${notif_prefs} -> ${topic}::text)::boolean`;
}

function follows(
  regions: SQLWrapper,
  { followed_regions }: Preferences = users,
): SQL {
  // Null on either side means every region.
  return sql`(${followed_regions} && ${regions}::text[]) is not false`;
}

/** A condition on `users`, for a broadcast that is yet to be made. */
export function inAudience({ regions, membersOf }: Audience): SQL {
  return sql`${follows(sql.param(regions ?? null))} and ${membersOf ? isMember(users.id, membersOf) : sql`true`}`;
}

const hadJoined = sql`${users.created_at} <= ${broadcasts.due_at}
  and (${broadcasts.members_of} is null or (
    select ${memberships.status} = 'active' and (${memberships.paid_at} > ${broadcasts.sent_at}) is not true
    from ${memberships}
    where ${memberships.user_id} = ${users.id} and ${memberships.year} = ${broadcasts.members_of}))`;

/** A condition on `users` and `broadcasts`: it is meant for them, whatever their topics. */
export const isMeantFor = sql`${follows(broadcasts.regions)} and ${hadJoined}`;

function isWantedBy(preferences: Preferences): SQL {
  return sql`${topicIsOn(broadcasts.topic, preferences)} and ${follows(broadcasts.regions, preferences)}`;
}

/** A condition on `users` and `broadcasts`: it went to them, by the choices they had made at the time. */
export const wasSentTo = sql`${broadcasts.sent_at} is not null and ${hadJoined} and coalesce(
  (select ${isWantedBy(pastPreferences)} from ${pastPreferences}
    where ${pastPreferences.user_id} = ${users.id} and ${pastPreferences.until} > ${broadcasts.sent_at}
    order by ${pastPreferences.until} limit 1),
  ${isWantedBy(users)})`;

/** Call it before a person's topics or regions change, so that their inbox neither gains nor loses past broadcasts. */
export async function rememberPreferences(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  userId: string,
): Promise<void> {
  await db
    .insert(pastPreferences)
    .select(
      db
        .select({
          user_id: users.id,
          until: sql<Date>`${clock.now()}::timestamptz`.as('until'),
          notif_prefs: users.notif_prefs,
          followed_regions: users.followed_regions,
        })
        .from(users)
        .where(eq(users.id, userId)),
    )
    .onConflictDoNothing();
}
