import { searchWords } from '@arengo/contract/door';
import { taxCodeSchema } from '@arengo/contract/membership';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { memberships } from '../membership/tables';

/**
 * One stretch of one index, read in the order of `key`. A search is a few of
 * these, so it reads a page's worth of rows however many people match.
 */
export interface SearchPath {
  key: PgColumn;
  matches: SQL;
}

const MOST_NAME_WORDS = 6;
const CARD_DIGITS = 7;
const LAST_CHARACTER = '\u{10FFFF}';

const byLastName = (matches: SQL): SearchPath => ({
  key: users.last_name_key,
  matches,
});

const startingWith = (key: PgColumn, start: string): SearchPath => ({
  key,
  matches: sql`(${key} >= ${start} and ${key} < ${start + LAST_CHARACTER})`,
});

/** Either name may have several words, and either may be typed first. */
function namePaths(words: string[]): SearchPath[] {
  const { last_name_key, first_name_key } = users;
  const paths = [
    startingWith(last_name_key, words.join('')),
    startingWith(first_name_key, words.join('')),
  ];
  for (let split = 1; split < words.length; split++) {
    const head = words.slice(0, split).join('');
    const tail = words.slice(split).join('');
    paths.push(
      startingWith(last_name_key, `${head} ${tail}`),
      startingWith(first_name_key, `${head} ${tail}`),
      // "Maria Rossi" also finds Maria Grazia Rossi.
      startingWith(last_name_key, `${tail} ${head}`),
    );
  }
  return paths;
}

export function searchPaths(typed = ''): SearchPath[] {
  if (typed === '') return [byLastName(sql`true`)];

  const digits = /^(?:no?[.°]?|#)?(\d+)$/i.exec(typed.replaceAll(' ', ''))?.[1];
  if (digits) {
    const holders = sql`select ${memberships.user_id} from ${memberships} where ${eq(memberships.card_number, digits.padStart(CARD_DIGITS, '0'))}`;
    return [byLastName(sql`${users.id} in (${holders})`)];
  }

  const taxCode = taxCodeSchema.safeParse(typed).data;
  if (taxCode) return [byLastName(eq(users.tax_code, taxCode))];

  const words = searchWords(typed).slice(0, MOST_NAME_WORDS);
  const looksLikeAddress = /[@._\d]/.test(typed) && !typed.includes(' ');
  return looksLikeAddress || words.length === 0
    ? [startingWith(users.email, typed.toLowerCase())]
    : namePaths(words);
}
