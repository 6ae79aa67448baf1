import { z } from 'zod';
import {
  countCharacters,
  lineSchema,
  saying,
  tooLong,
  tooShort,
} from '../core';

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const SHORTEST_PASSWORD = 10;
const LONGEST_PASSWORD = 256;

export const nameSchema = lineSchema(1, 60);

export const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(3)
  .max(20)
  .refine(
    (username) => /^[a-z0-9_]*$/.test(username),
    saying({
      en: 'Use only the letters a to z, digits and underscores.',
      it: 'Usa solo lettere dalla a alla z, cifre e trattini bassi.',
    }),
  );

/** An e-mail address, or a username with or without the @ that profiles show before it. */
export const loginSchema = lineSchema(1, 254)
  .toLowerCase()
  .overwrite((login) => login.replace(/^@/, ''));

/** Spaces count. Only the encoding of accents is evened out, since keyboards differ in it. */
function password(shortest: number): z.ZodString {
  return z
    .string()
    .normalize('NFC')
    .refine(
      (typed) => countCharacters(typed) >= shortest,
      saying(tooShort(shortest)),
    )
    .refine(
      (typed) => countCharacters(typed) <= LONGEST_PASSWORD,
      saying(tooLong(LONGEST_PASSWORD)),
    )
    .meta({ minLength: shortest, maxLength: LONGEST_PASSWORD });
}
export const newPasswordSchema = password(SHORTEST_PASSWORD);
export const currentPasswordSchema = password(1);

export const codeSchema = z
  .string()
  .overwrite((pasted) => pasted.replace(/[\s-]/g, ''))
  .refine(
    (code) => code.length === CODE_DIGITS && /^\d+$/.test(code),
    saying({
      en: `Enter the ${CODE_DIGITS} digits of the code.`,
      it: `Inserisci le ${CODE_DIGITS} cifre del codice.`,
    }),
  );

/** What every new account states, however its owner signs in. */
export const newAccountSchema = z.object({
  first_name: nameSchema,
  last_name: nameSchema,
  username: usernameSchema,
  privacy_consent: z.boolean().refine(
    (given): boolean => given,
    saying({
      en: 'We can’t open an account without this consent.',
      it: 'Senza questo consenso non possiamo aprire un account.',
    }),
  ),
  marketing_consent: z.boolean().default(false),
  /** The notice that was on screen. Left out, it is taken to be the current one. */
  privacy_notice_version: z.int32().optional(),
});
