import { z } from 'zod';
import { REQUIRED, lineSchema, saying } from '../core';

export const citySchema = lineSchema(1, 80);

/** Kept as bare digits, after a + if it has a country code. Address books paste invisible direction marks. */
export const phoneSchema = z
  .string()
  .overwrite((typed) =>
    typed.replace(/[\s./()\p{Pd}\p{Cf}]/gu, '').replace(/^00/, '+'),
  )
  .refine((phone) => phone !== '', { ...saying(REQUIRED), abort: true })
  .refine(
    (phone) => /^\+?\d{6,15}$/.test(phone),
    saying({
      en: 'Enter a phone number such as +39 300 123 4567.',
      it: 'Inserisci un numero di telefono come +39 300 123 4567.',
    }),
  );
