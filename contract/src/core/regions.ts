import { z } from 'zod';

export const regionSchema = z.enum([
  'Abruzzo',
  'Basilicata',
  'Calabria',
  'Campania',
  'Emilia-Romagna',
  'Friuli-Venezia Giulia',
  'Lazio',
  'Liguria',
  'Lombardia',
  'Marche',
  'Molise',
  'Piemonte',
  'Puglia',
  'Sardegna',
  'Sicilia',
  'Toscana',
  'Trentino-Alto Adige',
  'Umbria',
  "Valle d'Aosta",
  'Veneto',
  'Estero',
]);
export type Region = z.infer<typeof regionSchema>;

const lettersOf = (name: string): string =>
  name.toLowerCase().replace(/[\s'’-]/g, '');

/** Several names have two spellings in use, such as "Friuli Venezia Giulia". */
export const typedRegionSchema = z.preprocess(
  (typed: Region) =>
    regionSchema.options.find(
      (region) =>
        typeof typed === 'string' && lettersOf(region) === lettersOf(typed),
    ) ?? typed,
  regionSchema,
);
