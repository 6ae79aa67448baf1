export const MOST_NAME_MATCHES = 20;
export const LONGEST_SEARCH = 100;

/** Accents, apostrophes, hyphens and spaces, as a pattern that PostgreSQL reads too. */
export const IGNORED_IN_NAMES = "[\\u0300-\\u036f'’‘ʼ`´., -]";

/** Letters whose stroke is no accent to Unicode, and what people type for them. */
export const STROKED_LETTERS = { from: 'łŁøØđĐı', to: 'llooddi' };

const IGNORED = new RegExp(IGNORED_IN_NAMES, 'g');
const STROKED = new RegExp(`[${STROKED_LETTERS.from}]`, 'g');

export function foldName(name: string): string {
  return name
    .normalize('NFD')
    .replace(IGNORED, '')
    .replace(STROKED, (letter) =>
      STROKED_LETTERS.to.charAt(STROKED_LETTERS.from.indexOf(letter)),
    )
    .toLowerCase();
}

/** A name matches when its folded form holds each of these, in any order. */
export function searchWords(typed: string): string[] {
  return typed
    .split(/[\s#]+/)
    .map(foldName)
    .filter(Boolean);
}

/** References are searched only then: letters such as "ada" occur in many of them by chance. */
export function mentionsReference(typed: string): boolean {
  return /\d|[a-f]{6}/i.test(typed);
}
