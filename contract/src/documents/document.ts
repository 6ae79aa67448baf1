import { z } from 'zod';
import { idSchema, instantSchema, lineSchema, saying } from '../core';

/** In the order in which they are shown. */
export const documentTypeSchema = z.enum([
  'statute',
  'financial_statement',
  'publication',
]);
export type DocumentType = z.infer<typeof documentTypeSchema>;

export const documentFieldsSchema = z.object({
  type: documentTypeSchema,
  title: lineSchema(1, 140),
  year: z
    .union([z.number(), z.string()])
    .transform(Number)
    .refine(
      (year) => Number.isInteger(year) && year >= 1900 && year < 2200,
      saying({
        en: 'Enter a year of four digits, such as 2025.',
        it: 'Inserisci un anno di quattro cifre, come 2025.',
      }),
    ),
});

export const documentSchema = z.object({
  id: idSchema,
  type: documentTypeSchema,
  title: z.string(),
  year: z.int(),
  /** The route that gives the PDF. */
  file_path: z.string(),
  size_bytes: z.int(),
  published_at: instantSchema,
  /** Rises with each edit. Sent back with a change, it detects another editor's. */
  version: z.int(),
});
export type PublishedDocument = z.infer<typeof documentSchema>;
