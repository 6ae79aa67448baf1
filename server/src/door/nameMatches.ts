import {
  IGNORED_IN_NAMES,
  STROKED_LETTERS,
  searchWords,
} from '@arengo/contract/door';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A condition that finds a name as a phone's saved list does, blind to accents, apostrophes and case. */
export function nameMatches(name: SQLWrapper, typed: string): SQL {
  const folded = sql`lower(translate(regexp_replace(normalize(${name}, NFD), ${IGNORED_IN_NAMES}, '', 'g'), ${STROKED_LETTERS.from}, ${STROKED_LETTERS.to}))`;
  return (
    and(
      ...searchWords(typed).map((word) => sql`strpos(${folded}, ${word}) > 0`),
    ) ?? sql`false`
  );
}
