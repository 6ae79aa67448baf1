import {
  REQUIRED,
  centsSchema,
  instantSchema,
  saying,
  type Language,
} from '@arengo/contract/core';
import {
  createFormatter,
  instantOf,
  wallClock,
  type Instant,
} from '@arengo/contract/time';
import { z } from 'zod';

// A form holds text as it was typed. These schemas turn it into what the contract's schemas judge.
type Typed<Value> = z.ZodType<Value, string>;

/** An empty field means "none". */
export function orNone<Value>(schema: Typed<Value>): Typed<Value | null> {
  return z
    .string()
    .transform((typed) => (typed.trim() === '' ? null : typed))
    .pipe(schema.nullable());
}

const filled = z
  .string()
  .trim()
  .refine(Boolean, { ...saying(REQUIRED), abort: true });

// "1.200" alone is left out: it could be twelve hundred euros, or one euro twenty.
const AMOUNT =
  /^(?<euros>\d+|\d{1,3}(?:\.\d{3})+(?=,)|\d{1,3}(?:,\d{3})+(?=\.)|(?=[.,]))(?:[.,](?<cents>\d{1,2}))?$/;

function centsOf(typed: string): number {
  const { euros, cents = '' } =
    AMOUNT.exec(typed.replace(/\s|€|eur(os?)?/gi, ''))?.groups ?? {};
  return Number(euros?.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}

const largestAmount = (language: Language): string =>
  createFormatter(language, 'UTC').money(centsSchema.maxValue ?? 0);

export const typedEuros: Typed<number> = filled
  .refine((typed) => !Number.isNaN(centsOf(typed)), {
    ...saying({
      en: 'Write the amount like 12.50 or 1200.',
      it: 'Scrivi l’importo così: 12,50 oppure 1200.',
    }),
    abort: true,
  })
  .transform(centsOf)
  .refine(
    (cents) => centsSchema.safeParse(cents).success,
    saying({
      en: `The maximum is ${largestAmount('en')}.`,
      it: `Il massimo è ${largestAmount('it')}.`,
    }),
  );

export function eurosAsTyped(cents: number, language: Language): string {
  return (cents / 100).toLocaleString(language, {
    minimumFractionDigits: 2,
    useGrouping: false,
  });
}

export function typedCount(schema: z.ZodType<number, number>): Typed<number> {
  return filled
    .refine(
      (typed) => /^(\d+|\d{1,3}([.,\s]\d{3})+)$/.test(typed),
      saying({
        en: 'Enter a whole number.',
        it: 'Inserisci un numero intero.',
      }),
    )
    .transform((typed) => Number(typed.replace(/\D/g, '')))
    .pipe(schema);
}

export function typedDegrees(schema: z.ZodType<number, number>): Typed<number> {
  return filled
    .refine(
      (typed) => /^-?\d+([.,]\d+)?$/.test(typed),
      saying({
        en: 'Enter degrees, like 45.0703.',
        it: 'Inserisci i gradi, come 45,0703.',
      }),
    )
    .transform((typed) => Number(typed.replace(',', '.')))
    .pipe(schema);
}

export function timeAsTyped(instant: Instant, timeZone: string): string {
  return wallClock(instant, timeZone).format('YYYY-MM-DDTHH:mm');
}

/** A date and time on the clocks of that zone, wherever the typist is. */
export function typedTime(timeZone: string): Typed<string> {
  return z
    .string()
    .transform((wall) => `${wall}:00Z`)
    .pipe(instantSchema)
    .transform((wall) => timeAsTyped(wall, 'UTC'))
    .refine(
      (wall) => timeAsTyped(instantOf(wall, timeZone), timeZone) === wall,
      saying({
        en: 'This time does not exist: the clocks go forward that night.',
        it: 'Quest’ora non esiste: quella notte scatta l’ora legale.',
      }),
    )
    .transform((wall) => instantOf(wall, timeZone).toISOString());
}
