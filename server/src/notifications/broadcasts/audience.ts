import type { Topic } from '@arengo/contract/accounts';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { isMember } from '../../membership/isMember';
import type { Audience } from '../kinds';
import type { pastPreferences } from '../tables';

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

/** A condition on `users`. */
export function inAudience({ regions, membersOf }: Audience): SQL {
  return sql`${follows(sql.param(regions ?? null))} and ${membersOf ? isMember(users.id, membersOf) : sql`true`}`;
}
