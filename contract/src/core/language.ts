import { z } from 'zod';

export const languageSchema = z.enum(['en', 'it']);
export type Language = z.infer<typeof languageSchema>;

/** One value per language, so that a missing translation does not compile. */
export type Localized<Value = string> = Record<Language, Value>;

/** Reads a locale or an Accept-Language header by its first choice. */
export function languageOf(locale: string | undefined): Language {
  return locale?.toLowerCase().startsWith('it') ? 'it' : 'en';
}
