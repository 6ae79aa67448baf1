import type { z } from 'zod';
import type { Language, Localized } from './language';

/** Gives a `refine` its words: `schema.refine(test, saying({ en, it }))`. */
export function saying(text: Localized): { params: { text: Localized } } {
  return { params: { text } };
}

export const REQUIRED: Localized = {
  en: 'Fill this in.',
  it: 'Compila questo campo.',
};
const NOT_VALID: Localized = {
  en: 'This value is not valid.',
  it: 'Questo valore non è valido.',
};

const FORMATS: Partial<Record<string, Localized>> = {
  email: {
    en: 'Enter an email address such as name@example.org.',
    it: 'Inserisci un indirizzo email come nome@example.org.',
  },
  date: { en: 'Enter a complete date.', it: 'Inserisci una data completa.' },
  datetime: {
    en: 'Enter a complete date and time.',
    it: 'Inserisci data e ora complete.',
  },
};

export function tooShort(minimum: number | bigint): Localized {
  return minimum <= 1
    ? REQUIRED
    : {
        en: `Use at least ${minimum} characters.`,
        it: `Usa almeno ${minimum} caratteri.`,
      };
}

export function tooLong(maximum: number | bigint): Localized {
  return {
    en: `Use at most ${maximum} characters.`,
    it: `Usa al massimo ${maximum} caratteri.`,
  };
}

function describe(issue: z.core.$ZodRawIssue): Localized {
  if (issue.code === 'custom')
    return (issue.params?.text as Localized | undefined) ?? NOT_VALID;
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return REQUIRED;
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string'
        ? tooShort(issue.minimum)
        : {
            en: `The minimum is ${issue.minimum}.`,
            it: `Il minimo è ${issue.minimum}.`,
          };
    case 'too_big':
      return issue.origin === 'string'
        ? tooLong(issue.maximum)
        : {
            en: `The maximum is ${issue.maximum}.`,
            it: `Il massimo è ${issue.maximum}.`,
          };
    case 'invalid_format':
      return FORMATS[issue.format] ?? NOT_VALID;
    case 'invalid_value':
      return {
        en: 'Choose one of the listed options.',
        it: 'Scegli una delle opzioni in elenco.',
      };
    default:
      return NOT_VALID;
  }
}

/** Parse options that word every issue alike in forms and in the server's replies. */
export function issuesIn(language: Language): { error: z.core.$ZodErrorMap } {
  return { error: (issue) => describe(issue)[language] };
}
