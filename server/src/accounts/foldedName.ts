import { IGNORED_IN_NAMES, STROKED_LETTERS } from '@arengo/contract/door';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The contract's `foldName`, in SQL. */
export function foldedName(name: SQLWrapper): SQL {
  const constant = (text: string): SQL => sql`${text}`.inlineParams();
  return sql`lower(translate(regexp_replace(normalize(${name}, NFD), ${constant(IGNORED_IN_NAMES)}, '', 'g'), ${constant(STROKED_LETTERS.from)}, ${constant(STROKED_LETTERS.to)}))`;
}
