import {
  IGNORED_IN_NAMES,
  STROKED_LETTERS,
  searchWords,
} from '@arengo/contract/door';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The contract's `foldName`, in SQL: without accents, apostrophes and case. */
export function foldedName(name: SQLWrapper): SQL {
  const constant = (text: string): SQL => sql`${text}`.inlineParams();
  return sql`lower(translate(regexp_replace(normalize(${name}, NFD), ${constant(IGNORED_IN_NAMES)}, '', 'g'), ${constant(STROKED_LETTERS.from)}, ${constant(STROKED_LETTERS.to)}))`;
}

/** A condition on folded text: it holds every typed word, in any order. */
export function holdsWords(folded: SQLWrapper, typed: string): SQL {
  return (
    and(
      ...searchWords(typed).map((word) => sql`strpos(${folded}, ${word}) > 0`),
    ) ?? sql`false`
  );
}
