import {
  CheckDigitizer,
  Matcher,
  Parser,
} from '@marketto/codice-fiscale-utils';
import { z } from 'zod';
import { REQUIRED, saying, type Localized } from '../core';

export const MINIMUM_AGE = 16;

// Any birthplace passes: towns merge and states change faster than any list of them.
const TAX_CODE_SHAPE = new RegExp(
  `^[A-Z]{6}(?:${Matcher.FULL_DATE_MATCHER})[A-Z][${Matcher.OMOCODE_NUMBER_LIST}]{3}[A-Z]$`,
);
const taxCodes = new Parser(undefined);

export const taxCodeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s\p{Cf}]/gu, '').toUpperCase())
  .refine((code) => code !== '', { ...saying(REQUIRED), abort: true })
  .refine((code) => code.length === 16, {
    ...saying({
      en: 'A tax code has 16 letters and digits.',
      it: 'Il codice fiscale ha 16 caratteri.',
    }),
    abort: true,
  })
  .refine((code) => TAX_CODE_SHAPE.test(code), {
    ...saying({
      en: 'A letter or digit is out of place. Check your health card.',
      it: 'Una lettera o una cifra è fuori posto. Controlla la tessera sanitaria.',
    }),
    abort: true,
  })
  .refine(
    (code) => CheckDigitizer.checkDigit(code) === code.slice(-1),
    saying({
      en: 'The last letter does not match. Check your health card.',
      it: 'L’ultima lettera non torna. Controlla la tessera sanitaria.',
    }),
  );

export interface Identity {
  birth_date: string;
  tax_code: string;
}

// Part by part, since a Date would bring the device's zone into it.
function codeHasBirthDate({ birth_date, tax_code }: Identity): boolean {
  const [year = 0, month = 0, day] = birth_date.split('-').map(Number);
  return (
    Number(taxCodes.cfToBirthYear(tax_code)) % 100 === year % 100 &&
    taxCodes.cfToBirthMonth(tax_code) === month - 1 &&
    taxCodes.cfToBirthDay(tax_code) === day
  );
}

/** What keeps a person with these well-formed details from joining today. */
export function identityFault(
  identity: Identity,
  today: string,
): { field: keyof Identity; text: Localized } | undefined {
  const comesOfAge = identity.birth_date.replace(/^\d{4}/, (year) =>
    String(Number(year) + MINIMUM_AGE),
  );
  if (comesOfAge > today) {
    return {
      field: 'birth_date',
      text: {
        en: `You must be ${MINIMUM_AGE} or older to join.`,
        it: `Per iscriverti devi avere almeno ${MINIMUM_AGE} anni.`,
      },
    };
  }
  if (codeHasBirthDate(identity)) return undefined;
  return {
    field: 'tax_code',
    text: {
      en: 'This tax code does not match the date of birth.',
      it: 'Il codice fiscale non corrisponde alla data di nascita.',
    },
  };
}
