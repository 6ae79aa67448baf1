import { z } from 'zod';
import { saying, tooLong, tooShort } from './issues';

export const idSchema = z.guid().toLowerCase();
export const idParams = z.object({ id: idSchema });

const isPlausibleYear = (iso: string): boolean => iso >= '1900' && iso < '2200';
const IMPLAUSIBLE_YEAR = saying({
  en: 'Check the year.',
  it: 'Controlla l’anno.',
});

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isPlausibleYear, IMPLAUSIBLE_YEAR);

/** A calendar day, `YYYY-MM-DD`, which no time zone can shift. */
export const daySchema = z.iso
  .date({ abort: true })
  .refine(isPlausibleYear, IMPLAUSIBLE_YEAR);

export const centsSchema = z.int().min(0).max(10_000_000);

/** Counts code points, the one measure that Hermes, Node and PostgreSQL share. */
export function countCharacters(text: string): number {
  return [...text].length;
}

// Control characters and half emoji, which PostgreSQL refuses in text or JSON.
const UNSTORABLE = /[^\P{Cc}\n\t]|\p{Cs}/u;

function text(
  min: number,
  max: number,
  tidy: (typed: string) => string,
): z.ZodString {
  return z
    .string()
    .overwrite((typed) => tidy(typed.normalize('NFC')).trim())
    .refine((value) => countCharacters(value) >= min, saying(tooShort(min)))
    .refine((value) => countCharacters(value) <= max, saying(tooLong(max)))
    .refine(
      (value) => !UNSTORABLE.test(value),
      saying({
        en: 'This holds a hidden character. Type it again.',
        it: 'C’è un carattere nascosto. Riscrivi il testo.',
      }),
    )
    .meta({ minLength: min, maxLength: max });
}

/** One line as people type or paste it: any run of white space becomes a space. */
export function lineSchema(min: number, max: number): z.ZodString {
  return text(min, max, (typed) => typed.replace(/\s+/g, ' '));
}

/** Text that keeps its line breaks, also those pasted from a word processor or a PDF. */
export function proseSchema(min: number, max: number): z.ZodString {
  return text(min, max, (typed) => typed.replace(/\r\n?|[\v\f]/g, '\n'));
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email());
