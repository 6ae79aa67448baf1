import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';

export const FULL_NAME = sql<string>`${users.first_name} || ' ' || ${users.last_name}`;

/** The full name of the person whose id this column holds. */
export function nameOf(userId: SQLWrapper): SQL<string | null> {
  return sql`(select ${FULL_NAME} from ${users} where ${users.id} = ${userId})`;
}

/** "Marco R.": enough to tell volunteers apart, and short enough to repeat through a list. */
export function scannerNameOf(userId: SQLWrapper): SQL<string | null> {
  return sql`(select first_name || ' ' || left(last_name, 1) || '.' from ${users} scanner where scanner.id = ${userId})`;
}
